import {z} from 'zod';

import type {OperationDefinition} from '../definitions';
import {
  createLinesSchema,
  dateSchema,
  idSchema,
  nameSchema,
  optionalEmailSchema,
  optionalNameSchema,
  optionalNoteSchema,
  paymentMethodSchema,
  positiveAmountSchema,
  rateBpSchema,
  versionSchema,
} from '../schemas';
import {currencySchema, invoicePrefixSchema, taxRatesSchema, timeZoneSchema} from './settings';

export const BUSINESS_OPERATIONS = {
  saveBusiness: {
    schema: z.strictObject({
      version: versionSchema,
      name: nameSchema.optional(),
      currency: currencySchema.optional(),
      timeZone: timeZoneSchema.optional(),
      address: optionalNoteSchema,
      phone: optionalNameSchema,
      email: optionalEmailSchema,
      taxId: optionalNameSchema,
      receiptFooter: optionalNoteSchema,
      invoicePrefix: invoicePrefixSchema.nullish(),
      defaultTaxRateBp: rateBpSchema.nullish(),
      taxRates: taxRatesSchema.nullish(),
      maxCashierDiscountBp: rateBpSchema.nullish(),
    }),
    permission: 'administer',
    offline: 'never',
  },
  changeProductTaxRates: {
    schema: z.strictObject({
      fromTaxRateBp: rateBpSchema,
      toTaxRateBp: rateBpSchema,
      lines: createLinesSchema(z.strictObject({productId: idSchema})),
    }),
    permission: 'editProducts',
    offline: 'never',
  },
  saveExpense: {
    schema: z.strictObject({
      id: idSchema,
      version: versionSchema,
      date: dateSchema,
      category: nameSchema,
      amount: positiveAmountSchema,
      method: paymentMethodSchema,
      note: optionalNoteSchema,
    }),
    permission: 'manageExpenses',
    offline: 'createOnly',
  },
  voidExpense: {
    schema: z.strictObject({id: idSchema, version: versionSchema, reason: optionalNameSchema}),
    permission: 'manageExpenses',
    offline: 'never',
  },
} as const satisfies Record<string, OperationDefinition>;
