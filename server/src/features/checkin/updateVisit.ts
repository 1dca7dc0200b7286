import type { EndpointInput } from '@vetpractice/contract/api';
import type { Appointment } from '@vetpractice/contract/booking';
import type * as api from '@vetpractice/contract/checkin';
import { isPresent } from '@vetpractice/contract/checkin';
import { eq } from 'drizzle-orm';

import type { CallerContext, Context } from '../../platform/context';
import { hasChanges } from '../../platform/database/results';
import { ownerAndStaff, publishChange } from '../../platform/live/publish';
import { conflict, forbidden } from '../../platform/refusal';
import {
  type AppointmentChanges,
  type AppointmentRow,
  publishQueueChange,
  withLockedAppointment,
} from '../booking/makeMove';
import { appointments } from '../booking/tables';

/** For changes that leave the state as it is. */
export async function amend(
  context: Context,
  row: Pick<AppointmentRow, 'id' | 'clientId' | 'practiceId'>,
  changes: AppointmentChanges,
): Promise<void> {
  if (!hasChanges(changes)) return;
  await context.db.update(appointments).set(changes).where(eq(appointments.id, row.id));
  await publishChange(context, ownerAndStaff(row), 'appointment', row.id);
}

export function updateWaiting(
  outer: CallerContext,
  id: string,
  changes: EndpointInput<typeof api.updateWaiting>['body'],
): Promise<Appointment> {
  return withLockedAppointment(outer, id, async (context, { row, actor }) => {
    const reorders = changes.emergency !== undefined;
    if (reorders && actor !== 'staff') throw forbidden();
    if (!isPresent(row)) throw conflict('not_checked_in', 'The patient is not checked in');
    await amend(context, row, changes);
    if (reorders) await publishQueueChange(context, row.practiceId);
  });
}

export function recordReceipt(
  outer: CallerContext,
  id: string,
  { receipt, callCount }: EndpointInput<typeof api.sendReceipt>['body'],
): Promise<Appointment> {
  return withLockedAppointment(outer, id, async (context, { row, now }) => {
    if (!context.caller.clientIds.includes(row.clientId)) {
      throw forbidden("Only the pet's owner can answer a call");
    }
    if (row.state !== 'called' || row.callCount !== callCount) return;
    await amend(context, row, {
      ...(!row.callSeenAt && { callSeenAt: now }),
      ...(!row.callAnsweredAt && receipt === 'on_my_way' && { callAnsweredAt: now }),
    });
  });
}
