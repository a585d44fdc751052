import { createApi } from '@reduxjs/toolkit/query/react';
import { http, isOutcomeUnknown, sendRequest } from '@/services/http';
import { cacheResponse, readCachedResponse } from '@/services/offline-cache';
import { sendAuthenticatedRequest } from './session';

// One payment changes Home, the ledger, the books and three reports. So every mutation invalidates
// every query through this one tag, and only the focused screen refetches.
export const ALL_TAGS = ['ServerData'];

/** With `cached`, stores each response and falls back to it when the server is unreachable. */
async function baseQuery({ cached = false, ...config }, { dispatch, getState }) {
  const getUserId = () => getState().session.user?.id;
  const cacheOwnerId = cached ? getUserId() : undefined;
  const url = http.getUri(config);
  try {
    const isPublic = config.url.startsWith('/public/') || config.url.startsWith('/auth/');
    const data = await (isPublic
      ? sendRequest(config)
      : dispatch(sendAuthenticatedRequest(config)));
    if (cacheOwnerId && cacheOwnerId === getUserId()) cacheResponse(cacheOwnerId, url, data);
    return { data };
  } catch (error) {
    const data =
      cacheOwnerId && isOutcomeUnknown(error) && (await readCachedResponse(cacheOwnerId, url));
    return data ? { data } : { error };
  }
}

export const api = createApi({
  baseQuery,
  tagTypes: ALL_TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

export const invalidateAllQueries = () => api.util.invalidateTags(ALL_TAGS);
