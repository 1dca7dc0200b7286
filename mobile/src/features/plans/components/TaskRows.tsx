import type { PlanItem } from '@vetpractice/contract/plans';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';

import { PlanRow } from './PlanRow';

function openPlan({ petId }: PlanItem): void {
  router.push({ pathname: '/pet/[id]', params: { id: petId, tab: 'plan' } });
}

/** Home's card of what is overdue or due within a week. Shows nothing without tasks. */
export function TaskRows({ tasks }: { tasks: readonly PlanItem[] }): ReactElement | null {
  const { t } = useTranslation();
  if (tasks.length === 0) return null;
  return (
    <Card variant="filled" title={t('plans.upcoming')}>
      {tasks.map((item) => (
        <PlanRow withPet key={item.id} item={item} onOpen={openPlan} />
      ))}
    </Card>
  );
}
