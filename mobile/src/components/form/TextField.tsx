import type { ReactElement } from 'react';

import { focusers, useBinding, useFieldContext } from './binding';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = Omit<TextBoxProps, 'value' | 'onChange' | 'error' | 'ref'> & {
  /** Enter sends the form: for its last field. */
  submits?: boolean;
};

/** A `TextBox` that its form can move the cursor to. */
export function FormTextBox({ submits, ...props }: TextFieldProps & TextBoxProps): ReactElement {
  const field = useFieldContext();
  return (
    <TextBox
      ref={(input) => void focusers.set(field.store, () => input?.focus())}
      {...(submits && {
        enterKeyHint: 'done',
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
