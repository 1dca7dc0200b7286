import type { ReactElement } from 'react';

import { ENTER_ALWAYS_SUBMITS } from '../common/keyboard';
import { focusers, useBinding, useFieldContext } from './binding';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = Omit<TextBoxProps, 'value' | 'onChange' | 'error' | 'ref'> & {
  /** A phone's return key sends the form: for its last field. */
  submits?: boolean;
};

/** A `TextBox` that its form can move the cursor to. */
export function FormTextBox({ submits, ...props }: TextFieldProps & TextBoxProps): ReactElement {
  const field = useFieldContext();
  return (
    <TextBox
      ref={(input) => void focusers.set(field.store, () => input?.focus())}
      {...((submits || (ENTER_ALWAYS_SUBMITS && !props.multiline)) && {
        enterKeyHint: 'done',
        blurOnSubmit: !ENTER_ALWAYS_SUBMITS,
        onSubmitEditing: () => void field.form.handleSubmit(),
      })}
      {...props}
    />
  );
}

export function TextField(props: TextFieldProps): ReactElement {
  const { value, ...binding } = useBinding<string | null | undefined>();
  return <FormTextBox {...props} {...binding} value={value ?? ''} />;
}
