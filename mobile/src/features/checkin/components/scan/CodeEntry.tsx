import { codeEntrySchema } from '@vetpractice/contract/checkin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';

import type { Checkin } from '../../hooks/useCheckin';

interface CodeEntryProps {
  onEnter: Checkin['enter'];
  autoFocus?: boolean;
}

export function CodeEntry({ onEnter, autoFocus }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const form = useSchemaForm({
    schema: codeEntrySchema,
    defaultValues: { code: '' },
    submit: ({ code }) => onEnter(code),
    warnOnLeave: false,
  });
  return (
    <Card variant="group">
      <form.AppField name="code">
        {(field) => (
          <field.CodeField
            submits
            autoFocus={autoFocus}
            label={t('checkin.scan.codeLabel')}
            help={t('checkin.scan.codeHelp')}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={t('checkin.checkIn')} />
    </Card>
  );
}
