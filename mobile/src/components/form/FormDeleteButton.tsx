import type { AnyFormApi } from '@tanstack/react-form';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../common';
import { confirm } from '../modal';

interface FormDeleteButtonProps {
  form: AnyFormApi;
  label: string;
  question: string;
  consequence?: string;
  busy: boolean;
  remove: () => Promise<{ ok: boolean }>;
  onDeleted: () => void;
}

/** Deletes what a form edits, after a question. */
export function FormDeleteButton(props: FormDeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const askAndDelete = async (): Promise<void> => {
    const words = { title: props.question, message: props.consequence };
    if (!(await confirm({ ...words, confirmLabel: t('common.delete'), destructive: true }))) return;
    if (!(await props.remove()).ok) return;
    // Nothing is left to save, so leaving asks no second question.
    props.form.reset();
    props.onDeleted();
  };
  return (
    <Button
      variant="quietDanger"
      label={props.label}
      busy={props.busy}
      onPress={() => void askAndDelete()}
    />
  );
}
