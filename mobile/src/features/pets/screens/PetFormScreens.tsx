import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { DeceasedControl } from '@/features/vaccinations/components/DeceasedControl';
import { useMode, useOwnerPractices, usePractice, useStaffPractice } from '@/hooks';

import { PetFormPage } from '../components/PetFormPage';
import { usePet } from '../hooks/usePet';

export function NewPetScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <PetFormPage
      practices={useOwnerPractices()}
      onSaved={() => {
        showToast(t('pets.added'), 'good');
        goBack('/pets');
      }}
    />
  );
}

export function NewPatientScreen(): ReactElement {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return (
    <PetFormPage
      practices={[useStaffPractice()]}
      clientId={clientId}
      onSaved={({ id }) => router.replace(`/staff/pet/${id}`)}
    />
  );
}

/** For its owner and for staff. */
export function EditPetScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePet();
  const pet = query.data;
  const practice = usePractice(pet?.practiceId);
  const staff = useMode() === 'staff';
  if (!pet) {
    return (
      <FormPage title={t('pets.edit')}>
        <NoDataView query={query} />
      </FormPage>
    );
  }
  return (
    <PetFormPage
      pet={pet}
      practices={practice ? [practice] : []}
      onSaved={({ id }) => goBack(staff ? `/staff/pet/${id}` : `/pet/${id}`)}
      onDeleted={() => router.dismissTo(staff ? '/staff/patients' : '/pets')}
    >
      {staff && <DeceasedControl pet={pet} />}
    </PetFormPage>
  );
}
