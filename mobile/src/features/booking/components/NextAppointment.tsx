import { isOneOf, PLANNED_STATES, type Appointment } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/components/common';

import { AppointmentCard } from './AppointmentCard';
import { BookButton } from './BookButton';

/** For Home: the soonest planned visit, and the way to book one. */
export function NextAppointment({ appointments }: { appointments: Appointment[] }): ReactElement {
  const { t } = useTranslation();
  const next = appointments.find(({ state }) => isOneOf(state, PLANNED_STATES));
  return (
    <Section title={t('booking.next')}>
      {next ? (
        <AppointmentCard visit={next} />
      ) : (
        <Text variant="secondary">{t('booking.nonePlanned')}</Text>
      )}
      <BookButton variant={next ? 'secondary' : 'primary'} />
    </Section>
  );
}
