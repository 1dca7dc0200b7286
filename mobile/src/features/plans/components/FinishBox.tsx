import { finishPlanItem, type PlanItem, reopenPlanItem } from '@vetpractice/contract/plans';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TickBox } from '@/components/common';
import { showToast } from '@/components/modal';
import { useWrite } from '@/hooks';

const DOUBLE_TAP_MS = 700;

let lastTap = { series: '', at: 0 };

/** The item, or its repeat, can be under the finger again between the halves of a double tap. */
function isSecondTap({ petId, title }: PlanItem): boolean {
  const before = lastTap;
  lastTap = { series: petId + title, at: performance.now() };
  return before.series === lastTap.series && lastTap.at - before.at < DOUBLE_TAP_MS;
}

export function FinishBox({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const finish = useWrite(finishPlanItem);
  const reopen = useWrite(reopenPlanItem);
  // The item as it was when ticked: a list reuses this box, and the item may come back open.
  const [ticked, setTicked] = useState<PlanItem>();
  const { id, title, repeatDays } = item;
  const request = { params: { id }, body: {} };

  async function untick(): Promise<void> {
    if ((await reopen.run(request)).ok) setTicked(undefined);
  }

  async function tick(): Promise<void> {
    setTicked(item);
    if (!(await finish.run(request)).ok) return setTicked(undefined);
    const message = repeatDays ? t('plans.doneAgain', { count: repeatDays }) : t('common.done');
    showToast(message, 'good', { label: t('plans.undo'), onPress: () => void untick() });
  }

  return (
    <TickBox
      label={t('plans.markDone', { title })}
      value={item.state === 'done' || ticked === item}
      onChange={(done) => isSecondTap(item) || void (done ? tick() : untick())}
    />
  );
}
