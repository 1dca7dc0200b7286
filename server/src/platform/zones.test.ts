import { instantAt, spanOfDays, wallClock } from '@vetpractice/contract/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { knownZone, zoneOffsets } from './zones';

const ZONES = [
  'Europe/Berlin',
  'America/St_Johns',
  'Australia/Lord_Howe',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'America/Santiago',
];

test("the offsets give the zone database's wall clock, also beside a change", () => {
  const minutes = fc.integer({ min: -120, max: 120 });
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), fc.nat(), minutes, (timeZone, pick, shift) => {
      const offsets = zoneOffsets(timeZone);
      const at = new Date(Date.parse(offsets[pick % offsets.length]!.from) + shift * 60_000);
      const { date, time } = wallClock(at.toISOString(), offsets);
      expect(`${date} ${time}:00`).toBe(at.toLocaleString('sv', { timeZone }));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('a skipped time has no instant, and a repeated one has the first', () => {
  const berlin = zoneOffsets('Europe/Berlin');
  expect(instantAt('2027-03-28', '02:30', berlin)).toBeNull();
  expect(instantAt('2027-10-31', '02:30', berlin)).toBe('2027-10-31T00:30:00.000Z');
});

test('a day whose midnight is skipped starts when the clocks jump', () => {
  expect(spanOfDays('2026-09-06', '2026-09-06', zoneOffsets('America/Santiago'))).toEqual({
    start: '2026-09-06T04:00:00.000Z',
    end: '2026-09-07T03:00:00.000Z',
  });
});

test('a zone is known in any case', () => {
  expect([knownZone(' europe/berlin '), knownZone('Berlin')]).toEqual(['Europe/Berlin', null]);
});
