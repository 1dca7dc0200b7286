import { expect, test } from 'vitest';

import { bookVisit, publishSlot } from '../../../test/fixtures/booking';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();

test("a death follows the last dose, and the pet's missed visit can't be moved ahead", async () => {
  const practice = await world.practice();
  const { manager } = practice;
  const visit = await bookVisit(practice, await practice.owner(), {
    start: '2027-01-11T09:00:00.000Z',
  });
  const dose = {
    vaccine: 'Rabies',
    batch: 'R1',
    givenAt: '2027-01-05',
    validUntil: '2028-01-05',
    vetName: 'Dr. Roth',
  };
  expect((await manager.send('POST', `/pets/${visit.petId}/vaccinations`, dose)).status).toBe(201);
  await world.setNow('2027-01-11T09:10:00.000Z');

  const markDeceased = (deceasedOn: string) =>
    manager.send('POST', `/pets/${visit.petId}/deceased`, { deceasedOn });
  expect((await markDeceased('2027-01-04')).body.code).toBe('died_before_vaccination');
  expect((await markDeceased('2027-01-11')).status).toBe(200);

  const slot = await publishSlot(practice);
  const moved = await manager.send('POST', `/appointments/${visit.id}/move`, { slotId: slot.id });
  expect([moved.status, moved.body.code]).toEqual([422, 'pet_deceased']);
});
