import {OPERATION_NAMES, ROLES, takeBatch} from '@cratewell/domain';
import {cloneDeep, get, set} from 'es-toolkit/compat';
import fc from 'fast-check';

import {FUNCTIONS_ORIGIN, FUNCTIONS_REGION, PROJECT_ID} from '../../dev/support/emulatorSettings';
import * as callables from '../../functions/src';
import {createRequest, EmulatorBusiness} from '../support/fixtures';
import {buildCallableSamples, buildOperationSamples} from './requestSamples';

const SEED = 9;
const MUTATIONS_PER_OPERATION = 25;
const MUTATIONS_PER_CALLABLE = 8;
const CALLABLE_NAMES = buildCallableSamples('').map(sample => sample.name);

/** No field of any request accepts one of these. */
const invalidValues = fc.oneof(
  fc.constantFrom(1e308, -1e15, 0.00001, '\ud800', [[]], [null], 'x'.repeat(100_000), Array(600).fill(0)),
  fc.jsonValue({maxDepth: 3}).map(value => ({unknownField: value})),
);

let business;
let members;
let operationSamples;
let callableSamples;

/** Null marks a value that the request's own schema does not check. */
function listPaths(value, path = []) {
  if (value === null) {
    return [];
  }
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Returns copies of `data` in which one value is invalid, or one object has an unknown field. */
function sampleMutations(data, mutationCount) {
  const mutations = fc
    .tuple(fc.constantFrom(...listPaths(data, ['data'])), invalidValues, fc.boolean())
    .map(([path, invalidValue, addsField]) => {
      const root = {data: cloneDeep(data)};
      const isObject = get(root, path).constructor === Object;
      return set(root, addsField && isObject ? [...path, 'unknownField'] : path, invalidValue).data;
    });
  return fc.sample(mutations, {seed: SEED, numRuns: mutationCount});
}

/** Returns each request's error details, or an empty object when it posted. */
async function postForDetails(member, requests) {
  const details = [];
  while (details.length < requests.length) {
    const {results} = await member.call('postOps', {ops: takeBatch(requests.slice(details.length))});
    details.push(...results.map(outcome => outcome.error?.details ?? {}));
  }
  return details;
}

function callForReason(member, name, data) {
  return member.call(name, data).then(
    () => 'accepted',
    error => error.details?.reason ?? error.code,
  );
}

/** Every write raises the business's `changeSeq`. */
async function expectNothingWritten(work) {
  const before = await business.getBusiness();
  await work();
  expect(await business.getBusiness()).toEqual(before);
}

beforeAll(async () => {
  business = await EmulatorBusiness.create();
  members = {admin: business.admin};
  for (const role of ROLES.slice(1)) {
    members[role] = await business.addMember(role);
  }
  operationSamples = buildOperationSamples(business.warehouseId);
  callableSamples = buildCallableSamples(business.warehouseId);
});

describe('operations', () => {
  test('each has a sample', () => {
    expect(operationSamples.map(sample => sample.op).sort()).toEqual([...OPERATION_NAMES].sort());
  });

  test.each(OPERATION_NAMES)('a malformed or oversized %s is refused with its field, and writes nothing', op => {
    const {payload} = operationSamples.find(sample => sample.op === op);
    const requests = sampleMutations(payload, MUTATIONS_PER_OPERATION).map(mutation => createRequest(op, mutation));
    return expectNothingWritten(async () => {
      expect(await postForDetails(business.admin, requests)).toEqual(
        requests.map(() => ({reason: 'validation', fieldErrors: expect.any(Object)})),
      );
    });
  });

  test.each(ROLES.slice(1))('those that a %s may not post are forbidden, and write nothing', role => {
    const samples = operationSamples.filter(sample => !sample.roles.includes(role));
    const requests = samples.map(({op, payload}) => createRequest(op, payload));
    return expectNothingWritten(async () => {
      const details = await postForDetails(members[role], requests);
      expect(samples.filter((_, index) => details[index].reason !== 'forbidden')).toEqual([]);
    });
  });

  test.each(ROLES)('those that a %s may post pass validation and authorization', async role => {
    const samples = operationSamples.filter(sample => sample.roles.includes(role));
    const requests = samples.map(({op, payload}) => createRequest(op, payload));
    const details = await postForDetails(members[role], requests);
    expect(samples.filter((_, index) => ['forbidden', 'validation'].includes(details[index].reason))).toEqual([]);
  });

  test('exactly those that are never queued refuse `offline`', async () => {
    const requests = operationSamples.map(({op, payload}) => createRequest(op, payload, {offline: true}));
    const details = await postForDetails(business.admin, requests);
    expect(operationSamples.filter((_, index) => details[index].fieldErrors?.offline)).toEqual(
      operationSamples.filter(sample => !sample.isQueueable),
    );
  });

  test.each(['saveCustomer', 'saveExpense', 'saveSalesOrder'])('an edit by %s refuses `offline`', async op => {
    const {payload} = operationSamples.find(sample => sample.op === op);
    const request = createRequest(op, {...payload, version: 1}, {offline: true});
    expect(await postForDetails(business.admin, [request])).toMatchObject([
      {fieldErrors: {offline: expect.anything()}},
    ]);
  });
});

describe('callables', () => {
  test('each besides postOps has a sample', () => {
    expect([...CALLABLE_NAMES, 'postOps'].sort()).toEqual(Object.keys(callables).sort());
  });

  test.each(CALLABLE_NAMES)('a malformed or oversized request to %s is refused, and writes nothing', name => {
    const {data} = callableSamples.find(sample => sample.name === name);
    return expectNothingWritten(async () => {
      for (const mutation of [null, ...sampleMutations(data, MUTATIONS_PER_CALLABLE)]) {
        expect([mutation, await callForReason(business.admin, name, mutation)]).toEqual([mutation, 'validation']);
      }
    });
  });

  test.each([null, 'text', {}, {ops: []}, {ops: 'text'}, {ops: [null], unknownField: 1}])(
    'postOps refuses the request %j',
    async data => {
      expect(await callForReason(business.admin, 'postOps', data)).toBe('validation');
    },
  );

  test.each(CALLABLE_NAMES)('%s is forbidden to the other roles, and writes nothing', name => {
    const {roles, data} = callableSamples.find(sample => sample.name === name);
    return expectNothingWritten(async () => {
      for (const role of ROLES.filter(candidate => !roles.includes(candidate))) {
        expect([role, await callForReason(members[role], name, data)]).toEqual([role, 'forbidden']);
      }
    });
  });

  test.each([...CALLABLE_NAMES, 'postOps'])('%s refuses a request without a token', async name => {
    const response = await fetch(`${FUNCTIONS_ORIGIN}/${PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: '{"data":{}}',
    });
    expect(await response.json()).toMatchObject({error: {status: 'UNAUTHENTICATED'}});
  });
});
