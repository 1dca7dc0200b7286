import { bookAppointment, getAppointment } from '@vetpractice/contract/booking';
import { deletePet } from '@vetpractice/contract/pets';
import {
  addInjection,
  addVaccination,
  getCertificate,
  getRecentEntries,
  markDeceased,
  replaceVaccination,
  replaceVerifyUrl,
  unmarkDeceased,
  voidVaccination,
} from '@vetpractice/contract/vaccinations';
import { expect, test } from 'vitest';

import { bookVisit, publishSlot, usualReason } from '../../../test/fixtures/booking';
import { RABIES, vaccinate, vaccinatedDog } from '../../../test/fixtures/vaccinations';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
const practice = await world.practice();
const { manager } = practice;
const owner = await practice.owner();

const of = ({ id }) => ({ params: { id } });
const certificateOf = (pet, person = owner) => person.call(getCertificate, of(pet));
const COMBINATION = {
  product: 'Canivac',
  batch: 'C7',
  givenAt: '2027-01-04',
  vetName: 'Dr Roth',
  diseases: [
    { vaccine: 'Distemper', validUntil: '2030-01-04' },
    { vaccine: 'Leptospirosis', validUntil: '2027-02-01' },
  ],
};

test('a combination makes a row for each disease, once, and is announced and remembered', async () => {
  const pet = await vaccinatedDog(practice, owner, []);
  const live = await openLive(world.url, owner.token);
  const add = () => manager.call(addInjection, { ...of(pet), body: COMBINATION });
  const [first, retry] = await Promise.all([add(), add()]);
  expect(retry).toEqual(first);
  await live.waitFor({ subject: 'vaccination', id: pet.id });
  live.close();
  expect(await certificateOf(pet)).toMatchObject({
    entries: [
      { vaccine: 'Leptospirosis', status: 'due_soon', batch: 'C7', travelFrom: null },
      { vaccine: 'Distemper', status: 'valid', batch: 'C7' },
    ],
    history: [],
  });
  expect(await manager.call(getRecentEntries, of(pet))).toMatchObject({
    vetName: 'Dr Roth',
    vials: [{ product: 'Canivac', batch: 'C7' }],
  });
});

test.each([
  [{ givenAt: '2027-01-12' }, 'givenAt', 'day_in_future'],
  [{ givenAt: '2019-12-31' }, 'givenAt', 'day_before_birth'],
  [{ validUntil: '2026-02-28' }, 'validUntil', 'valid_before_given'],
  [{ validUntil: '2027-02-29' }, 'validUntil', 'invalid_format'],
  [{ batch: '  ' }, 'batch', 'too_small'],
])('%o is refused beside its field', async (wrong, path, code) => {
  const pet = await vaccinatedDog(practice, owner, []);
  const reply = await manager.attempt(addVaccination, {
    ...of(pet),
    body: { ...RABIES, ...wrong },
  });
  expect(reply).toMatchObject({ status: 400, body: { fields: [{ path, code }] } });
  expect((await certificateOf(pet)).entries).toEqual([]);
});

test('a mistake is replaced whole or not at all, and only staff see what was voided', async () => {
  const pet = await vaccinatedDog(practice, owner, []);
  const { items } = await manager.call(addInjection, { ...of(pet), body: COMBINATION });
  const replace = (changes) =>
    manager.attempt(replaceVaccination, {
      ...of(items[0]),
      body: { ...COMBINATION, reason: 'Wrong batch', ...changes },
    });
  expect((await replace({ givenAt: '2027-01-20' })).status).toBe(400);
  expect((await certificateOf(pet, manager)).voided).toEqual([]);
  expect((await replace({ batch: 'C8' })).status).toBe(201);
  expect((await replace({ batch: 'C9' })).body.code).toBe('already_voided');
  const entries = [{ batch: 'C8' }, { batch: 'C8' }];
  expect(await certificateOf(pet)).toMatchObject({ entries, history: [], voided: [] });
  expect((await certificateOf(pet, manager)).voided).toMatchObject([
    { voidReason: 'Wrong batch' },
    {},
  ]);
});

test('owners write nothing, and strangers find nothing', async () => {
  const pet = await vaccinatedDog(practice, owner, []);
  const dose = await vaccinate(practice, pet.id);
  const statuses = async (person) => {
    const replies = await Promise.all([
      person.attempt(getCertificate, of(pet)),
      person.attempt(replaceVerifyUrl, of(pet)),
      person.attempt(addVaccination, { ...of(pet), body: RABIES }),
      person.attempt(voidVaccination, { ...of(dose), body: { reason: 'x' } }),
      person.attempt(markDeceased, of(pet)),
    ]);
    return replies.map(({ status }) => status);
  };
  expect(await statuses(owner)).toEqual([200, 200, 403, 403, 403]);
  expect(await statuses(await practice.owner())).toEqual([404, 404, 403, 403, 403]);
  expect(await statuses((await world.practice()).manager)).toEqual([404, 404, 404, 404, 404]);
});

test('the public page shows the pet, but no owner or voided dose, until its link ends', async () => {
  const pet = await vaccinatedDog(practice, owner, [{}], { name: 'Zoë <Łatka> & Co' });
  const mistake = await vaccinate(practice, pet.id, { vaccine: 'Tetanus' });
  await manager.call(voidVaccination, { ...of(mistake), body: { reason: 'Wrong pet' } });
  const { verifyUrl } = await certificateOf(pet);
  const reply = await fetch(verifyUrl, { headers: { 'accept-language': 'fr, de-AT;q=0.8' } });
  expect(reply.headers.get('x-robots-tag')).toContain('noindex');
  const page = await reply.text();
  for (const text of [
    'Zoë &#60;Łatka&#62; &#38; Co',
    'Linden',
    'Tollwut',
    'Gültig',
    '01.03.2026',
  ]) {
    expect(page).toContain(text);
  }
  for (const text of ['Anna', owner.email, pet.id, 'Tetanus']) expect(page).not.toContain(text);

  const renewed = await owner.call(replaceVerifyUrl, { ...of(pet), body: {} });
  expect((await fetch(verifyUrl)).status).toBe(404);
  expect((await fetch(renewed.verifyUrl)).status).toBe(200);
  await owner.call(deletePet, of(pet));
  expect((await fetch(renewed.verifyUrl)).status).toBe(404);
});

test('a deceased pet loses its future visits and cannot be booked, but keeps its certificate', async () => {
  const pet = await vaccinatedDog(practice, owner, [{}]);
  const visit = await bookVisit(practice, owner, { petId: pet.id });
  const slot = await publishSlot(practice, { start: '2027-01-14T09:00:00.000Z' });
  const body = { petId: pet.id, slotId: slot.id, reason: usualReason(practice) };
  await manager.call(markDeceased, { ...of(pet), body: { deceasedOn: '2027-01-10' } });
  expect((await owner.call(getAppointment, of(visit))).state).toBe('cancelled');
  expect((await owner.attempt(bookAppointment, { body })).status).toBe(422);
  expect(await certificateOf(pet)).toMatchObject({
    pet: { deceasedOn: '2027-01-10' },
    entries: [RABIES],
  });
  await manager.call(unmarkDeceased, of(pet));
  expect((await owner.attempt(bookAppointment, { body })).status).toBe(201);
});

test("status turns at the practice's midnight, not UTC's", async () => {
  const pet = await vaccinatedDog(practice, owner, [{ validUntil: '2027-06-30' }]);
  await world.setNow('2027-06-30T21:30:00.000Z');
  expect((await certificateOf(pet)).entries).toMatchObject([{ status: 'due_soon' }]);
  await world.setNow('2027-06-30T22:30:00.000Z');
  const { entries, verifyUrl } = await certificateOf(pet);
  expect(entries).toMatchObject([{ status: 'expired' }]);
  expect(await (await fetch(verifyUrl)).text()).toContain('Expired');
});
