import { dateSchema, type CalendarDate } from '@vetpractice/contract/time';
import { addInterval, suggestedInterval, vaccineSetKey } from '@vetpractice/contract/vaccinations';
import type {
  Certificate,
  Interval,
  RecentEntries,
  Vaccination,
} from '@vetpractice/contract/vaccinations';

export interface DiseaseDraft {
  vaccine: string;
  validUntil: string;
  /** Typed by the vet rather than taken from the catalogue. */
  freeText: boolean;
  /** The interval that the vet tapped, in place of the catalogue's. */
  interval?: Interval;
  /** The date that the form worked out. One that the vet typed over is never moved. */
  computed?: CalendarDate;
}

export interface InjectionDraft {
  diseases: DiseaseDraft[];
  givenAt: string;
  product: string;
  batch: string;
  vetName: string;
  reason: string;
}

export const BLANK_DISEASE: DiseaseDraft = { vaccine: '', validUntil: '', freeText: true };

export function isDate(typed: string): boolean {
  return dateSchema.safeParse(typed).success;
}

export function withComputedDate(
  disease: DiseaseDraft,
  givenAt: string,
  certificate: Certificate,
): DiseaseDraft {
  const typedOver = disease.validUntil !== '' && disease.validUntil !== disease.computed;
  if (typedOver || !isDate(givenAt)) return disease;
  const interval = disease.interval ?? suggestedInterval(disease.vaccine, givenAt, certificate);
  const computed = interval && addInterval(givenAt, interval);
  return computed ? { ...disease, validUntil: computed, computed } : disease;
}

/** The product and batch last used for just these diseases. */
export function lastVial(
  diseases: DiseaseDraft[],
  { vials }: RecentEntries,
): Pick<InjectionDraft, 'product' | 'batch'> {
  const key = vaccineSetKey(diseases.map(({ vaccine }) => vaccine));
  const vial = vials.find(({ vaccines }) => vaccineSetKey(vaccines) === key);
  return { product: vial?.product ?? '', batch: vial?.batch ?? '' };
}

export function draftOf(dose: Vaccination, injection: Vaccination[]): InjectionDraft {
  const { givenAt, product, batch, vetName } = dose;
  const diseases = injection.map(({ vaccine, validUntil }) => ({
    vaccine,
    validUntil,
    freeText: true,
  }));
  return { diseases, givenAt, product: product ?? '', batch, vetName, reason: '' };
}
