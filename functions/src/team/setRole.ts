import {QUERIES, RefusalError, setRoleSchema} from '@cratewell/domain';

import {requirePermission} from '../runner/authorization';
import {runBusinessTransaction} from '../runner/businessTransaction';
import {defineCallable} from '../runner/callable';
import {catchMissingAccount, setAccountEnabled, setClaims} from './accounts';
import {resolveWarehouseIds, saveMember} from './members';

export const setRole = defineCallable(setRoleSchema, async (caller, {userId, ...request}) => {
  const isActive = await runBusinessTransaction(caller, [{collection: 'members', id: userId}], async (unit, admin) => {
    requirePermission(admin, 'administer');
    const current = unit.require('members', userId);
    const role = request.role ?? current.role;
    const active = request.active ?? current.active;
    const warehouseIds = request.warehouseIds
      ? await resolveWarehouseIds(unit, request.warehouseIds)
      : current.warehouseIds;
    await saveMember(unit, 'setRole', {
      userId,
      email: current.email,
      name: request.name ?? current.name,
      role,
      active,
      warehouseIds,
    });

    const activeAdmins = await unit.query(QUERIES.membersByRole({where: {role: 'admin', active: true}}), 1);
    if (activeAdmins.length === 0) {
      throw new RefusalError('lastAdmin', `User ${userId} is the last active admin.`);
    }
    // Set before the commit, so that a device which sees the change finds the new role in a refreshed token.
    await catchMissingAccount(setClaims(userId, caller.businessId, role));
    return active;
  });

  await catchMissingAccount(setAccountEnabled(userId, isActive));
  return {userId};
});
