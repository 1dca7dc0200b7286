import { MAX_PAGE_ROWS } from '@vetpractice/contract/api';
import { listOpenPlanItems, type PlanItem } from '@vetpractice/contract/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { useRead } from '@/hooks';

import { useDueText } from '../hooks/useDueText';

function NextLine({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const { text, overdue } = useDueText(item);
  return (
    <Text variant="secondary" color={overdue ? 'bad' : 'charcoal'}>
      {t('plans.next', { title: item.title, due: text })}
    </Text>
  );
}

/** A line for an owner's pet card. All cards share one request. */
export function NextDue({ petId }: { petId: string }): ReactElement | null {
  const { data } = useRead(listOpenPlanItems, { query: { limit: MAX_PAGE_ROWS } });
  const item = data?.items.find((each) => each.petId === petId);
  return item ? <NextLine item={item} /> : null;
}
