import { standingOf, type Certificate } from '@vetpractice/contract/vaccinations';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, Card, IconDisc, Text, useIsCramped } from '@/components/common';
import { Column, Inline } from '@/components/layout';
import { useFormat } from '@/hooks';

import { STANDING_TONES } from '../services/describe';

interface CertificateHeadProps {
  certificate: Certificate;
  children: ReactNode;
}

/** What a desk reads first: who issued it, and whether everything is in date today. */
export function CertificateHead({ certificate, children }: CertificateHeadProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const standing = standingOf(certificate);
  const roomy = !useIsCramped();
  return (
    <Card>
      <Inline wrap={false} gap="lg">
        {roomy && <IconDisc name="document-text-outline" tone="warm" size={44} />}
        <Column fill gap="none">
          <Text variant="cardTitle" heading={2}>
            {t('vaccinations.certificate.title')}
          </Text>
          <Text variant="secondary">{certificate.practice.name}</Text>
        </Column>
      </Inline>
      <Callout
        tone={STANDING_TONES[standing]}
        title={t(`vaccinations.certificate.standing.${standing}`)}
        message={t('vaccinations.certificate.asOf', { date: format.date(certificate.asOf) })}
      />
      {children}
    </Card>
  );
}
