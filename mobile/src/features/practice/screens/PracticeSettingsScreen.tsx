import { practiceChangesSchema, updatePractice } from '@vetpractice/contract/practice';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Card } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useStaffPractice, useWrite } from '@/hooks';

import { ManagersOnly } from '../components/ManagersOnly';
import { RenewSecretRow } from '../components/RenewSecretRow';

/** A list typed one entry a line. A faulty entry is shown at the box as a whole. */
function linesOf(list: z.ZodType<string[] | undefined>): z.ZodType<string[] | undefined, string> {
  return z.string().transform((text, { issues }) => {
    const { data, error } = list.safeParse(text.split('\n').filter((line) => line.trim()));
    for (const issue of error?.issues ?? []) {
      issues.push({ ...issue, path: [], input: text } as z.core.$ZodRawIssue);
    }
    return data;
  });
}

const { shape } = practiceChangesSchema;
const formSchema = practiceChangesSchema.extend({
  cancelHours: shape.cancelHours.unwrap(),
  bookingDays: shape.bookingDays.unwrap(),
  reasons: linesOf(shape.reasons),
  rooms: linesOf(shape.rooms),
});

function SettingsForm({ title }: { title: string }): ReactElement {
  const { t } = useTranslation();
  const { id, offsets, language, reasons, rooms, ...settings } = useStaffPractice();
  const save = useWrite(updatePractice);
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { ...settings, reasons: reasons.join('\n'), rooms: rooms.join('\n') },
    submit: (body) => save.run({ params: { id }, body }),
    onSaved: () => {
      showToast(t('common.saved'), 'good');
      goBack('/staff/content');
    },
  });

  const words = (
    name:
      | 'timezone'
      | 'autoAccept'
      | 'cancelHours'
      | 'bookingDays'
      | 'reasons'
      | 'rooms'
      | 'bankDetails',
  ): { label: string; help: string } => ({
    label: t(`practice.fields.${name}`),
    help: t(`practice.help.${name}`),
  });

  return (
    <FormPage title={title} footer={<SubmitButton form={form} label={t('common.save')} />}>
      <Card variant="group" title={t('practice.groups.contact')}>
        <form.AppField name="name">
          {(field) => <field.TextField label={t('practice.fields.name')} kind="name" />}
        </form.AppField>
        <form.AppField name="address">
          {(field) => (
            <field.TextField label={t('practice.fields.address')} multiline lines={2} optional />
          )}
        </form.AppField>
        <form.AppField name="phone">
          {(field) => <field.TextField label={t('practice.fields.phone')} kind="phone" optional />}
        </form.AppField>
        <form.AppField name="timezone">
          {(field) => <field.TextField {...words('timezone')} kind="name" />}
        </form.AppField>
      </Card>
      <Card variant="group" title={t('practice.groups.booking')}>
        <form.AppField name="autoAccept">
          {(field) => <field.SwitchField {...words('autoAccept')} />}
        </form.AppField>
        <form.AppField name="cancelHours">
          {(field) => <field.NumberField {...words('cancelHours')} />}
        </form.AppField>
        <form.AppField name="bookingDays">
          {(field) => <field.NumberField {...words('bookingDays')} />}
        </form.AppField>
        <form.AppField name="reasons">
          {(field) => <field.TextField {...words('reasons')} multiline lines={8} />}
        </form.AppField>
        <form.AppField name="rooms">
          {(field) => <field.TextField {...words('rooms')} multiline lines={3} optional />}
        </form.AppField>
      </Card>
      <Card variant="group" title={t('practice.groups.invoices')}>
        <form.AppField name="taxNumber">
          {(field) => (
            <field.TextField label={t('practice.fields.taxNumber')} kind="code" optional />
          )}
        </form.AppField>
        <form.AppField name="bankDetails">
          {(field) => <field.TextField {...words('bankDetails')} multiline lines={2} optional />}
        </form.AppField>
      </Card>
      <RenewSecretRow />
    </FormPage>
  );
}

export function PracticeSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('practice.menu.practice.title');
  return (
    <ManagersOnly title={title}>
      <SettingsForm title={title} />
    </ManagersOnly>
  );
}
