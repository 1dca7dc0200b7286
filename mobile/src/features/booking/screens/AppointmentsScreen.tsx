import { listAppointments } from '@vetpractice/contract/booking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Segments } from '@/components/common';
import { TabPage } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { usePages } from '@/hooks';

import { AppointmentCard } from '../components/AppointmentCard';
import { BookButton } from '../components/BookButton';

const PARTS = ['upcoming', 'past'] as const;

export function AppointmentsScreen(): ReactElement {
  const { t } = useTranslation();
  const [when, setWhen] = useState<(typeof PARTS)[number]>('upcoming');
  const visits = usePages(listAppointments, { query: { when, own: 'true', limit: 30 } });
  return (
    <TabPage title={t('app.tabs.appointments')} scroll={false} footer={<BookButton />}>
      <Segments
        label={t('app.tabs.appointments')}
        options={PARTS.map((value) => ({ value, label: t(`booking.list.${value}.name`) }))}
        value={when}
        onChange={setWhen}
      />
      <PagedList
        key={when}
        query={visits}
        items={visits.items}
        renderItem={(visit) => <AppointmentCard visit={visit} />}
        empty={{
          icon: 'calendar-outline',
          title: t(`booking.list.${when}.empty`),
          message: t(`booking.list.${when}.hint`),
        }}
      />
    </TabPage>
  );
}
