export const ROLES = ['admin', 'manager', 'cashier', 'clerk', 'purchaser'] as const;
export type Role = (typeof ROLES)[number];

const MANAGEMENT = ['admin', 'manager'] as const;

const PERMISSION_ROLES = {
  viewCatalog: ROLES,
  sell: [...MANAGEMENT, 'cashier'],
  editCustomerTerms: MANAGEMENT,
  manageSalesOrders: MANAGEMENT,
  reversePayments: MANAGEMENT,
  override: MANAGEMENT,
  editProducts: MANAGEMENT,
  viewCost: MANAGEMENT,
  manageExpenses: MANAGEMENT,
  review: MANAGEMENT,
  actInAllWarehouses: MANAGEMENT,
  handleStock: [...MANAGEMENT, 'clerk'],
  purchase: [...MANAGEMENT, 'purchaser'],
  paySuppliers: MANAGEMENT,
  administer: ['admin'],
} as const satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof PERMISSION_ROLES;

export function hasPermission(role: Role, permission: Permission): boolean {
  const allowedRoles: readonly Role[] = PERMISSION_ROLES[permission];
  return allowedRoles.includes(role);
}

export function canActInWarehouse(member: {role: Role; warehouseIds: readonly string[]}, warehouseId: string): boolean {
  return hasPermission(member.role, 'actInAllWarehouses') || member.warehouseIds.includes(warehouseId);
}
