import AsyncStorage from '@react-native-async-storage/async-storage';
import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';

import { watchPagedQueries } from '@/services/pagedQueries';
import { queryClient } from '@/services/queryClient';
import { restoreQueries, watchPersistedQueries } from '@/services/queryPersistence';

const EVENTS_KEY = ['public', 'events'];
const JOURNAL_KEY = ['member', 'journal'];
const FIVE_PAGES = { pages: ['a', 'b', 'c', 'd', 'e'], pageParams: [0, 1, 2, 3, 4] };
const meta = { isPersisted: true };

let stopPersistence;

async function fetchPersistedQuery(queryKey, data) {
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.fetchQuery({ queryKey, queryFn: () => data, meta });
}

async function restartApp() {
  stopPersistence?.();
  queryClient.clear();
  stopPersistence = watchPersistedQueries();
  await restoreQueries();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-14T15:30:00Z') });
  await AsyncStorage.clear();
  await restartApp();
  await fetchPersistedQuery(EVENTS_KEY, ['talk']);
  AsyncStorage.setItem.mockClear();
});

it('restores a saved query as stale data', async () => {
  await restartApp();

  expect(queryClient.getQueryState(EVENTS_KEY)).toMatchObject({ data: ['talk'], dataUpdatedAt: 0 });
});

it('keeps saving after the clock is set back', async () => {
  jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));

  await fetchPersistedQuery(EVENTS_KEY, ['star party']);
  await restartApp();

  expect(queryClient.getQueryData(EVENTS_KEY)).toEqual(['star party']);
});

it('writes nothing for a query that is not persisted', async () => {
  await queryClient.fetchQuery({ queryKey: ['public', 'iss'], queryFn: () => 'position' });

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('writes nothing for an unchanged response', async () => {
  await fetchPersistedQuery(EVENTS_KEY, ['talk']);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it.each(['removeQueries', 'resetQueries'])(
  'erases an observed query at once on %s',
  async (method) => {
    const observer = new QueryObserver(queryClient, { queryKey: EVENTS_KEY, enabled: false, meta });
    const unsubscribe = observer.subscribe(jest.fn());

    await queryClient[method]({ queryKey: EVENTS_KEY });
    unsubscribe();

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  },
);

it('does not save a response of over 2 MB in UTF-8', async () => {
  await fetchPersistedQuery(JOURNAL_KEY, 'ꯊ'.repeat(700_000));

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

it('deletes an unreadable row and restores the others', async () => {
  await AsyncStorage.setItem('atiya.query.truncated', '{"version":');

  await restartApp();

  expect(queryClient.getQueryData(EVENTS_KEY)).toEqual(['talk']);
  expect(await AsyncStorage.getItem('atiya.query.truncated')).toBeNull();
});

it('saves the first three pages of a paged query', async () => {
  await fetchPersistedQuery(JOURNAL_KEY, FIVE_PAGES);

  await restartApp();

  expect(queryClient.getQueryData(JOURNAL_KEY).pages).toEqual(['a', 'b', 'c']);
});

it('refetches only three pages of a long list that was closed', async () => {
  const stopWatching = watchPagedQueries();
  const queryFn = jest.fn(() => 'page');
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: JOURNAL_KEY,
    queryFn,
    initialData: FIVE_PAGES,
    getNextPageParam: (_page, pages) => pages.length,
  });
  const unsubscribe = observer.subscribe(jest.fn());

  unsubscribe();
  await observer.refetch();
  stopWatching();

  expect(queryFn).toHaveBeenCalledTimes(3);
});
