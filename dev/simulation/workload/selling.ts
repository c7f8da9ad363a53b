import type {SalesLineInput} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {FigureChanges} from '../Model';
import type {Generators, GeneratorContext} from './GeneratorContext';

type Line = Pick<SalesLineInput, 'productId' | 'qty' | 'unitPrice' | 'taxRateBp'>;

const MONEY_METHODS = ['cash', 'card', 'bank'] as const;

/** Prices are multiples of 100 and quantities of 0.5, so no amount needs rounding. */
async function buildLines(context: GeneratorContext): Promise<SalesLineInput[]> {
  return (await context.pickProducts()).map(({id, salePrice, taxRateBp}) => ({
    productId: id,
    qty: context.random.getInteger(1, 6) / 2,
    unitPrice: salePrice,
    discount: 0,
    taxRateBp,
  }));
}

function sumTotal(lines: readonly Line[]): number {
  return sumBy(lines, line => (line.qty * line.unitPrice * (10_000 + line.taxRateBp)) / 10_000);
}

function listInvoiceChanges(warehouseId: string, lines: readonly Line[]): FigureChanges {
  return [
    ['invoiceCount', 1],
    ['revenue', sumBy(lines, line => line.qty * line.unitPrice)],
    ...lines.map((line): FigureChanges[number] => [`onHand/${line.productId}_${warehouseId}`, -line.qty]),
  ];
}

async function listHeldSaleIds(context: GeneratorContext): Promise<string[]> {
  const heldSales = await context.listCached('salesDocs', "id GLOB 'holdSale-*'");
  return heldSales.filter(heldSale => heldSale.status === 'held').map(heldSale => heldSale.id);
}

async function pickShiftId(context: GeneratorContext): Promise<string> {
  const shiftId = await context.findShiftId();
  return context.pickItem(shiftId ? [shiftId] : []);
}

export const SELLING_GENERATORS: Generators = {
  async postSale(context) {
    const {id, warehouseId} = context;
    const lines = await buildLines(context);
    const amount = sumTotal(lines);
    const customerId = context.hasChance(0.4) ? (await context.pickCached('customers')).id : null;
    const method = context.pickItem(['cash', 'card', customerId ? 'account' : 'cash'] as const);
    const [heldSaleId] = context.hasChance(0.1) ? await listHeldSaleIds(context) : [];
    const tenders = [{method, amount: method === 'cash' ? amount + 50 : amount}];
    return {
      payload: {id, warehouseId, lines, tenders, customerId, heldSaleId, shiftId: await context.findShiftId()},
      changes: [
        ...listInvoiceChanges(warehouseId, lines),
        [method === 'account' ? `customer/${customerId}` : 'money', amount],
      ],
    };
  },
  holdSale: async context => ({
    payload: {id: context.id, warehouseId: context.warehouseId, lines: await buildLines(context)},
  }),
  discardHeldSale: async context => ({payload: {id: context.pickItem(await listHeldSaleIds(context))}}),

  async saveCustomer(context) {
    const isManager = ['admin', 'manager'].includes(context.session.member.role);
    const {id, version} = context.hasChance(0.2) ? await context.pickCached('customers') : {id: context.id, version: 0};
    return {payload: {id, version, name: context.id, ...(isManager && {creditLimit: 50_000})}};
  },
  async recordCustomerPayment(context) {
    const {id: customerId} = await context.pickCached('customers');
    const amount = context.random.getInteger(1, 3000);
    const method = context.pickItem(MONEY_METHODS);
    return {
      payload: {id: context.id, customerId, method, amount, keepAsCredit: true, shiftId: await context.findShiftId()},
      changes: [
        [`customer/${customerId}`, -amount],
        ['money', amount],
      ],
    };
  },
  async reverseCustomerPayment(context) {
    const id = context.pickItem(context.model.listRecordIds('recordCustomerPayment').slice(-20));
    const changes = context.model.acceptedOperations.get(id)?.changes ?? [];
    return {payload: {id}, changes: changes.map(([figure, amount]) => [figure, -amount])};
  },
  async postReturn(context) {
    const {id: invoiceId, customerId, warehouseId, lines} = await context.pickStored('salesDocs', 'postSale');
    const line = {...context.pickItem(lines.slice(0, 1)), qty: 0.5};
    const restock = context.hasChance(0.5);
    const refundMethod = customerId ? 'account' : 'cash';
    return {
      payload: {id: context.id, invoiceId, lines: [{lineIndex: 0, qty: line.qty, restock}], refundMethod},
      changes: [
        ['revenue', -line.qty * line.unitPrice],
        [`onHand/${line.productId}_${warehouseId}`, restock ? line.qty : 0],
        [customerId ? `customer/${customerId}` : 'money', -sumTotal([line])],
      ],
    };
  },

  async saveSalesOrder(context) {
    const {id: customerId} = await context.pickCached('customers');
    const lines = await buildLines(context);
    return {payload: {id: context.id, version: 0, warehouseId: context.warehouseId, customerId, lines}};
  },
  async confirmSalesOrder(context) {
    const {id, version} = await context.pickStored('salesDocs', 'saveSalesOrder', order => order.status === 'draft');
    return {payload: {id, version}};
  },
  async invoiceSalesOrder(context) {
    const order = await context.pickStored('salesDocs', 'confirmSalesOrder', ({status}) => status === 'confirmed');
    const lines = order.lines.slice(0, context.random.getInteger(1, 4));
    const selections = lines.map(({qty}, lineIndex) => ({lineIndex, qty}));
    return {
      payload: {id: order.id, version: order.version, lines: selections, backorderId: context.id},
      changes: [...listInvoiceChanges(order.warehouseId, lines), [`customer/${order.customerId}`, sumTotal(lines)]],
    };
  },
  async cancelSalesOrder(context) {
    const {id, version} = await context.pickStored('salesDocs', 'saveSalesOrder', ({status}) =>
      ['draft', 'confirmed'].includes(status),
    );
    return {payload: {id, version}};
  },

  openShift: async ({id, warehouseId}) => ({payload: {id, warehouseId, openingFloat: 5000}}),
  async recordCashMovement(context) {
    const shiftId = await pickShiftId(context);
    const direction = context.pickItem(['in', 'out'] as const);
    return {
      payload: {id: context.id, shiftId, direction, amount: 100, reason: 'Change'},
      changes: [['drawerCash', direction === 'in' ? 100 : -100]],
    };
  },
  closeShift: async context => ({payload: {id: await pickShiftId(context), countedCash: 5000}}),
};
