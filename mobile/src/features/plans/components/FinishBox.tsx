import { finishPlanItem, type PlanItem } from '@vetpractice/contract/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/common';
import { showToast } from '@/components/modal';
import { useWrite } from '@/hooks';

const DOUBLE_TAP_MS = 700;

/** A repeating item's successor can take its row between the two halves of a double tap. */
let lastTick = { series: '', at: 0 };

export function FinishBox({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(finishPlanItem);
  // An id, because a list reuses this box for other items.
  const [tickedId, setTickedId] = useState<string>();
  const { id, title, repeatDays } = item;

  async function finish(): Promise<void> {
    const before = lastTick;
    lastTick = { series: item.petId + title, at: performance.now() };
    if (before.series === lastTick.series && lastTick.at - before.at < DOUBLE_TAP_MS) return;
    setTickedId(id);
    const { ok } = await write.run({ params: { id }, body: {} });
    if (!ok) return setTickedId(undefined);
    showToast(repeatDays ? t('plans.doneAgain', { count: repeatDays }) : t('common.done'), 'good');
  }

  return (
    <TickBox
      label={t('plans.markDone', { title })}
      value={tickedId === id}
      onChange={(ticked) => ticked && void finish()}
    />
  );
}
