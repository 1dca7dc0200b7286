import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import type { ChooserProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A page may mount its segments anew to show the chosen one, which then takes the focus back. */
let switching: string | undefined;

function noteSwitch(label: string): void {
  switching = label;
}

function resumeFocus(label: string, segment: View | null): void {
  if (!segment || switching !== label) return;
  switching = undefined;
  segment.focus();
}

/** Switches what a page shows (`tab`), or sets a value (`radio`). */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  role = 'tab',
}: ChooserProps<Value> & { role?: 'tab' | 'radio' }): ReactElement {
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...{ [role === 'tab' ? 'aria-selected' : 'aria-checked']: chosen }}
            disabled={disabled}
            ref={chosen ? (segment) => resumeFocus(label, segment) : undefined}
            onPress={() => {
              if (!chosen && role === 'tab') noteSwitch(label);
              onChange(option.value);
            }}
            style={styles.segment}
          >
            <View style={[styles.pill, chosen && styles.chosen]}>
              <Text variant="control" color={chosen ? 'ink' : 'charcoal'} centered>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: palette.fill,
    borderColor: palette.lineFaint,
    borderRadius: measure.segments / 2,
    borderWidth: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    borderRadius: corner.round,
    flexGrow: 1,
    minHeight: measure.target,
    padding: space.xxs,
  },
  pill: {
    borderRadius: corner.round,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
  chosen: { backgroundColor: palette.periwinkle },
});
