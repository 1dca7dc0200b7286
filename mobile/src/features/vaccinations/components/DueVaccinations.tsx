import { dueEntries } from '@vetpractice/contract/vaccinations';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Section, StatusPill, Text } from '@/components/common';
import { Column } from '@/components/layout';
import { useFormat } from '@/hooks';

import { useOwnCertificates } from '../hooks/useCertificates';
import { statusLook, validityLines } from '../services/describe';
import { BookVaccination } from './BookVaccination';

/** For Home: a card for each pet that needs a vaccination. */
export function DueVaccinations(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const cards = useOwnCertificates().flatMap((certificate) => {
    const { pet } = certificate;
    const due = dueEntries(certificate);
    if (!due[0]) return [];
    return (
      <ListCard
        key={pet.id}
        overline={format.date(due[0].validUntil)}
        status={statusLook(due[0].status)}
        title={pet.name}
        summary={validityLines(due, format)}
        onPress={() => router.push(`/pet/${pet.id}?tab=vaccinations`)}
      >
        <BookVaccination certificate={certificate} />
      </ListCard>
    );
  });
  return cards.length > 0 ? <Section title={t('vaccinations.dueTitle')}>{cards}</Section> : null;
}

/** For the foot of a pet's card. */
export function PetVaccinationDue({ petId }: { petId: string }): ReactElement | null {
  const format = useFormat();
  const certificate = useOwnCertificates().find(({ pet }) => pet.id === petId);
  const due = certificate ? dueEntries(certificate) : [];
  if (!certificate || !due[0]) return null;
  return (
    <Column gap="sm">
      <Column gap="xxs" align="flex-start">
        <StatusPill {...statusLook(due[0].status)} />
        <Text variant="secondary">{validityLines(due, format)}</Text>
      </Column>
      <BookVaccination certificate={certificate} />
    </Column>
  );
}
