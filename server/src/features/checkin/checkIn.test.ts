import { cancelAppointment } from '@vetpractice/contract/booking';
import {
  checkIn,
  checkInAll,
  createDisplay,
  getCheckinSecret,
  getDisplayedPractice,
  listBoard,
  listVisits,
  revokeDisplay,
} from '@vetpractice/contract/checkin';
import { beforeEach, expect, test } from 'vitest';

import { bookVisit } from '../../../test/fixtures/booking';
import { dayCode, readyVisit, SOON } from '../../../test/fixtures/checkin';
import { httpClient } from '../../../test/httpClient';
import { openLive } from '../../../test/liveClient';
import { openWorld } from '../../../test/localWorld';

const world = await openWorld();
let practice, owner;

beforeEach(async () => {
  await world.setNow('2027-01-11T08:00:00.000Z');
  practice = await world.practice();
  owner = await practice.owner();
});

async function outcome({ id }, body, person = owner) {
  const reply = await person.attempt(checkIn, { params: { id }, body });
  return `${reply.status} ${reply.body.code ?? reply.body.state}`;
}

test.each([
  ['07:59:59.999', '409 too_early'],
  ['08:00:00.000', '200 checked_in'],
  ['09:30:00.000', '200 checked_in'],
  ['09:30:00.001', '409 too_late'],
])('for a start at 09:00Z, a scan at %sZ gives %s', async (time, expected) => {
  const visit = await readyVisit(practice, owner, { start: '2027-01-12T09:00:00.000Z' });
  await world.setNow(`2027-01-12T${time}Z`);
  const { payload } = await dayCode(practice, '2027-01-12');
  expect(await outcome(visit, { payload })).toBe(expected);
  expect(await outcome(visit, {}, practice.manager)).toBe('200 checked_in');
});

test('refusals are named in order, and documents block the desk too', async () => {
  const { payload } = await dayCode(practice);
  const later = await bookVisit(practice, owner);
  const soon = await bookVisit(practice, owner, { start: SOON });
  expect(await outcome(later, { payload })).toBe('409 too_early');
  await owner.call(cancelAppointment, { params: { id: later.id }, body: {} });
  expect(await outcome(later, { payload })).toBe('409 not_confirmed');
  expect(await outcome(later, { payload: 'https://example.com' })).toBe('409 invalid_code');
  expect(await outcome(soon, { payload })).toBe('409 documents_pending');
  expect(await outcome(soon, {}, practice.manager)).toBe('409 documents_pending');
  expect(await outcome(soon, {})).toBe('400 code_incomplete');
  expect(await outcome(soon, { payload }, await practice.owner())).toBe('404 not_found');
});

test("the code turns at the practice's midnight, and the queue goes on across it", async () => {
  const start = '2027-01-11T22:50:00.000Z';
  const before = await readyVisit(practice, owner, { start });
  const after = await readyVisit(practice, owner, { start, petName: 'Mimi' });
  const [monday, tuesday] = [await dayCode(practice), await dayCode(practice, '2027-01-12')];
  await world.setNow('2027-01-11T22:59:59.999Z');
  expect(await outcome(before, { code: tuesday.digits })).toBe('409 invalid_code');
  expect(await outcome(before, { code: monday.digits.replace(/.../, ' $& ') })).toBe(
    '200 checked_in',
  );
  await world.setNow('2027-01-11T23:00:00.000Z');
  expect(await outcome(after, { payload: monday.payload })).toBe('409 invalid_code');
  expect(await outcome(after, { payload: tuesday.payload })).toBe('200 checked_in');
  const { items } = await practice.manager.call(listBoard, { query: {} });
  expect(Object.fromEntries(items.map((row) => [row.petName, row.queuePos]))).toEqual({
    Bruno: 1,
    Mimi: 2,
  });

  await world.setNow('2027-01-12T11:00:00.000Z');
  expect((await owner.call(listVisits, {})).items).toMatchObject([
    { petName: 'Mimi', queuePos: 1 },
  ]);
});

test('ten wrong codes pause that user for ten minutes', async () => {
  const visit = await readyVisit(practice, owner);
  const { payload } = await dayCode(practice);
  for (let tries = 0; tries < 10; tries++) {
    expect(await outcome(visit, { code: 'wrong' })).toBe('409 invalid_code');
  }
  expect(await outcome(visit, { payload })).toBe('429 rate_limited');
  await world.setNow('2027-01-11T08:10:00.000Z');
  expect(await outcome(visit, { payload })).toBe('200 checked_in');
});

test('one scan takes every pet that is due and explains the rest; a second changes nothing', async () => {
  await readyVisit(practice, owner);
  await readyVisit(practice, owner, { petName: 'Luna', start: '2027-01-11T08:50:00.000Z' });
  await bookVisit(practice, owner, { petName: 'Mimi', start: SOON });
  await readyVisit(practice, owner, { petName: 'Fritz', start: '2027-01-11T15:00:00.000Z' });
  await readyVisit(practice, await practice.owner(), { petName: 'Other' });
  const body = { payload: (await dayCode(practice)).payload };

  const first = await owner.call(checkInAll, { body });
  expect(first).toMatchObject({
    checkedIn: [
      { petName: 'Bruno', queuePos: 1 },
      { petName: 'Luna', queuePos: 2, waitMinutes: 20 },
    ],
    refused: [
      { appointment: { petName: 'Mimi' }, code: 'documents_pending' },
      { appointment: { petName: 'Fritz' }, code: 'too_early' },
    ],
  });
  await world.setNow('2027-01-11T08:05:00.000Z');
  expect(await owner.call(checkInAll, { body })).toEqual(first);
});

test("a display's token reads the name, zone and secret alone, until it is revoked", async () => {
  const { id, token } = await practice.manager.call(createDisplay, { body: { name: 'Hall' } });
  const display = httpClient(world.url, token);
  const other = await world.practice();
  const shown = await display.attempt(getDisplayedPractice, {});
  expect(Object.keys(shown.body).sort()).toEqual([
    'checkinSecret',
    'id',
    'name',
    'offsets',
    'timezone',
  ]);
  expect(shown.headers['cache-control']).toBe('no-store');
  for (const path of ['/board', '/pets', '/me', '/displays']) {
    expect((await display.send('GET', path)).status).toBe(403);
  }
  const secretFor = async (who, practiceId) =>
    (await who.attempt(getCheckinSecret, { params: { id: practiceId } })).status;
  expect(await secretFor(display, other.id)).toBe(404);
  expect(await secretFor(other.manager, practice.id)).toBe(404);
  expect(await secretFor(owner, practice.id)).toBe(403);

  const live = await openLive(world.url, token);
  expect((await other.manager.attempt(revokeDisplay, { params: { id } })).status).toBe(404);
  await practice.manager.call(revokeDisplay, { params: { id } });
  expect(await live.closed).toBe(4401);
  expect(await secretFor(display, practice.id)).toBe(401);
});
