import {
  canActInWarehouse,
  hasPermission,
  RefusalError,
  type Business,
  type Member,
  type Permission,
} from '@cratewell/domain';

import {getBusinessReference, getDatabase} from '../firebaseAdmin';

/** The identity in a verified ID token. */
export interface Caller {
  userId: string;
  businessId: string;
  role: string;
}

/** Requires an active member document with the token's role, so that a stale token gains nothing. */
export function requireActiveMember(caller: Caller, member: Member | undefined): Member {
  if (!member?.active || member.role !== caller.role) {
    throw new RefusalError('forbidden', `User ${caller.userId} is not an active member with role ${caller.role}.`);
  }
  return member;
}

export function requirePermission(member: Member, permission: Permission): void {
  if (!hasPermission(member.role, permission)) {
    throw new RefusalError('forbidden', `Role ${member.role} lacks permission ${permission}.`);
  }
}

export function requireWarehouseAccess(member: Member, warehouseId: string): void {
  if (!canActInWarehouse(member, warehouseId)) {
    throw new RefusalError('forbidden', `Warehouse ${warehouseId} is not assigned to user ${member.userId}.`, {
      recordId: warehouseId,
    });
  }
}

/** Authorizes a callable outside a transaction, and returns what it read to do so. */
export async function authorizeCaller(
  caller: Caller,
  permission: Permission,
): Promise<{business: Business; member: Member}> {
  const businessReference = getBusinessReference(caller.businessId);
  const [business, memberSnapshot] = await getDatabase().getAll(
    businessReference,
    businessReference.collection('members').doc(caller.userId),
  );
  const member = requireActiveMember(caller, memberSnapshot?.data() as Member | undefined);
  requirePermission(member, permission);
  return {business: business?.data() as Business, member};
}
