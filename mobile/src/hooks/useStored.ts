import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient } from '@/services/queries';
import { userStorage } from '@/services/session';

export interface Stored<Value> {
  /** False until the device's storage has been read. */
  loaded: boolean;
  value: Value | undefined;
  save: (value: Value) => void;
  clear: () => void;
}

/**
 * A draft or a preference of the signed-in user, kept on this device until sign-out. Components
 * that name the same key see the same value.
 */
export function useStored<Value>(key: string): Stored<Value> {
  const { data, isPending } = useQuery({
    queryKey: ['stored', key],
    queryFn: async () => ({ value: await userStorage.read<Value>(key) }),
    staleTime: 'static',
  });

  const put = useCallback(
    (value: Value | undefined) => {
      void queryClient.cancelQueries({ queryKey: ['stored', key] });
      queryClient.setQueryData(['stored', key], { value });
      void (value === undefined ? userStorage.remove(key) : userStorage.write(key, value));
    },
    [key],
  );
  const clear = useCallback(() => put(undefined), [put]);

  return { loaded: !isPending, value: data?.value, save: put, clear };
}
