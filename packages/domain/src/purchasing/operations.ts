import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  amountSchema,
  areDistinct,
  createLinesSchema,
  dateSchema,
  idSchema,
  nameSchema,
  nonNegativeQtySchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalNoteSchema,
  paymentMethodSchema,
  paymentTermsDaysSchema,
  positiveAmountSchema,
  priceSchema,
  qtySchema,
  recordVersionSchema,
  versionSchema,
} from '../schemas';

const purchaseLineSchema = z.strictObject({
  productId: idSchema,
  qtyOrdered: qtySchema,
  unitCost: priceSchema,
  packId: idSchema.nullish(),
});

const receiptLineSchema = z.strictObject({
  lineIndex: z.int().min(0),
  qty: qtySchema,
  /** The line's `qtyReceived` as the user saw it, which exposes a delivery that two people entered. */
  previousQtyReceived: nonNegativeQtySchema.nullish(),
});

export const PURCHASING_OPERATIONS = {
  saveSupplier: {
    schema: z.strictObject({
      id: idSchema,
      version: versionSchema,
      name: nameSchema,
      phone: optionalNameSchema,
      email: optionalEmailSchema,
      address: optionalNoteSchema,
      paymentTermsDays: paymentTermsDaysSchema.nullish(),
    }),
    permission: 'purchase',
    offline: 'never',
  },
  savePurchaseOrder: {
    schema: recordVersionSchema.extend({
      supplierId: idSchema,
      warehouseId: idSchema,
      lines: createLinesSchema(purchaseLineSchema),
      expectedDate: dateSchema.nullish(),
      note: optionalNoteSchema,
    }),
    permission: 'purchase',
    offline: 'never',
    warehouseField: 'warehouseId',
  },
  sendPurchaseOrder: {schema: recordVersionSchema, permission: 'purchase', offline: 'never'},
  cancelPurchaseOrder: {schema: recordVersionSchema, permission: 'purchase', offline: 'never'},
  receivePurchaseOrder: {
    schema: z.strictObject({
      id: idSchema,
      purchaseOrderId: idSchema,
      lines: createLinesSchema(receiptLineSchema).refine(
        lines => areDistinct(lines, line => line.lineIndex),
        'must have distinct lineIndex values',
      ),
    }),
    permission: 'handleStock',
    offline: 'always',
  },
  recordSupplierBill: {
    schema: z
      .strictObject({
        id: idSchema,
        purchaseOrderId: idSchema,
        reference: nameSchema,
        amount: positiveAmountSchema,
        taxAmount: amountSchema.nullish(),
        dueDate: dateSchema.nullish(),
      })
      .refine(bill => (bill.taxAmount ?? 0) <= bill.amount, {path: ['taxAmount'], message: 'must not exceed amount'}),
    permission: 'purchase',
    offline: 'never',
  },
  recordSupplierPayment: {
    schema: z.strictObject({
      id: idSchema,
      purchaseOrderId: idSchema,
      method: paymentMethodSchema,
      amount: positiveAmountSchema,
    }),
    permission: 'paySuppliers',
    offline: 'never',
  },
  voidSupplierBill: {
    schema: z.strictObject({id: idSchema, reason: optionalNameSchema}),
    permission: 'purchase',
    offline: 'never',
  },
  reverseSupplierPayment: {
    schema: z.strictObject({id: idSchema, reason: optionalNameSchema}),
    permission: 'reversePayments',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
