// A size-capped cache of GET responses, keyed by user and URL. The oldest write is evicted first.
import { readStoredValue, removeStoredValue, writeStoredValue } from './device-storage';

// AsyncStorage holds 6 MB on Android and about 5 MB in a browser, and drafts must fit too.
const MAX_TOTAL_CHARACTERS = 2_000_000;
// Android cannot read a single value larger than 2 MB.
const MAX_ENTRY_CHARACTERS = 900_000;
// Serialization is deferred until the screen has rendered the response.
const FLUSH_DELAY_MS = 300;
const INDEX_KEY = 'cache-index';

const pendingWrites = new Map();
let flushTimer = null;
let flushPromise = Promise.resolve();

const getCacheKey = (userId, url) => `cache:${userId}:${url}`;

export function cacheResponse(userId, url, body) {
  pendingWrites.set(getCacheKey(userId, url), { ...body, cachedAt: new Date().toISOString() });
  flushTimer ??= setTimeout(() => {
    flushTimer = null;
    flushPromise = flushPromise.then(flushPendingWrites);
  }, FLUSH_DELAY_MS);
}

/** Returns the last response body for `url` with its `cachedAt` timestamp, or null. */
export async function readCachedResponse(userId, url) {
  const key = getCacheKey(userId, url);
  return pendingWrites.get(key) ?? readStoredValue(key);
}

/** Resolves when no write is in flight, so that clearing the storage afterwards is final. */
export function cancelCacheWrites() {
  pendingWrites.clear();
  return flushPromise;
}

async function flushPendingWrites() {
  const sizesByKey = new Map(await readStoredValue(INDEX_KEY));
  for (const [key, body] of pendingWrites) {
    pendingWrites.delete(key);
    sizesByKey.delete(key);
    const entrySize = JSON.stringify(body).length;
    const isCacheable = entrySize <= MAX_ENTRY_CHARACTERS;
    if (isCacheable) sizesByKey.set(key, entrySize);
    await evictOldestEntries(sizesByKey);
    await writeStoredValue(INDEX_KEY, [...sizesByKey]);
    await (isCacheable ? writeStoredValue(key, body) : removeStoredValue(key));
  }
}

async function evictOldestEntries(sizesByKey) {
  let totalSize = [...sizesByKey.values()].reduce((sum, entrySize) => sum + entrySize, 0);
  for (const [key, entrySize] of sizesByKey) {
    if (totalSize <= MAX_TOTAL_CHARACTERS) return;
    totalSize -= entrySize;
    sizesByKey.delete(key);
    await removeStoredValue(key);
  }
}
