import type { Appointment } from '@vetpractice/contract/booking';
import {
  type Arrival,
  type CheckinRefusal,
  checkinRefusal,
  checkinWindow,
  CLOSES_MS_AFTER,
  isPresent,
  OPENS_MS_BEFORE,
  type ScanOutcome,
} from '@vetpractice/contract/checkin';
import type { Practice } from '@vetpractice/contract/practice';
import { addMs, dateAt, spanOfDays } from '@vetpractice/contract/time';
import { and, between, eq, gt, inArray, or } from 'drizzle-orm';

import { isStaffOf } from '../../platform/caller';
import type { CallerContext } from '../../platform/context';
import { conflict } from '../../platform/refusal';
import { applyMove, withLockedAppointment } from '../booking/makeMove';
import { inProgress } from '../booking/queue';
import { findAppointment, readAppointments } from '../booking/readAppointments';
import { appointments } from '../booking/tables';
import { MAX_OWN_VISITS } from './readVisits';
import { hasCode, verifyCode } from './verifyCode';

const MESSAGES: Record<CheckinRefusal, string> = {
  not_confirmed: 'The appointment is not confirmed',
  too_early: 'Check-in opens 60 minutes before the start',
  too_late: 'Check-in closed 30 minutes after the start. Please ask at reception',
  documents_pending: 'Please complete the documents first',
};

interface Attempt {
  appointment: Appointment;
  code: CheckinRefusal | null;
}

async function admit(
  outer: CallerContext,
  id: string,
  by: 'code' | 'desk',
  { waitLocation }: Arrival,
): Promise<Attempt> {
  let code: CheckinRefusal | null = null;
  const appointment = await withLockedAppointment(outer, id, async (context, locked) => {
    if (isPresent(locked.row)) return;
    code = checkinRefusal(await findAppointment(context, id), locked.now, by);
    if (code) return;
    await applyMove(context, locked, 'check_in', { checkedInAt: locked.now, waitLocation });
  });
  return { appointment, code };
}

export async function checkIn(
  context: CallerContext,
  id: string,
  arrival: Arrival,
): Promise<Appointment> {
  const { practiceId } = await findAppointment(context, id);
  const atDesk = isStaffOf(context.caller, practiceId) && !hasCode(arrival);
  if (!atDesk) await verifyCode(context, [practiceId], arrival);
  const { appointment, code } = await admit(context, id, atDesk ? 'desk' : 'code', arrival);
  if (!code) return appointment;
  const { state, start, pendingDocuments } = appointment;
  throw conflict(code, MESSAGES[code], { state, pendingDocuments, ...checkinWindow(start) });
}

/** What the owner may have come for: today's open visits or, with none, the next one. */
async function candidates(context: CallerContext, practice: Practice): Promise<Appointment[]> {
  const now = context.clock.now();
  const today = dateAt(now, practice.offsets);
  const day = spanOfDays(today, today, practice.offsets);
  const open = and(
    inArray(appointments.clientId, context.caller.clientIds),
    eq(appointments.practiceId, practice.id),
    inArray(appointments.state, ['requested', 'confirmed', 'no_show', 'checked_in', 'called']),
  );
  const near = or(
    between(appointments.start, day.start, addMs(day.end, -1)),
    // Near midnight, check-in is open for a visit of another day.
    between(appointments.start, addMs(now, -CLOSES_MS_AFTER), addMs(now, OPENS_MS_BEFORE)),
    inProgress(now),
  );
  const due = await readAppointments(context, { where: and(open, near), limit: MAX_OWN_VISITS });
  if (due.length > 0) return due;
  return readAppointments(context, { where: and(open, gt(appointments.start, now)), limit: 1 });
}

export async function checkInAll(context: CallerContext, arrival: Arrival): Promise<ScanOutcome> {
  const practice = await verifyCode(
    context,
    context.caller.links.map((link) => link.practiceId),
    arrival,
  );
  const attempts: Attempt[] = [];
  for (const { id } of await candidates(context, practice)) {
    attempts.push(await admit(context, id, 'code', arrival));
  }
  const admitted = attempts.filter(({ code }) => !code).map(({ appointment }) => appointment);
  // Read again, because a later pet can take a place before an earlier one.
  const checkedIn = await readAppointments(context, {
    where: inArray(
      appointments.id,
      admitted.map(({ id }) => id),
    ),
    limit: MAX_OWN_VISITS,
  });
  const refused = attempts.flatMap(({ appointment, code }) => {
    // A pet that is in needs no word about its visit at another hour.
    const petIsIn = admitted.some(({ petId }) => petId === appointment.petId);
    return code && !(petIsIn && code !== 'documents_pending') ? [{ appointment, code }] : [];
  });
  return { practiceId: practice.id, checkedIn, refused };
}
