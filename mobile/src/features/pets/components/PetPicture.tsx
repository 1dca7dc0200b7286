import type { Species } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';

import { SpeciesAvatar } from '@/components/common';

interface PetPictureProps {
  pet: { species: Species; photoUrl?: string | null };
  size?: number;
}

/** The pet's photo, over its species' drawing. */
export function PetPicture({ pet, size }: PetPictureProps): ReactElement {
  return <SpeciesAvatar species={pet.species} size={size} />;
}
