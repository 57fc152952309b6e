import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';

const MIN_REFETCH_INTERVAL_MS = 1000;
// A socket stays connected while Redis drops its events, so events alone are not enough.
const PERIODIC_REFETCH_INTERVAL_MS = 60_000;

interface LiveRefetch {
  requestRefetch: () => void;
  stop: () => void;
}

/** Refetches what is on screen, periodically and on request. A burst of requests costs two runs. */
export function startLiveRefetch(queryClient: QueryClient): LiveRefetch {
  let isRunning = false;
  let isRequested = false;

  async function runRequestedRefetches(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await queryClient.invalidateQueries({
        predicate: (query) => !query.meta?.ignoresLiveUpdates,
      });
      await new Promise((resolve) => setTimeout(resolve, MIN_REFETCH_INTERVAL_MS));
    }
    isRunning = false;
  }

  function requestRefetch(): void {
    isRequested = true;
    if (!isRunning) void runRequestedRefetches();
  }

  const interval = setInterval(() => {
    if (focusManager.isFocused() && onlineManager.isOnline()) requestRefetch();
  }, PERIODIC_REFETCH_INTERVAL_MS);

  return { requestRefetch, stop: () => clearInterval(interval) };
}
