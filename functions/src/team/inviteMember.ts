import {inviteMemberSchema} from '@cratewell/domain';

import {requirePermission} from '../runner/authorization';
import {runBusinessTransaction} from '../runner/businessTransaction';
import {defineCallable} from '../runner/callable';
import {findAccount, issueAccount, sendSetPasswordMail} from './accounts';
import {getDefaultName, resolveWarehouseIds, saveMember} from './members';

/** Safe to repeat: an account without a member document is issued anew, and a member only gets the mail again. */
export const inviteMember = defineCallable(inviteMemberSchema, async (caller, {email, role, ...request}) => {
  const userId = await runBusinessTransaction(caller, [], async (unit, admin) => {
    requirePermission(admin, 'administer');
    const account = await findAccount(email);
    if (account && (await unit.find('members', account.uid))) {
      return account.uid;
    }
    const warehouseIds = await resolveWarehouseIds(unit, request.warehouseIds);
    const newUserId = await issueAccount(email, caller.businessId, role);
    await saveMember(unit, 'inviteMember', {
      userId: newUserId,
      email,
      name: request.name ?? getDefaultName(email),
      role,
      warehouseIds,
      active: true,
    });
    return newUserId;
  });
  await sendSetPasswordMail(email);
  return {userId};
});
