import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  amountSchema,
  areDistinct,
  createLinesSchema,
  createListSchema,
  idSchema,
  nameSchema,
  nonNegativeQtySchema,
  optionalNoteSchema,
  positiveAmountSchema,
  priceSchema,
  rateBpSchema,
  versionSchema,
} from '../schemas';
import {getPriceBreakKey, MAX_PRICE_BREAKS, priceChangeBpSchema} from './pricing';

const priceBreakSchema = z.strictObject({
  minQty: nonNegativeQtySchema,
  unitPrice: priceSchema,
  packId: idSchema.nullish().transform(packId => packId ?? null),
});

export const WHOLESALE_OPERATIONS = {
  savePriceList: {
    schema: z.strictObject({id: idSchema, version: versionSchema, name: nameSchema, discountBp: rateBpSchema}),
    permission: 'editProducts',
    offline: 'never',
  },
  savePrices: {
    schema: z.strictObject({
      priceListId: idSchema,
      productId: idSchema,
      version: versionSchema,
      priceBreaks: createListSchema(priceBreakSchema, 0, MAX_PRICE_BREAKS).refine(
        priceBreaks => areDistinct(priceBreaks, getPriceBreakKey),
        'must have distinct minQty values for each packId',
      ),
    }),
    permission: 'editProducts',
    offline: 'never',
  },
  repriceProducts: {
    schema: z.strictObject({
      changeBp: priceChangeBpSchema,
      lines: createLinesSchema(z.strictObject({productId: idSchema, version: versionSchema})),
    }),
    permission: 'editProducts',
    offline: 'never',
  },
  openShift: {
    schema: z.strictObject({id: idSchema, warehouseId: idSchema, openingFloat: amountSchema}),
    permission: 'sell',
    offline: 'always',
    warehouseField: 'warehouseId',
  },
  recordCashMovement: {
    schema: z.strictObject({
      id: idSchema,
      shiftId: idSchema,
      direction: z.enum(['in', 'out']),
      amount: positiveAmountSchema,
      reason: nameSchema,
    }),
    permission: 'sell',
    offline: 'always',
  },
  closeShift: {
    schema: z.strictObject({id: idSchema, countedCash: amountSchema, note: optionalNoteSchema}),
    permission: 'sell',
    offline: 'always',
  },
} as const satisfies Record<string, OperationDefinition>;
