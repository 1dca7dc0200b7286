import type { Appointment } from '@vetpractice/contract/booking';

import type { CallerContext } from '../../platform/context';
import { applyMove, withLockedAppointment } from '../booking/makeMove';

export function reopenVisit(outer: CallerContext, id: string): Promise<Appointment> {
  return withLockedAppointment(outer, id, (context, locked) =>
    applyMove(context, locked, locked.row.state === 'no_show' ? 'undo_no_show' : 'undo_complete'),
  );
}
