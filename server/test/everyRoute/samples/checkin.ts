import * as api from '@vetpractice/contract/checkin';

import { dayCode } from '../../fixtures/checkin';
import { idOf, sample } from '../sample';
import { actorWith, dayIn, type Scene } from '../scene';
import { bookedVisit, calledVisit, checkedInVisit, dueVisit } from '../visits';
import { aboutNewPet } from './pets';

const DISPLAY_NAME = 'Sample desk';

async function scanned(scene: Scene): Promise<api.Arrival> {
  const practice = { id: scene.practiceId, manager: scene.manager };
  return { payload: (await dayCode(practice, await dayIn(scene, 0))).payload, waitLocation: 'car' };
}

function staffMove(visit: (scene: Scene) => Promise<{ id: string }>) {
  return async (scene: Scene) => ({
    as: scene.manager,
    params: await idOf(visit(scene)),
    body: {},
  });
}

async function completedVisit(scene: Scene) {
  return scene.manager.call(api.completeVisit, await staffMove(calledVisit)(scene));
}

function newDisplay({ manager, practiceId }: Scene) {
  return manager.call(api.createDisplay, { body: { practiceId, name: DISPLAY_NAME } });
}

export async function asNewDisplay(scene: Scene) {
  return { as: actorWith(scene.url, (await newDisplay(scene)).token) };
}

export const checkinSamples = [
  sample(api.checkIn, async (scene) => ({
    as: scene.owner,
    params: await idOf(dueVisit(scene)),
    body: await scanned(scene),
  })),
  sample(
    api.checkInAll,
    async (scene) => {
      await dueVisit(scene);
      return { as: scene.owner, body: await scanned(scene) };
    },
    { practiceWide: true },
  ),
  sample(api.listVisits, ({ owner }) => ({ as: owner })),
  sample(api.updateWaiting, async (scene) => ({
    as: scene.owner,
    params: await idOf(checkedInVisit(scene)),
    body: { waitLocation: 'outside' as const },
  })),
  sample(api.sendReceipt, async (scene) => ({
    as: scene.owner,
    params: await idOf(calledVisit(scene)),
    body: { receipt: 'on_my_way' as const, callCount: 1 },
  })),

  sample(api.listBoard, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } })),
  sample(api.callIn, async (scene) => ({
    ...(await staffMove(checkedInVisit)(scene)),
    body: { room: '2' },
  })),
  sample(api.undoCall, staffMove(calledVisit)),
  sample(api.completeVisit, staffMove(calledVisit)),
  sample(api.markNoShow, staffMove(bookedVisit)),
  sample(api.reopenVisit, staffMove(completedVisit)),
  sample(api.addWalkIn, ({ manager, practiceId }) => ({
    as: manager,
    body: { practiceId, name: 'Stray', species: 'cat' as const },
  })),
  sample(api.addPatientWalkIn, async (scene) => ({ ...(await aboutNewPet(scene)), body: {} })),

  sample(api.getCheckinSecret, ({ manager, practiceId }) => ({
    as: manager,
    params: { id: practiceId },
  })),
  sample(api.getDisplayedPractice, asNewDisplay),
  sample(api.stopDisplay, asNewDisplay),
  sample(api.createDisplay, ({ manager, practiceId }) => ({
    as: manager,
    body: { practiceId, name: DISPLAY_NAME },
  })),
  sample(api.listDisplays, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } })),
  sample(api.revokeDisplay, async (scene) => ({
    as: scene.manager,
    params: await idOf(newDisplay(scene)),
  })),
];
