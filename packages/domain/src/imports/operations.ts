import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {MAX_TOTAL} from '../limits';
import {createLinesSchema, dateSchema, idSchema} from '../schemas';

const importLineSchema = z.strictObject({
  op: z.enum(['saveProduct', 'saveCustomer', 'saveSupplier', 'savePrices']),
  /** Validated by the handler, so that an invalid payload fails only its own line. */
  payload: z.unknown(),
  openingBalance: z
    .strictObject({id: idSchema, amount: z.int().min(-MAX_TOTAL).max(MAX_TOTAL), dueDate: dateSchema.nullish()})
    .nullish(),
});

export const IMPORT_OPERATIONS = {
  importRecords: {
    schema: z.strictObject({id: idSchema, lines: createLinesSchema(importLineSchema)}),
    permission: 'editProducts',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
