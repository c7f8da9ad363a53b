import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  createListSchema,
  idSchema,
  nameSchema,
  nonNegativeQtySchema,
  optionalNameSchema,
  priceSchema,
  rateBpSchema,
  versionSchema,
} from '../schemas';

export const MAX_PACKS = 10;
const MAX_PACK_UNIT_COUNT = 100_000;

const packSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  unitCount: z.int().min(1).max(MAX_PACK_UNIT_COUNT),
  salePrice: priceSchema,
  barcode: optionalNameSchema.transform(barcode => barcode ?? null),
});

export const INVENTORY_OPERATIONS = {
  saveWarehouse: {
    schema: z.strictObject({id: idSchema, version: versionSchema, name: nameSchema, active: z.boolean()}),
    permission: 'administer',
    offline: 'never',
  },
  saveProduct: {
    schema: z.strictObject({
      id: idSchema,
      version: versionSchema,
      sku: nameSchema,
      name: nameSchema,
      unit: nameSchema,
      salePrice: priceSchema,
      taxRateBp: rateBpSchema,
      reorderLevel: nonNegativeQtySchema,
      active: z.boolean(),
      barcode: optionalNameSchema,
      category: optionalNameSchema,
      avgCost: priceSchema.nullish(),
      tracksStock: z.boolean().nullish(),
      packs: createListSchema(packSchema, 0, MAX_PACKS)
        .refine(packs => new Set(packs.map(pack => pack.id)).size === packs.length, 'must have distinct ids')
        .nullish(),
      openingStock: createListSchema(
        z.strictObject({warehouseId: idSchema, qty: nonNegativeQtySchema}),
        0,
        100,
      ).nullish(),
    }),
    permission: 'editProducts',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
