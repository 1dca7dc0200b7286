import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { corner, palette, space } from '@/constants';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface CardProps {
  /** `group` is the grey card of a grouped form. */
  variant?: 'outlined' | 'filled' | 'group' | 'wash' | 'cream';
  title?: string;
  /** At the right of the title, such as a pill. */
  accessory?: ReactNode;
  /** Makes the whole card a button, so it must hold no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({
  variant = 'outlined',
  title,
  accessory,
  onPress,
  accessibilityLabel,
  style,
  children,
}: CardProps): ReactElement {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame
      {...(onPress && { onPress, 'aria-label': accessibilityLabel })}
      style={[styles.card, styles[variant], style]}
    >
      {title !== undefined && (
        <View style={styles.head}>
          <Text variant="cardTitle" heading={onPress ? undefined : 2}>
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, borderWidth: 1, gap: space.lg, padding: space.block },
  outlined: { backgroundColor: palette.white, borderColor: palette.lineFirm },
  filled: { backgroundColor: palette.fill, borderColor: palette.lineFaint },
  group: {
    backgroundColor: palette.fill,
    borderColor: palette.lineFaint,
    borderRadius: corner.group,
    gap: space.block,
  },
  wash: { backgroundColor: palette.wash, borderColor: palette.wash },
  cream: { backgroundColor: palette.cream, borderColor: palette.cream },
  head: {
    alignItems: 'center',
    columnGap: space.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
