// The persister throttles its writes to one a second, and a write may wait for the previous one.
const MAX_CACHE_WRITE_DELAY_MS = 2000;

export function flushCacheWrites() {
  return jest.advanceTimersByTimeAsync(MAX_CACHE_WRITE_DELAY_MS);
}
