import type { Pet } from '@vetpractice/contract/pets';
import type { ReactElement, ReactNode } from 'react';

import { Icon, ListCard } from '@/components/common';

import { usePetSummary } from '../hooks/usePetSummary';
import { PetPicture } from './PetPicture';

interface PetCardProps {
  pet: Pet;
  /** For an owner who is linked to more than one. */
  practiceName?: string;
  onPress: () => void;
  children?: ReactNode;
}

export function PetCard({ pet, practiceName, onPress, children }: PetCardProps): ReactElement {
  const { line, status } = usePetSummary(pet);
  return (
    <ListCard
      overline={practiceName}
      status={status}
      leading={<PetPicture pet={pet} size={64} />}
      title={pet.name}
      summary={line}
      trailing={<Icon name="chevron-forward" size={18} color="grey" />}
      onPress={onPress}
    >
      {children}
    </ListCard>
  );
}
