import {
  type Invoice,
  type InvoiceLine,
  invoiceTotalCents,
  lineInputSchema,
} from '@vetpractice/contract/billing';
import { addDays, type CalendarDate } from '@vetpractice/contract/time';

const USUAL_DAYS_TO_PAY = 14;
const USUAL_VAT_PCT = '19';

/** A phone's number pad has no minus, so a discount is a tick. */
interface LineValues extends Omit<InvoiceLine, 'unitCents'> {
  unitCents: number | string;
  discount: boolean;
}

export interface DraftValues extends Pick<Invoice, 'petId' | 'serviceOn' | 'dueAt'> {
  lines: LineValues[];
}

export function blankLine(vatPct = USUAL_VAT_PCT): LineValues {
  return { text: '', qty: '1', unitCents: '', vatPct, discount: false };
}

export function blankDraft(today: CalendarDate, petId: string | null): DraftValues {
  return {
    petId,
    serviceOn: today,
    dueAt: addDays(today, USUAL_DAYS_TO_PAY),
    lines: [blankLine()],
  };
}

export function valuesOfDraft({ petId, serviceOn, dueAt, lines }: Invoice): DraftValues {
  const unsigned = lines.map((line) => ({
    ...line,
    unitCents: Math.abs(line.unitCents),
    discount: line.unitCents < 0,
  }));
  return { petId, serviceOn, dueAt, lines: unsigned };
}

export function signedLine({ discount, ...line }: LineValues): Omit<LineValues, 'discount'> {
  const { unitCents } = line;
  return discount && typeof unitCents === 'number'
    ? { ...line, unitCents: -Math.abs(unitCents) }
    : line;
}

const pricedSchema = lineInputSchema.omit({ text: true });

/** Of the lines whose figures can be read so far. */
export function runningTotalCents(lines: LineValues[]): number {
  return invoiceTotalCents(
    lines.flatMap((line) => pricedSchema.safeParse(signedLine(line)).data ?? []),
  );
}
