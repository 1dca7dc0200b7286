import type { Appointment } from '../booking';
import type { PlanItem } from '../plans';
import type { CalendarDate, Instant, TimeOfDay } from '../time';
import type { Certificate, Vaccination } from '../vaccinations';

export const REMINDER_KINDS = ['vaccination', 'plan', 'appointment'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export type ReminderSettings = Record<ReminderKind, { on: boolean; time: TimeOfDay }>;

const AT_NINE = { on: true, time: '09:00' };
export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  vaccination: AT_NINE,
  plan: AT_NINE,
  appointment: AT_NINE,
};

/** The clock on the user's own device, whose zone reminders follow. */
export interface DeviceClock {
  now: Instant;
  today: CalendarDate;
  at(date: CalendarDate, time: TimeOfDay): Instant;
}

export type RemindedItem = Pick<PlanItem, 'id' | 'petId' | 'petName' | 'title' | 'dueOn' | 'state'>;
export type RemindedVisit = Pick<
  Appointment,
  'id' | 'petId' | 'petName' | 'practiceId' | 'start' | 'state' | 'reason' | 'pendingDocuments'
> & {
  /** The day of `start` at the practice. */
  startsOn: CalendarDate;
};

export interface ReminderSources {
  certificates: Certificate[];
  planItems: RemindedItem[];
  appointments: RemindedVisit[];
}

export type Reminder = { id: string; at: Instant; petId: string; petName: string } & (
  | { kind: 'vaccination'; doses: Vaccination[] }
  | { kind: 'plan'; item: RemindedItem }
  | { kind: 'appointment'; visit: RemindedVisit }
);

/** When this device reminds, or reminded, of each dose. It is kept from one sync to the next. */
export type DoseInstants = Record<string, Instant>;
