import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays } from '../time';
import {
  addInterval,
  arrangeDoses,
  certificateOn,
  standingOf,
  suggestedInterval,
  vaccinationStatus,
} from '.';

const dose = (givenAt: string, validUntil: string, rest = {}) => ({
  id: `${givenAt}/${validUntil}`,
  vaccine: 'Rabies',
  product: null,
  batch: 'A1',
  vetName: 'Dr Lang',
  voidedAt: null,
  givenAt,
  validUntil,
  ...rest,
});

test.each([
  ['2027-02-11', '2027-01-11', 'valid'],
  ['2027-02-10', '2027-01-11', 'due_soon'],
  ['2027-01-11', '2027-01-11', 'due_soon'],
  ['2027-01-10', '2027-01-11', 'expired'],
  ['2028-03-01', '2028-01-30', 'valid'],
  ['2028-03-01', '2028-01-31', 'due_soon'],
  ['2028-02-29', '2028-02-29', 'due_soon'],
  ['2028-02-29', '2028-03-01', 'expired'],
])('31, 30, 0 and -1 days, and a leap day: until %s is on %s %s', (validUntil, today, status) => {
  expect(vaccinationStatus(validUntil, today)).toBe(status);
});

test('the latest dose counts, in any spelling and even if an earlier one lasts longer', () => {
  const doses = [
    dose('2026-01-01', '2029-01-01'),
    dose('2026-06-01', '2026-12-01', { vaccine: ' TOLLWUT ' }),
    dose('2026-06-01', '2026-11-01'),
    dose('2026-09-01', '2030-01-01', { voidedAt: '2026-09-02T08:00:00.000Z' }),
  ];
  expect(arrangeDoses(doses, '2027-01-11')).toMatchObject({
    entries: [{ validUntil: '2026-12-01', status: 'expired' }],
    history: [doses[2], doses[0]],
    voided: [doses[3]],
  });
});

test.each([
  ['a first dose', [], '2026-09-22'],
  ['a booster on the last valid day', [dose('2025-09-01', '2026-09-01')], null],
  ['a dose after a lapse', [dose('2025-08-31', '2026-08-31')], '2026-09-22'],
  ['a second dose during the wait', [dose('2026-08-25', '2027-08-25')], '2026-09-15'],
])('the travel date of %s', (_name, earlier, travelFrom) => {
  const { entries } = arrangeDoses([dose('2026-09-01', '2027-09-01'), ...earlier], '2026-09-02');
  expect(entries).toMatchObject([{ travelFrom }]);
});

test('the order of entry never changes a certificate', () => {
  const anyDose = fc
    .record({
      id: fc.uuid(),
      vaccine: fc.constantFrom('Rabies', 'tollwut', 'Distemper', 'Staupe', 'Other', 'OTHER'),
      batch: fc.constantFrom('A', 'B'),
      given: fc.constantFrom(0, 10, 365, 400),
      lasts: fc.constantFrom(0, 365, 400, 1095),
    })
    .map(({ given, lasts, ...rest }) =>
      dose(addDays('2025-12-20', given), addDays('2025-12-20', given + lasts), rest),
    );
  const twoOrders = fc
    .array(anyDose, { maxLength: 12 })
    .chain((all) =>
      fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
    );
  fc.assert(
    fc.property(twoOrders, ([one, other]) => {
      const arranged = arrangeDoses(one, '2027-01-11');
      expect(arrangeDoses(other, '2027-01-11')).toEqual(arranged);
      expect(arranged.entries.length + arranged.history.length).toBe(one.length);
    }),
    { seed: 12, numRuns: 300 },
  );
});

test('a stored certificate expires with time, and a clock set back does not revive it', () => {
  const doses = [
    dose('2026-01-01', '2029-01-01'),
    dose('2026-01-31', '2027-01-31', { vaccine: 'X' }),
  ];
  const stored = { pet: {}, asOf: '2027-01-11', ...arrangeDoses(doses, '2027-01-11') };
  const later = certificateOn(stored, '2027-03-12');
  expect([stored, later, certificateOn(later, '2026-06-01')].map(standingOf)).toEqual([
    'due_soon',
    'expired',
    'expired',
  ]);
  expect(standingOf({ ...stored, entries: [] })).toBe('none');
});

test('suggested dates are short for a puppy and a first dose, and exist after a leap day', () => {
  const pet = { species: 'dog', birthDate: '2028-01-01' };
  const until = (givenAt, history = []) =>
    addInterval(givenAt, suggestedInterval('Staupe', givenAt, { pet, entries: [], history })!);
  expect(until('2028-02-29')).toBe('2028-03-28');
  expect(until('2032-02-29')).toBe('2033-02-28');
  expect(until('2032-02-29', [dose('2031-03-01', '2032-03-01', { vaccine: 'Distemper' })])).toBe(
    '2035-02-28',
  );
});
