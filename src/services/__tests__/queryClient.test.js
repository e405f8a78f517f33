import { dehydrate } from '@tanstack/react-query';

import { createStorage } from '../../../dev/testing/standins/storage';
import { HOUR_MS } from '../../config/constants';
import { createPersistOptions, createQueryClient } from '../queryClient';

const { dehydrateOptions } = createPersistOptions({ storage: createStorage(), appVersion: '1.0.0' });
const queryClient = createQueryClient();

const listPersistedKeys = () => dehydrate(queryClient, dehydrateOptions).queries.map(({ queryKey }) => queryKey);

afterEach(() => queryClient.clear());

test('does not persist a query that has not opted in', async () => {
  await queryClient.prefetchQuery({ queryKey: ['geocode', 'my street'], queryFn: () => [] });

  expect(listPersistedKeys()).toEqual([]);
});

test('persists the previous data of a query whose refresh failed', async () => {
  const options = { queryKey: ['alerts'], meta: { persistForMs: HOUR_MS }, retry: false };
  await queryClient.prefetchQuery({ ...options, queryFn: () => [] });

  await queryClient.prefetchQuery({ ...options, queryFn: () => Promise.reject(new Error('HTTP 503')) });

  expect(listPersistedKeys()).toEqual([['alerts']]);
});

test('stops persisting a restored query once its data is older than persistForMs', () => {
  const restoreQuery = (name, ageMs) =>
    queryClient
      .getQueryCache()
      .build(queryClient, { queryKey: [name], meta: { persistForMs: HOUR_MS } })
      .setData([], { updatedAt: Date.now() - ageMs });

  restoreQuery('recent', HOUR_MS / 2);
  restoreQuery('old', 2 * HOUR_MS);

  expect(listPersistedKeys()).toEqual([['recent']]);
});
