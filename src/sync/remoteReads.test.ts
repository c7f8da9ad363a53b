import {tryFetch} from './remoteReads';

test('a fetch that exceeds its timeout returns undefined', async () => {
  const session = {store: {getState: () => ({isOffline: false})}};
  expect(await tryFetch(session, () => new Promise(() => undefined), 0)).toBeUndefined();
});
