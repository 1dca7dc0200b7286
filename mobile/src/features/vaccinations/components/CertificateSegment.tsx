import type { Pet } from '@vetpractice/contract/pets';
import { lazy, Suspense, type ReactElement } from 'react';

import { WaitView } from '@/components/common';

// The owner's and the staff's route both show it, which would put it in the start-up bundle.
const CertificateView = lazy(async () => ({
  default: (await import('./CertificateView')).CertificateView,
}));

export function CertificateSegment({ pet }: { pet: Pick<Pet, 'id'> }): ReactElement {
  return (
    <Suspense fallback={<WaitView />}>
      <CertificateView petId={pet.id} />
    </Suspense>
  );
}
