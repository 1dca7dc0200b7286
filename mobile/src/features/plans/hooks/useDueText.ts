import { planGroupOf, type PlanItem } from '@vetpractice/contract/plans';
import { dateAt, daysBetween } from '@vetpractice/contract/time';
import { useTranslation } from 'react-i18next';

import { useFormat, usePractice, usePracticeToday } from '@/hooks';

/** Where an item stands, such as "Due tomorrow" or "Done 6 Jan 2027". */
export function useDueText(item: PlanItem): { text: string; overdue: boolean } {
  const { t } = useTranslation();
  const format = useFormat();
  const today = usePracticeToday(item.practiceId);
  const offsets = usePractice(item.practiceId)?.offsets ?? [];
  const overdue = planGroupOf(item, today) === 'overdue';

  function describe(): string {
    if (item.doneAt) return t('plans.doneOn', { date: format.date(dateAt(item.doneAt, offsets)) });
    const date = format.date(item.dueOn);
    if (item.state === 'skipped') return t('plans.skipped', { date });
    if (overdue) return t('plans.wasDue', { date });
    const near = (['plans.dueToday', 'plans.dueTomorrow'] as const)[daysBetween(today, item.dueOn)];
    return near ? t(near) : t('plans.dueOn', { date });
  }
  return { text: describe(), overdue };
}
