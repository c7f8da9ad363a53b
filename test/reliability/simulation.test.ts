import {OPERATION_NAMES} from '@cratewell/domain';

import {Simulation} from '../../dev/simulation/Simulation';

const SEED = 1;
const OPERATION_COUNT = 250;
const MAX_OFFLINE_COUNT = 30;
const TIMEOUT_MS = 300_000;

let simulation;

beforeAll(async () => {
  simulation = await Simulation.start(SEED);
  await simulation.postEveryOperation();
}, TIMEOUT_MS);

afterAll(() => simulation.stop());

test('the workload posts every operation', () => {
  expect(OPERATION_NAMES.filter(op => simulation.model.listRecordIds(op).length === 0)).toEqual([]);
});

test(
  'trading under faults breaks no guarantee',
  async () => {
    await simulation.runOperations(OPERATION_COUNT, MAX_OFFLINE_COUNT);
    expect(await simulation.settleAndVerify()).toEqual([]);
  },
  TIMEOUT_MS,
);

test('the verification reports an acknowledged operation that the server lacks', async () => {
  simulation.model.acceptOperation('lost', {op: 'postSale', recordId: 'lost', changes: [['revenue', 1]], result: null});
  expect(await simulation.settleAndVerify()).toEqual([
    'lost was shown as done, but did not post.',
    expect.stringMatching(/^revenue is/),
  ]);
});
