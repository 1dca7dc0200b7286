import { MAX_PAGE_ROWS } from '@vetpractice/contract/api';
import {
  listMedications,
  listRecords,
  type Medication,
  type RecordEntry,
} from '@vetpractice/contract/records';

import { usePages, type Pages } from '@/hooks';

interface PetFile {
  records: Pages<RecordEntry>;
  medications: Pages<Medication>;
}

/** Loads every page of the records, so that the whole list can be read and filtered offline. */
export function usePetFile(petId: string): PetFile {
  const request = { params: { id: petId }, query: { limit: MAX_PAGE_ROWS } };
  const records = usePages(listRecords, request, { whole: true });
  const medications = usePages(listMedications, request);
  return { records, medications };
}
