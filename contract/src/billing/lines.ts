import Big from 'big.js';
import { z } from 'zod';

import { because, requiredText } from '../api';
import { invoiceTotalCents } from './totals';

export const MAX_INVOICE_LINES = 200;
const MAX_CENTS = 100_000_000;

/** A number or a string with either decimal mark, as the shortest decimal string. */
function decimalSchema(
  places: number,
  inRange: (value: Big) => boolean,
  problem: ReturnType<typeof because>,
): z.ZodType<string, string | number> {
  const shape = new RegExp(`^\\d{1,9}(\\.\\d{1,${places}}0{0,9})?$`);
  return z
    .union([z.string(), z.number()])
    .transform((typed) => String(typed).trim())
    .refine((text) => !/^[1-9]\d{0,2},\d{3}$/.test(text), {
      ...because('number_ambiguous', 'The comma could mean thousands or decimals'),
      abort: true,
    })
    .transform((text) => text.replace(',', '.'))
    .refine((text) => shape.test(text) && inRange(Big(text)), problem)
    .transform((text) => Big(text).toFixed());
}

export const lineInputSchema = z.object({
  text: requiredText(200),
  qty: decimalSchema(
    3,
    (qty) => qty.gt(0) && qty.lte(100_000),
    because('invalid_quantity', 'A quantity is from 0.001 to 100000, with at most 3 decimals'),
  ),
  /** Before VAT; below zero for a discount. */
  unitCents: z
    .int()
    .refine(
      (cents) => Math.abs(cents) <= MAX_CENTS,
      because('amount_too_large', 'An amount is at most 1,000,000 euros'),
    ),
  vatPct: decimalSchema(
    2,
    (rate) => rate.lte(100),
    because('invalid_vat_rate', 'A VAT rate is from 0 to 100, with at most 2 decimals'),
  ),
});
export type InvoiceLine = z.output<typeof lineInputSchema>;

const onceLinesAreValid = { when: ({ issues }: z.core.ParsePayload) => issues.length === 0 };

export const linesInputSchema = z
  .array(lineInputSchema)
  .min(1)
  .max(MAX_INVOICE_LINES, `An invoice has at most ${MAX_INVOICE_LINES} lines`)
  .refine((lines) => invoiceTotalCents(lines) > 0, {
    ...because('total_not_positive', 'The total must be above zero'),
    ...onceLinesAreValid,
  })
  .refine((lines) => invoiceTotalCents(lines) <= MAX_CENTS, {
    ...because('amount_too_large', 'An amount is at most 1,000,000 euros'),
    ...onceLinesAreValid,
  });
