import { getHome } from '@vetpractice/contract/home';
import { useEffect, type ReactNode } from 'react';

import { copyName, dropCopies, photoCopyName } from '@/features/files/services/keptFiles';
import { useMode, useRead } from '@/hooks';

import { usePetFile } from '../hooks/usePetFile';

function PetFileKeeper({ petId }: { petId: string }): null {
  const { items, isSuccess, isFetching, hasNextPage } = usePetFile(petId).records;
  const complete = isSuccess && !isFetching && !hasNextPage;

  // A withdrawn record's file leaves the device too.
  useEffect(() => {
    if (!complete) return;
    const listed = new Set(
      items.map(({ fileUrl, mime }) => fileUrl && mime && copyName({ petId, fileUrl, mime })),
    );
    dropCopies((name) => name.startsWith(petId) && !listed.has(name.replace(/\.part$/, '')));
  }, [complete, items, petId]);
  return null;
}

/** Keeps the file of each of the owner's pets on the device, whether it was opened or not. */
export function FileKeeper(): ReactNode {
  const { data, isSuccess, isFetching } = useRead(getHome);
  const pets = data?.pets;
  // At work the shelf also holds the patients' photos and the file that is open.
  const sweeps = useMode() === 'owner' && isSuccess && !isFetching;

  useEffect(() => {
    if (!pets || !sweeps) return;
    const wanted = pets.flatMap(({ id, photoUrl }) =>
      photoUrl ? [id, photoCopyName(photoUrl)] : id,
    );
    dropCopies((name) => !wanted.some((start) => name.startsWith(start)));
  }, [pets, sweeps]);

  return pets?.map(({ id }) => <PetFileKeeper key={id} petId={id} />);
}
