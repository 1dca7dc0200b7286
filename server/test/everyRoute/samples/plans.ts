import * as api from '@vetpractice/contract/plans';

import { idOf, sample } from '../sample';
import type { Scene } from '../scene';
import { aboutNewPet, aboutThePet } from './pets';

async function planning(scene: Scene) {
  const task = { kind: 'home_task', title: 'Clean the ears', repeatDays: 7 } as const;
  return { ...(await aboutNewPet(scene)), body: { ...task, dueAt: await scene.now() } };
}

async function aboutNewItem(scene: Scene) {
  const item = scene.manager.call(api.createPlanItem, await planning(scene));
  return { as: scene.manager, params: await idOf(item) };
}

export const planSamples = [
  sample(api.listPlanItems, aboutThePet),
  sample(api.listOpenPlanItems, ({ owner }) => ({ as: owner, query: {} })),
  sample(api.createPlanItem, planning),
  sample(api.getPlanItem, async (scene) => ({ ...(await aboutNewItem(scene)), as: scene.owner })),
  sample(api.updatePlanItem, async (scene) => ({
    ...(await aboutNewItem(scene)),
    body: { repeatDays: 14 },
  })),
  sample(api.finishPlanItem, async (scene) => ({
    ...(await aboutNewItem(scene)),
    as: scene.owner,
    body: {},
  })),
  sample(api.reopenPlanItem, async (scene) => {
    const request = { ...(await aboutNewItem(scene)), as: scene.owner, body: {} };
    await scene.owner.call(api.finishPlanItem, request);
    return request;
  }),
  sample(api.skipPlanItem, async (scene) => ({ ...(await aboutNewItem(scene)), body: {} })),
];
