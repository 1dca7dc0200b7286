import { isOneOf, PLANNED_STATES, PRESENT_STATES, type Appointment } from '../booking';
import { addDays, daysBetween, type CalendarDate } from '../time';
import { CATALOGUE, diseaseOf, vaccineKey } from './catalogue';
import type { Certificate, CertificateEntry } from './certificate';

export function dueEntries({ pet, entries }: Certificate): CertificateEntry[] {
  return pet.deceasedOn ? [] : entries.filter((entry) => entry.status !== 'valid');
}

/** A practice words its own reasons, in either language. */
export function isVaccinationReason(reason: string): boolean {
  return /vaccin|booster|impf/i.test(reason);
}

/** The first of `appointments` at which the pet is still to be vaccinated. */
export function vaccinationVisit<Visit extends Pick<Appointment, 'petId' | 'state' | 'reason'>>(
  petId: string,
  appointments: readonly Visit[],
): Visit | undefined {
  return appointments.find(
    (visit) =>
      visit.petId === petId &&
      isOneOf(visit.state, [...PLANNED_STATES, ...PRESENT_STATES]) &&
      isVaccinationReason(visit.reason),
  );
}

export interface Interval {
  count: number;
  unit: 'week' | 'month';
}

/** A day that the later month lacks becomes its last: 29 February gives 28 February. */
export function addInterval(date: CalendarDate, { count, unit }: Interval): CalendarDate {
  if (unit === 'week') return addDays(date, count * 7);
  const from = new Date(date);
  const dayOf = (months: number, day: number): number =>
    Date.UTC(from.getUTCFullYear(), from.getUTCMonth() + months, day);
  const end = Math.min(dayOf(count, from.getUTCDate()), dayOf(count + 1, 0));
  return new Date(end).toISOString().slice(0, 10);
}

const PRIMARY_COURSE_ENDS_DAYS = 16 * 7;

/** Errs on the short side: four weeks in a young animal's first course, a year for a first dose. */
export function suggestedInterval(
  vaccine: string,
  givenAt: CalendarDate,
  { pet, entries, history }: Pick<Certificate, 'pet' | 'entries' | 'history'>,
): Interval | null {
  const disease = diseaseOf(vaccine);
  const months = disease && CATALOGUE[pet.species]?.boosterMonths[disease];
  if (!months) return null;
  const young = pet.birthDate && daysBetween(pet.birthDate, givenAt) < PRIMARY_COURSE_ENDS_DAYS;
  if (young && disease !== 'rabies') return { count: 4, unit: 'week' };
  const isBooster = [...entries, ...history].some(
    (dose) => vaccineKey(dose.vaccine) === vaccineKey(vaccine) && dose.givenAt < givenAt,
  );
  return { count: isBooster ? months : Math.min(months, 12), unit: 'month' };
}
