import {
  bookAppointment,
  cancelAppointment,
  clearClosure,
  createClosure,
  createSlot,
  createSlotTemplate,
  deleteClosure,
  deleteSlotTemplate,
  getAppointment,
  listClosureAppointments,
  listClosures,
  listFreeDays,
  listSlots,
  replaceSlotTemplate,
} from '@vetpractice/contract/booking';
import { createPet } from '@vetpractice/contract/pets';
import { updatePractice } from '@vetpractice/contract/practice';
import { beforeEach, expect, test } from 'vitest';

import { usualReason } from '../../../test/fixtures/booking';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
beforeEach(() => world.setNow('2027-01-11T08:00:00.000Z'));

const WEDNESDAYS = { weekday: 3, from: '09:00', to: '10:00', durationMin: 20, capacity: 1 };

async function practiceWith(hours = {}, timezone = 'Europe/Berlin') {
  const practice = await world.practice({ timezone });
  const desk = practice.manager;
  const owner = await practice.owner({ phone: '0171 5550123' });
  const template = await desk.call(createSlotTemplate, { body: { ...WEDNESDAYS, ...hours } });
  const slotsOn = async (day = '2027-01-13') =>
    (await owner.call(listSlots, { query: { from: day, to: day } })).items;
  /** In UTC. */
  const timesOn = async (day?: string) =>
    (await slotsOn(day)).map(({ start }) => start.slice(11, 16));
  async function book(slot) {
    const pet = await owner.call(createPet, { body: { name: 'Bruno', species: 'dog' } });
    return owner.call(bookAppointment, {
      body: { petId: pet.id, slotId: slot.id, reason: usualReason(practice) },
    });
  }
  const change = (changes) =>
    desk.call(replaceSlotTemplate, { params: template, body: { ...WEDNESDAYS, ...changes } });
  return { desk, owner, template, slotsOn, timesOn, book, change };
}

test('Monday 09:00 stays 09:00 when the clocks change', async () => {
  const { timesOn } = await practiceWith({ weekday: 1, to: '09:20' });
  expect(await timesOn('2027-03-22')).toEqual(['08:00']);
  expect(await timesOn('2027-03-29')).toEqual(['07:00']);
});

test.each([
  ['Europe/Berlin', '2027-03-28', ['23:00', '00:00', '01:00']],
  ['Europe/Berlin', '2027-10-31', ['22:00', '23:00', '00:00', '02:00']],
  ['America/New_York', '2027-03-14', ['05:00', '06:00', '07:00']],
  ['America/New_York', '2027-11-07', ['04:00', '05:00', '07:00', '08:00']],
])('in %s on %s a missing time makes no slot and a repeated time one', async (zone, day, times) => {
  await world.setNow(`${day.slice(0, 8)}01T12:00:00.000Z`);
  const { timesOn } = await practiceWith(
    { weekday: 7, from: '00:00', to: '04:00', durationMin: 60 },
    zone,
  );
  expect(await timesOn(day)).toEqual(times);
});

test('slots stay published 84 days ahead by themselves, once each', async () => {
  const { desk, owner, slotsOn } = await practiceWith();
  await desk.call(createSlotTemplate, { body: WEDNESDAYS });
  const { days, earliest } = await owner.call(listFreeDays, { query: {} });
  expect([days[0], days.at(-1), earliest?.start]).toEqual([
    '2027-01-13',
    '2027-03-31',
    '2027-01-13T08:00:00.000Z',
  ]);

  // Earlier tests set the clock forward, and left the recurring job waiting for that time.
  await world.setNow('2027-01-13T08:00:00.000Z');
  await world.sql(`update outbox set run_at = '2027-01-13' where kind = 'extend_slots'`);
  await world.runJobs();
  for (const day of ['2027-03-31', '2027-04-07']) {
    expect((await slotsOn(day)).map((slot) => slot.capacity)).toEqual([1, 1, 1]);
  }
  expect(await slotsOn('2027-01-13')).toHaveLength(2);
});

test("the hours follow a change of the practice's time zone", async () => {
  const { desk, owner, template, timesOn } = await practiceWith({ from: '06:00', to: '06:20' });
  expect(await timesOn()).toEqual(['05:00']);
  await desk.call(updatePractice, {
    params: { id: template.practiceId },
    body: { timezone: 'Asia/Tokyo' },
  });
  expect(await timesOn()).toEqual(['21:00']);
  expect((await owner.call(listFreeDays, { query: {} })).days[0]).toBe('2027-01-13');
});

test('the list of slots is paged, and its range is limited', async () => {
  const { owner } = await practiceWith({ from: '22:00', to: '00:00', durationMin: 60 });
  const all = await owner.call(listSlots, { query: {} });
  const first = await owner.call(listSlots, { query: { limit: 15 } });
  const second = await owner.call(listSlots, { query: { limit: 15, cursor: first.next } });
  expect(all.items).toHaveLength(24);
  expect({ ...second, items: [...first.items, ...second.items] }).toEqual(all);

  const until = async (to) =>
    (await owner.attempt(listSlots, { query: { from: '2027-01-11', to } })).body;
  expect((await until('2028-01-11')).items).toHaveLength(24);
  expect((await until('2028-01-12')).message).toContain('366 days');
  expect((await until('2027-01-10')).fields).toMatchObject([{ code: 'range_reversed' }]);
});

test('changed hours keep a booking and offer nothing that overlaps it, until it is cancelled', async () => {
  const { desk, owner, template, slotsOn, timesOn, book, change } = await practiceWith();
  const visit = await book((await slotsOn())[0]);
  await change({ durationMin: 15 });
  expect(await timesOn()).toEqual(['08:30', '08:45']);
  expect(await owner.call(getAppointment, { params: visit })).toMatchObject(visit);

  await change({});
  expect(await timesOn()).toEqual(['08:20', '08:40']);
  await desk.call(deleteSlotTemplate, { params: template });
  expect(await timesOn()).toEqual([]);
  await desk.call(createSlotTemplate, { body: { ...WEDNESDAYS, durationMin: 30 } });
  expect(await timesOn()).toEqual(['08:30']);

  await owner.call(cancelAppointment, { params: visit, body: {} });
  await world.runJobs();
  expect(await timesOn()).toEqual(['08:00', '08:30']);
});

test('a lowered capacity keeps every booking, and a cancellation does not reopen the excess', async () => {
  const { owner, slotsOn, timesOn, book, change } = await practiceWith({ capacity: 2 });
  const [slot] = await slotsOn();
  const visits = [await book(slot), await book(slot)];
  await change({ capacity: 1 });
  for (const [index, visit] of visits.entries()) {
    await owner.call(cancelAppointment, { params: visit, body: {} });
    await world.runJobs();
    expect((await timesOn()).includes('08:00')).toBe(index === 1);
  }
});

test('a closure removes the slots it touches, and its appointments move or cancel together', async () => {
  const { desk, owner, slotsOn, timesOn, book } = await practiceWith();
  const [early, middle, late] = await slotsOn();
  const visits = [await book(middle), await book(late)];
  const day = { from: '2027-01-13', to: '2027-01-13' };
  const read = () => Promise.all(visits.map((params) => owner.call(getAppointment, { params })));

  const sick = await desk.call(createClosure, { body: { ...day, fromTime: '09:30' } });
  expect(sick.appointmentCount).toBe(2);
  expect(
    (await desk.call(listClosureAppointments, { params: sick, query: {} })).items,
  ).toMatchObject(visits.map(({ id }) => ({ id, ownerPhone: '0171 5550123' })));
  const single = { start: '2027-01-13T15:00:00Z', durationMin: 20, capacity: 1 };
  expect((await desk.attempt(createSlot, { body: single })).body.code).toBe('practice_closed');
  expect(await desk.call(clearClosure, { params: sick, body: { action: 'move' } })).toEqual({
    done: 2,
    left: 0,
    toPhone: [],
  });
  expect((await read()).map(({ start }) => start)).toEqual([
    '2027-01-20T08:00:00.000Z',
    '2027-01-20T08:20:00.000Z',
  ]);
  expect(await slotsOn()).toEqual([early]);

  const rest = await desk.call(createClosure, { body: { from: '2027-01-14', to: '2027-12-31' } });
  expect(
    (await desk.call(listClosures, { query: {} })).items.map((each) => each.appointmentCount),
  ).toEqual([0, 2]);
  expect(await desk.call(clearClosure, { params: rest, body: { action: 'move' } })).toEqual({
    done: 0,
    left: 2,
    toPhone: [],
  });
  await desk.call(clearClosure, { params: rest, body: { action: 'cancel', reason: 'Rebuilding' } });
  expect(await read()).toMatchObject(
    Array(2).fill({ state: 'cancelled', stateReason: 'Rebuilding' }),
  );

  await desk.call(deleteClosure, { params: sick });
  expect(await timesOn()).toEqual(['08:00', '08:20', '08:40']);
  expect(await timesOn('2027-01-20')).toEqual([]);
});

test("hours and closures are the practice's own", async () => {
  const { desk, owner, template } = await practiceWith();
  const closure = await desk.call(createClosure, {
    body: { from: '2027-02-01', to: '2027-02-01' },
  });
  const stranger = (await world.practice()).manager;
  expect((await owner.attempt(createSlotTemplate, { body: WEDNESDAYS })).status).toBe(403);
  expect((await stranger.attempt(deleteSlotTemplate, { params: template })).status).toBe(404);
  expect(
    (await stranger.attempt(clearClosure, { params: closure, body: { action: 'cancel' } })).status,
  ).toBe(404);
  expect(
    (await stranger.attempt(listSlots, { query: { practiceId: template.practiceId } })).status,
  ).toBe(404);
});
