import * as api from '@vetpractice/contract/booking';

import { idOf, sample } from '../sample';
import type { Scene } from '../scene';
import { bookedVisit, bookingInput, newSlot, requestedVisit } from '../visits';

export const aboutOwnVisit = async (scene: Scene) => ({
  as: scene.owner,
  params: await idOf(bookedVisit(scene)),
});

const aboutRequest = async (scene: Scene) => ({
  as: scene.manager,
  params: await idOf(requestedVisit(scene)),
  body: {},
});

export const bookingSamples = [
  sample(api.bookAppointment, async (scene) => ({
    as: scene.owner,
    body: await bookingInput(scene),
  })),
  sample(api.listAppointments, ({ owner, pet }) => ({ as: owner, query: { petId: pet.id } })),
  sample(api.listRequests, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } })),
  sample(api.getAppointment, aboutOwnVisit),
  sample(api.listAppointmentMoves, async (scene) => ({
    ...(await aboutOwnVisit(scene)),
    as: scene.manager,
    query: {},
  })),
  sample(api.confirmAppointment, aboutRequest),
  sample(api.declineAppointment, aboutRequest),
  sample(api.cancelAppointment, async (scene) => ({
    ...(await aboutOwnVisit(scene)),
    body: { reason: 'Better again' },
  })),
  sample(api.moveAppointment, async (scene) => ({
    ...(await aboutOwnVisit(scene)),
    body: { slotId: (await newSlot(scene)).id },
  })),
];
