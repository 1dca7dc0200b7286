import { listAppointments } from '@vetpractice/contract/booking';
import type { Pet } from '@vetpractice/contract/pets';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PagedList } from '@/components/layout/PagedList';
import { usePages } from '@/hooks';

import { AppointmentCard } from './AppointmentCard';

/** A segment of the pet's page: all its visits, the latest first. */
export function PetAppointments({ pet, header }: { pet: Pet; header?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const visits = usePages(listAppointments, { query: { petId: pet.id, limit: 30 } });
  return (
    <PagedList
      header={header}
      query={visits}
      items={visits.items}
      renderItem={(visit) => <AppointmentCard visit={visit} />}
      empty={{ icon: 'calendar-outline', title: t('booking.list.noneForPet', { name: pet.name }) }}
    />
  );
}
