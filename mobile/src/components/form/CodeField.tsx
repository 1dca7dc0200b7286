import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField as CodeCells } from 'react-native-confirmation-code-field';

import { space } from '@/constants';

import { Text } from '../common';
import { useBinding, useFieldContext } from './binding';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

const DIGITS = 6;

interface CodeFieldProps extends FieldProps {
  autoFocus?: boolean;
  /** The last digit sends the form. */
  submits?: boolean;
}

/** Six digits, typed, pasted or filled in from a message. */
export function CodeField({ autoFocus, submits, ...frame }: CodeFieldProps): ReactElement {
  const { form } = useFieldContext();
  const { value, onChange, error } = useBinding<string>();
  const change = (typed: string): void => {
    const digits = typed.normalize('NFKC').replace(/\D/g, '').slice(0, DIGITS);
    if (digits === value) return;
    onChange(digits);
    if (submits && digits.length === DIGITS) void form.handleSubmit();
  };
  return (
    <FieldFrame {...frame} error={error}>
      <CodeCells
        aria-label={frame.label}
        value={value}
        onChangeText={change}
        onSubmitEditing={() => void form.handleSubmit()}
        cellCount={DIGITS}
        // A pasted code may come with spaces.
        maxLength={undefined}
        autoFocus={autoFocus}
        autoComplete="one-time-code"
        inputMode="numeric"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[
              fieldBox.box,
              styles.cell,
              Boolean(error) && fieldBox.invalid,
              isFocused && fieldBox.focused,
            ]}
          >
            <Text variant="heading" maxFontSizeMultiplier={1.4}>
              {symbol}
            </Text>
          </View>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  cell: { flex: 1, justifyContent: 'center' },
});
