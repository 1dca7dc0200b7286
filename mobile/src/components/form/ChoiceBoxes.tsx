import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, measure, palette, space } from '@/constants';

import { type Choice, type ChooserProps, Icon, Text, Touchable, useIsCramped } from '../common';

export interface ChoiceBoxesProps<Value> extends ChooserProps<Value> {
  options: readonly (Choice<Value> & { detail?: string; picture?: ReactNode })[];
  /** One below the other, for long labels, details and pictures. */
  stacked?: boolean;
}

export function ChoiceBoxes<Value>({
  label,
  options,
  value,
  onChange,
  disabled,
  stacked,
}: ChoiceBoxesProps<Value>): ReactElement {
  const roomy = !useIsCramped();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, !stacked && styles.across]}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={index}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.box, stacked ? styles.row : styles.cell, chosen && styles.chosen]}
          >
            {(roomy && option.picture) || (option.icon && <Icon name={option.icon} />)}
            <View style={stacked ? styles.rowWords : styles.cellWords}>
              <Text variant={stacked ? 'rowTitle' : 'control'} centered={!stacked}>
                {option.label}
              </Text>
              {Boolean(option.detail) && (
                <Text variant="secondary" color={chosen ? 'ink' : 'grey'}>
                  {option.detail}
                </Text>
              )}
            </View>
            {stacked && chosen && <Icon name="checkmark-circle" size={22} />}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  across: { flexDirection: 'row', flexWrap: 'wrap' },
  box: {
    alignItems: 'center',
    backgroundColor: palette.white,
    borderColor: palette.lineFirm,
    borderRadius: corner.field,
    borderWidth: 1,
    flexDirection: 'row',
  },
  cell: {
    flexGrow: 1,
    gap: space.xs,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: measure.target,
    minWidth: 76,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
  },
  row: {
    borderRadius: corner.listCard,
    gap: space.lg,
    minHeight: measure.button,
    paddingHorizontal: space.block,
    paddingVertical: space.md,
  },
  cellWords: { flexShrink: 1 },
  rowWords: { flex: 1 },
  chosen: { backgroundColor: palette.periwinkle, borderColor: palette.periwinkle },
});
