import type { Pet } from '@vetpractice/contract/pets';
import { medicationPhase, type Medication } from '@vetpractice/contract/records';
import type { CalendarDate } from '@vetpractice/contract/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout, Row, RowGroup, Section, Spinner, Text } from '@/components/common';
import { useFormat, useMode, usePracticeToday, type Pages } from '@/hooks';

interface MedicationRowProps {
  medication: Medication;
  today: CalendarDate;
}

function MedicationRow({ medication, today }: MedicationRowProps): ReactElement {
  const { t } = useTranslation();
  const { date } = useFormat();
  const { id, name, dose, frequency, startDate, endDate } = medication;
  const phase = medicationPhase(medication, today);
  const from = date(startDate);
  const period = endDate
    ? t('records.medications.period', { from, to: date(endDate) })
    : t(phase === 'planned' ? 'records.medications.from' : 'records.medications.since', { from });
  const edit = (): void => router.push({ pathname: '/staff/medication/[id]', params: { id } });
  return (
    <Row
      icon="medical-outline"
      tone={phase === 'current' ? 'info' : 'neutral'}
      title={phase === 'current' ? name : t(`records.medications.${phase}`, { name })}
      subtitle={`${dose} · ${frequency}\n${period}`}
      onPress={useMode() === 'staff' ? edit : undefined}
    />
  );
}

/** What the pet is being given or is about to be, with ended courses on request. */
export function Medications({ pet, query }: { pet: Pet; query: Pages<Medication> }): ReactElement {
  const { t } = useTranslation();
  const today = usePracticeToday(pet.practiceId);
  const [withEnded, setWithEnded] = useState(false);
  const running = query.items.filter((each) => medicationPhase(each, today) !== 'ended');
  const shown = withEnded ? query.items : running;
  const add = {
    label: t('common.add'),
    accessibilityLabel: t('records.medications.add'),
    icon: 'add' as const,
    onPress: () => router.push({ pathname: '/staff/medication/new', params: { petId: pet.id } }),
  };

  return (
    <Section
      title={t('records.medications.title')}
      action={useMode() === 'staff' ? add : undefined}
    >
      {query.isPending && <Spinner />}
      {!query.data && query.isError && (
        <Callout
          tone="attention"
          message={t('records.medications.unknown')}
          action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
      {query.data && running.length === 0 && (
        <Text variant="secondary">{t('records.medications.none')}</Text>
      )}
      {shown.length > 0 && (
        <RowGroup>
          {shown.map((medication) => (
            <MedicationRow key={medication.id} medication={medication} today={today} />
          ))}
        </RowGroup>
      )}
      {running.length < query.items.length && (
        <Button
          compact
          variant="quiet"
          label={t(withEnded ? 'records.medications.hideEnded' : 'records.medications.showEnded')}
          onPress={() => setWithEnded(!withEnded)}
        />
      )}
    </Section>
  );
}
