import type { User } from '@vetpractice/contract/auth';
import type { Home } from '@vetpractice/contract/home';
import type { PlanItem } from '@vetpractice/contract/plans';
import { planReminders } from '@vetpractice/contract/reminders';
import type { DeviceClock, DoseInstants, ReminderSettings } from '@vetpractice/contract/reminders';
import { dateAt } from '@vetpractice/contract/time';

import { notifier } from '@/services/notifications';
import { userStorage, useSession } from '@/services/session';
import { deviceOffsets, now } from '@/utils/clock';

import { usePlannedReminders, type ComingReminder } from './comingReminders';
import { describeReminder } from './describeReminder';

const DOSE_INSTANTS = 'reminders/doseInstants';
const NOTIFICATION_ID = /^reminder\/([^/]+)\//;

interface Sync {
  user: User;
  home: Home;
  planItems: PlanItem[];
  settings: ReminderSettings;
}

function deviceClock(): DeviceClock {
  const instant = now();
  return {
    now: instant,
    today: dateAt(instant, deviceOffsets(instant)),
    at(date, time) {
      const [year = 0, month = 0, ...rest] = [...date.split('-'), ...time.split(':')].map(Number);
      return new Date(year, month - 1, ...(rest as [number, number, number])).toISOString();
    },
  };
}

async function reschedule(reminders: ComingReminder[], isCurrent: () => boolean): Promise<void> {
  const wanted = new Map(reminders.map((each) => [`reminder/${each.at}/${each.id}`, each]));
  for (const id of await notifier.scheduledIds()) {
    // Android may deliver an hour late, so one whose time has come is left to fire.
    const isAhead = (NOTIFICATION_ID.exec(id)?.[1] ?? '') > now();
    if (isAhead && !wanted.has(id)) await notifier.cancel(id);
  }
  for (const [id, { title, body, target, at }] of wanted) {
    if (isCurrent()) await notifier.schedule({ id, kind: 'reminder', title, body, target }, at);
  }
}

async function run(sync: Sync): Promise<void> {
  const { user, home, planItems, settings } = sync;
  const isCurrent = (): boolean => latest === sync && useSession.getState().user === user;
  const stored = (await userStorage.read<DoseInstants>(DOSE_INSTANTS)) ?? {};
  if (!isCurrent()) return;

  const practices = user.links.map((link) => link.practice);
  const appointments = home.appointments.map((visit) => {
    const offsets = practices.find(({ id }) => id === visit.practiceId)?.offsets ?? [];
    return { ...visit, startsOn: dateAt(visit.start, offsets) };
  });
  const sources = { certificates: home.certificates, planItems, appointments };
  const plan = planReminders(sources, settings, deviceClock(), stored);
  const reminders = plan.reminders.map((each) => ({
    ...each,
    ...describeReminder(each, practices),
  }));
  usePlannedReminders.setState({ reminders });
  await userStorage.write(DOSE_INSTANTS, plan.doseInstants);
  await reschedule(reminders, isCurrent);
}

let latest: Sync | undefined;
let queue: Promise<unknown> = Promise.resolve();

/** Makes the device's scheduled reminders match the data. Syncs take turns; the latest wins. */
export function syncReminders(sync: Sync): void {
  latest = sync;
  // iOS refuses to schedule without permission. Granting it starts another sync.
  queue = queue.then(() => Promise.allSettled([run(sync)]));
}
