import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BookButton } from '@/features/booking/components/BookButton';

import { PetHero } from '../components/PetHero';
import { PetRecordPage } from '../components/PetRecordPage';
import { PetSegments } from '../components/PetSegments';
import { usePracticeName } from '../hooks/usePracticeName';

export function OwnPetScreen(): ReactElement {
  const { t } = useTranslation();
  const practiceName = usePracticeName();
  return (
    <PetRecordPage title={t('pets.yourPet')} editLink={(id) => `/pet/${id}/edit`}>
      {(pet) => (
        <PetSegments pet={pet} segments={['file', 'plan', 'vaccinations']}>
          <PetHero pet={pet} practiceName={practiceName(pet)} />
          {!pet.deceasedOn && <BookButton compact variant="secondary" params={{ petId: pet.id }} />}
        </PetSegments>
      )}
    </PetRecordPage>
  );
}
