import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMode } from '@/hooks';
import { RequestFailure } from '@/services/api';
import { queryClient } from '@/services/queries';

import { fileLink } from '../services/fileLink';
import {
  copyName,
  copyQuery,
  dropCopies,
  findCopy,
  keepCopy,
  UNTIL_LOADED,
  type PetFile,
} from '../services/keptFiles';

/** A video plays while it arrives. So does anything else where the device has no room for it. */
async function addressOf(file: PetFile): Promise<string> {
  const name = copyName(file);
  const copy = file.mime === 'video/mp4' ? findCopy(name) : keepCopy(name, file.fileUrl);
  const local = await copy.catch((error: unknown) => {
    if (error instanceof RequestFailure) throw error;
    return null;
  });
  return local ?? fileLink(file.fileUrl);
}

/** A download goes on after its viewer has closed, so this also runs when one ends. */
function dropUnlessShown(name: string): void {
  const shown = queryClient.getQueryCache().find({ queryKey: ['file', name], type: 'active' });
  if (!shown) dropCopies((each) => each === name);
}

export type Keeping = 'saving' | 'saved' | 'unsaved';

interface OpenedFile {
  address: UseQueryResult<string>;
  /** Null for staff, whose copy goes when the viewer closes: they open too many to keep. */
  keeping: Keeping | null;
}

export function useOpenedFile(file: PetFile): OpenedFile {
  const name = copyName(file);
  const keeps = useMode() === 'owner';
  const address = useQuery({
    ...UNTIL_LOADED,
    gcTime: 0,
    queryKey: ['file', name],
    queryFn: () => addressOf(file).finally(() => keeps || dropUnlessShown(name)),
  });
  const copy = useQuery({
    ...copyQuery(name, file.fileUrl),
    gcTime: 0,
    enabled: keeps && address.isSuccess,
  });
  useEffect(() => (keeps ? undefined : () => dropUnlessShown(name)), [keeps, name]);

  const keeping = copy.data ? 'saved' : copy.isPending ? 'saving' : 'unsaved';
  return { address, keeping: keeps ? keeping : null };
}
