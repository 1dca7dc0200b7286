import {
  clearClosure,
  createClosure,
  createSlot,
  createSlotTemplate,
  deleteClosure,
  deleteSlotTemplate,
  getClosure,
  listClosureAppointments,
  listClosures,
  listFreeDays,
  listSingleSlots,
  listSlots,
  listSlotTemplates,
  replaceSlotTemplate,
  withdrawSlot,
} from '@vetpractice/contract/booking';

import { route } from '../../platform/http/route';
import { clearRange } from './clearClosure';
import { closeRange, findClosure, plannedDuring, readClosures, reopenRange } from './closures';
import { listFreeSlots, readFreeDays } from './freeSlots';
import { pageOfAppointments } from './listAppointments';
import { addSingleSlot, readSingleSlots, withdrawSingleSlot } from './singleSlots';
import { addHours, changeHours, readHours, removeHours } from './weeklyHours';

export const calendarRoutes = [
  route(listSlots, listFreeSlots),
  route(listFreeDays, readFreeDays),
  route(listSingleSlots, readSingleSlots),
  route(createSlot, addSingleSlot),
  route(withdrawSlot, withdrawSingleSlot),

  route(listSlotTemplates, readHours),
  route(createSlotTemplate, addHours),
  route(replaceSlotTemplate, changeHours),
  route(deleteSlotTemplate, removeHours),

  route(listClosures, readClosures),
  route(createClosure, closeRange),
  route(getClosure, (context, { params }) => findClosure(context, params.id)),
  route(listClosureAppointments, async (context, { params, query }) => {
    const inside = plannedDuring(await findClosure(context, params.id), context.clock.now());
    return pageOfAppointments(context, query, 'asc', inside);
  }),
  route(clearClosure, clearRange),
  route(deleteClosure, reopenRange),
];
