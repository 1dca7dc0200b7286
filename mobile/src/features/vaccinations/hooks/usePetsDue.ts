import { dueEntries } from '@vetpractice/contract/vaccinations';

import { useOwnCertificates } from './useCertificates';

/** The ids of the user's own pets that have a vaccination due or expired. */
export function usePetsDue(): Set<string> {
  const due = useOwnCertificates().filter((certificate) => dueEntries(certificate).length > 0);
  return new Set(due.map(({ pet }) => pet.id));
}
