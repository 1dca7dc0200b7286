import type { Endpoint, EndpointReply, EndpointRequest } from '@vetpractice/contract/api';
import type { QueryKey } from '@tanstack/react-query';
import { z } from 'zod';

import { callEndpoint } from '../api';
import type { RequestParts } from '../api';
import type { ReadMeta } from './queryClient';
import { readKey, readMeta, restoreRead } from './reads';
import type { CacheOptions } from './reads';

export type ListEndpoint = Endpoint & { response: z.ZodType<{ items: unknown[]; next?: string }> };
export type ListItem<E extends ListEndpoint> = z.output<E['response']>['items'][number];

interface PagesQuery<Reply> {
  queryKey: QueryKey;
  meta: ReadMeta;
  initialPageParam: string | null;
  getNextPageParam: (page: Reply) => string | undefined;
  queryFn: (context: { pageParam: string | null }) => Promise<Reply>;
}

export function pagesQuery<E extends ListEndpoint>(
  endpoint: E,
  request: EndpointRequest<E> | undefined,
  options: CacheOptions = {},
): PagesQuery<EndpointReply<E>> {
  const queryKey = [...readKey(endpoint, request), 'pages'];
  const parts = (request ?? {}) as RequestParts;
  return {
    queryKey,
    meta: readMeta(endpoint, options),
    initialPageParam: null,
    getNextPageParam: (page) => (page as { next?: string }).next,
    queryFn: async ({ pageParam }) => {
      await restoreRead(
        queryKey,
        z.object({ pages: z.array(endpoint.response), pageParams: z.array(z.string().nullable()) }),
      );
      const query = { ...(parts.query as object), cursor: pageParam ?? undefined };
      return callEndpoint(endpoint, { ...parts, query }, { token: options.token });
    },
  };
}
