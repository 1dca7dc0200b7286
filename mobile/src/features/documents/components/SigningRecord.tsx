import type { DocumentDetail } from '@vetpractice/contract/documents';
import { type Instant, wallClock } from '@vetpractice/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '@/components/common';
import { useFormat, usePractice } from '@/hooks';

import { SignaturePicture } from './SignaturePicture';

/** The signature, and who signed and accepted when. */
export function SigningRecord({ document }: { document: DocumentDetail }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const practice = usePractice(document.practiceId);
  const { signature, submittedAt, signedBy, acceptedAt, acceptedBy } = document;
  // A record names the full date: "Today" would not do on a screenshot or a printout.
  const when = (instant: Instant): string => {
    if (!practice) return format.stamp(instant);
    const { date, time } = wallClock(instant, practice.offsets);
    const zone = format.zone(instant, practice);
    return `${format.date(date)}, ${time}${zone ? ` (${zone})` : ''}`;
  };
  return (
    <Card title={t('documents.signature')}>
      {signature && (
        <View accessible role="img" aria-label={t('documents.signatureOf', { name: signedBy })}>
          <SignaturePicture {...signature} />
        </View>
      )}
      <Text variant="secondary">
        {submittedAt
          ? t('documents.signedBy', { name: signedBy, when: when(submittedAt) })
          : t('documents.signedOnPaper')}
      </Text>
      {acceptedAt !== null && (
        <Text variant="secondary">
          {t('documents.acceptedBy', { name: acceptedBy, when: when(acceptedAt) })}
        </Text>
      )}
    </Card>
  );
}
