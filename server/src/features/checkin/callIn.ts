import type { EndpointInput } from '@vetpractice/contract/api';
import type { Appointment } from '@vetpractice/contract/booking';
import type * as api from '@vetpractice/contract/checkin';
import { CALL_PATIENCE_MS } from '@vetpractice/contract/checkin';
import { addMs } from '@vetpractice/contract/time';

import type { CallerContext } from '../../platform/context';
import { publish } from '../../platform/live/publish';
import { enqueue } from '../../platform/outbox/jobs';
import { conflict } from '../../platform/refusal';
import { applyMove, checkMove, makeMove, withLockedAppointment } from '../booking/makeMove';
import { mailUnansweredCall } from './mailUnansweredCall';

const NO_RECEIPT = { callSeenAt: null, callAnsweredAt: null, callMailedAt: null };

/** The call is stored first; the push goes out on commit and only announces it. */
export function callIn(
  outer: CallerContext,
  id: string,
  { room, callsSeen }: EndpointInput<typeof api.callIn>['body'],
): Promise<Appointment> {
  return withLockedAppointment(outer, id, async (context, locked) => {
    const { row, now } = locked;
    checkMove('call', locked);
    if (callsSeen !== undefined && callsSeen !== row.callCount) {
      throw conflict('already_called', 'Another desk has just called this patient', {
        room: row.room,
      });
    }
    const call = { appointmentId: id, callCount: row.callCount + 1 };
    // Before the move's own events, so that it is the first thing the owner's phone hears.
    await publish(context, [`client:${row.clientId}`], { type: 'called', room, ...call });
    const changes = { room, callCount: call.callCount, calledAt: now, ...NO_RECEIPT };
    await applyMove(context, locked, 'call', changes);
    await enqueue(context, mailUnansweredCall, call, addMs(now, CALL_PATIENCE_MS));
  });
}

/** `checkedInAt` stays, and with it the place. So does `callCount`: the next call is a new one. */
export function undoCall(context: CallerContext, id: string): Promise<Appointment> {
  return makeMove(context, id, 'undo_call', { room: null, calledAt: null, ...NO_RECEIPT });
}
