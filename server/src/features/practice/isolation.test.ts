import { getHome } from '@vetpractice/contract/home';
import { createPet } from '@vetpractice/contract/pets';
import { expect, test } from 'vitest';

import { buildHistory } from '../../../test/fixtures/history';
import { openWorld } from '../../../test/localWorld';
import type { Person } from '../../../test/world';
import { FEATURES } from '..';

const world = await openWorld();
const [north, south] = [await world.practice(), await world.practice()];
const atNorth = await north.owner();
const owner = await south.owner({ email: atNorth.email });
const northern = await buildHistory(north, owner, { petName: 'Nordlicht' });
const southern = await buildHistory(south, owner, { petName: 'Suedwind' });

const endpoints = FEATURES.flatMap((feature) =>
  feature.routes.map((route) => route.endpoint),
).filter(({ access }) => access !== 'public');

/** Everything that any list answers this person, asked with and without naming a practice. */
async function everyList(person: Person, practiceId: string) {
  const days = 'from=2027-01-11&to=2027-01-31&date=2027-01-13';
  const replies = [];
  for (const { path } of endpoints.filter((each) => each.method === 'GET' && !each.params)) {
    for (const query of [days, `${days}&practiceId=${practiceId}`, 'q=Anna']) {
      replies.push((await person.send('GET', `${path}?${query}`)).body);
    }
  }
  return JSON.stringify(replies);
}

/** The routes that give, change or remove one of these objects for this person. */
async function routesThatAdmit(person: Person, ids: string[]) {
  const admitted = [];
  for (const { method, path } of endpoints.filter((each) => each.params)) {
    for (const id of ids) {
      const body = method === 'GET' ? undefined : {};
      const { status } = await person.send(method, path.replace(/:\w+/g, id), body);
      if (![400, 403, 404].includes(status)) admitted.push(`${method} ${path}: ${status}`);
    }
  }
  return admitted;
}

test('an owner of two practices sees each pet with its own, and must say where a new one goes', async () => {
  const { pets } = await owner.call(getHome);
  expect(Object.fromEntries(pets.map((pet) => [pet.name, pet.practiceId]))).toEqual({
    Nordlicht: north.id,
    Suedwind: south.id,
  });
  const unplaced = await owner.attempt(createPet, { body: { name: 'Luna', species: 'cat' } });
  expect(unplaced.status).toBe(400);
});

test("neither practice's lists show the other's data", async () => {
  const seenInNorth = await everyList(north.manager, south.id);
  expect(seenInNorth).toContain('Nordlicht');
  expect(seenInNorth).not.toMatch(new RegExp(['Suedwind', ...southern.ids].join('|')));

  const seenInSouth = await everyList(south.manager, north.id);
  expect(seenInSouth).toContain('Suedwind');
  expect(seenInSouth).not.toMatch(new RegExp(['Nordlicht', ...northern.ids].join('|')));
});

test('no route admits another practice, or another owner, to an object', async () => {
  expect(await routesThatAdmit(south.manager, [...northern.ids, north.id])).toEqual([]);
  const neighbour = await north.owner({ name: 'Ben Ott' });
  expect(await routesThatAdmit(neighbour, northern.ids)).toEqual([]);
  expect(await everyList(neighbour, north.id)).not.toMatch(/Nordlicht|Anna Berg/);
});

test('an owner on any staff route gets 403, and nobody gets in without a token', async () => {
  for (const { method, path, access } of endpoints) {
    const address = path.replace(/:\w+/g, north.id);
    expect((await world.anonymous.send(method, address)).status, path).toBe(401);
    if (access !== 'user') expect((await owner.send(method, address)).status, path).toBe(403);
  }
});
