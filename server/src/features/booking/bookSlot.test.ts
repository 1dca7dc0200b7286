import {
  bookAppointment,
  getAppointment,
  listAppointmentMoves,
  listSlots,
  withdrawSlot,
} from '@vetpractice/contract/booking';
import { createClient, createPet, deletePet } from '@vetpractice/contract/pets';
import { beforeEach, expect, test } from 'vitest';

import { IN_TWO_DAYS, publishSlot, usualReason } from '../../../test/fixtures/booking';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';
import { TEST_POSTGRES } from '../../../test/testDatabase';
import { transact } from '../../platform/context';
import { grantWishes } from './bookingStatement';
import { lockSlots } from './places';

const world = await openWorld();
beforeEach(() => world.setNow('2027-01-11T08:00:00.000Z'));

async function readyToBook(capacity = 1) {
  const practice = await world.practice();
  const slot = await publishSlot(practice, { capacity });
  async function newOwner() {
    const owner = await practice.owner({ phone: '0171 5550123' });
    const pet = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
    const body = { petId: pet.id, slotId: slot.id, reason: usualReason(practice) };
    const book = (changes = {}) =>
      owner.attempt(bookAppointment, { body: { ...body, ...changes } });
    return { owner, pet, body, book };
  }
  const booked = async () =>
    (await world.sql('select booked from slots where id = $1', [slot.id]))[0].booked;
  return { practice, slot, newOwner, booked, ...(await newOwner()) };
}

test('a booking takes the place, sends four documents, and tells owner and staff', async () => {
  const { practice, slot, owner, book } = await readyToBook();
  const desk = await openLive(world.url, practice.manager.token);
  expect((await owner.call(listSlots, { query: {} })).items).toEqual([slot]);

  const { status, body: made } = await book({ note: '  Limps on the left  ' });
  expect(status).toBe(201);
  expect(made).toMatchObject({
    state: 'confirmed',
    start: IN_TWO_DAYS,
    note: 'Limps on the left',
    ownerId: owner.id,
    ownerPhone: '0171 5550123',
  });
  const { documents, ...read } = await owner.call(getAppointment, { params: made });
  expect(read).toEqual(made);
  expect(documents.map(({ type, state }) => `${type} ${state}`)).toEqual([
    'contract pending',
    'anaesthesia pending',
    'privacy pending',
    'history_form pending',
  ]);
  expect((await owner.call(listSlots, { query: {} })).items).toEqual([]);
  expect(
    (await practice.manager.call(listAppointmentMoves, { params: made, query: {} })).items,
  ).toMatchObject([{ move: 'book', by: 'Anna Berg', at: '2027-01-11T08:00:00.000Z' }]);

  await desk.waitFor({ subject: 'appointment', id: made.id });
  await desk.waitFor({ subject: 'slot' });
  desk.close();
  await world.runJobs();
  const subjects = (await world.mails(owner.email)).map((mail) => mail.subject);
  expect(subjects).toContainEqual(
    expect.stringMatching(/^Appointment confirmed: Bruno, Wednesday,? 13 January 2027.* 10:00$/),
  );
});

test('of 20 owners who book the last place at once, one gets it', async () => {
  const { practice, slot, newOwner, booked } = await readyToBook();
  const owners = [];
  while (owners.length < 20) owners.push(await newOwner());
  const replies = await Promise.all(owners.map(({ book }) => book()));

  expect(replies.filter(({ status }) => status === 201)).toHaveLength(1);
  expect(replies.filter(({ status }) => status === 409).map(({ body }) => body)).toEqual(
    Array(19).fill({ code: 'slot_taken', message: 'Slot just taken' }),
  );
  expect(await booked()).toBe(1);
  const documents = await world.sql(
    `select from documents join appointments on appointments.id = appointment_id
     where practice_id = $1 and slot_id = $2`,
    [practice.id, slot.id],
  );
  expect(documents).toHaveLength(4);
});

test('bookings that share a statement each get their own answer', async () => {
  const { practice, slot, newOwner, booked } = await readyToBook(3);
  const other = await publishSlot(practice);
  const wishes = [];
  while (wishes.length < 7) {
    const { owner, body } = await newOwner();
    const caller = { userId: owner.id, clientIds: [owner.clientId], staffPracticeIds: [] };
    wishes.push({ ...body, ...caller, note: null, now: world.context.clock.now() });
  }
  wishes[0].petId = wishes[6].petId;
  wishes[2] = wishes[1];
  wishes[3].slotId = other.id;
  wishes.push({ ...wishes[3], slotId: slot.id });

  const granted = await grantWishes(world.context.db, wishes);
  expect(granted.map((visit) => visit && [visit.petId, visit.slotId])).toEqual(
    wishes.map(({ petId, slotId }, index) =>
      [1, 3, 4, 5].includes(index) ? [petId, slotId] : undefined,
    ),
  );
  expect(granted.map((visit) => visit?.pendingDocuments.length).filter(Boolean)).toEqual([
    4, 4, 4, 4,
  ]);
  expect(await booked()).toBe(3);
});

test.runIf(TEST_POSTGRES)('a locked slot delays only the bookings for it', async () => {
  const { practice, slot, book, newOwner } = await readyToBook();
  const [other, neighbour] = [await publishSlot(practice), await newOwner()];
  let delayed;
  await transact(world.context, async (holder) => {
    await lockSlots(holder, [slot.id]);
    delayed = book();
    expect((await neighbour.book({ slotId: other.id })).status).toBe(201);
    await expect
      .poll(() => world.sql(`select from pg_locks where not granted`), { timeout: 60_000 })
      .not.toEqual([]);
  });
  expect((await delayed).status).toBe(201);
});

test.each([1, 3])(
  'the same booking sent again makes one appointment (capacity %i)',
  async (capacity) => {
    const { book, booked } = await readyToBook(capacity);
    const replies = [...(await Promise.all([book(), book(), book(), book()])), await book()];
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 201]);
    expect(new Set(replies.map(({ body }) => body.id)).size).toBe(1);
    expect(await booked()).toBe(1);
  },
);

test('each refusal names its cause and takes no place', async () => {
  const { practice, owner, pet, book, booked, newOwner } = await readyToBook();
  const answer = async (changes = {}) => {
    const { status, body } = await book(changes);
    return `${status} ${body.code}`;
  };
  const begun = await publishSlot(practice, { start: '2027-01-11T08:00:00Z' });
  const withdrawn = await publishSlot(practice);
  await practice.manager.call(withdrawSlot, { params: withdrawn });
  const deleted = await owner.call(createPet, { body: { name: 'Mia', species: 'cat' } });
  await owner.call(deletePet, { params: deleted });

  expect(await answer({ reason: 'Haircut' })).toBe('422 unknown_reason');
  expect(await answer({ note: 'x'.repeat(501) })).toBe('400 invalid_input');
  expect(await answer({ slotId: begun.id })).toBe('422 slot_begun');
  expect(await answer({ slotId: withdrawn.id })).toBe('422 slot_closed');
  expect(await answer({ slotId: (await publishSlot(await world.practice())).id })).toBe(
    '404 not_found',
  );
  expect(await answer({ petId: (await newOwner()).pet.id })).toBe('404 not_found');
  expect(await answer({ petId: deleted.id })).toBe('404 not_found');
  await world.sql(`update pets set deceased_on = '2027-01-10' where id = $1`, [pet.id]);
  expect(await answer()).toBe('422 pet_deceased');
  expect(await booked()).toBe(0);
});

test('a reason matches whatever its case and spaces', async () => {
  const { practice, book } = await readyToBook();
  const { body } = await book({ reason: ` ${usualReason(practice).toUpperCase()} ` });
  expect(body.reason).toBe(usualReason(practice));
});

test('a phone booking is confirmed at once, and the client finds it after joining', async () => {
  const { practice, slot } = await readyToBook();
  const { manager } = practice;
  await world.sql('update practices set auto_accept = false where id = $1', [practice.id]);
  const client = await manager.call(createClient, { body: { name: 'Otto Müller' } });
  const pet = await manager.call(createPet, {
    body: { clientId: client.id, name: 'Blitz', species: 'horse' },
  });
  const made = await manager.call(bookAppointment, {
    body: { petId: pet.id, slotId: slot.id, reason: 'Lame since Sunday' },
  });
  expect(made).toMatchObject({ state: 'confirmed', ownerHasApp: false, ownerId: client.id });

  const owner = await practice.owner({ clientId: client.id });
  expect((await owner.send('GET', '/appointments?when=upcoming')).body.items).toMatchObject([
    { id: made.id, ownerId: owner.id, ownerHasApp: true },
  ]);
});
