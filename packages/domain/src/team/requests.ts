import {z} from 'zod';

import {OPERATION_NAMES} from '../operations';
import {ROLES} from '../permissions';
import {createListSchema, emailSchema, idSchema, nameSchema, userIdSchema} from '../schemas';

export const PIN_LENGTH = 6;

const pinSchema = z.string().regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `must be ${PIN_LENGTH} digits`);
const warehouseIdsSchema = createListSchema(idSchema, 0, 100);

export const inviteMemberSchema = z.strictObject({
  email: emailSchema,
  role: z.enum(ROLES),
  name: nameSchema.nullish(),
  warehouseIds: warehouseIdsSchema.nullish(),
});

export const setRoleSchema = z.strictObject({
  userId: userIdSchema,
  role: z.enum(ROLES).nullish(),
  name: nameSchema.nullish(),
  active: z.boolean().nullish(),
  warehouseIds: warehouseIdsSchema.nullish(),
});

export const setOverridePinSchema = z.strictObject({pin: pinSchema});

export const approveOverrideSchema = z.strictObject({
  managerId: userIdSchema,
  pin: pinSchema,
  op: z.enum(OPERATION_NAMES, 'must be an operation name'),
  payload: z.unknown(),
  clientOpId: idSchema,
});

export interface TeamCallables {
  inviteMember: {request: z.input<typeof inviteMemberSchema>; response: {userId: string}};
  setRole: {request: z.input<typeof setRoleSchema>; response: {userId: string}};
  setOverridePin: {request: z.input<typeof setOverridePinSchema>; response: object};
  approveOverride: {request: z.input<typeof approveOverrideSchema>; response: object};
}
