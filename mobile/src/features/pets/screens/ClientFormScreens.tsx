import { type Client, getClient } from '@vetpractice/contract/pets';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, NoDataView } from '@/components/common';
import { FormPage, goBack } from '@/components/layout';
import { useRead } from '@/hooks';

import { ClientForm } from '../components/ClientForm';

interface ClientFormPageProps {
  title: string;
  client?: Client;
  onSaved: (client: Client) => void;
}

function ClientFormPage({ title, ...form }: ClientFormPageProps): ReactElement {
  return (
    <ClientForm {...form}>
      {(fields, button) => (
        <FormPage title={title} footer={button}>
          <Card variant="group">{fields}</Card>
        </FormPage>
      )}
    </ClientForm>
  );
}

export function NewClientScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ClientFormPage
      title={t('pets.client.add')}
      onSaved={({ id }) => router.replace(`/staff/client/${id}`)}
    />
  );
}

export function EditClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getClient, { params: { id } });
  const title = t('pets.client.edit');
  if (!query.data) {
    return (
      <FormPage title={title}>
        <NoDataView query={query} />
      </FormPage>
    );
  }
  return (
    <ClientFormPage
      title={title}
      client={query.data}
      onSaved={() => goBack(`/staff/client/${id}`)}
    />
  );
}
