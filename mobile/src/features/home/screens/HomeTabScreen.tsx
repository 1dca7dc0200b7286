import { getHome, type Home } from '@vetpractice/contract/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { TabPage } from '@/components/layout';
import { UnpaidBills } from '@/features/billing/components/UnpaidBills';
import { NextAppointment } from '@/features/booking/components/NextAppointment';
import { VisitBanners } from '@/features/checkin/components/VisitBanners';
import { UnsignedDocuments } from '@/features/documents/components/UnsignedDocuments';
import { FirstPetView } from '@/features/pets/components/FirstPetView';
import { TaskRows } from '@/features/plans/components/TaskRows';
import { DueVaccinations } from '@/features/vaccinations/components/DueVaccinations';
import { useRead } from '@/hooks';

import { Greeting } from '../components/Greeting';
import { PetTiles } from '../components/PetTiles';
import { PracticeRows } from '../components/PracticeRows';

/** Most urgent first. A card with nothing to say leaves itself out. */
function HomeCards({ pets, appointments, tasks, invoices }: Home): ReactElement {
  return (
    <>
      <VisitBanners appointments={appointments} />
      <UnsignedDocuments appointments={appointments} />
      {pets.some((pet) => !pet.deceasedOn) && <NextAppointment appointments={appointments} />}
      <TaskRows tasks={tasks} />
      <UnpaidBills invoices={invoices} />
      <DueVaccinations />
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
