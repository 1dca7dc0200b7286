import { createClient, createPet, listClients, listPets } from '@vetpractice/contract/pets';
import { beforeAll, expect, test } from 'vitest';

import { openWorld } from '../../../test/localWorld';
import type { Person } from '../../../test/world';

const world = await openWorld();
let desk: Person;

async function addClient(staff: Person, client: object, ...animals: object[]) {
  const { id } = await staff.call(createClient, { body: { name: '', ...client } });
  for (const animal of animals) {
    await staff.call(createPet, { body: { name: '', species: 'dog', clientId: id, ...animal } });
  }
}

beforeAll(async () => {
  desk = (await world.practice()).manager;
  await addClient(
    desk,
    { name: 'Jörg Müller', phone: '0171 / 234 56 78' },
    { name: 'Bella', microchip: '040098100123456' },
    { name: 'Zoë <Łatka> & Co' },
  );
  await addClient(
    desk,
    { name: 'anna Mueller-Groß', phone: '+49 (0)30 555-0199', email: 'ana@hof.example' },
    { name: 'Donner', species: 'horse', passportNumber: 'DE 431 31 7766509' },
  );
  await addClient(desk, { name: 'Seán O’Brien' }, { name: 'Bella' });
  await addClient(desk, { name: 'Özlem Yılmaz' });
  await addClient((await world.practice()).manager, { name: 'Müller' }, { name: 'Bella' });
});

const JORG = 'Jörg Müller: Bella, Zoë <Łatka> & Co';
const ANNA = 'anna Mueller-Groß: Donner';
const SEAN = 'Seán O’Brien: Bella';
const OZLEM = 'Özlem Yılmaz: ';

test.each([
  ['', [ANNA, JORG, OZLEM, SEAN]],
  ['müller', [ANNA, JORG]],
  ['MUELLER', [ANNA, JORG]],
  ['  Muller ', [ANNA, JORG]],
  ['Mu\u0308ller, Joerg', [JORG]],
  ['mü', [ANNA, JORG]],
  ['gross', [ANNA]],
  ["o'brien", [SEAN]],
  ['sean obrien', [SEAN]],
  ['oezlem yilmaz', [OZLEM]],
  ['bella', ['Jörg Müller: Bella', SEAN]],
  ['bella müller', ['Jörg Müller: Bella']],
  ['zoe latka', ['Jörg Müller: Zoë <Łatka> & Co']],
  ['01712345678', [JORG]],
  ['+49 171 234 5678', [JORG]],
  ['0049171-2345678', [JORG]],
  ['030 5550199', [ANNA]],
  ['müller 555 01', [ANNA]],
  ['040 098 100 123 456', ['Jörg Müller: Bella']],
  ['100123', ['Jörg Müller: Bella']],
  ['DE431317766509', [ANNA]],
  ['ana@hof.example', [ANNA]],
  ['bella donner', []],
  ['%', []],
  ['___', []],
])('searching for %j', async (q, expected) => {
  const { items } = await desk.call(listClients, { query: { q } });
  const lines = items.map(({ name, pets }) => `${name}: ${pets.map((p) => p.name).join(', ')}`);
  expect(lines).toEqual(expected);
});

test('the list of pets takes the same search', async () => {
  const { items } = await desk.call(listPets, { query: { q: 'mueller' } });
  expect(items.map((pet) => pet.name)).toEqual(['Bella', 'Donner', 'Zoë <Łatka> & Co']);
});

test.each([listPets, listClients])('$path pages without a gap or a repeat', async (list) => {
  const whole = await desk.call(list, { query: {} });
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await desk.call(list, { query: { limit: 1, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.next;
  } while (cursor);
  expect(ids).toHaveLength(4);
  expect(ids).toEqual(whole.items.map(({ id }) => id));
});
