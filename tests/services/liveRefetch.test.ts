import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { startLiveRefetch } from '../../src/services/liveRefetch';

let queryClient, liveRefetch;

beforeEach(() => {
  queryClient = new QueryClient();
  liveRefetch = startLiveRefetch(queryClient);
});

afterEach(() => {
  liveRefetch.stop();
});

/** Mounts a loaded query and returns its query function. */
function mountQuery(meta = undefined) {
  const queryFn = jest.fn(async () => 'rows');
  new QueryObserver(queryClient, {
    queryKey: ['list'],
    queryFn,
    meta,
    initialData: 'rows',
    staleTime: Infinity,
  }).subscribe(() => undefined);
  return queryFn;
}

test('a burst of events refetches at once and once more afterwards', async () => {
  const fetchRows = mountQuery();

  for (let eventCount = 0; eventCount < 20; eventCount++) liveRefetch.requestRefetch();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchRows).toHaveBeenCalledTimes(2);
});

test('a query refetches every minute without any event', async () => {
  const fetchRows = mountQuery();

  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchRows).toHaveBeenCalledTimes(2);
});

test('a query that ignores live updates is not refetched', async () => {
  const fetchRows = mountQuery({ ignoresLiveUpdates: true });

  liveRefetch.requestRefetch();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(fetchRows).not.toHaveBeenCalled();
});
