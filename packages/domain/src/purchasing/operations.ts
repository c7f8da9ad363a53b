import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  idSchema,
  nameSchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalNoteSchema,
  versionSchema,
} from '../schemas';

export const PURCHASING_OPERATIONS = {
  saveSupplier: {
    schema: z.strictObject({
      id: idSchema,
      version: versionSchema,
      name: nameSchema,
      phone: optionalNameSchema,
      email: optionalEmailSchema,
      address: optionalNoteSchema,
      paymentTermsDays: z.int().min(0).max(365).nullish(),
    }),
    permission: 'purchase',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
