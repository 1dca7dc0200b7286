import { listInvoices } from '@vetpractice/contract/billing';
import { createClient, createPet, listClients, listPets } from '@vetpractice/contract/pets';
import { sql } from 'drizzle-orm';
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

test('a term that finds hundreds gives them all in order, wherever in the list they are', async () => {
  const { id, manager } = await world.practice();
  const count = 1200;
  // At two rows a page, a term that finds 300 counts as common.
  // Every other client is a Koch. The last third are called Zoe, and every third has a Luna.
  await world.context.db.execute(sql`
    with numbered as (
      select n, gen_random_uuid() as id, to_char(n, 'FM0000') as rank, now() - n * interval '1 hour' as at
      from generate_series(1, ${count}::int) n),
    owners as (
      insert into clients (id, practice_id, name, created_at)
      select id, ${id}::uuid, case when n > ${(count * 2) / 3}::int then 'Zoe ' else 'Anna ' end
        || rank || case n % 2 when 0 then ' Koch' else ' Wolf' end, at
      from numbered),
    bills as (
      insert into invoices (practice_id, client_id, state, lines, total_cents, service_on, due_at, listed_at)
      select ${id}::uuid, id, 'draft', '[]', 1, at, at, at from numbered)
    insert into pets (practice_id, client_id, name, species, created_at)
    select ${id}::uuid, id, 'P' || rank || case n % 3 when 0 then ' Luna' else '' end, 'cat', at
    from numbered`);
  const numbers = Array.from({ length: count }, (_, index) => index + 1);
  const finds = {
    koch: (n) => n % 2 === 0,
    lu: (n) => n % 3 === 0,
    zoe: (n) => n > (count * 2) / 3,
    'luna koch': (n) => n % 6 === 0,
  };
  for (const list of [listClients, listPets, listInvoices]) {
    for (const [q, isFound] of Object.entries(finds)) {
      const first = await manager.call(list, { query: { q, limit: 2 } });
      const second = await manager.call(list, { query: { q, limit: 2, cursor: first.next } });
      const rest = await manager.call(list, { query: { q, limit: 500, cursor: second.next } });
      const names = [first, second, rest].flatMap(({ items }) =>
        items.map((item) => item.name ?? item.recipient.name),
      );
      const found = names.map((name) => Number(/\d+/.exec(name)![0]));
      expect(found, `${list.path} ${q}`).toEqual(numbers.filter(isFound).slice(0, 504));
    }
  }
});
