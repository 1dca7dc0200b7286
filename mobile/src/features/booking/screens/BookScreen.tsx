import { getHome } from '@vetpractice/contract/home';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common';
import { ChoiceBoxes } from '@/components/form';
import { FormPage, StepPage } from '@/components/layout';
import { FirstPetView } from '@/features/pets/components/FirstPetView';
import { PetPicture } from '@/features/pets/components/PetPicture';
import { usePracticeName } from '@/features/pets/hooks/usePracticeName';
import { usePractice, useRead } from '@/hooks';

import { BookingSteps, stepsAfterPet } from '../components/steps/BookingSteps';
import { MoveSteps } from '../components/steps/MoveSteps';
import type { BookingParams } from '../services/links';

function NewBooking({ petId, reason }: BookingParams): ReactElement {
  const { t } = useTranslation();
  const home = useRead(getHome);
  const practiceName = usePracticeName();
  const [chosenId, setChosenId] = useState<string>();

  const pets = home.data?.pets.filter((pet) => !pet.deceasedOn) ?? [];
  const given = pets.length === 1 ? pets[0] : pets.find((pet) => pet.id === petId);
  const pet = given ?? pets.find(({ id }) => id === chosenId);
  const practice = usePractice((pet ?? pets[0])?.practiceId);

  if (!practice) {
    return (
      <FormPage title={t('booking.book')}>
        <QueryView query={home}>{() => <FirstPetView />}</QueryView>
      </FormPage>
    );
  }
  if (pet) {
    return (
      <BookingSteps
        {...{ pet, practice }}
        suggestedReason={reason}
        onBackToPet={given ? undefined : () => setChosenId(undefined)}
      />
    );
  }
  return (
    <StepPage
      title={t('booking.book')}
      prompt={t('booking.ask.pet')}
      step={1}
      steps={1 + stepsAfterPet(practice, reason).length}
    >
      <ChoiceBoxes
        stacked
        label={t('booking.pet')}
        options={pets.map((each) => ({
          value: each.id,
          label: each.name,
          detail: practiceName(each) ?? t(`pets.species.${each.species}`),
          picture: <PetPicture pet={each} />,
        }))}
        value={chosenId}
        onChange={setChosenId}
      />
    </StepPage>
  );
}

export function BookScreen(): ReactElement {
  const { moveId, ...params } = useLocalSearchParams<BookingParams>();
  return moveId ? <MoveSteps id={moveId} /> : <NewBooking {...params} />;
}
