import { type Client, getClient } from '@vetpractice/contract/pets';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  DetailRow,
  Hero,
  PersonAvatar,
  QueryView,
  Row,
  RowGroup,
  Section,
  Text,
} from '@/components/common';
import { Page, Split } from '@/components/layout';
import { ClientAccountRow } from '@/features/auth/components/ClientAccountRow';
import { useRead } from '@/hooks';

import { PetCard } from '../components/PetCard';

function ClientDetails({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const contact = (['phone', 'email', 'address'] as const).filter((field) => client[field]);
  return (
    <>
      <Hero avatar={<PersonAvatar name={client.name} size={80} />} title={client.name} />
      {contact.length > 0 && (
        <RowGroup>
          {contact.map((field) => (
            <DetailRow key={field} label={t(`pets.client.${field}`)} value={client[field]} />
          ))}
        </RowGroup>
      )}
      <ClientAccountRow clientId={client.id} />
      <RowGroup>
        <Row
          icon="receipt-outline"
          title={t('billing.staff.new')}
          onPress={() => router.push(`/staff/invoice/new?clientId=${client.id}`)}
        />
      </RowGroup>
    </>
  );
}

export function ClientScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getClient, { params: { id } });
  const edit = { label: t('common.edit'), onPress: () => router.push(`/staff/client/${id}/edit`) };
  return (
    <Page title={t('pets.client.title')} action={query.data && edit} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(client) => (
          <Split side={<ClientDetails client={client} />}>
            <Section
              title={t('pets.client.pets')}
              action={{
                label: t('pets.add'),
                icon: 'add',
                onPress: () => router.push(`/staff/pet/new?clientId=${id}`),
              }}
            >
              {client.pets.length === 0 && <Text color="grey">{t('pets.client.noPets')}</Text>}
              {client.pets.map((pet) => (
                <PetCard
                  key={pet.id}
                  pet={pet}
                  onPress={() => router.push(`/staff/pet/${pet.id}`)}
                />
              ))}
            </Section>
          </Split>
        )}
      </QueryView>
    </Page>
  );
}
