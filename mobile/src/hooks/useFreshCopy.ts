import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * A read's data as it was once the server had been asked. An editor starts from this, so that an
 * old stored copy can't undo a colleague's change. Give the read a `staleTime` of 0.
 */
export function useFreshCopy<Data>(query: UseQueryResult<Data>): Data | undefined {
  const [copy, setCopy] = useState<Data>();
  if (copy === undefined && query.data !== undefined && !query.isFetching) setCopy(query.data);
  return copy;
}
