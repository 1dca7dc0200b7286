import { type ReactElement, type ReactNode, type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { palette, space, typeScale } from '@/constants';

import { atFontScale } from '../common/fontScale';
import { fieldBox, FieldFrame, type FieldProps } from './FieldFrame';

/** The keypad, capitals and autofill that each kind of text wants. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel' },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  digits: { inputMode: 'numeric', autoComplete: 'off' },
  decimal: { inputMode: 'decimal', autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface TextBoxProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'value' | 'style' | 'onBlur'> {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  error?: string;
  kind?: keyof typeof KINDS;
  /** The height of a `multiline` box. */
  lines?: number;
  /** Inside the box, at its right: a unit or an icon button. */
  suffix?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A labelled text input outside any form. In a form it is `TextField`. */
export function TextBox({
  label,
  help,
  optional,
  disabled,
  error,
  onChange,
  onBlur,
  kind = 'text',
  lines = 4,
  suffix,
  ...input
}: TextBoxProps): ReactElement {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, help, optional, error, noteId }}>
      <View
        style={[
          fieldBox.box,
          focused && fieldBox.focused,
          Boolean(error) && fieldBox.invalid,
          disabled && fieldBox.locked,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={(error ?? help) && noteId}
          placeholderTextColor={palette.grey}
          readOnly={disabled}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            onBlur?.();
          }}
          style={atFontScale([
            styles.input,
            input.multiline && [styles.tall, { minHeight: 24 * (lines + 1) }],
          ])}
          {...KINDS[kind]}
          {...input}
        />
        {Boolean(suffix) && <View style={styles.suffix}>{suffix}</View>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typeScale.input,
    alignSelf: 'stretch',
    color: palette.ink,
    flex: 1,
    minWidth: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: space.lg,
  },
  tall: { verticalAlign: 'top' },
  suffix: { alignItems: 'center', marginRight: space.xxs, minWidth: space.air },
});
