import { cancelDeadline, type Slot } from '@vetpractice/contract/booking';
import type { Pet } from '@vetpractice/contract/pets';
import type { Practice } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup, Text } from '@/components/common';
import { PetPicture } from '@/features/pets/components/PetPicture';
import { useFormat, useMode, useNow } from '@/hooks';

interface BookingSummaryProps {
  pet: Pick<Pet, 'name' | 'species' | 'photoUrl' | 'ownerName'>;
  practice: Practice;
  reason: string;
  slot: Slot;
}

export function BookingSummary({ pet, practice, reason, slot }: BookingSummaryProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const forStaff = useMode() === 'staff';
  const deadline = cancelDeadline(slot.start, practice.cancelHours);
  const binding = useNow() > deadline;
  return (
    <>
      <RowGroup>
        <Row leading={<PetPicture pet={pet} size={40} />} title={pet.name} subtitle={reason} />
        <Row
          icon="time-outline"
          title={format.dateTime(slot.start, practice)}
          subtitle={t('booking.minutes', { count: slot.durationMin })}
        />
        {forStaff ? (
          <Row icon="person-outline" title={pet.ownerName} />
        ) : (
          <Row
            icon="location-outline"
            title={practice.name}
            subtitle={practice.address ?? undefined}
          />
        )}
      </RowGroup>
      {!forStaff && (
        <Text variant="secondary">
          {binding
            ? t('booking.limit.soon', { count: practice.cancelHours })
            : t('booking.limit.until', { when: format.dateTime(deadline, practice) })}
        </Text>
      )}
    </>
  );
}
