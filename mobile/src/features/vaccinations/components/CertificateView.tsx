import { identityFacts } from '@vetpractice/contract/certificate';
import { standingOf, type Certificate, type Vaccination } from '@vetpractice/contract/vaccinations';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, QueryView, Text } from '@/components/common';
import { Column } from '@/components/layout';
import { NextVaccinationReminder } from '@/features/reminders/components/NextVaccinationReminder';
import { useFormat, useMode } from '@/hooks';

import { useCertificate } from '../hooks/useCertificates';
import { BookVaccination } from './BookVaccination';
import { CertificateHead } from './CertificateHead';
import { DoseCard } from './DoseCard';
import { Facts } from './Facts';
import { FoldedDoses } from './FoldedDoses';
import { MistakeSheet } from './MistakeSheet';
import { ShareCertificateButton } from './ShareCertificateButton';
import { VerifyCard } from './VerifyCard';

function NextStep({ certificate }: { certificate: Certificate }): ReactElement | null {
  const { t } = useTranslation();
  const standing = standingOf(certificate);
  const { pet } = certificate;
  if (useMode() === 'staff') {
    return (
      <Button
        compact
        icon="add"
        label={t('vaccinations.add')}
        onPress={() => router.push(`/staff/vaccinate/${pet.id}`)}
      />
    );
  }
  return ['valid', 'deceased'].includes(standing) ? null : (
    <BookVaccination certificate={certificate} />
  );
}

function Doses({ certificate }: { certificate: Certificate }): ReactElement | null {
  const { t } = useTranslation();
  const [mistaken, setMistaken] = useState<Vaccination>();
  const onMistake = useMode() === 'staff' ? setMistaken : undefined;
  const { entries, history, voided } = certificate;
  if (entries.length + voided.length === 0) return null;
  return (
    <Column gap="lg">
      {entries.map((entry) => (
        <DoseCard key={entry.id} dose={entry} onMistake={onMistake} />
      ))}
      <FoldedDoses
        title={t('vaccinations.history', { number: history.length })}
        doses={history}
        onMistake={onMistake}
      />
      <FoldedDoses title={t('vaccinations.voidedList', { number: voided.length })} doses={voided} />
      {mistaken && (
        <MistakeSheet
          certificate={certificate}
          dose={mistaken}
          onClose={() => setMistaken(undefined)}
        />
      )}
    </Column>
  );
}

export function CertificateView({ petId }: { petId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isStaff = useMode() === 'staff';
  const query = useCertificate(petId);
  return (
    <QueryView stamped query={query}>
      {(certificate) => {
        const { pet, practice, entries } = certificate;
        return (
          <>
            <CertificateHead certificate={certificate}>
              {entries.length === 0 && !pet.deceasedOn && (
                <Text variant="secondary">
                  {t(isStaff ? 'vaccinations.noneStaff' : 'vaccinations.noneOwner')}
                </Text>
              )}
              <NextStep certificate={certificate} />
              {entries.length > 0 && (
                <ShareCertificateButton certificate={certificate} updatedAt={query.dataUpdatedAt} />
              )}
            </CertificateHead>
            <Doses certificate={certificate} />
            {!isStaff && <NextVaccinationReminder petId={petId} />}
            <Card title={t('vaccinations.certificate.animal')}>
              <Facts facts={identityFacts(pet, format)} />
            </Card>
            <Card title={t('vaccinations.certificate.issuedBy')}>
              <Text selectable>
                {[practice.name, practice.address, practice.phone].filter(Boolean).join('\n')}
              </Text>
            </Card>
            <VerifyCard certificate={certificate} />
            <Text variant="caption">{t('vaccinations.certificate.notPassport')}</Text>
          </>
        );
      }}
    </QueryView>
  );
}
