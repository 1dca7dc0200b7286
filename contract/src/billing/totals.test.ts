import fc from 'fast-check';
import { expect, test } from 'vitest';

import { linesInputSchema } from './lines';
import { invoiceTotalCents, reversedLines, vatByRate } from './totals';

const line = (qty, unitCents, vatPct = '19') => ({ text: 'Item', qty, unitCents, vatPct });

test('each line is rounded half-up, in decimal arithmetic', () => {
  expect(invoiceTotalCents([line('2', 1000)])).toBe(2380);
  expect(invoiceTotalCents([line('2.3', 1500)])).toBe(4106);
  expect(vatByRate([line('1', 150), line('1', 150)])).toEqual([
    { vatPct: '19', netCents: 300, vatCents: 58, grossCents: 358 },
  ]);
});

test('totals agree with exact integer arithmetic, with the VAT shares and with a cancellation', () => {
  const figures = fc.record({
    thousandths: fc.oneof(fc.integer({ min: 1, max: 1e8 }), fc.constantFrom(500, 1000, 2300)),
    unitCents: fc.oneof(fc.integer({ min: -1e8, max: 1e8 }), fc.constantFrom(1, 50, 150, -150)),
    basisPoints: fc.oneof(fc.integer({ min: 0, max: 1e4 }), fc.constantFrom(0, 700, 1900)),
  });
  const exact = ({ thousandths, unitCents, basisPoints }) => {
    const scaled = BigInt(thousandths) * BigInt(Math.abs(unitCents)) * BigInt(1e4 + basisPoints);
    return BigInt(Math.sign(unitCents)) * ((scaled + 5_000_000n) / 10_000_000n);
  };
  const property = fc.property(fc.array(figures, { maxLength: 12 }), (rows) => {
    const lines = rows.map((row) =>
      line(String(row.thousandths / 1000), row.unitCents, String(row.basisPoints / 100)),
    );
    const total = rows.reduce((sum, row) => sum + exact(row), 0n);
    const shares = vatByRate(lines).map(({ netCents, vatCents }) => BigInt(netCents + vatCents));
    expect(BigInt(invoiceTotalCents(lines))).toBe(total);
    expect(shares.reduce((sum, share) => sum + share, 0n)).toBe(total);
    expect(BigInt(invoiceTotalCents(reversedLines(lines)))).toBe(-total);
  });
  fc.assert(property, { seed: 9, numRuns: 500 });
});

test.each([2.5, '2.50', ' 2,5 '])('the quantity %j reads as 2.5', (qty) => {
  expect(linesInputSchema.parse([line(qty, 100, '19.0')])).toEqual([line('2.5', 100)]);
});

test.each([
  ['number_ambiguous', line('1,000', 100)],
  ['invalid_quantity', line('0', 100)],
  ['invalid_quantity', line('two', 100)],
  ['invalid_vat_rate', line('1', 100, '101')],
  ['total_not_positive', line('1', -100)],
  ['amount_too_large', line('1000', 1e7)],
])('%s is refused', (code, input) => {
  expect(linesInputSchema.safeParse([input]).error?.issues).toMatchObject([{ params: { code } }]);
});
