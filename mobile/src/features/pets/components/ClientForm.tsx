import { phoneSchema } from '@vetpractice/contract/api';
import {
  type Client,
  clientFieldsSchema,
  createClient,
  updateClient,
} from '@vetpractice/contract/pets';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton, useSchemaForm } from '@/components/form';
import { useStaffPractice, useWrite } from '@/hooks';

import { changedFields } from '../services/changedFields';

interface ClientFormProps {
  /** Left out for a new client. */
  client?: Client;
  /** What was searched for in vain: a name or a phone number. */
  searched?: string;
  onSaved: (client: Client) => void;
  /** Places the fields and the button, on a page or in a picker. */
  children: (fields: ReactNode, button: ReactNode) => ReactElement;
}

export function ClientForm({
  client,
  searched = '',
  onSaved,
  children,
}: ClientFormProps): ReactElement {
  const { t } = useTranslation();
  const practiceId = useStaffPractice().id;
  const create = useWrite(createClient);
  const update = useWrite(updateClient);
  const [opened] = useState(client);
  const searchedPhone = phoneSchema.safeParse(searched).data;
  const form = useSchemaForm({
    schema: clientFieldsSchema,
    defaultValues: {
      name: opened?.name ?? (searchedPhone ? '' : searched),
      phone: opened?.phone ?? searchedPhone ?? '',
      email: opened?.email ?? '',
      address: opened?.address ?? '',
    },
    submit: (fields) =>
      opened
        ? update.run({ params: { id: opened.id }, body: changedFields(opened, fields) })
        : create.run({ body: { ...fields, practiceId } }),
    onSaved,
  });
  const hasAccount = Boolean(client?.userId);

  return children(
    <>
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('pets.client.name')} kind="name" submits autoFocus={!client} />
        )}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => (
          <field.TextField label={t('pets.client.phone')} kind="phone" optional submits />
        )}
      </form.AppField>
      <form.AppField name="email">
        {(field) => (
          <field.TextField
            label={t('pets.client.email')}
            kind="email"
            optional={!hasAccount}
            disabled={hasAccount}
            help={hasAccount ? t('pets.client.emailIsSignIn') : undefined}
            submits
          />
        )}
      </form.AppField>
      <form.AppField name="address">
        {(field) => (
          <field.TextField label={t('pets.client.address')} optional multiline lines={2} />
        )}
      </form.AppField>
    </>,
    <SubmitButton form={form} label={t('common.save')} />,
  );
}
