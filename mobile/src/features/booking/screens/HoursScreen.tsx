import {
  listSingleSlots,
  listSlotTemplates,
  type SlotTemplate,
} from '@vetpractice/contract/booking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, QueryView, Row, RowGroup, Section, Text } from '@/components/common';
import { Page } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { useFormat, usePages, useRead, useStaffPractice } from '@/hooks';

import { SingleSlotRow } from '../components/SingleSlotRow';

function Week({ hours }: { hours: SlotTemplate[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { bookingDays } = useStaffPractice();
  if (hours.length === 0) {
    return <Callout title={t('booking.hours.empty')} message={t('booking.hours.emptyHint')} />;
  }
  return (
    <>
      <Text variant="secondary">{t('booking.hours.ahead', { count: bookingDays })}</Text>
      <RowGroup>
        {hours.map(({ id, weekday, from, to, durationMin, capacity }) => (
          <Row
            key={id}
            icon="time-outline"
            title={`${format.weekday(weekday)}, ${from}–${to}`}
            subtitle={t('booking.hours.summary', { durationMin, count: capacity })}
            onPress={() => router.push(`/staff/hours/${id}`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function HoursScreen(): ReactElement {
  const { t } = useTranslation();
  const query = { practiceId: useStaffPractice().id };
  const hours = useRead(listSlotTemplates, { query });
  const singles = usePages(listSingleSlots, { query });
  return (
    <Page
      narrow
      title={t('booking.hours.title')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('booking.hours.add')}
          onPress={() => router.push('/staff/hours/new')}
        />
      }
    >
      <PagedList
        header={
          <>
            <QueryView query={hours}>{({ items }) => <Week hours={items} />}</QueryView>
            <Section
              title={t('booking.single.title')}
              action={{
                label: t('booking.single.add'),
                onPress: () => router.push('/staff/hours/single'),
              }}
            />
          </>
        }
        gap="sm"
        query={singles}
        items={singles.items}
        renderItem={(slot) => <SingleSlotRow slot={slot} />}
        empty={{ title: t('booking.single.empty'), message: t('booking.single.hint') }}
      />
    </Page>
  );
}
