import { expect, test } from 'vitest';

import { addDays } from '../time';
import { arrangeDoses } from '../vaccinations';
import { DEFAULT_REMINDER_SETTINGS, planReminders } from '.';

function plan(now, { doses = [], deceasedOn = null, stored = {}, settings = {}, ...rest }) {
  const today = now.slice(0, 10);
  const pet = { id: 'bruno', name: 'Bruno', deceasedOn };
  const sources = {
    certificates: [{ pet, ...arrangeDoses(doses, today) }],
    planItems: [],
    appointments: [],
    ...rest,
  };
  const clock = { now: `${now}:00.000Z`, today, at: (date, time) => `${date}T${time}:00.000Z` };
  const planned = planReminders(
    sources,
    { ...DEFAULT_REMINDER_SETTINGS, ...settings },
    clock,
    stored,
  );
  return { ...planned, times: planned.reminders.map(({ at }) => at.slice(0, 16)) };
}

const dose = (validUntil, givenAt = '2026-02-05', vaccine = 'Rabies') => ({
  id: vaccine + givenAt,
  vaccine,
  givenAt,
  validUntil,
});
const item = (dueOn, state = 'open') => ({ id: dueOn, petId: 'bruno', dueOn, state });
const visit = (state) => ({
  id: state,
  petId: 'bruno',
  state,
  start: '2027-01-13T09:00:00.000Z',
  startsOn: '2027-01-13',
});

test('a booster ends the reminder of the dose before it', () => {
  const doses = [dose('2027-02-05'), dose('2028-01-04', '2027-01-04')];
  expect(plan('2027-01-05T10:00', { doses }).times).toEqual(['2027-12-05T09:00']);
});

test('a reminder that is already past fires once, whatever later syncs and settings say', () => {
  const doses = [dose('2027-01-31')];
  expect(plan('2027-01-11T08:00', { doses }).times).toEqual(['2027-01-11T09:00']);
  const { times, doseInstants: stored } = plan('2027-01-11T10:00', { doses });
  expect(times).toEqual(['2027-01-12T09:00']);
  expect(plan('2027-01-12T08:00', { doses, stored }).times).toEqual(times);
  const settings = { vaccination: { on: true, time: '18:00' } };
  const after = plan('2027-01-12T09:00', { doses, stored, settings });
  expect(after).toMatchObject({ times: [], doseInstants: stored });
});

test('a reminder that fired on time is not caught up, and an expired dose has none', () => {
  const doses = [dose('2027-02-20')];
  const { times, doseInstants: stored } = plan('2027-01-09T10:00', { doses });
  expect(times).toEqual(['2027-01-21T09:00']);
  expect(plan('2027-01-22T10:00', { doses, stored }).times).toEqual([]);
  expect(plan('2027-02-21T08:00', { doses }).times).toEqual([]);
});

test('doses that end together share one reminder', () => {
  const doses = [dose('2027-02-20'), dose('2027-02-20', '2026-02-05', 'Distemper')];
  expect(plan('2027-01-09T10:00', { doses }).reminders).toMatchObject([{ doses: [{}, {}] }]);
});

test('open items remind 3 days before and on the day, planned visits the day before', () => {
  const data = {
    planItems: [item('2027-01-20'), item('2027-01-25', 'done')],
    appointments: [visit('confirmed'), visit('cancelled')],
  };
  expect(plan('2027-01-11T10:00', data).times).toEqual([
    '2027-01-12T09:00',
    '2027-01-17T09:00',
    '2027-01-20T09:00',
  ]);
  const settings = { plan: { on: false, time: '09:00' }, appointment: { on: true, time: '18:30' } };
  expect(plan('2027-01-11T10:00', { ...data, settings }).times).toEqual(['2027-01-12T18:30']);
});

test('a deceased pet has no reminder of any kind', () => {
  const data = {
    doses: [dose('2027-02-20')],
    planItems: [item('2027-01-20')],
    appointments: [visit('confirmed')],
  };
  expect(plan('2027-01-10T10:00', { ...data, deceasedOn: '2027-01-10' }).times).toEqual([]);
});

test('only the soonest 60 are scheduled, and a dose left out is not counted as reminded', () => {
  const planItems = Array.from({ length: 40 }, (_, day) => item(addDays('2027-02-01', day)));
  const { times, doseInstants } = plan('2027-01-11T10:00', {
    planItems,
    doses: [dose('2028-01-01')],
  });
  expect([times.length, times[0], doseInstants]).toEqual([60, '2027-01-29T09:00', {}]);
});
