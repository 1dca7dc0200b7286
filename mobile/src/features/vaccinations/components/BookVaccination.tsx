import { getHome } from '@vetpractice/contract/home';
import { isVaccinationReason, vaccinationVisit } from '@vetpractice/contract/vaccinations';
import type { Certificate } from '@vetpractice/contract/vaccinations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common';
import { BookButton } from '@/features/booking/components/BookButton';
import { useFormat, usePractice, useRead } from '@/hooks';

/** Offers to book the pet's vaccination or, once that is done, shows the visit. */
export function BookVaccination({ certificate }: { certificate: Certificate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { pet } = certificate;
  const practice = usePractice(certificate.practice.id);
  const visit = vaccinationVisit(pet.id, useRead(getHome).data?.appointments ?? []);

  if (visit && practice) {
    return (
      <Row
        icon="calendar-outline"
        title={t(visit.state === 'requested' ? 'vaccinations.requested' : 'vaccinations.booked')}
        subtitle={format.dateTime(visit.start, practice)}
        onPress={() => router.push(`/appointment/${visit.id}`)}
      />
    );
  }
  const reason = practice?.reasons.find(isVaccinationReason);
  const params = { petId: pet.id, ...(reason && { reason }) };
  return (
    <BookButton
      compact
      label={t('vaccinations.book')}
      accessibilityLabel={t('vaccinations.bookFor', { pet: pet.name })}
      params={params}
    />
  );
}
