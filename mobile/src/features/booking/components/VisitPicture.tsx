import type { Appointment } from '@vetpractice/contract/booking';
import type { ReactElement } from 'react';

import { PetPicture } from '@/features/pets/components/PetPicture';

export function VisitPicture({ visit, size }: { visit: Appointment; size?: number }): ReactElement {
  return <PetPicture pet={{ species: visit.species, photoUrl: visit.petPhotoUrl }} size={size} />;
}
