import {QueryObserver} from '@tanstack/react-query';
import {createStore} from 'zustand/vanilla';

import {createQueryClient, watchTopics} from './queryClient';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Fires the topic of a query with a `minIntervalMs` of 5000 every 100 ms, for 12 s. */
async function observeThrottledQuery() {
  const store = createStore(() => ({business: {changeSeqByCollection: {dailyTotals: 0}}}));
  const queryClient = createQueryClient();
  const queryFn = jest.fn(async () => store.getState().business.changeSeqByCollection.dailyTotals);
  const meta = {topics: ['server:dailyTotals'], minIntervalMs: 5000};
  const observer = new QueryObserver(queryClient, {queryKey: ['figures'], queryFn, meta});
  observer.subscribe(() => undefined);
  watchTopics({store, database: {subscribe: () => () => undefined}}, queryClient);
  for (let changeSeq = 1; changeSeq <= 120; changeSeq++) {
    store.setState({business: {changeSeqByCollection: {dailyTotals: changeSeq}}});
    await jest.advanceTimersByTimeAsync(100);
  }
  await jest.advanceTimersByTimeAsync(60_000);
  return {fetchCount: queryFn.mock.calls.length, data: observer.getCurrentResult().data};
}

test('120 changes in 12 seconds cause three refetches', async () => {
  expect((await observeThrottledQuery()).fetchCount).toBe(1 + 3);
});

test('the last refetch sees the last change', async () => {
  expect((await observeThrottledQuery()).data).toBe(120);
});
