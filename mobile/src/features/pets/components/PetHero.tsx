import type { Pet } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';

import { Hero, type Status } from '@/components/common';

import { usePetSummary } from '../hooks/usePetSummary';
import { PetPicture } from './PetPicture';

export function PetHero({ pet, practiceName }: { pet: Pet; practiceName?: string }): ReactElement {
  const { line, status } = usePetSummary(pet);
  const practice: Status | undefined = practiceName
    ? { label: practiceName, tone: 'warm', icon: 'medkit' }
    : undefined;
  return (
    <Hero
      avatar={<PetPicture pet={pet} size={96} />}
      title={pet.name}
      subtitle={line}
      status={status ?? practice}
    />
  );
}
