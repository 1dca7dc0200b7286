import type { Species } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';

import { SpeciesAvatar } from '@/components/common';
import { StoredPhoto } from '@/features/files/components/StoredPhoto';

interface PetPictureProps {
  pet: { species: Species; photoUrl?: string | null };
  size?: number;
}

/** The pet's photo, over its species' drawing. */
export function PetPicture({ pet, size }: PetPictureProps): ReactElement {
  return (
    <SpeciesAvatar species={pet.species} size={size}>
      {pet.photoUrl && <StoredPhoto url={pet.photoUrl} />}
    </SpeciesAvatar>
  );
}
