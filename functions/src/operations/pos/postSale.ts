import {
  checkCashierPrices,
  checkCreditLimit,
  checkLineStock,
  getAvailableQty,
  validateTenders,
} from '@cratewell/domain';

import {loadCustomerPricing} from '../../posting/customerPricing';
import {postInvoice} from '../../posting/invoices';
import {listRevenueReads} from '../../posting/revenue';
import {getStockLevel, listStockReads, loadStock} from '../../posting/stockLevels';
import type {OperationHandler} from '../../runner/handler';
import {listCartReads, loadCart} from './cart';
import {cancelHeldSale} from './heldSales';

export const postSale: OperationHandler<'postSale'> = {
  listReads(payload, {business, date}) {
    const productIds = payload.lines.map(line => line.productId);
    return [
      ...listCartReads(payload),
      ...listStockReads(business, productIds),
      ...listRevenueReads(date, productIds, payload.customerId),
      ...(payload.shiftId ? [{collection: 'shifts', id: payload.shiftId} as const] : []),
    ];
  },

  async run(context, payload) {
    const {unit} = context;
    const {id, warehouseId, tenders, heldSaleId} = payload;
    const {fields, customer, productsById} = await loadCart(context, payload);
    const productIds = [...productsById.keys()];
    await loadStock(unit, productIds);
    const settlement = validateTenders(fields.total, tenders, customer !== null);

    if (heldSaleId) {
      await cancelHeldSale(context, heldSaleId);
    }
    if (!context.override && !context.hasPermission('override')) {
      const pricing = await loadCustomerPricing(unit, customer, productIds);
      context.enforceRules(checkCashierPrices(fields.lines, productsById, pricing, unit.business.maxCashierDiscountBp));
    }
    if (!context.override) {
      context.enforceRules(
        checkLineStock(fields.lines, productsById, productId =>
          getAvailableQty(getStockLevel(unit, productId, warehouseId)),
        ),
      );
    }
    if (customer) {
      context.enforceRules(checkCreditLimit(customer, settlement.account));
    }

    const invoice = await postInvoice(context, {
      id,
      fields: {...fields, tenders},
      received: settlement,
      shiftId: payload.shiftId ?? null,
    });
    return {id, number: invoice.number, amount: invoice.total};
  },
};
