import {
  mayReopen,
  ownerMayFinish,
  type PlanItem,
  type PlanKind,
} from '@vetpractice/contract/plans';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type IconName } from '@/components/common';
import { useMode, usePractice, usePracticeToday } from '@/hooks';

import { useDueText } from '../hooks/useDueText';
import { FinishBox } from './FinishBox';

const KIND_ICONS: Record<PlanKind, IconName> = {
  vaccination: 'shield-checkmark-outline',
  treatment: 'medkit-outline',
  home_task: 'home-outline',
};

const CLOSED_LOOKS = {
  done: { icon: 'checkmark', tone: 'good' },
  skipped: { icon: 'remove', tone: 'neutral' },
} as const;

interface PlanRowProps {
  item: PlanItem;
  /** Names the pet in place of the item's kind, for a list of several pets. */
  withPet?: boolean;
  onOpen?: (item: PlanItem) => void;
}

export const PlanRow = memo(function PlanRow({
  item,
  withPet,
  onOpen,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, overdue } = useDueText(item);
  const mayFinish = useMode() === 'staff' || ownerMayFinish(item);
  const today = usePracticeToday(item.practiceId);
  const offsets = usePractice(item.practiceId)?.offsets ?? [];
  const tickable = item.state === 'open' || mayReopen(item, today, offsets);
  const about = [
    withPet ? item.petName : t(`plans.kinds.${item.kind}`),
    item.state === 'open' && item.repeatDays && t('plans.repeats', { count: item.repeatDays }),
  ];
  const look =
    item.state === 'open'
      ? ({ icon: KIND_ICONS[item.kind], tone: overdue ? 'bad' : 'info' } as const)
      : CLOSED_LOOKS[item.state];
  return (
    <Row
      {...look}
      title={item.title}
      subtitle={`${text}\n${about.filter(Boolean).join(' · ')}`}
      onPress={onOpen && (() => onOpen(item))}
      control={tickable && mayFinish && <FinishBox item={item} />}
    />
  );
});
