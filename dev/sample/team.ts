import type {Role} from '@cratewell/domain';

import {inviteMember, setOverridePin} from '../../functions/src';
import {getAccounts} from '../../functions/src/firebaseAdmin';
import type {Caller} from '../../functions/src/runner/authorization';
import {TEST_PASSWORD} from '../support/ApiClient';
import {SAMPLE_LOGINS, SAMPLE_MANAGER_PIN} from './logins';

type CallableRequest = Parameters<typeof inviteMember.run>[0];

export async function getCaller(role: Role): Promise<Caller> {
  const {uid, customClaims} = await getAccounts().getUserByEmail(SAMPLE_LOGINS[role].email);
  return {userId: uid, businessId: String(customClaims?.businessId), role};
}

/** Runs a callable's handler in this process, whose clock the sample sets. */
async function runCallable<Response>(
  callable: {run(request: CallableRequest): Promise<Response>},
  role: Role,
  data: unknown,
): Promise<Response> {
  const {userId: uid, businessId} = await getCaller(role);
  return callable.run({data, auth: {uid, token: {businessId, role}}} as unknown as CallableRequest);
}

/** Invites one member for each other role. The cashier works only in `mainWarehouseId`. */
export async function inviteTeam(mainWarehouseId: string): Promise<void> {
  for (const role of ['manager', 'cashier', 'clerk', 'purchaser'] as const) {
    const warehouseIds = role === 'cashier' ? [mainWarehouseId] : undefined;
    const {userId} = await runCallable(inviteMember, 'admin', {...SAMPLE_LOGINS[role], role, warehouseIds});
    await getAccounts().updateUser(userId, {password: TEST_PASSWORD});
  }
  await runCallable(setOverridePin, 'manager', {pin: SAMPLE_MANAGER_PIN});
}
