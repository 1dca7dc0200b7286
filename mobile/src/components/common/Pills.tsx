import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, type Hue, measure, palette, space, type Tone, tones } from '@/constants';

import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Status {
  label: string;
  tone: Tone;
  /** Each tone has a usual one. */
  icon?: IconName;
}

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  attention: 'time',
  bad: 'alert-circle',
  info: 'information-circle',
  neutral: 'remove-circle',
  warm: 'information-circle',
};

/** A status is a word and an icon as well as a colour. */
export function StatusPill({ label, tone, icon = TONE_ICONS[tone] }: Status): ReactElement {
  const { ground, text } = tones[tone];
  return (
    <View style={[styles.status, { backgroundColor: palette[ground] }]}>
      <Icon name={icon} size={14} color={text} />
      <Text variant="tag" color={text}>
        {label}
      </Text>
    </View>
  );
}

const FACE_TEXT = { wash: 'deepBlue', outlined: 'ink', chosen: 'ink' } satisfies Record<
  string,
  Hue
>;

interface PillFaceProps extends Pick<Action, 'label' | 'icon'> {
  look: keyof typeof FACE_TEXT;
  maxFontSizeMultiplier?: number;
}

function PillFace({ label, icon, look, maxFontSizeMultiplier }: PillFaceProps): ReactElement {
  return (
    <View style={[styles.face, styles[look]]}>
      {icon && <Icon name={icon} size={16} color={look === 'chosen' ? 'ink' : 'deepBlue'} />}
      <Text variant="label" color={FACE_TEXT[look]} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        {label}
      </Text>
    </View>
  );
}

/** A small action: wash in a top bar or beside a heading, outlined elsewhere. */
export function PillButton({
  outlined,
  onPress,
  disabled,
  accessibilityLabel,
  ...face
}: Action & { outlined?: boolean; maxFontSizeMultiplier?: number }): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel ?? face.label}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <PillFace {...face} look={outlined ? 'outlined' : 'wash'} />
    </Touchable>
  );
}

interface ChipProps extends Action {
  selected: boolean;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  selected,
  role = 'radio',
  onPress,
  disabled,
  accessibilityLabel,
  ...face
}: ChipProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      aria-label={accessibilityLabel ?? face.label}
      onPress={onPress}
      disabled={disabled}
      style={styles.target}
    >
      <PillFace {...face} look={selected ? 'chosen' : 'outlined'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: corner.group,
    flexDirection: 'row',
    gap: space.xxs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
  target: {
    borderRadius: corner.round,
    flexShrink: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: measure.target,
    minWidth: measure.target,
  },
  face: {
    alignItems: 'center',
    // Round on one line, and clear of the words on several.
    borderRadius: corner.group,
    borderWidth: 1,
    flexDirection: 'row',
    gap: space.xs,
    justifyContent: 'center',
    minHeight: measure.chip,
    paddingHorizontal: space.lg,
  },
  wash: { backgroundColor: palette.wash, borderColor: palette.wash },
  outlined: { backgroundColor: palette.white, borderColor: palette.lineFirm },
  chosen: { backgroundColor: palette.periwinkle, borderColor: palette.periwinkle },
});
