import { isOneOf, PLANNED_STATES, type Appointment } from '@vetpractice/contract/booking';
import type { Practice } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { showToast } from '@/components/modal';
import { dial } from '@/utils/dial';

import { addToCalendar } from '../../services/addToCalendar';
import { calendarEntry } from '../../services/calendarEntry';

export function PracticeRows({
  visit,
  practice,
}: {
  visit: Appointment;
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const { name, address, phone } = practice;
  const add = (): void => {
    addToCalendar(calendarEntry(visit, practice)).catch(() =>
      showToast(t('booking.calendarFailed'), 'bad'),
    );
  };
  return (
    <RowGroup>
      <Row icon="location-outline" title={name} subtitle={address ?? undefined} />
      {phone && <Row icon="call-outline" title={phone} onPress={() => dial(phone)} />}
      {isOneOf(visit.state, PLANNED_STATES) && (
        <Row
          icon="calendar-outline"
          title={t('booking.addToCalendar')}
          subtitle={t('booking.minutes', { count: visit.durationMin })}
          onPress={add}
        />
      )}
    </RowGroup>
  );
}
