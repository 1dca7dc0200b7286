import * as api from '@vetpractice/contract/booking';
import { dateAt, DAY_MS } from '@vetpractice/contract/time';

import { idOf, sample } from '../sample';
import { dayIn, type Scene } from '../scene';
import { bookedVisit, newSlot, slotInput } from '../visits';

const HOURS = { weekday: 7, from: '04:05', to: '05:05', durationMin: 20, capacity: 1 };
const CLOSED_IN_DAYS = 300;

const ofPractice = ({ manager, practiceId }: Scene) => ({ as: manager, query: { practiceId } });

/** Removes the last sample's hours first, since a practice can have only so many. */
async function hoursInput({ manager, practiceId }: Scene) {
  const { items } = await manager.call(api.listSlotTemplates, { query: { practiceId } });
  for (const { id } of items.filter(({ from }) => from === HOURS.from)) {
    await manager.call(api.deleteSlotTemplate, { params: { id } });
  }
  return { practiceId, ...HOURS };
}

async function aboutNewHours(scene: Scene) {
  const hours = scene.manager.call(api.createSlotTemplate, { body: await hoursInput(scene) });
  return { as: scene.manager, params: await idOf(hours) };
}

/** Opens the last sample's day again, to book a visit there that the closure will cover. */
async function closureInput(scene: Scene) {
  const { manager, practiceId, practice } = scene;
  const { items } = await manager.call(api.listClosures, { query: { practiceId } });
  const eve = await dayIn(scene, CLOSED_IN_DAYS - 2);
  for (const { id } of items.filter(({ end }) => end > eve)) {
    await manager.call(api.deleteClosure, { params: { id } });
  }
  const { start } = await bookedVisit(scene, CLOSED_IN_DAYS * DAY_MS);
  const day = dateAt(start, practice.offsets);
  return { practiceId, from: day, to: day, reason: 'Team outing' };
}

async function aboutNewClosure(scene: Scene) {
  const closure = scene.manager.call(api.createClosure, { body: await closureInput(scene) });
  return { as: scene.manager, params: await idOf(closure) };
}

export const calendarSamples = [
  sample(
    api.listSlots,
    async (scene) => {
      const day = await dayIn(scene, 3);
      return { as: scene.owner, query: { practiceId: scene.practiceId, from: day, to: day } };
    },
    { practiceWide: true },
  ),
  sample(api.listFreeDays, (scene) => ({ ...ofPractice(scene), as: scene.owner }), {
    practiceWide: true,
  }),
  sample(api.listSingleSlots, ofPractice),
  sample(api.createSlot, async (scene) => ({ as: scene.manager, body: await slotInput(scene) })),
  sample(api.withdrawSlot, async (scene) => ({
    as: scene.manager,
    params: await idOf(newSlot(scene)),
  })),

  sample(api.listSlotTemplates, ofPractice),
  sample(api.createSlotTemplate, async (scene) => ({
    as: scene.manager,
    body: await hoursInput(scene),
  })),
  sample(api.replaceSlotTemplate, async (scene) => ({
    ...(await aboutNewHours(scene)),
    body: { ...HOURS, capacity: 2 },
  })),
  sample(api.deleteSlotTemplate, aboutNewHours),

  sample(api.listClosures, ofPractice),
  sample(api.createClosure, async (scene) => ({
    as: scene.manager,
    body: await closureInput(scene),
  })),
  sample(api.getClosure, aboutNewClosure),
  sample(api.listClosureAppointments, async (scene) => ({
    ...(await aboutNewClosure(scene)),
    query: {},
  })),
  sample(api.clearClosure, async (scene) => ({
    ...(await aboutNewClosure(scene)),
    body: { action: 'cancel' as const },
  })),
  sample(api.deleteClosure, aboutNewClosure),
];
