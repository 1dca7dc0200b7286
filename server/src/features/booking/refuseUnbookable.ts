import type { Pet } from '@vetpractice/contract/pets';

import { notFound, Refusal } from '../../platform/refusal';

export function refuseUnbookable(pet: Pick<Pet, 'deletedAt' | 'deceasedOn'>): void {
  if (pet.deletedAt) throw notFound('Pet');
  if (pet.deceasedOn) throw new Refusal(422, 'pet_deceased', 'This pet is marked as deceased');
}
