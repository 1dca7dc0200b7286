import type { Answer, FormField, Strokes } from '@vetpractice/contract/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Choice } from '@/components/common';
import type { SchemaForm } from '@/components/form';

export interface SigningValues {
  answers: Record<string, Answer | null>;
  signature: Strokes;
}

interface AnswerFieldProps {
  form: SchemaForm<SigningValues>;
  field: FormField;
}

export function AnswerField({ form, field }: AnswerFieldProps): ReactElement {
  const { t } = useTranslation();
  const frame = { label: field.label, optional: !field.required };
  const options: Choice<Answer | null>[] =
    field.type === 'yes_no'
      ? [
          { value: true, label: t('common.yes') },
          { value: false, label: t('common.no') },
        ]
      : (field.options ?? []).map((option) => ({ value: option, label: option }));
  if (!field.required) options.push({ value: null, label: t('documents.noAnswer') });

  return (
    <form.AppField name={`answers.${field.key}`}>
      {(input) => {
        switch (field.type) {
          case 'text':
            return <input.TextField {...frame} multiline lines={2} />;
          case 'number':
            return <input.NumberField {...frame} kind="decimal" />;
          case 'date':
            return <input.DateField {...frame} />;
          default:
            return <input.ChoiceField {...frame} options={options} />;
        }
      }}
    </form.AppField>
  );
}
