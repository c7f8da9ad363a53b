import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {salesLinesSchema} from '../sales/salesDocs';
import {createListSchema, idSchema, overrideSchema, positiveAmountSchema} from '../schemas';

const MAX_TENDERS = 20;

const cartSchema = z.strictObject({
  id: idSchema,
  warehouseId: idSchema,
  lines: salesLinesSchema,
  customerId: idSchema.nullish(),
  heldSaleId: idSchema.nullish(),
});

const tenderSchema = z.strictObject({method: z.enum(['cash', 'card', 'account']), amount: positiveAmountSchema});

export const POS_OPERATIONS = {
  postSale: {
    schema: cartSchema.extend({
      tenders: createListSchema(tenderSchema, 0, MAX_TENDERS),
      override: overrideSchema.nullish(),
      shiftId: idSchema.nullish(),
    }),
    permission: 'sell',
    offline: 'always',
    warehouseField: 'warehouseId',
  },
  holdSale: {schema: cartSchema, permission: 'sell', offline: 'always', warehouseField: 'warehouseId'},
  discardHeldSale: {schema: z.strictObject({id: idSchema}), permission: 'sell', offline: 'always'},
} as const satisfies Record<string, OperationDefinition>;
