import { QueryCache, QueryClient } from '@tanstack/react-query';
import type { Subject } from '@vetpractice/contract/api';

import { RequestFailure } from '../api';
import { hasLostAccess, useSession } from '../session';
import { dropAllReads, dropRead, saveRead } from './storedReads';

export interface ReadMeta extends Record<string, unknown> {
  subjects: readonly Subject[];
  appliesItself: readonly Subject[];
  persist: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: ReadMeta;
  }
}

const queryCache = new QueryCache({
  onError: (error, query) => {
    // What the server no longer shows this user must not live on in the cache.
    if (error instanceof RequestFailure && [403, 404].includes(error.status)) {
      query.setState({ data: undefined });
      void dropRead(query.queryHash);
    }
  },
});

export const queryClient = new QueryClient({
  queryCache,
  defaultOptions: {
    queries: {
      // A read that can't reach the server fails as `offline` and keeps its data.
      networkMode: 'always',
      refetchOnReconnect: true,
      staleTime: 30_000,
      retry: (failures, error) =>
        failures < 1 && error instanceof RequestFailure && error.status >= 500,
    },
  },
});

queryCache.subscribe((event) => {
  if (event.type !== 'updated' || event.action.type !== 'success') return;
  const { meta, queryHash, state } = event.query;
  if (meta?.persist) void saveRead(queryHash, { data: state.data, updatedAt: state.dataUpdatedAt });
});

useSession.subscribe(({ user }, { user: before }) => {
  if (!before || user === before) return;
  if (user?.id !== before.id) return queryClient.clear();
  if (hasLostAccess(before, user)) {
    void dropAllReads().then(() =>
      queryClient.resetQueries({ predicate: (query) => query.meta !== undefined }),
    );
  }
});
