import { useState } from 'react';

/**
 * Returns `query` without its `data` until a request has settled since mount. A form reads its
 * default values only once, so it must not mount on data that an earlier screen left in the store.
 */
export function useFreshQuery(query) {
  const [mountedAt] = useState(Date.now);
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && (query.fetchedAt >= mountedAt || query.error)) setIsFresh(true);
  return isFresh ? query : { ...query, data: undefined };
}
