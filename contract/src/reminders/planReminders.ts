import { isOneOf, PLANNED_STATES } from '../booking';
import { addDays, type Instant, type TimeOfDay } from '../time';
import { DUE_SOON_DAYS, type Certificate, type Vaccination } from '../vaccinations';
import type {
  DeviceClock,
  DoseInstants,
  RemindedItem,
  RemindedVisit,
  Reminder,
  ReminderSettings,
  ReminderSources,
} from './reminder';

/** iOS keeps 64 pending notifications; the rest follow at a later sync. */
export const MAX_SCHEDULED = 60;
const PLAN_DAYS_BEFORE = [3, 0];

function doseInstant(
  dose: Vaccination,
  time: TimeOfDay,
  clock: DeviceClock,
  stored: Instant | undefined,
): Instant | null {
  if (stored && stored <= clock.now) return null;
  if (!stored && dose.validUntil < clock.today) return null;
  // Where the usual day has passed, the next time that the clock shows `time`.
  const days = [addDays(dose.validUntil, -DUE_SOON_DAYS), clock.today, addDays(clock.today, 1)];
  return days.map((day) => clock.at(day, time)).find((at) => at > clock.now) ?? null;
}

/** A combination ends on one day, so a pet's doses of one instant share a reminder. */
function vaccinationReminders(
  { pet, entries }: Certificate,
  time: TimeOfDay,
  clock: DeviceClock,
  stored: DoseInstants,
): Reminder[] {
  const dosesAt = new Map<Instant, Vaccination[]>();
  for (const dose of entries) {
    const at = doseInstant(dose, time, clock, stored[dose.id]);
    if (at) dosesAt.set(at, [...(dosesAt.get(at) ?? []), dose]);
  }
  return [...dosesAt].map(([at, doses]) => ({
    kind: 'vaccination',
    id: `vaccination/${doses[0]?.id}`,
    at,
    petId: pet.id,
    petName: pet.name,
    doses,
  }));
}

function itemReminders(item: RemindedItem, time: TimeOfDay, clock: DeviceClock): Reminder[] {
  if (item.state !== 'open') return [];
  const { petId, petName } = item;
  return PLAN_DAYS_BEFORE.map((days) => {
    const at = clock.at(addDays(item.dueOn, -days), time);
    return { kind: 'plan', id: `plan/${item.id}/${days}`, at, petId, petName, item };
  });
}

function visitReminders(visit: RemindedVisit, time: TimeOfDay, clock: DeviceClock): Reminder[] {
  const at = clock.at(addDays(visit.startsOn, -1), time);
  if (!isOneOf(visit.state, PLANNED_STATES) || at >= visit.start) return [];
  const { petId, petName } = visit;
  return [{ kind: 'appointment', id: `appointment/${visit.id}`, at, petId, petName, visit }];
}

/**
 * Every reminder to come, the soonest first, and the `doseInstants` to hand to the next call.
 * Nothing else is remembered, so whatever leaves the data takes its reminders with it.
 */
export function planReminders(
  { certificates, planItems, appointments }: ReminderSources,
  settings: ReminderSettings,
  clock: DeviceClock,
  stored: DoseInstants,
): { reminders: Reminder[]; doseInstants: DoseInstants } {
  const deceased = new Set(certificates.flatMap(({ pet }) => (pet.deceasedOn ? [pet.id] : [])));
  const { vaccination, plan, appointment } = settings;
  const reminders = [
    ...certificates.flatMap((each) => vaccinationReminders(each, vaccination.time, clock, stored)),
    ...planItems.flatMap((item) => itemReminders(item, plan.time, clock)),
    ...appointments.flatMap((visit) => visitReminders(visit, appointment.time, clock)),
  ]
    .filter(({ kind, at, petId }) => settings[kind].on && at > clock.now && !deceased.has(petId))
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .slice(0, MAX_SCHEDULED);

  const fired = Object.entries(stored).filter(([, at]) => at <= clock.now);
  const coming = reminders.flatMap((reminder) =>
    reminder.kind === 'vaccination' ? reminder.doses.map((dose) => [dose.id, reminder.at]) : [],
  );
  return { reminders, doseInstants: Object.fromEntries([...fired, ...coming]) as DoseInstants };
}
