import type { DisplayedPractice } from '@vetpractice/contract/checkin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text, WaitView } from '@/components/common';
import { QrPicture } from '@/components/common/QrPicture';
import { Column, Inline } from '@/components/layout';
import { corner, palette, space } from '@/constants';
import { useFormat } from '@/hooks';

import { useDayCode } from '../../hooks/useDayCode';
import { spacedDigits } from '../../services/dayCode';
import { PrintButton } from './PrintButton';

interface CodePosterProps {
  practice: DisplayedPractice;
  qrSize: number;
  /** The words stand beside the QR, not around it. */
  across?: boolean;
  /** Beside the print button. */
  children?: ReactNode;
}

/** Under this size the poster is on a phone or in a card, not on a wall. */
const WALL_QR = 380;

export function CodePoster({ practice, qrSize, across, children }: CodePosterProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const code = useDayCode(practice);
  if (!code) return <WaitView />;

  const wall = qrSize >= WALL_QR;
  const qr = (
    <View style={styles.tile}>
      <QrPicture value={code.payload} size={qrSize} label={t('checkin.display.qr')} />
    </View>
  );
  const words = (
    <Column align="center" fill={across}>
      <Text variant={wall ? 'figure' : 'heading'} heading={2} centered>
        {practice.name}
      </Text>
      {!across && qr}
      <Text variant="poster" centered maxFontSizeMultiplier={1} style={wall && styles.wallDigits}>
        {spacedDigits(code)}
      </Text>
      <Text variant={wall ? 'headline' : 'cardTitle'} centered>
        {t('checkin.display.instruction')}
      </Text>
      <Text variant="reading" centered>
        {t('checkin.display.validOn', { date: format.date(code.date, 'long') })}
      </Text>
      <Inline justify="center">
        <PrintButton name={practice.name} code={code} />
        {children}
      </Inline>
    </Column>
  );
  if (!across) return words;
  return (
    <Inline wrap={false} gap="air">
      {qr}
      {words}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: palette.white, borderRadius: corner.panel, padding: space.lg },
  wallDigits: { fontSize: 96, lineHeight: 112 },
});
