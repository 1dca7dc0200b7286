import type { Appointment } from '@vetpractice/contract/booking';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common';
import { useMode } from '@/hooks';

import { useWhen } from '../hooks/useWhen';
import { appointmentStatus } from '../services/appointmentStatus';
import { appointmentLink } from '../services/links';
import { VisitPicture } from './VisitPicture';

interface AppointmentCardProps {
  visit: Appointment;
  children?: ReactNode;
}

export const AppointmentCard = memo(function AppointmentCard({
  visit,
  children,
}: AppointmentCardProps): ReactElement {
  const { t } = useTranslation();
  const forStaff = useMode() === 'staff';
  const count = visit.state === 'confirmed' && !forStaff ? visit.pendingDocuments.length : 0;
  const summary = [
    visit.reason,
    forStaff && visit.ownerName,
    count > 0 && t('booking.toSign', { count }),
  ];
  return (
    <ListCard
      overline={useWhen(visit)}
      status={appointmentStatus(visit.state)}
      leading={<VisitPicture visit={visit} />}
      title={visit.petName}
      summary={summary.filter(Boolean).join(' · ')}
      onPress={() => router.push(appointmentLink(visit.id))}
    >
      {children}
    </ListCard>
  );
});
