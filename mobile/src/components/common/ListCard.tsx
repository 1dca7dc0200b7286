import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette, space } from '@/constants';

import { type Status, StatusPill } from './Pills';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface ListCardProps {
  /** At top left: usually the date or time. */
  overline?: string;
  status?: Status;
  title: string;
  summary?: string;
  /** An avatar or icon disc beside the title. */
  leading?: ReactNode;
  /** An amount or chevron beside the title. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Sits below and outside the pressable part, so it may hold buttons. */
  children?: ReactNode;
}

export function ListCard({
  overline,
  status,
  title,
  summary,
  leading,
  trailing,
  onPress,
  children,
}: ListCardProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  const cramped = useIsCramped();
  return (
    <View style={styles.card}>
      <Frame {...(onPress && { onPress })} style={styles.face}>
        {Boolean(overline ?? status) && (
          <View style={styles.top}>
            <Text variant="label" color="deepBlue">
              {overline}
            </Text>
            {status && <StatusPill {...status} />}
          </View>
        )}
        <View style={[styles.main, cramped && styles.wrapped]}>
          {!cramped && leading}
          <View style={cramped ? styles.wideWords : styles.words}>
            <Text variant="cardTitle">{title}</Text>
            {Boolean(summary) && <Text variant="secondary">{summary}</Text>}
          </View>
          {trailing}
        </View>
      </Frame>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: palette.white,
    borderColor: palette.lineFirm,
    borderRadius: corner.listCard,
    borderWidth: 1,
    gap: space.md,
    padding: space.block,
  },
  // Reaches the card's edges, so that all of it can be tapped.
  face: {
    borderRadius: corner.listCard,
    gap: space.xs,
    margin: -space.block,
    padding: space.block,
  },
  top: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
    justifyContent: 'space-between',
  },
  main: { alignItems: 'center', flexDirection: 'row', gap: space.lg },
  wrapped: { flexWrap: 'wrap', rowGap: space.xs },
  // A chevron still fits beside it; an amount goes below.
  wideWords: { flexBasis: '80%', flexGrow: 1 },
  words: { flex: 1 },
});
