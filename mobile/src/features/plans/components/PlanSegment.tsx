import type { Pet } from '@vetpractice/contract/pets';
import { listPlanItems, planGroupOf } from '@vetpractice/contract/plans';
import type { PlanGroup, PlanItem } from '@vetpractice/contract/plans';
import type { CalendarDate } from '@vetpractice/contract/time';
import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowGroup, Section } from '@/components/common';
import { PagedList } from '@/components/layout/PagedList';
import { useMode, usePages, usePracticeToday } from '@/hooks';

import { PlanRow } from './PlanRow';

type Line = PlanItem | { id: PlanGroup; state: 'heading' };

/** The server's order already keeps each group together. */
function withHeadings(items: readonly PlanItem[], today: CalendarDate): Line[] {
  let current: PlanGroup | undefined;
  return items.flatMap((item): Line[] => {
    const group = planGroupOf(item, today);
    if (group === current) return [item];
    current = group;
    return [{ id: group, state: 'heading' }, item];
  });
}

function editItem({ id }: PlanItem): void {
  router.push({ pathname: '/staff/plan/[id]', params: { id } });
}

/** A pet's plan. It fills a page with `scroll={false}`, and `header` scrolls with the rows. */
export function PlanSegment({ pet, header }: { pet: Pet; header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const isStaff = useMode() === 'staff';
  const today = usePracticeToday(pet.practiceId);
  const plan = usePages(listPlanItems, { params: { id: pet.id }, query: {} });
  const lines = useMemo(() => withHeadings(plan.items, today), [plan.items, today]);

  return (
    <PagedList
      gap="sm"
      query={plan}
      items={lines}
      getItemType={(line) => line.state}
      renderItem={(line) =>
        line.state === 'heading' ? (
          <Section title={t(`plans.groups.${line.id}`)} />
        ) : (
          <RowGroup>
            <PlanRow item={line} onOpen={isStaff && line.state === 'open' ? editItem : undefined} />
          </RowGroup>
        )
      }
      empty={{
        icon: 'checkbox-outline',
        title: t('plans.empty.title'),
        message: t(isStaff ? 'plans.empty.staff' : 'plans.empty.owner'),
      }}
      header={
        <>
          {header}
          {isStaff && !pet.deceasedOn && (
            <Button
              compact
              variant="secondary"
              icon="add"
              label={t('plans.add')}
              onPress={() =>
                router.push({ pathname: '/staff/plan/new', params: { petId: pet.id } })
              }
            />
          )}
        </>
      }
    />
  );
}
