import { closureInputSchema, createClosure } from '@vetpractice/contract/booking';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { Cells, FormPage } from '@/components/layout';
import { useStaffPractice, useWrite } from '@/hooks';

const BLANK: Record<'from' | 'to' | 'fromTime' | 'toTime' | 'reason', string | null | undefined> = {
  from: undefined,
  to: null,
  fromTime: null,
  toTime: null,
  reason: '',
};

export function NewClosureScreen(): ReactElement {
  const { t } = useTranslation();
  const practiceId = useStaffPractice().id;
  const create = useWrite(createClosure);
  const form = useSchemaForm({
    schema: closureInputSchema,
    defaultValues: BLANK,
    toInput: (values) => ({
      ...values,
      to: values.to === null ? values.from : values.to,
      practiceId,
    }),
    submit: (body) => create.run({ body }),
    onSaved: ({ id }) => router.replace(`/staff/closures/${id}`),
  });
  return (
    <FormPage
      title={t('booking.closures.add')}
      footer={<SubmitButton form={form} label={t('booking.closures.close')} />}
    >
      <Text variant="secondary">{t('booking.closures.effect')}</Text>
      <Cells>
        <form.AppField name="from">
          {(field) => <field.DateField label={t('booking.field.firstDay')} />}
        </form.AppField>
        <form.AppField name="fromTime">
          {(field) => <field.TimeField optional label={t('booking.field.from')} />}
        </form.AppField>
      </Cells>
      <Cells>
        <form.AppField name="to">
          {(field) => <field.DateField optional label={t('booking.field.lastDay')} />}
        </form.AppField>
        <form.AppField name="toTime">
          {(field) => <field.TimeField optional label={t('booking.field.to')} />}
        </form.AppField>
      </Cells>
      <form.AppField name="reason">
        {(field) => (
          <field.TextField
            optional
            label={t('booking.field.occasion')}
            help={t('booking.field.occasionHelp')}
          />
        )}
      </form.AppField>
    </FormPage>
  );
}
