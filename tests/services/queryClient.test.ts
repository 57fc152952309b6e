import { MutationObserver } from '@tanstack/react-query';

import { createQueryClient } from '../../src/services/queryClient';

test.each([
  ['an ordinary write', undefined, ['tickets']],
  ['a write that changes the profile', { changesProfile: true }, ['tickets', 'profile']],
  ['a lookup', { isReadOnly: true }, []],
])('%s outdates only the queries that it can change', async (_description, meta, expectedKeys) => {
  const queryClient = createQueryClient();
  const queryFn = async () => 'data';
  await queryClient.query({ queryKey: ['tickets'], queryFn });
  await queryClient.query({ queryKey: ['profile'], queryFn, meta: { isProfile: true } });

  await new MutationObserver(queryClient, { mutationFn: async () => null, meta }).mutate();

  const staleQueries = queryClient.getQueryCache().findAll({ stale: true });
  expect(staleQueries.map(({ queryKey }) => queryKey[0])).toEqual(expectedKeys);
});
