import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  amountSchema,
  areDistinct,
  createLinesSchema,
  createListSchema,
  dateSchema,
  idSchema,
  nameSchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalNoteSchema,
  overrideSchema,
  paymentMethodSchema,
  paymentTermsDaysSchema,
  positiveAmountSchema,
  qtySchema,
  recordVersionSchema,
  versionSchema,
} from '../schemas';
import {MAX_PAYMENT_DOCUMENTS} from './payments';
import {salesLinesSchema} from './salesDocs';

const lineSelectionSchema = z.strictObject({lineIndex: z.int().min(0), qty: qtySchema});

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
      paymentTermsDays: paymentTermsDaysSchema.nullish(),
      priceListId: idSchema.nullish(),
      taxExempt: z.boolean().nullish(),
    }),
    permission: 'sell',
    offline: 'createOnly',
  },
  saveSalesOrder: {
    schema: recordVersionSchema.extend({
      warehouseId: idSchema,
      customerId: idSchema,
      lines: salesLinesSchema,
      dueDate: dateSchema.nullish(),
      customerReference: optionalNameSchema,
      note: optionalNoteSchema,
    }),
    permission: 'manageSalesOrders',
    offline: 'createOnly',
    warehouseField: 'warehouseId',
  },
  confirmSalesOrder: {
    schema: recordVersionSchema.extend({override: overrideSchema.nullish()}),
    permission: 'manageSalesOrders',
    offline: 'never',
  },
  invoiceSalesOrder: {
    schema: recordVersionSchema.extend({
      override: overrideSchema.nullish(),
      lines: createLinesSchema(lineSelectionSchema)
        .refine(lines => areDistinct(lines, line => line.lineIndex), 'must have distinct lineIndex values')
        .nullish(),
      backorderId: idSchema.nullish(),
    }),
    permission: 'manageSalesOrders',
    offline: 'never',
  },
  cancelSalesOrder: {schema: recordVersionSchema, permission: 'manageSalesOrders', offline: 'never'},
  recordCustomerPayment: {
    schema: z.strictObject({
      id: idSchema,
      customerId: idSchema,
      method: paymentMethodSchema,
      amount: positiveAmountSchema,
      docIds: createListSchema(idSchema, 0, MAX_PAYMENT_DOCUMENTS)
        .refine(ids => areDistinct(ids), 'must be distinct')
        .nullish(),
      keepAsCredit: z.boolean().nullish(),
      /** The client has already deducted any change from `amount`. */
      netOfChange: z.boolean().nullish(),
      shiftId: idSchema.nullish(),
    }),
    permission: 'sell',
    offline: 'always',
  },
  reverseCustomerPayment: {
    schema: z.strictObject({id: idSchema, reason: optionalNameSchema, shiftId: idSchema.nullish()}),
    permission: 'reversePayments',
    offline: 'never',
  },
  postReturn: {
    schema: z.strictObject({
      id: idSchema,
      invoiceId: idSchema,
      lines: createLinesSchema(lineSelectionSchema.extend({restock: z.boolean()})),
      refundMethod: z.enum([...paymentMethodSchema.options, 'account']),
      warehouseId: idSchema.nullish(),
      note: optionalNoteSchema,
      override: overrideSchema.nullish(),
      shiftId: idSchema.nullish(),
    }),
    permission: 'sell',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
