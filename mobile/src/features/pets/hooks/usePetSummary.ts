import { ageOn, type Pet } from '@vetpractice/contract/pets';
import { dateAt } from '@vetpractice/contract/time';
import { useTranslation } from 'react-i18next';

import type { Status } from '@/components/common';
import { deviceOffsets, now } from '@/utils/clock';

const NO_BREAK_SPACE = '\u00a0';

interface PetSummaryTexts {
  /** "Dog · Labrador · 4 years" */
  line: string;
  /** Only for a pet that is deleted or has died. */
  status: Status | undefined;
}

export function usePetSummary(pet: Pet): PetSummaryTexts {
  const { t } = useTranslation();
  const today = dateAt(now(), deviceOffsets(now()));
  const age = pet.birthDate && ageOn(pet.deceasedOn ?? today, pet.birthDate);
  const parts = [
    t(`pets.species.${pet.species}`),
    pet.breed,
    age && t(`pets.age.${age.unit}`, { count: age.count }).replace(' ', NO_BREAK_SPACE),
  ];
  const status: Status | undefined = pet.deletedAt
    ? { label: t('pets.deleted'), tone: 'neutral', icon: 'trash' }
    : pet.deceasedOn
      ? { label: t('pets.deceased'), tone: 'neutral', icon: 'flower' }
      : undefined;
  return { line: parts.filter(Boolean).join(' · '), status };
}
