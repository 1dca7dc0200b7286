import { MAX_PAGE_ROWS } from '@vetpractice/contract/api';
import {
  listMedications,
  listRecords,
  type Medication,
  type RecordEntry,
} from '@vetpractice/contract/records';
import { useEffect } from 'react';

import { usePages, type Pages } from '@/hooks';

interface PetFile {
  records: Pages<RecordEntry>;
  medications: Pages<Medication>;
}

/** Loads every page of the records, so that the whole list can be read and filtered offline. */
export function usePetFile(petId: string): PetFile {
  const request = { params: { id: petId }, query: { limit: MAX_PAGE_ROWS } };
  const records = usePages(listRecords, request);
  const medications = usePages(listMedications, request);

  const { hasNextPage, isFetching, isError, fetchNextPage, data } = records;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, isFetching, isError, fetchNextPage, data]);

  return { records, medications };
}
