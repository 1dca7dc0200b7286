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

test('an owner of two practices sees each pet with its own, and must say where a new one goes', async () => {
  const { pets } = await owner.call(getHome);
  expect(Object.fromEntries(pets.map((pet) => [pet.name, pet.practiceId]))).toEqual({
    Nordlicht: north.id,
    Suedwind: south.id,
  });
  const unplaced = await owner.attempt(createPet, { body: { name: 'Luna', species: 'cat' } });
  expect(unplaced.status).toBe(400);
});

test("neither practice's lists show what the other holds of that owner", async () => {
  const seenInNorth = await everyList(north.manager, south.id);
  expect(seenInNorth).toContain('Nordlicht');
  expect(seenInNorth).not.toMatch(new RegExp(['Suedwind', ...southern.ids].join('|')));

  const seenInSouth = await everyList(south.manager, north.id);
  expect(seenInSouth).toContain('Suedwind');
  expect(seenInSouth).not.toMatch(new RegExp(['Nordlicht', ...northern.ids].join('|')));
});
