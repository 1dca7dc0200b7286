import type { Pet } from '../pets';
import { addDays, daysBetween, type CalendarDate } from '../time';
import { diseaseOf, vaccineKey } from './catalogue';
import type { Certificate, CertificateEntry, VaccinationStatus } from './certificate';
import type { Vaccination } from './vaccination';

export const DUE_SOON_DAYS = 30;
export const RABIES_WAIT_DAYS = 21;

export function vaccinationStatus(
  validUntil: CalendarDate,
  today: CalendarDate,
): VaccinationStatus {
  const daysLeft = daysBetween(today, validUntil);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= DUE_SOON_DAYS ? 'due_soon' : 'valid';
}

/** Compares by code unit, so that a server and a phone in any locale agree. */
function by<Item>(textsOf: (item: Item) => string[]): (a: Item, b: Item) => number {
  return (a, b) => {
    const [left, right] = [textsOf(a).join('\0'), textsOf(b).join('\0')];
    return Number(left > right) - Number(left < right);
  };
}

// Past the two dates, the fields only keep the order of entry from deciding a tie.
const oldestFirst = by<Vaccination>((dose) => [
  dose.givenAt,
  dose.validUntil,
  dose.batch,
  dose.product ?? '',
  dose.vetName,
  dose.vaccine,
  dose.id,
]);

const soonestEndFirst = by<Vaccination>((dose) => [dose.validUntil, vaccineKey(dose.vaccine)]);

/** The wait runs from the first dose of an unbroken series; a booster in time adds none. */
function travelFrom(latest: Vaccination, series: Vaccination[]): CalendarDate | null {
  if (diseaseOf(latest.vaccine) !== 'rabies') return null;
  const starts = series.filter((dose, index) => {
    const before = series[index - 1];
    return !before || dose.givenAt > before.validUntil;
  });
  const from = addDays((starts.at(-1) ?? latest).givenAt, RABIES_WAIT_DAYS);
  return from > latest.givenAt ? from : null;
}

/** Sorts a pet's doses, in whatever order they come, into those that count and history. */
export function arrangeDoses(
  doses: Vaccination[],
  today: CalendarDate,
): Pick<Certificate, 'entries' | 'history' | 'voided'> {
  const sorted = [...doses].sort(oldestFirst);
  const standing = sorted.filter((dose) => !dose.voidedAt);
  const latest = new Map(standing.map((dose) => [vaccineKey(dose.vaccine), dose]));
  const entries = [...latest].map(([key, dose]): CertificateEntry => {
    const series = standing.filter((each) => vaccineKey(each.vaccine) === key);
    const status = vaccinationStatus(dose.validUntil, today);
    return { ...dose, status, travelFrom: travelFrom(dose, series) };
  });
  return {
    entries: entries.sort(soonestEndFirst),
    history: standing.filter((dose) => latest.get(vaccineKey(dose.vaccine)) !== dose).reverse(),
    voided: sorted.filter((dose) => dose.voidedAt).reverse(),
  };
}

/** A stored certificate as it stands on a later day. A clock set back revives nothing. */
export function certificateOn(certificate: Certificate, today: CalendarDate): Certificate {
  if (today <= certificate.asOf) return certificate;
  const entries = certificate.entries.map((entry) => ({
    ...entry,
    status: vaccinationStatus(entry.validUntil, today),
  }));
  return { ...certificate, asOf: today, entries };
}

export type Standing = VaccinationStatus | 'none' | 'deceased';

/** The whole certificate in a word: that of its most urgent entry. */
export function standingOf({ pet, entries }: Certificate): Standing {
  return pet.deceasedOn ? 'deceased' : (entries[0]?.status ?? 'none');
}

/** Beside an expired dose the date would read as if the dose still counted. */
export function shownTravelDate(entry: CertificateEntry): CalendarDate | null {
  return entry.status === 'expired' ? null : entry.travelFrom;
}

export type DayProblem = 'day_in_future' | 'day_before_birth' | 'day_after_death';

/** Why nothing can have happened to the pet on that day, if so. */
export function dayProblem(
  day: CalendarDate,
  pet: Pick<Pet, 'birthDate' | 'deceasedOn'>,
  today: CalendarDate,
): DayProblem | null {
  if (day > today) return 'day_in_future';
  if (pet.birthDate && day < pet.birthDate) return 'day_before_birth';
  return pet.deceasedOn && day > pet.deceasedOn ? 'day_after_death' : null;
}

/** The standing doses that were given together with this one, itself included. */
export function injectionOf({ entries, history }: Certificate, doseId: string): Vaccination[] {
  const doses = [...entries, ...history];
  const injectionId = doses.find(({ id }) => id === doseId)?.injectionId;
  return doses.filter((dose) => dose.injectionId === injectionId);
}
