import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants';

import { Chip, ChipGroup, type Choice, Row, TickBox, Toggle } from '../common';
import { useBinding } from './binding';
import { ChoiceBoxes, type ChoiceBoxesProps } from './ChoiceBoxes';
import { FieldFrame, type FieldProps } from './FieldFrame';

type ChoiceFieldProps<Value> = FieldProps &
  Pick<ChoiceBoxesProps<Value>, 'options' | 'stacked'> & { chips?: boolean };

export function ChoiceField<Value>({ chips, ...props }: ChoiceFieldProps<Value>): ReactElement {
  const { error, ...binding } = useBinding<Value>();
  const Chooser = chips ? ChipGroup : ChoiceBoxes;
  return (
    <FieldFrame {...props} error={error}>
      <Chooser {...props} {...binding} />
    </FieldFrame>
  );
}

/** Holds an array of the chosen values, in the options' order. */
export function MultiChoiceField<Value>({
  options,
  ...frame
}: FieldProps & { options: readonly Choice<Value>[] }): ReactElement {
  const { value: chosen, onChange, error } = useBinding<Value[]>();
  const toggle = (toggled: Value): void =>
    onChange(
      options
        .map((option) => option.value)
        .filter((value) => chosen.includes(value) !== (value === toggled)),
    );
  return (
    <FieldFrame {...frame} error={error}>
      <View role="group" aria-label={frame.label} style={styles.chips}>
        {options.map(({ value, ...face }) => (
          <Chip
            {...face}
            key={String(value)}
            role="checkbox"
            selected={chosen.includes(value)}
            disabled={frame.disabled}
            onPress={() => toggle(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

export function SwitchField({ label, help, disabled }: FieldProps): ReactElement {
  const { error, ...binding } = useBinding<boolean>();
  return (
    <FieldFrame error={error}>
      <Row
        title={label}
        subtitle={help}
        control={<Toggle label={label} disabled={disabled} {...binding} />}
      />
    </FieldFrame>
  );
}

export function TickField({ label, help, disabled }: FieldProps): ReactElement {
  const { value, onChange, error } = useBinding<boolean | undefined>();
  return (
    <FieldFrame help={help} error={error}>
      <TickBox labelled {...{ label, disabled, onChange }} value={value ?? false} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: space.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
