import type { Pet } from '@vetpractice/contract/pets';

import { useOwnerPractices } from '@/hooks';

/** Names a pet's practice, but only to an owner who has more than one. */
export function usePracticeName(): (pet: Pet) => string | undefined {
  const practices = useOwnerPractices();
  return ({ practiceId }) =>
    practices.length > 1 ? practices.find(({ id }) => id === practiceId)?.name : undefined;
}
