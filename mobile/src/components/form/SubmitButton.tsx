import { type AnyFormApi, useStore } from '@tanstack/react-form';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../common';

export function SubmitButton({
  form,
  ...button
}: Omit<ButtonProps, 'onPress' | 'busy'> & { form: AnyFormApi }): ReactElement {
  const busy = useStore(form.store, (state) => state.isSubmitting);
  return <Button {...button} busy={busy} onPress={() => void form.handleSubmit()} />;
}
