import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { type Status, StatusPill } from './Pills';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

/** Longer than this, a name would fill the card at heading size. */
const LONG_TITLE = 18;

interface HeroProps {
  avatar?: ReactNode;
  title: string;
  subtitle?: string;
  status?: Status;
  /** Below the title. Text on periwinkle is ink. */
  children?: ReactNode;
}

export function Hero({ avatar, title, subtitle, status, children }: HeroProps): ReactElement {
  const cramped = useIsCramped();
  return (
    <View style={styles.hero}>
      <View style={[styles.disc, styles.upperDisc]} />
      <View style={[styles.disc, styles.lowerDisc]} />
      {avatar}
      <View style={[styles.words, cramped && styles.below]}>
        <Text variant={title.length > LONG_TITLE ? 'pageTitle' : 'heading'} heading={2}>
          {title}
        </Text>
        {Boolean(subtitle) && <Text>{subtitle}</Text>}
        {status && (
          <View style={styles.status}>
            <StatusPill {...status} />
          </View>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignContent: 'center',
    alignItems: 'center',
    backgroundColor: palette.periwinkle,
    borderRadius: corner.group,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.block,
    minHeight: measure.hero,
    overflow: 'hidden',
    padding: space.gutter,
  },
  disc: { backgroundColor: palette.glaze, borderRadius: corner.round, position: 'absolute' },
  upperDisc: { height: 170, right: -48, top: -72, width: 170 },
  lowerDisc: { bottom: -58, height: 110, right: 64, width: 110 },
  words: { flexBasis: 144, flexGrow: 1 },
  below: { flexBasis: '100%' },
  status: { marginTop: space.sm },
});
