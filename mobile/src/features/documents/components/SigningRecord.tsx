import { type DocumentDetail, SIGNATURE_LINE_WIDTH } from '@vetpractice/contract/documents';
import { type Instant, wallClock } from '@vetpractice/contract/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, Text } from '@/components/common';
import { palette } from '@/constants';
import { useFormat, usePractice } from '@/hooks';

const PICTURE_HEIGHT = 110;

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
          <Svg
            height={PICTURE_HEIGHT}
            width="100%"
            viewBox={`0 0 ${signature.width} ${signature.height}`}
          >
            <Path
              d={signature.path}
              fill="none"
              stroke={palette.ink}
              strokeWidth={SIGNATURE_LINE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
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
