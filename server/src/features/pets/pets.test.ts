import { cancelAppointment } from '@vetpractice/contract/booking';
import {
  createClient,
  createPet,
  deletePet,
  getClient,
  getPet,
  listClients,
  listPets,
  updateClient,
  updatePet,
} from '@vetpractice/contract/pets';
import { addVaccination } from '@vetpractice/contract/vaccinations';
import { beforeEach, expect, test } from 'vitest';

import { bookVisit } from '../../../test/fixtures/booking';
import { openWorld } from '../../../test/localWorld';
import type { Person } from '../../../test/world';

const world = await openWorld();
beforeEach(() => world.setNow('2027-01-11T08:00:00.000Z'));

const BRUNO = { name: 'Bruno', species: 'dog' } as const;

async function ownerWithPet(fields: object = {}) {
  const practice = await world.practice();
  const owner = await practice.owner();
  const pet = await owner.call(createPet, { body: { ...BRUNO, ...fields } });
  return { practice, desk: practice.manager, owner, pet, params: { id: pet.id } };
}

async function petNames(person: Person, query: object = {}) {
  return (await person.call(listPets, { query })).items.map((pet) => pet.name);
}

test('a pet is stored clean, and a change touches only what it names', async () => {
  const { owner, desk, pet, params } = await ownerWithPet({
    name: '  Zoë <Łatka> & Co ',
    breed: 'Beagle',
    birthDate: '2020-01-01',
    microchip: '040 098-100.123 456',
  });
  expect(pet).toMatchObject({
    name: 'Zoë <Łatka> & Co',
    ownerId: owner.id,
    birthDate: '2020-01-01',
    microchip: '040098100123456',
    sex: 'unknown',
    neutered: false,
  });
  await owner.call(updatePet, { params, body: { neutered: true, breed: ' ' } });
  expect(await desk.call(getPet, { params })).toMatchObject({
    ...pet,
    neutered: true,
    breed: null,
  });
});

test('bad input is refused by field and stores nothing', async () => {
  const { owner } = await ownerWithPet();
  for (const [path, value] of [
    ['name', ' '],
    ['name', 'x'.repeat(41)],
    ['species', 'dragon'],
    ['microchip', '12345'],
    ['birthDate', '2026-02-30'],
    ['birthDate', '2027-01-12'],
    ['photoUrl', 'https://example.com/dog.jpg'],
  ] as const) {
    const refused = await owner.send('POST', '/pets', { ...BRUNO, [path]: value });
    expect(refused).toMatchObject({ status: 400, body: { fields: [{ path }] } });
  }
  expect(await petNames(owner)).toEqual(['Bruno']);
});

test("a birth date is in the future by the practice's calendar", async () => {
  const { owner, params } = await ownerWithPet();
  const request = { params, body: { birthDate: '2027-01-12' } };
  await world.setNow('2027-01-11T22:59:00.000Z');
  expect((await owner.attempt(updatePet, request)).status).toBe(400);
  await world.setNow('2027-01-11T23:00:00.000Z');
  expect((await owner.attempt(updatePet, request)).status).toBe(200);
});

test('once a pet is vaccinated, only staff change its identity', async () => {
  const { owner, desk, params } = await ownerWithPet({ birthDate: '2020-01-01' });
  await owner.call(updatePet, { params, body: { microchip: '276098100000001' } });
  const dose = { vaccine: 'Rabies', batch: 'A1', vetName: 'Dr Lang' };
  await desk.call(addVaccination, {
    params,
    body: { ...dose, givenAt: '2026-03-01', validUntil: '2029-03-01' },
  });
  expect((await owner.call(getPet, { params })).identityLocked).toBe(true);

  const unchanged = { ...BRUNO, name: 'Bruno II', microchip: '276 098 100 000 001' };
  expect((await owner.call(updatePet, { params, body: unchanged })).name).toBe('Bruno II');
  for (const body of [
    { species: 'cat' },
    { birthDate: '2021-01-01' },
    { microchip: null },
  ] as const) {
    expect(await owner.attempt(updatePet, { params, body })).toMatchObject({
      status: 409,
      body: { code: 'identity_locked' },
    });
    expect(await desk.call(updatePet, { params, body })).toMatchObject(body);
  }
  expect(
    await desk.attempt(updatePet, { params, body: { birthDate: '2026-03-02' } }),
  ).toMatchObject({ status: 400, body: { fields: [{ code: 'born_after_vaccination' }] } });
});

test('only a live future appointment blocks deleting, and the practice keeps the pet', async () => {
  const { practice, owner, desk, pet, params } = await ownerWithPet();
  await bookVisit(practice, owner, { petId: pet.id, start: '2027-01-11T09:00:00.000Z' });
  const later = await bookVisit(practice, owner, { petId: pet.id });
  await world.setNow('2027-01-11T12:00:00.000Z');
  expect(await owner.attempt(deletePet, { params })).toMatchObject({
    status: 409,
    body: { code: 'pet_has_appointment' },
  });

  await owner.call(cancelAppointment, { params: { id: later.id }, body: {} });
  await owner.call(deletePet, { params });
  expect((await owner.attempt(getPet, { params })).status).toBe(404);
  expect(await petNames(owner)).toEqual([]);
  expect(await petNames(desk, { q: 'Bruno' })).toEqual([]);
  const client = await desk.call(getClient, { params: { id: owner.clientId } });
  expect(client.pets).toMatchObject([{ id: pet.id, deletedAt: '2027-01-11T12:00:00.000Z' }]);
});

test('other owners and other practices find nothing of a pet or its owner', async () => {
  const { practice, owner, params } = await ownerWithPet();
  const neighbour = await practice.owner();
  const rival = (await world.practice()).manager;
  for (const stranger of [neighbour, rival]) {
    const answers = [
      await stranger.attempt(getPet, { params }),
      await stranger.attempt(updatePet, { params, body: { name: 'Mine' } }),
      await stranger.attempt(deletePet, { params }),
      await stranger.attempt(createPet, { body: { ...BRUNO, ownerId: owner.id } }),
    ];
    expect(answers.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
    expect(await petNames(stranger, { q: 'Bruno' })).toEqual([]);
  }
  const client = { params: { id: owner.clientId }, body: { name: 'Mine' } };
  expect((await rival.attempt(updateClient, client)).status).toBe(404);
  expect((await neighbour.attempt(updateClient, client)).status).toBe(403);
  expect((await neighbour.attempt(listClients, { query: {} })).status).toBe(403);
});

test('with two practices each pet has its own, and neither sees the other', async () => {
  const { practice: town, owner: first } = await ownerWithPet();
  const country = await world.practice();
  const owner = await country.owner({ email: first.email });
  const horse = { name: 'Donner', species: 'horse' } as const;
  expect((await owner.attempt(createPet, { body: horse })).status).toBe(400);
  await owner.call(createPet, { body: { ...horse, practiceId: country.id } });

  expect((await owner.call(listPets, { query: {} })).items).toMatchObject([
    { name: 'Bruno', practiceId: town.id },
    { name: 'Donner', practiceId: country.id },
  ]);
  expect(await petNames(town.manager)).toEqual(['Bruno']);
  expect(await petNames(country.manager)).toEqual(['Donner']);

  const colleague = await country.staff({ email: first.email });
  expect(await petNames(colleague)).toEqual(['Donner']);
  expect(await petNames(colleague, { mine: 'true' })).toEqual(['Bruno', 'Donner']);
});

test('a client without an account finds their pets once invited', async () => {
  const practice = await world.practice();
  const desk = practice.manager;
  const { id } = await desk.call(createClient, { body: { name: 'Ole Holm', phone: '030 1234' } });
  expect((await desk.attempt(createPet, { body: BRUNO })).status).toBe(400);
  const pet = await desk.call(createPet, { body: { ...BRUNO, ownerId: id } });
  expect(pet).toMatchObject({ ownerId: id, ownerName: 'Ole Holm' });
  const params = { id };
  expect(
    await desk.call(updateClient, { params, body: { email: ' Ole@Example.com' } }),
  ).toMatchObject({ email: 'ole@example.com', phone: '030 1234', userId: null });

  const owner = await practice.owner({ clientId: id });
  expect(await petNames(owner)).toEqual(['Bruno']);
  expect(await desk.call(getClient, { params })).toMatchObject({
    ownerId: owner.id,
    email: owner.email,
  });
  const moved = await desk.attempt(updateClient, { params, body: { email: 'other@example.com' } });
  expect(moved).toMatchObject({ status: 409, body: { code: 'email_is_sign_in' } });
});
