import { expect, test } from 'vitest';

import { ageOn, microchipSchema } from '.';

test.each([
  ['2027-01-11', 0, 'days'],
  ['2026-12-29', 13, 'days'],
  ['2026-12-28', 2, 'weeks'],
  ['2026-09-12', 17, 'weeks'],
  ['2026-09-11', 4, 'months'],
  ['2025-01-12', 23, 'months'],
  ['2025-01-11', 2, 'years'],
  ['2020-02-29', 6, 'years'],
])('born on %s is %i %s old on 11 January 2027', (birthDate, count, unit) => {
  expect(ageOn('2027-01-11', birthDate)).toEqual({ count, unit });
});

test.each(['040 098 100 123 456', '040.098.100-123–456', '\u00a0040098100123456\n'])(
  'the microchip %j keeps its leading zero and loses its separators',
  (typed) => {
    expect(microchipSchema.parse(typed)).toBe('040098100123456');
  },
);

test.each(['04009810012345', '0400981001234567', '04009810012345x'])(
  '%s is no microchip',
  (typed) => {
    expect(microchipSchema.safeParse(typed).success).toBe(false);
  },
);
