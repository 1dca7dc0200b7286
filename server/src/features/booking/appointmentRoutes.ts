import {
  bookAppointment,
  cancelAppointment,
  confirmAppointment,
  declineAppointment,
  getAppointment,
  listAppointmentMoves,
  listAppointments,
  listRequests,
  moveAppointment,
} from '@vetpractice/contract/booking';
import { and, eq } from 'drizzle-orm';

import { practiceFor } from '../../platform/caller';
import { route } from '../../platform/http/route';
import { bookSlot } from './bookSlot';
import {
  pageOfAppointments,
  readAppointmentDetail,
  readAppointmentList,
  readMoves,
} from './listAppointments';
import { makeMove } from './makeMove';
import { reschedule } from './reschedule';
import { appointments } from './tables';

export const appointmentRoutes = [
  route(bookAppointment, async (context, { body }, { reply }) => {
    const { appointment, created } = await bookSlot(context, body);
    return created ? appointment : reply.code(200).send(appointment);
  }),
  route(listAppointments, readAppointmentList),
  route(listRequests, (context, { query }) => {
    const practiceId = practiceFor(context.caller, 'staff', query.practiceId);
    const open = and(eq(appointments.practiceId, practiceId), eq(appointments.state, 'requested'));
    return pageOfAppointments(context, query, 'asc', open);
  }),
  route(getAppointment, (context, { params }) => readAppointmentDetail(context, params.id)),
  route(listAppointmentMoves, readMoves),
  route(confirmAppointment, (context, { params }) => makeMove(context, params.id, 'confirm')),
  route(declineAppointment, (context, { params, body }) =>
    makeMove(context, params.id, 'decline', { stateReason: body.reason }),
  ),
  route(cancelAppointment, (context, { params, body }) =>
    makeMove(context, params.id, 'cancel', { stateReason: body.reason }),
  ),
  route(moveAppointment, (context, { params, body }) =>
    reschedule(context, params.id, body.slotId),
  ),
];
