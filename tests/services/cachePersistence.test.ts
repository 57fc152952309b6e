import {
  clearStoredCache,
  getPersistOptions,
  MAX_PERSISTED_CHARACTERS,
  serializeCache,
} from '../../src/services/cachePersistence';
import { flushCacheWrites } from '../support/timers';

const LARGE_TEXT = 'x'.repeat(MAX_PERSISTED_CHARACTERS * 0.6);

function buildQuery(name, state, meta = undefined) {
  return { queryKey: [name], meta, state: { dataUpdatedAt: 1, ...state } };
}

function listStoredQueries(queries) {
  return JSON.parse(serializeCache({ clientState: { queries } })).clientState.queries;
}

test('the least recently updated query is left out when the cache is full', () => {
  const stored = listStoredQueries([
    buildQuery('old', { data: LARGE_TEXT }),
    buildQuery('new', { data: LARGE_TEXT, dataUpdatedAt: 2 }),
  ]);

  expect(stored.map((query) => query.queryKey)).toEqual([['new']]);
});

test('a query marked always is kept ahead of a newer one', () => {
  const stored = listStoredQueries([
    buildQuery('pending', { data: LARGE_TEXT }, { persistence: 'always' }),
    buildQuery('new', { data: LARGE_TEXT, dataUpdatedAt: 2 }),
  ]);

  expect(stored.map((query) => query.queryKey)).toEqual([['pending']]);
});

test('a paged list keeps only its first page', () => {
  const [stored] = listStoredQueries([
    buildQuery('list', { data: { pages: ['first', 'second'], pageParams: [null, 'cursor'] } }),
  ]);

  expect(stored.state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

test('rows whose refresh failed are stored without the error', () => {
  const [stored] = listStoredQueries([
    buildQuery('list', { data: 'rows', status: 'error', error: new Error('Timeout') }),
  ]);

  expect(stored.state).toMatchObject({ data: 'rows', status: 'success', error: null });
});

test('a pending write does not undo the clearing of the cache', async () => {
  const { persister } = getPersistOptions('user-id');
  const client = { clientState: { queries: [buildQuery('list', { data: 'rows' })] } };
  const runningWrite = persister.persistClient(client);
  const pendingWrite = persister.persistClient(client);

  await Promise.all([runningWrite, pendingWrite, clearStoredCache(), flushCacheWrites()]);

  expect((await persister.restoreClient()).clientState.queries).toEqual([]);
});
