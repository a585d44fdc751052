// These hooks return a query: `{data, error, isStale, fetchedAt, cachedAt, refetch}`. `isStale`
// means `data` belongs to the previous input, and `cachedAt` is set when it is from the offline cache.
// A query runs only while its screen is focused, and refetches when the screen regains focus.
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

const POLLING_INTERVAL_MS = 2000;

function toQuery(result) {
  const { data, currentData, error, isError, isFetching, isUninitialized, refetch } = result;
  // After an error, neither a deleted resource nor the previous input's data may be rendered.
  const isDataValid = !isError || (currentData && error.status !== 404);
  return {
    data: isDataValid ? data : undefined,
    error: isError ? error : undefined,
    isStale: isFetching && currentData === undefined,
    fetchedAt: result.fulfilledTimeStamp ?? 0,
    refetch: async () => isUninitialized || refetch(),
  };
}

function useQueryOptions(options) {
  const isFocused = useIsFocused();
  return { skipPollingIfUnfocused: true, ...options, skip: !isFocused || options?.skip };
}

/** `options` are RTK Query's, such as `skip` and `pollingInterval`. */
export function useScreenQuery(endpoint, input, options) {
  const query = toQuery(endpoint.useQuery(input, useQueryOptions(options)));
  return { ...query, cachedAt: query.data?.cachedAt };
}

/** Like `useScreenQuery`, and polls for as long as `isPending(data)` is true. */
export function usePolledQuery(endpoint, input, isPending) {
  const { data } = endpoint.useQueryState(input);
  const pollingInterval = data && isPending(data) ? POLLING_INTERVAL_MS : 0;
  return useScreenQuery(endpoint, input, { pollingInterval });
}

/**
 * Returns a `fetchNextPage` that waits for a refetch in flight. RTK Query ignores a call made
 * during one, and a list reports that it has reached its end only once.
 */
function useNextPageFetcher({
  fetchNextPage,
  hasNextPage,
  isFetching,
  isFetchingNextPage,
  isUninitialized,
}) {
  const isDeferredRef = useRef(false);
  const isIdle = !isFetching && !isUninitialized;
  useEffect(() => {
    if (!isIdle || !isDeferredRef.current) return;
    isDeferredRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [isIdle, hasNextPage, fetchNextPage]);

  return () => {
    if (!hasNextPage || isFetchingNextPage) return;
    if (isIdle) fetchNextPage();
    else isDeferredRef.current = true;
  };
}

/** `data` holds the items of all loaded pages, and `firstPage` the first response body. */
export function usePagedQuery(endpoint, input, options) {
  const result = endpoint.useInfiniteQuery(input, useQueryOptions(options));
  const query = toQuery(result);
  const pages = query.data?.pages;
  return {
    ...query,
    data: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    firstPage: pages?.[0],
    cachedAt: pages?.[0].cachedAt,
    hasNextPage: result.hasNextPage,
    fetchNextPage: useNextPageFetcher(result),
  };
}

/** Returns one query whose `data` is the array of all `queries`' data, once each has loaded. */
export const combineQueries = (...queries) => ({
  data: queries.every(({ data }) => data !== undefined)
    ? queries.map(({ data }) => data)
    : undefined,
  error: queries.find(({ error }) => error)?.error,
  isStale: queries.some(({ isStale }) => isStale),
  fetchedAt: Math.min(...queries.map(({ fetchedAt }) => fetchedAt)),
  cachedAt: queries.find(({ cachedAt }) => cachedAt)?.cachedAt,
  refetch: () => Promise.all(queries.map(({ refetch }) => refetch())),
});
