import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { SwitchBase } from './gluestack';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRACK = { false: palette.lineField, true: palette.periwinkle };

/** The platform's switch, for a row's `control`. Its `label` is read out, not shown. */
export function Toggle({ label, value, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <SwitchBase
      aria-label={label}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={TRACK}
      thumbColor={palette.white}
      activeThumbColor={palette.white}
      hitSlop={space.sm}
      style={styles.toggle}
    />
  );
}

/** The `label` is read out, and shown only with `labelled`. */
export function TickBox({
  label,
  value,
  onChange,
  disabled,
  labelled,
}: ToggleProps & { labelled?: boolean }): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.target, !labelled && styles.alone]}
    >
      <View style={[styles.box, value && styles.ticked]}>
        {value && <Icon name="checkmark" size={18} />}
      </View>
      {labelled && <Text>{label}</Text>}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { height: 28 },
  target: { alignItems: 'center', flexDirection: 'row', gap: space.lg, minHeight: measure.target },
  alone: { justifyContent: 'center', width: measure.target },
  box: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderColor: palette.lineField,
    borderRadius: corner.tick,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  ticked: { backgroundColor: palette.periwinkle, borderColor: palette.periwinkle },
});
