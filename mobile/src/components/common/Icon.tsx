import glyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { corner, type Hue, palette, type Tone, tones, typeface } from '@/constants';

/** Write names whole: the web build keeps only the glyphs whose names it finds in the source. */
export type IconName = keyof typeof glyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: Hue;
}

// The package's own component would download the whole icon font on the web.
export function Icon({ name, size = 20, color = 'ink' }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[
        styles.glyph,
        { color: palette[color], fontSize: size, lineHeight: size, width: size, height: size },
      ]}
    >
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

interface IconDiscProps {
  name: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ name, tone = 'info', size = 40 }: IconDiscProps): ReactElement {
  const { ground, text } = tones[tone];
  return (
    <View style={[styles.disc, { backgroundColor: palette[ground], width: size, height: size }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone === 'warm' ? 'deepBlue' : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { flexShrink: 0, fontFamily: typeface.icons, includeFontPadding: false },
  disc: { alignItems: 'center', borderRadius: corner.round, justifyContent: 'center' },
});
