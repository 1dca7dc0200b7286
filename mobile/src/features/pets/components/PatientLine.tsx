import { getPet } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';

import { Row } from '@/components/common';
import { useRead } from '@/hooks';

import { PetPicture } from './PetPicture';

/** Names the patient at the top of a form, so that nothing is filed under the wrong one. */
export function PatientLine({ petId }: { petId: string }): ReactElement | null {
  const pet = useRead(getPet, { params: { id: petId } }).data;
  if (!pet) return null;
  return <Row leading={<PetPicture pet={pet} />} title={pet.name} subtitle={pet.ownerName} />;
}
