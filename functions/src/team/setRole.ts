import {QUERIES, RefusalError, setRoleSchema, type Member} from '@cratewell/domain';
import type {z} from 'zod';

import {readRecordsById} from '../firestoreQuery';
import {requirePermission} from '../runner/authorization';
import {runBusinessTransaction} from '../runner/businessTransaction';
import {defineCallable} from '../runner/callable';
import type {UnitOfWork} from '../runner/UnitOfWork';
import {catchMissingAccount, setAccountEnabled, setClaims} from './accounts';
import {resolveWarehouseIds, saveMember} from './members';

async function changeMember(unit: UnitOfWork, {userId, ...changes}: z.output<typeof setRoleSchema>): Promise<Member> {
  const current = unit.require('members', userId);
  const member = await saveMember(unit, 'setRole', {
    userId,
    email: current.email,
    name: changes.name ?? current.name,
    role: changes.role ?? current.role,
    active: changes.active ?? current.active,
    warehouseIds: changes.warehouseIds ? await resolveWarehouseIds(unit, changes.warehouseIds) : current.warehouseIds,
  });
  const activeAdmins = await unit.query(QUERIES.membersByRole({where: {role: 'admin', active: true}}), 1);
  if (activeAdmins.length === 0) {
    throw new RefusalError('lastAdmin', `User ${userId} is the last active admin.`);
  }
  return member;
}

/** Sets the claims to the committed role. A member whose claims and document disagree has no access. */
async function restoreClaims(businessId: string, userId: string): Promise<void> {
  const member = (await readRecordsById(businessId, 'members', [userId])).get(userId);
  if (member) {
    await catchMissingAccount(setClaims(userId, businessId, member.role));
  }
}

export const setRole = defineCallable(setRoleSchema, async (caller, request) => {
  const {userId} = request;
  let wereClaimsSet = false;
  const {active} = await runBusinessTransaction(caller, [{collection: 'members', id: userId}], async (unit, admin) => {
    requirePermission(admin, 'administer');
    const member = await changeMember(unit, request);
    // Set before the commit, so that a device which sees the change finds the new role in a refreshed token.
    wereClaimsSet = true;
    await catchMissingAccount(setClaims(userId, caller.businessId, member.role));
    return member;
  }).catch(async (error: unknown) => {
    if (wereClaimsSet) {
      await restoreClaims(caller.businessId, userId);
    }
    throw error;
  });

  await catchMissingAccount(setAccountEnabled(userId, active));
  return {userId};
});
