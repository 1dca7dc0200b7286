import { createInvitation } from '@vetpractice/contract/auth';
import { createClosure } from '@vetpractice/contract/booking';
import {
  addWalkIn,
  callIn,
  completeVisit,
  createDisplay,
  sendReceipt,
} from '@vetpractice/contract/checkin';
import { listDocumentTemplates } from '@vetpractice/contract/documents';
import { updatePractice } from '@vetpractice/contract/practice';

import { CONSULTATION, draftBill } from '../../server/test/fixtures/billing';
import { bookVisit } from '../../server/test/fixtures/booking';
import { newEmail } from '../../server/test/world';
import type { Scene } from './scene';

/** A visit in every lane of the board. */
async function fillBoard({ practice: { manager }, newOwner, waitingVisit }: Scene) {
  const call = (id: string, room: string) =>
    manager.call(callIn, { params: { id }, body: { room } });
  const walkIn = (name: string, details = {}) =>
    manager.call(addWalkIn, { body: { name, species: 'cat', ...details } });

  const anna = await newOwner('Anna Berg');
  const { id } = await waitingVisit(anna, { petName: 'Bruno' });
  await call(id, '2');
  await anna.call(sendReceipt, { params: { id }, body: { receipt: 'on_my_way', callCount: 1 } });
  const phoned = await walkIn('Momo', { ownerName: 'Eva Winter', ownerPhone: '+49 30 2312510' });
  await call(phoned.id, 'Röntgenraum');
  const seen = await walkIn('Pepper');
  await call(seen.id, '1');
  await manager.call(completeVisit, { params: { id: seen.id }, body: {} });
  await walkIn('Luna', { emergency: true });
}

/** Adds what only staff see to the scene. */
export async function mondayMorning(scene: Scene) {
  const { practice, owner, pets } = scene;
  const { manager } = practice;
  await fillBoard(scene);
  await manager.call(updatePractice, {
    params: { id: practice.id },
    body: { autoAccept: false, rooms: ['1', '2', 'Röntgenraum'] },
  });
  await bookVisit(practice, owner, { petId: pets.dog.id, note: 'Bitte nur vormittags.' });
  await manager.call(createInvitation, { body: { email: newEmail(), role: 'owner' } });
  const templates = await manager.call(listDocumentTemplates, { query: {} });
  return {
    closure: await manager.call(createClosure, {
      body: { from: '2027-01-13', to: '2027-01-13', reason: 'Fortbildung' },
    }),
    draft: await draftBill(practice, owner, {
      lines: [CONSULTATION, { ...CONSULTATION, text: 'Röntgenaufnahme', unitCents: 104_950 }],
    }),
    template: templates.items.find(({ fields }) => fields.length > 0)!,
    display: await manager.call(createDisplay, { body: { name: 'Empfang' } }),
  };
}
