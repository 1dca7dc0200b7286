import type { Appointment } from '@vetpractice/contract/booking';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Text } from '@/components/common';

import { AppointmentCard } from './AppointmentCard';
import { StaffActions } from './StaffActions';
import { PhoneButton } from './PhoneButton';

/** An appointment that the desk has to deal with. */
export const DeskCard = memo(function DeskCard({ visit }: { visit: Appointment }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppointmentCard visit={visit}>
      {visit.note && <Text>{visit.note}</Text>}
      {!visit.ownerHasApp && <Callout message={t('booking.noApp')} />}
      <PhoneButton phone={visit.ownerPhone} />
      {/* The key keeps a recycled row from showing another visit's open sheet. */}
      <StaffActions key={visit.id} visit={visit} />
    </AppointmentCard>
  );
});
