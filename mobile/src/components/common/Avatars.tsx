import type { Species } from '@vetpractice/contract/pets';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette } from '@/constants';

import { ANIMALS } from './art/animals';
import { Drawing } from './art/Drawing';
import { MARK } from './art/mark';
import { Text } from './Text';

interface SpeciesAvatarProps {
  species: Species;
  size?: number;
  /** Laid over the drawing and clipped with it: a photo. */
  children?: ReactNode;
}

export function SpeciesAvatar({ species, size = 48, children }: SpeciesAvatarProps): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size }]}>
      <Drawing shapes={ANIMALS[species]} size={size} />
      {Boolean(children) && <View style={StyleSheet.absoluteFill}>{children}</View>}
    </View>
  );
}

export function PersonAvatar({ name, size = 48 }: { name: string; size?: number }): ReactElement {
  const [first, ...rest] = name.match(/(?<![\p{L}\p{M}])\p{L}/gu) ?? [];
  return (
    <View aria-hidden style={[styles.disc, styles.person, { width: size, height: size }]}>
      <Text
        variant={size < 56 ? 'rowTitle' : 'pageTitle'}
        color="deepBlue"
        maxFontSizeMultiplier={1}
      >
        {[first, rest.at(-1)].join('').toUpperCase()}
      </Text>
    </View>
  );
}

export function Mark({ size = 30 }: { size?: number }): ReactElement {
  return <Drawing shapes={MARK} size={size} />;
}

const styles = StyleSheet.create({
  disc: { backgroundColor: palette.cream, borderRadius: corner.round, overflow: 'hidden' },
  person: { alignItems: 'center', backgroundColor: palette.wash, justifyContent: 'center' },
});
