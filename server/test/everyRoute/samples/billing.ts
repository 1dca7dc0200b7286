import * as api from '@vetpractice/contract/billing';

import { CONSULTATION } from '../../fixtures/billing';
import { idOf, sample } from '../sample';
import { dayIn, type Scene } from '../scene';

async function draftInput(scene: Scene) {
  const { owner, pet } = scene;
  return { ownerId: owner.id, petId: pet.id, lines: [CONSULTATION], dueAt: await dayIn(scene, 14) };
}

async function drafting(scene: Scene) {
  return {
    as: scene.manager,
    body: { ...(await draftInput(scene)), practiceId: scene.practiceId },
  };
}

async function aboutNewDraft(scene: Scene) {
  const draft = scene.manager.call(api.createInvoice, await drafting(scene));
  return { as: scene.manager, params: await idOf(draft) };
}

async function aboutNewBill(scene: Scene) {
  const request = await aboutNewDraft(scene);
  await scene.manager.call(api.sendInvoice, request);
  return request;
}

export const billingSamples = [
  sample(api.listInvoices, ({ manager, practiceId }) => ({ as: manager, query: { practiceId } }), {
    practiceWide: true,
  }),
  sample(api.getInvoice, async (scene) => ({ ...(await aboutNewBill(scene)), as: scene.owner })),
  sample(api.createInvoice, drafting),
  sample(api.updateInvoice, async (scene) => ({
    ...(await aboutNewDraft(scene)),
    body: await draftInput(scene),
  })),
  sample(api.deleteInvoice, aboutNewDraft),
  sample(api.sendInvoice, aboutNewDraft),
  sample(api.cancelInvoice, aboutNewBill),
  sample(api.recordDeskPayment, async (scene) => ({
    ...(await aboutNewBill(scene)),
    body: { method: 'cash' as const },
  })),
  sample(api.markInvoiceReviewed, aboutNewBill),
  // Needs the payment stand-in, or a provider.
  sample(api.payInvoice, async (scene) => ({
    ...(await aboutNewBill(scene)),
    as: scene.owner,
    body: { method: 'paypal' as const },
  })),
];
