import {randomUUID} from 'node:crypto';

import {inviteMemberSchema, QUERIES, type Member} from '@cratewell/domain';

import {requirePermission} from '../runner/authorization';
import {runBusinessTransaction} from '../runner/businessTransaction';
import {defineCallable} from '../runner/callable';
import type {UnitOfWork} from '../runner/UnitOfWork';
import {findAccount, issueAccount, requireNoMembership, sendSetPasswordMail} from './accounts';
import {getDefaultName, resolveWarehouseIds, saveMember} from './members';

/** Returns the member with `email`, who may have no account yet. Refuses a member of another business. */
async function findMember(unit: UnitOfWork, email: string): Promise<Member | undefined> {
  const account = await findAccount(email);
  const accountMember = account && (await unit.find('members', account.uid));
  if (accountMember) {
    return accountMember;
  }
  await requireNoMembership(account);
  const [member] = await unit.query(QUERIES.membersByEmail({where: {email}}), 1);
  return member;
}

/** The account follows the commit, because a transaction can run twice. Repeating a failed call completes it. */
export const inviteMember = defineCallable(inviteMemberSchema, async (caller, {email, role, ...request}) => {
  const member = await runBusinessTransaction(caller, [], async (unit, admin) => {
    requirePermission(admin, 'administer');
    return (
      (await findMember(unit, email)) ??
      saveMember(unit, 'inviteMember', {
        userId: randomUUID(),
        email,
        name: request.name ?? getDefaultName(email),
        role,
        warehouseIds: await resolveWarehouseIds(unit, request.warehouseIds),
        active: true,
      })
    );
  });
  await issueAccount({...member, email});
  await sendSetPasswordMail(email);
  return {userId: member.userId};
});
