import { shownTravelDate, vaccineName } from '@vetpractice/contract/vaccinations';
import type { CertificateEntry, Vaccination } from '@vetpractice/contract/vaccinations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Icon, PillButton, StatusPill, Text } from '@/components/common';
import { Column, Inline } from '@/components/layout';
import { useFormat } from '@/hooks';

import { statusLook } from '../services/describe';
import { Facts } from './Facts';

interface DoseCardProps {
  dose: Vaccination | CertificateEntry;
  /** For staff. */
  onMistake?: (dose: Vaccination) => void;
}

export function DoseCard({ dose, onMistake }: DoseCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const vaccine = vaccineName(dose.vaccine, format.language);
  const entry = 'status' in dose ? dose : undefined;
  const travelFrom = entry && shownTravelDate(entry);
  const facts = [
    { label: t('vaccinations.certificate.dose.givenAt'), value: format.date(dose.givenAt) },
    { label: t('vaccinations.certificate.dose.validUntil'), value: format.date(dose.validUntil) },
    { label: t('vaccinations.certificate.dose.batch'), value: dose.batch },
    { label: t('vaccinations.certificate.dose.vetName'), value: dose.vetName },
  ];
  return (
    <Card variant={entry ? 'outlined' : 'filled'}>
      <Column gap="none">
        <Inline justify="space-between">
          <Text variant="cardTitle" heading={3}>
            {vaccine}
          </Text>
          {entry && <StatusPill {...statusLook(entry.status)} />}
          {dose.voidedAt && <StatusPill label={t('vaccinations.mistake.voided')} tone="neutral" />}
        </Inline>
        {Boolean(dose.product) && <Text variant="secondary">{dose.product}</Text>}
      </Column>
      {travelFrom && (
        <Inline wrap={false}>
          <Icon name="airplane-outline" size={16} color="charcoal" />
          <Text variant="secondary" color="charcoal">
            {t('vaccinations.certificate.travelFrom', { date: format.date(travelFrom) })}
          </Text>
        </Inline>
      )}
      <Facts facts={facts} />
      {dose.voidReason && (
        <Facts facts={[{ label: t('vaccinations.mistake.reason'), value: dose.voidReason }]} />
      )}
      {onMistake && (
        <Inline>
          <PillButton
            outlined
            icon="create-outline"
            label={t('vaccinations.mistake.open')}
            accessibilityLabel={t('vaccinations.mistake.openFor', {
              vaccine,
              date: format.date(dose.givenAt),
            })}
            onPress={() => onMistake(dose)}
          />
        </Inline>
      )}
    </Card>
  );
}
