import {
  buildLoadedCart,
  checkActive,
  checkCashierPrices,
  checkCreditLimit,
  checkHeldSale,
  checkLineStock,
  getAvailableQty,
  hasPermission,
  settleNewInvoice,
  sumUnitsByProduct,
  validateTenders,
  type CartPayload,
  type LoadedCart,
  type Violation,
} from '@cratewell/domain';

import {getCustomerPricing, getStockByProduct, NO_STOCK} from '../../database/catalog';
import type {Effect} from '../../database/effects';
import {findRecord, getRecords} from '../../database/records';
import {createStockEffect, type PlanContext, type Planners} from './plan';

/** Resolves a cart's references in the cache, and builds it as a new held sale. */
export async function loadCachedCart(
  payload: CartPayload,
  {sql, member, clientOpId, time}: PlanContext,
): Promise<LoadedCart> {
  const productsById = await getRecords(
    sql,
    'products',
    payload.lines.map(line => line.productId),
  );
  const customer = await findRecord(sql, 'customers', payload.customerId);
  return buildLoadedCart(payload, {customer, productsById}, {...time, clientOpId, createdBy: member.userId});
}

/** Returns the rules that a cart breaks and that an override lifts. */
export async function checkOverridableRules(
  {fields, customer, productsById}: LoadedCart,
  {sql, business, member}: PlanContext,
): Promise<Violation[]> {
  const productIds = [...productsById.keys()];
  const stockByProductId = await getStockByProduct(sql, productIds, fields.warehouseId);
  const priceViolations = hasPermission(member.role, 'override')
    ? []
    : checkCashierPrices(
        fields.lines,
        productsById,
        await getCustomerPricing(sql, customer, productIds),
        business.maxCashierDiscountBp,
      );
  return [
    ...priceViolations,
    ...checkLineStock(fields.lines, productsById, productId =>
      getAvailableQty(stockByProductId.get(productId) ?? NO_STOCK),
    ),
  ];
}

function createCancelEffects(heldSaleId: string | null | undefined): Effect[] {
  return heldSaleId ? [{collection: 'salesDocs', id: heldSaleId, field: 'status', value: 'cancelled'}] : [];
}

export const POS_PLANNERS = {
  async postSale(payload, context) {
    const {id, warehouseId, tenders} = payload;
    const cart = await loadCachedCart(payload, context);
    const {fields, customer, productsById} = cart;
    const {account} = validateTenders(fields.total, tenders, customer !== null);
    const heldSale = await findRecord(context.sql, 'salesDocs', payload.heldSaleId);
    const {status, paid, dueDate} = settleNewInvoice(fields, customer, account);
    const unitsByProductId = sumUnitsByProduct(fields.lines.filter(line => line.tracksStock));
    return {
      subject: fields.customerName,
      amount: fields.total,
      violations: [
        ...checkActive(productsById.values()),
        ...(heldSale ? checkHeldSale(heldSale) : []),
        ...(customer ? checkCreditLimit(customer, account) : []),
        ...(payload.override ? [] : await checkOverridableRules(cart, context)),
      ],
      effects: [
        ...[...unitsByProductId].map(([productId, units]) => createStockEffect(productId, warehouseId, -units)),
        ...(customer && account > 0
          ? [{collection: 'customers', id: customer.id, field: 'balance', delta: account} as const]
          : []),
        ...createCancelEffects(payload.heldSaleId),
      ],
      records: [{collection: 'salesDocs', id, fields: {...fields, kind: 'invoice', status, paid, tenders, dueDate}}],
    };
  },

  async holdSale(payload, context) {
    const {fields} = await loadCachedCart(payload, context);
    return {
      subject: fields.customerName,
      amount: fields.total,
      effects: createCancelEffects(payload.heldSaleId),
      records: [{collection: 'salesDocs', id: payload.id, fields}],
    };
  },

  async discardHeldSale({id}, {sql}) {
    const heldSale = await findRecord(sql, 'salesDocs', id);
    return {subject: heldSale?.customerName, amount: heldSale?.total, effects: createCancelEffects(id)};
  },
} satisfies Planners;
