import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, palette, space, type Tone, tones } from '@/constants';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { PillButton, TONE_ICONS } from './Pills';
import { Text } from './Text';
import { useIsCramped } from './useIsCramped';

interface CalloutProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
}

export function Callout({
  tone = 'warm',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}: CalloutProps): ReactElement {
  const { ground, text } = tones[tone];
  const cramped = useIsCramped();
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.callout, !cramped && styles.across, { backgroundColor: palette[ground] }]}
    >
      <Icon name={icon} size={22} color={tone === 'warm' ? 'attention' : text} />
      <View style={[styles.words, !cramped && styles.fill]}>
        {Boolean(title) && (
          <Text variant="rowTitle" color={text}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={text}>
          {message}
        </Text>
        {action && <PillButton outlined {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    borderRadius: corner.listCard,
    gap: space.md,
    paddingHorizontal: space.block,
    paddingVertical: space.lg,
  },
  across: { flexDirection: 'row' },
  words: { alignItems: 'flex-start', gap: space.hair },
  fill: { flex: 1 },
});
