import { type Appointment, listAppointments } from '@vetpractice/contract/booking';
import type { Pet } from '@vetpractice/contract/pets';
import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common';
import { PagedList } from '@/components/layout/PagedList';
import { usePages } from '@/hooks';

import { useWhen } from '../hooks/useWhen';
import { appointmentStatus } from '../services/appointmentStatus';
import { appointmentLink } from '../services/links';

/** Leads with the reason, since the page already names the pet and its owner. */
const PetVisit = memo(function PetVisit({ visit }: { visit: Appointment }): ReactElement {
  return (
    <ListCard
      overline={useWhen(visit)}
      status={appointmentStatus(visit.state)}
      title={visit.reason}
      summary={visit.note ?? undefined}
      onPress={() => router.push(appointmentLink(visit.id))}
    />
  );
});

/** A segment of the pet's page: all its visits, the latest first. */
export function PetAppointments({ pet, header }: { pet: Pet; header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const visits = usePages(listAppointments, { query: { petId: pet.id, limit: 30 } });
  return (
    <PagedList
      header={header}
      query={visits}
      items={visits.items}
      renderItem={(visit) => <PetVisit visit={visit} />}
      empty={{ icon: 'calendar-outline', title: t('booking.list.noneForPet', { name: pet.name }) }}
    />
  );
}
