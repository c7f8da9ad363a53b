import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  areDistinct,
  createLinesSchema,
  createListSchema,
  idSchema,
  nameSchema,
  nonNegativeQtySchema,
  optionalNameSchema,
  optionalNoteSchema,
  priceSchema,
  qtySchema,
  rateBpSchema,
  signedQtySchema,
  timestampSchema,
  unitCountSchema,
  versionSchema,
} from '../schemas';
import {ADJUSTMENT_REASONS} from './records';

export const MAX_PACKS = 10;

const packSchema = z.strictObject({
  id: idSchema,
  name: nameSchema,
  unitCount: unitCountSchema,
  salePrice: priceSchema,
  barcode: optionalNameSchema.transform(barcode => barcode ?? null),
});

const countLinesSchema = createLinesSchema(
  z.strictObject({
    productId: idSchema,
    packId: idSchema.nullish(),
    unitCount: unitCountSchema.nullish(),
    countedQty: nonNegativeQtySchema,
    countedAt: timestampSchema,
  }),
).refine(
  lines => areDistinct(lines, line => `${line.productId}/${line.packId ?? ''}`),
  'must have distinct pairs of productId and packId',
);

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
        .refine(packs => areDistinct(packs, pack => pack.id), 'must have distinct ids')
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
  adjustStock: {
    schema: z.strictObject({
      id: idSchema,
      warehouseId: idSchema,
      productId: idSchema,
      qty: signedQtySchema.refine(qty => qty !== 0, 'must not be 0'),
      reason: z.enum(ADJUSTMENT_REASONS),
      note: optionalNoteSchema,
    }),
    permission: 'handleStock',
    offline: 'always',
    warehouseField: 'warehouseId',
  },
  postStockCount: {
    schema: z.strictObject({
      id: idSchema,
      warehouseId: idSchema,
      lines: countLinesSchema,
      countId: idSchema.nullish(),
      partCount: z.int().min(1).nullish(),
      category: optionalNameSchema,
      note: optionalNoteSchema,
    }),
    permission: 'handleStock',
    offline: 'always',
    warehouseField: 'warehouseId',
  },
  reviewAdjustment: {
    schema: z.strictObject({id: idSchema, approved: z.boolean()}),
    permission: 'review',
    offline: 'never',
  },
  transferStock: {
    schema: z
      .strictObject({
        id: idSchema,
        fromWarehouseId: idSchema,
        toWarehouseId: idSchema,
        lines: createLinesSchema(
          z.strictObject({
            productId: idSchema,
            packId: idSchema.nullish(),
            unitCount: unitCountSchema.nullish(),
            qty: qtySchema,
          }),
        ),
        note: optionalNoteSchema,
      })
      .refine(transfer => transfer.fromWarehouseId !== transfer.toWarehouseId, {
        path: ['toWarehouseId'],
        message: 'must differ from fromWarehouseId',
      }),
    permission: 'handleStock',
    offline: 'always',
    warehouseField: 'fromWarehouseId',
  },
  resolveReviewItem: {
    schema: z.strictObject({id: idSchema}),
    permission: 'review',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
