import { getPet, type Pet } from '@vetpractice/contract/pets';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoDataView } from '@/components/common';
import { FormPage } from '@/components/layout';
import { PatientPicker } from '@/features/pets/components/PatientPicker';
import { usePractice, useRead } from '@/hooks';

import { BookingSteps } from '../components/steps/BookingSteps';
import { MoveSteps } from '../components/steps/MoveSteps';
import type { BookingParams } from '../services/links';

function NewBooking({ petId, reason }: BookingParams): ReactElement {
  const { t } = useTranslation();
  const given = useRead(getPet, { params: { id: petId ?? '' } }, { enabled: Boolean(petId) });
  const [picked, setPicked] = useState<Pet>();
  const pet = given.data ?? picked;
  const practice = usePractice(pet?.practiceId);

  if (pet && practice) {
    return (
      <BookingSteps
        {...{ pet, practice }}
        suggestedReason={reason}
        onBackToPet={petId ? undefined : () => setPicked(undefined)}
      />
    );
  }
  return (
    <FormPage title={t('booking.book')} scroll={false}>
      {petId ? <NoDataView query={given} /> : <PatientPicker onPet={setPicked} />}
    </FormPage>
  );
}

export function PhoneBookingScreen(): ReactElement {
  const { moveId, ...params } = useLocalSearchParams<BookingParams>();
  return moveId ? <MoveSteps id={moveId} /> : <NewBooking {...params} />;
}
