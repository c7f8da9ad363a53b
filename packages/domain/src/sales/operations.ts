import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  amountSchema,
  idSchema,
  nameSchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalNoteSchema,
  versionSchema,
} from '../schemas';

export const SALES_OPERATIONS = {
  saveCustomer: {
    schema: z.strictObject({
      id: idSchema,
      version: versionSchema,
      name: nameSchema,
      phone: optionalNameSchema,
      email: optionalEmailSchema,
      taxId: optionalNameSchema,
      address: optionalNoteSchema,
      creditLimit: amountSchema.nullish(),
      paymentTermsDays: z.int().min(0).max(365).nullish(),
      priceListId: idSchema.nullish(),
      taxExempt: z.boolean().nullish(),
    }),
    permission: 'sell',
    offline: 'createOnly',
  },
} as const satisfies Record<string, OperationDefinition>;
