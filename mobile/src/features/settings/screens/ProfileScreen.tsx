import { updateMe } from '@vetpractice/contract/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { MobileNumberField, OwnNameField } from '@/features/auth/components/ContactFields';
import { useUser } from '@/hooks';

import { useProfileWrite } from '../hooks/useProfileWrite';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, email, phone, address } = useUser();
  const form = useSchemaForm({
    schema: updateMe.body,
    defaultValues: { name, phone, address },
    submit: useProfileWrite(),
    onSaved: () => {
      showToast(t('common.saved'), 'good');
      goBack('/settings');
    },
  });

  return (
    <FormPage
      title={t('settings.profile.title')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Card variant="filled">
        <DetailRow label={t('auth.email')} value={email} />
      </Card>
      <form.AppField name="name">{() => <OwnNameField />}</form.AppField>
      <form.AppField name="phone">{() => <MobileNumberField />}</form.AppField>
      <form.AppField name="address">
        {(field) => (
          <field.TextField
            label={t('settings.profile.address')}
            help={t('settings.profile.addressHelp')}
            autoComplete="street-address"
            multiline
            lines={3}
            optional
          />
        )}
      </form.AppField>
    </FormPage>
  );
}
