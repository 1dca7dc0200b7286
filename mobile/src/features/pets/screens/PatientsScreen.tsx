import type { Client, Pet } from '@vetpractice/contract/pets';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/common';
import { Inline, TabPage } from '@/components/layout';

import { PatientSearch } from '../components/PatientSearch';

const openClient = ({ id }: Client): void => router.push(`/staff/client/${id}`);
const openPet = ({ id }: Pet): void => router.push(`/staff/pet/${id}`);

export function PatientsScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  return (
    <TabPage title={t('app.tabs.patients')} scroll={false}>
      <PatientSearch
        text={text}
        onText={setText}
        onClient={openClient}
        onPet={openPet}
        actions={
          <Inline>
            <PillButton
              icon="person-add-outline"
              label={t('pets.client.add')}
              onPress={() => router.push('/staff/client/new')}
            />
            <PillButton
              icon="mail-outline"
              label={t('pets.client.invite')}
              onPress={() => router.push('/staff/invite')}
            />
          </Inline>
        }
      />
    </TabPage>
  );
}
