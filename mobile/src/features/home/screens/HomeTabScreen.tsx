import { getHome, type Home } from '@vetpractice/contract/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, QueryView } from '@/components/common';
import { TabPage } from '@/components/layout';
import { FirstPetView } from '@/features/pets/components/FirstPetView';
import { useRead } from '@/hooks';

import { Greeting } from '../components/Greeting';
import { PetTiles } from '../components/PetTiles';
import { PracticeRows } from '../components/PracticeRows';

/** Most urgent first. A card with nothing to say leaves itself out. */
function HomeCards({ pets, appointments }: Home): ReactElement {
  const { t } = useTranslation();
  const canBook = pets.some((pet) => !pet.deceasedOn);
  return (
    <>
      {canBook && appointments.length === 0 && (
        <Banner
          icon="calendar"
          title={t('home.noVisit')}
          message={t('home.noVisitMessage')}
          onPress={() => router.push('/book')}
        />
      )}
      {pets.length > 0 ? <PetTiles pets={pets} /> : <FirstPetView />}
    </>
  );
}

export function HomeTabScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(getHome);
  return (
    <TabPage title={t('app.tabs.home')} onRefresh={query.refetch}>
      <Greeting pet={query.data?.pets.find((pet) => !pet.deceasedOn)} />
      <QueryView query={query}>{(home) => <HomeCards {...home} />}</QueryView>
      <PracticeRows />
    </TabPage>
  );
}
