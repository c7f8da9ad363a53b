import {randomUUID} from 'node:crypto';

import type {AuditChange, Member, RecordFields} from '@cratewell/domain';

import type {UnitOfWork} from '../runner/UnitOfWork';

/** Returns the name to show until an admin enters one: the address before its `@`. */
export function getDefaultName(email: string): string {
  return email.slice(0, email.indexOf('@'));
}

/** Returns the given warehouses after checking that they exist, or every active warehouse. */
export async function resolveWarehouseIds(
  unit: UnitOfWork,
  warehouseIds: readonly string[] | null | undefined,
): Promise<string[]> {
  const warehouses = await unit.getMany('warehouses', warehouseIds ?? unit.business.warehouseIds);
  return [...warehouses.values()].filter(warehouse => warehouseIds || warehouse.active).map(warehouse => warehouse.id);
}

/** Writes a member with their public profile, and logs a change of role or access. */
export async function saveMember(unit: UnitOfWork, op: string, fields: RecordFields<Member>): Promise<Member> {
  const {userId, name, role, active} = fields;
  const current = await unit.find('members', userId);
  const profile = await unit.find('memberProfiles', userId);
  const member = unit.save('members', userId, fields);
  unit.save('memberProfiles', userId, {name, role, active, hasPin: profile?.hasPin ?? false});

  const changes = (['role', 'active'] as const)
    .map((field): AuditChange => ({field, before: current?.[field] ?? null, after: fields[field]}))
    .filter(({before, after}) => before !== after);
  if (changes.length > 0) {
    unit.create('auditEvents', randomUUID(), {
      type: 'role',
      op,
      userId: unit.userId,
      managerId: null,
      subjectId: userId,
      subjectName: name,
      changes,
      reason: null,
    });
  }
  return member;
}
