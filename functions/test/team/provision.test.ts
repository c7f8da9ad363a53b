import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

import {buildRefusal} from '../../../test/support/fixtures';
import {getBusinessReference} from '../../src/firebaseAdmin';
import {provisionBusiness} from '../../src/team/provisionBusiness';
import {acceptInvitation, createEmail, getClaims} from './fixtures';

function runProvisionCommand(args) {
  return promisify(execFile)('npm', ['run', 'provision', '--', ...args], {env: process.env});
}

function buildInput(fields = {}) {
  return {name: 'Quay Foods', currency: 'USD', timeZone: 'UTC', adminEmail: createEmail(), ...fields};
}

describe('npm run provision --json', () => {
  const email = createEmail();
  let result;

  beforeAll(async () => {
    const settings = ['--name', 'Quay Foods', '--currency', 'gbp', '--time-zone', 'Europe/London'];
    const {stdout} = await runProvisionCommand([...settings, '--admin-email', email, '--json']);
    result = JSON.parse(stdout.trim().split('\n').at(-1));
  });

  test('creates the business with its warehouse and the first invoice number', async () => {
    expect((await getBusinessReference(result.businessId).get()).data()).toMatchObject({
      name: 'Quay Foods',
      currency: 'GBP',
      timeZone: 'Europe/London',
      invoicePrefix: 'INV-',
      nextInvoiceNo: 1,
      warehouseIds: [result.warehouseId],
    });
  });

  test('sends the mail with which the admin signs in', async () => {
    expect(getClaims(await acceptInvitation(email))).toMatchObject({
      user_id: result.userId,
      businessId: result.businessId,
      role: 'admin',
    });
  });
});

test('the command exits with 1 and its usage when an option is missing', async () => {
  await expect(runProvisionCommand(['--name', 'Quay Foods'])).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Usage:'),
  });
});

test.each([
  ['currency', 'ABC'],
  ['timeZone', 'Mars/Olympus'],
  ['adminEmail', 'owner'],
])('%s %s is refused', async (field, value) => {
  await expect(provisionBusiness(buildInput({[field]: value}))).rejects.toMatchObject(
    buildRefusal('validation', {fieldErrors: {[field]: expect.any(Array)}}),
  );
});

test("another business's admin address is refused", async () => {
  const input = buildInput();
  await provisionBusiness(input);
  await expect(provisionBusiness(input)).rejects.toMatchObject(buildRefusal('emailInUse'));
});
