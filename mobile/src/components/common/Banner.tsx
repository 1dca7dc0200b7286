import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface BannerProps {
  icon: IconName;
  title: string;
  message?: string;
  onPress: () => void;
}

/** The one thing to do now, such as checking in. */
export function Banner({ icon, title, message, onPress }: BannerProps): ReactElement {
  const roomy = !useIsCramped();
  return (
    <Touchable onPress={onPress} style={styles.banner}>
      {roomy && (
        <View style={styles.tile}>
          <Icon name={icon} size={24} color="deepBlue" />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="cardTitle">{title}</Text>
        {Boolean(message) && (
          <Text variant="secondary" color="ink">
            {message}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    backgroundColor: palette.periwinkle,
    borderRadius: corner.card,
    flexDirection: 'row',
    gap: space.lg,
    padding: space.block,
  },
  tile: {
    alignItems: 'center',
    backgroundColor: palette.cream,
    borderRadius: corner.field,
    height: measure.target,
    justifyContent: 'center',
    width: measure.target,
  },
  words: { flex: 1 },
});
