import { hashKey } from '@tanstack/react-query';
import type { QueryKey } from '@tanstack/react-query';
import type { Endpoint, EndpointReply, EndpointRequest, Subject } from '@vetpractice/contract/api';
import type { z } from 'zod';

import { callEndpoint } from '../api';
import { queryClient } from './queryClient';
import type { ReadMeta } from './queryClient';
import { loadRead } from './storedReads';

export interface CacheOptions {
  /** False keeps the reply off the disk: for secrets and searches. */
  persist?: boolean;
  /** Live changes that the screen applies itself, with `useLiveEvent` and `setRead`. */
  appliesItself?: readonly Subject[];
  /** In place of the signed-in user's, such as a reception display's. */
  token?: string;
}

export function readKey(endpoint: Endpoint, request: unknown): QueryKey {
  return [endpoint.path, request ?? {}];
}

export function readMeta(endpoint: Endpoint, options: CacheOptions): ReadMeta {
  return {
    subjects: endpoint.subjects ?? [],
    appliesItself: options.appliesItself ?? [],
    persist: options.persist ?? true,
  };
}

/** Shows the stored copy of a read, if it still fits the contract, while the server is asked. */
export async function restoreRead(key: QueryKey, schema: z.ZodType | undefined): Promise<void> {
  if (queryClient.getQueryData(key) !== undefined) return;
  const stored = await loadRead(hashKey(key));
  const data = stored && schema?.safeParse(stored.data).data;
  const query = queryClient.getQueryCache().get(hashKey(key));
  if (stored && data !== undefined && query && query.state.data === undefined) {
    query.setState({ data, dataUpdatedAt: stored.updatedAt, status: 'success', error: null });
  }
}

interface ReadQuery<Reply> {
  queryKey: QueryKey;
  meta: ReadMeta;
  queryFn: () => Promise<Reply>;
}

/** Options for any of TanStack Query's functions, such as `useQueries`. */
export function readQuery<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E> | undefined,
  options: CacheOptions = {},
): ReadQuery<EndpointReply<E>> {
  const queryKey = readKey(endpoint, request);
  return {
    queryKey,
    meta: readMeta(endpoint, options),
    queryFn: async () => {
      await restoreRead(queryKey, endpoint.response);
      return callEndpoint(endpoint, request, { token: options.token });
    },
  };
}

/** Puts a newer reply, such as a write's, into a read. */
export function setRead<E extends Endpoint>(
  endpoint: E,
  request: EndpointRequest<E>,
  update: (current: EndpointReply<E> | undefined) => EndpointReply<E> | undefined,
): void {
  const { queryKey, ...options } = readQuery(endpoint, request);
  // Built with its options, so that a read that is new here is stored and refreshed like any other.
  queryClient.getQueryCache().build(queryClient, { queryKey, ...options });
  queryClient.setQueryData<EndpointReply<E>>(queryKey, update as never);
}
