import {
  deleteClosure,
  getClosure,
  listClosureAppointments,
  type Appointment,
} from '@vetpractice/contract/booking';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common';
import { goBack, Page } from '@/components/layout';
import { PagedList } from '@/components/layout/PagedList';
import { confirm } from '@/components/modal';
import { usePages, useRead, useWrite } from '@/hooks';

import { AppointmentCard } from '../components/AppointmentCard';
import { ClearClosure } from '../components/ClearClosure';
import { ClosureCard } from '../components/ClosureCard';
import { DeskCard } from '../components/DeskCard';
import { PhoneButton } from '../components/PhoneButton';

export function ClosureScreen(): ReactElement {
  const { t } = useTranslation();
  const params = { id: useLocalSearchParams<{ id: string }>().id };
  const { data: closure } = useRead(getClosure, { params });
  const visits = usePages(listClosureAppointments, { params, query: {} });
  const reopen = useWrite(deleteClosure);
  const [toPhone, setToPhone] = useState<Appointment[]>([]);

  const askAndReopen = async (): Promise<void> => {
    const sure = await confirm({
      title: t('booking.closures.reopenAsk'),
      message: t('booking.closures.reopenHow'),
      confirmLabel: t('booking.closures.reopen'),
    });
    if (sure && (await reopen.run({ params })).ok) goBack('/staff/closures');
  };
  return (
    <Page
      narrow
      title={t('booking.closures.one')}
      scroll={false}
      action={
        closure && { label: t('booking.closures.reopen'), onPress: () => void askAndReopen() }
      }
      footer={
        closure &&
        closure.appointmentCount > 0 && (
          <ClearClosure closure={closure} onCleared={(more) => setToPhone([...toPhone, ...more])} />
        )
      }
    >
      <PagedList
        header={
          <>
            {closure && <ClosureCard closure={closure} />}
            {toPhone.length > 0 && (
              <Section title={t('booking.closures.toPhone')}>
                {toPhone.map((visit) => (
                  <AppointmentCard key={visit.id} visit={visit}>
                    <PhoneButton phone={visit.ownerPhone} />
                  </AppointmentCard>
                ))}
              </Section>
            )}
          </>
        }
        query={visits}
        items={visits.items}
        renderItem={(visit) => <DeskCard visit={visit} />}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('booking.closures.clear'),
          message: t('booking.closures.clearHint'),
        }}
      />
    </Page>
  );
}
