import type { Practice } from '@vetpractice/contract/practice';
import type { RemindedVisit, Reminder } from '@vetpractice/contract/reminders';

import { validityLines } from '@/features/vaccinations/services/describe';
import { i18n } from '@/locales';
import type { LocalNotification } from '@/services/notifications';
import { formatFor } from '@/utils/format';

export type ReminderText = Pick<LocalNotification, 'title' | 'body' | 'target'>;

function describeVisit(visit: RemindedVisit, practice: Practice | undefined): string {
  const { t } = i18n;
  const format = formatFor();
  const { reason, start, startsOn, state, pendingDocuments } = visit;
  const zone = practice && format.zone(start, practice);
  const time = format.time(start, practice?.offsets ?? []) + (zone ? ` (${zone})` : '');
  const documents = pendingDocuments.map(({ title }) => title).join(', ');
  return [
    t('reminders.visit', { reason, date: format.date(startsOn, 'day'), time }),
    state === 'requested' && t('reminders.unconfirmed'),
    documents && t('reminders.documents', { documents }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function describeReminder(reminder: Reminder, practices: Practice[]): ReminderText {
  const { t } = i18n;
  const { petId, petName: pet } = reminder;
  switch (reminder.kind) {
    case 'vaccination':
      return {
        title: t('reminders.vaccination', { pet }),
        body: validityLines(reminder.doses, formatFor()),
        target: `/pet/${petId}?tab=vaccinations`,
      };
    case 'plan':
      return {
        title: t('reminders.plan', { pet, title: reminder.item.title }),
        body: t('reminders.planDue', { date: formatFor().date(reminder.item.dueOn, 'long') }),
        target: `/pet/${petId}?tab=plan`,
      };
    case 'appointment': {
      const { visit } = reminder;
      const practice = practices.find(({ id }) => id === visit.practiceId);
      return {
        title: t('reminders.appointment', { pet }),
        body: describeVisit(visit, practice),
        target: `/appointment/${visit.id}`,
      };
    }
  }
}
