import { type Appointment, isOneOf, PLANNED_STATES } from '@vetpractice/contract/booking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/common';
import { useFormat, useUser } from '@/hooks';

/** Home's rows for visits that still wait for signatures. */
export function UnsignedDocuments({
  appointments,
}: {
  appointments: Appointment[];
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { links } = useUser();
  const waiting = appointments.filter(
    (visit) => visit.pendingDocuments.length > 0 && isOneOf(visit.state, PLANNED_STATES),
  );
  if (waiting.length === 0) return null;
  return (
    <RowGroup>
      {waiting.map(({ id, petName, start, practiceId, pendingDocuments }) => {
        const practice = links.find((link) => link.practiceId === practiceId)?.practice;
        return (
          <Row
            key={id}
            icon="create-outline"
            tone="attention"
            title={t('documents.toSign', { count: pendingDocuments.length })}
            subtitle={practice ? `${petName} · ${format.dateTime(start, practice)}` : petName}
            onPress={() => router.push(`/sign/${id}`)}
          />
        );
      })}
    </RowGroup>
  );
}
