import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { growthLimits, type Hue, palette, type TextVariant, typeScale } from '@/constants';

import { atFontScale } from './fontScale';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Ink, or grey for `secondary` and `caption`, unless given. */
  color?: Hue;
  centered?: boolean;
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = variant === 'secondary' || variant === 'caption' ? 'grey' : 'ink',
  centered,
  heading,
  maxFontSizeMultiplier = growthLimits[variant],
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      {...(heading && { role: 'heading', 'aria-level': heading })}
      style={atFontScale(
        [
          styles.text,
          styles[variant],
          { color: palette[color] },
          centered && styles.centered,
          style,
        ],
        maxFontSizeMultiplier ?? undefined,
      )}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, maxWidth: '100%', minWidth: 0 },
  centered: { textAlign: 'center' },
});
