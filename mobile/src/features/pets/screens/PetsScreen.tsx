import { getHome } from '@vetpractice/contract/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, QueryView } from '@/components/common';
import { TabPage } from '@/components/layout';
import { NextDue } from '@/features/plans/components/NextDue';
import { PetVaccinationDue } from '@/features/vaccinations/components/DueVaccinations';
import { useRead } from '@/hooks';

import { FirstPetView } from '../components/FirstPetView';
import { PetCard } from '../components/PetCard';
import { usePracticeName } from '../hooks/usePracticeName';

export function PetsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useRead(getHome);
  const practiceName = usePracticeName();
  const add: Action = { label: t('pets.add'), icon: 'add', onPress: () => router.push('/pet/new') };
  return (
    <TabPage
      title={t('app.tabs.pets')}
      action={query.data?.pets.length ? add : undefined}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {({ pets }) =>
          pets.length === 0 ? (
            <FirstPetView />
          ) : (
            pets.map((pet) => (
              <PetCard
                key={pet.id}
                pet={pet}
                practiceName={practiceName(pet)}
                onPress={() => router.push(`/pet/${pet.id}`)}
              >
                {!pet.deceasedOn && (
                  <>
                    <NextDue petId={pet.id} />
                    <PetVaccinationDue petId={pet.id} />
                  </>
                )}
              </PetCard>
            ))
          )
        }
      </QueryView>
    </TabPage>
  );
}
