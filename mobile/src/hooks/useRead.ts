import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { Endpoint, EndpointReply } from '@vetpractice/contract/api';
import { useEffect, useMemo } from 'react';

import type { RequestArguments } from '@/services/api';
import { pagesQuery, readQuery } from '@/services/queries';
import type { CacheOptions, ListEndpoint, ListItem } from '@/services/queries';

export interface ReadOptions extends CacheOptions {
  enabled?: boolean;
  /** Polls, in milliseconds. */
  refetchInterval?: number | false;
  staleTime?: number;
  /** Shows the last reply while a changed request loads, as a search does. */
  keepPrevious?: boolean;
}

type ObserverOptions = Pick<ReadOptions, 'enabled' | 'refetchInterval' | 'staleTime'> & {
  placeholderData?: typeof keepPreviousData;
};

function observerOptions(options: ReadOptions = {}): ObserverOptions {
  const { enabled = true, refetchInterval = false, staleTime, keepPrevious } = options;
  return {
    enabled,
    refetchInterval,
    // A hidden browser tab is where an owner waits for the call.
    ...(refetchInterval && { refetchIntervalInBackground: true }),
    ...(staleTime !== undefined && { staleTime }),
    ...(keepPrevious && { placeholderData: keepPreviousData }),
  };
}

/**
 * Reads an endpoint: first the stored copy, then the server's. After a failure `data` stays and
 * `error` is set beside it; `dataUpdatedAt` is the last-updated stamp.
 */
export function useRead<E extends Endpoint>(
  endpoint: E,
  ...[request, options]: RequestArguments<E, ReadOptions>
): UseQueryResult<EndpointReply<E>> {
  const query = { ...readQuery(endpoint, request, options), ...observerOptions(options) };
  return useQuery(query as ReturnType<typeof readQuery<E>>);
}

export type Pages<Item, Reply = unknown> = UseInfiniteQueryResult<InfiniteData<Reply>> & {
  /** The rows of every page loaded so far. */
  items: Item[];
  /** For a list's `onEndReached`. */
  loadMore: () => void;
};

interface PagesOptions extends ReadOptions {
  /** Loads every page, without waiting for `loadMore`. */
  whole?: boolean;
}

/** As `useRead`, for a list that goes on with `cursor`. */
export function usePages<E extends ListEndpoint>(
  endpoint: E,
  ...[request, options]: RequestArguments<E, PagesOptions>
): Pages<ListItem<E>, EndpointReply<E>> {
  const query = useInfiniteQuery({
    ...pagesQuery(endpoint, request, options),
    ...observerOptions(options),
  });
  const pages = query.data?.pages as { items: ListItem<E>[] }[] | undefined;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const { hasNextPage, isFetching, isFetchingNextPage, isError, fetchNextPage } = query;
  const loadMore = (): void => {
    if (!hasNextPage || isFetchingNextPage) return;
    // A refetch is left to finish first: cancelled, it would leave the earlier pages out of date.
    const next = (): Promise<unknown> => fetchNextPage({ cancelRefetch: false });
    void (isFetching ? next().then(next) : next());
  };
  const goesOn = options?.whole && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (goesOn) void fetchNextPage({ cancelRefetch: false });
  }, [goesOn, fetchNextPage, pages]);
  return { ...query, items, loadMore };
}
