import type {SalesLineInput} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {FigureChanges} from '../Model';
import type {Generators, Scene} from './Scene';

type Line = Pick<SalesLineInput, 'productId' | 'qty' | 'unitPrice' | 'taxRateBp'>;

const MONEY_METHODS = ['cash', 'card', 'bank'] as const;

/** Prices are multiples of 100 and quantities of 0.5, so no amount needs rounding. */
async function buildLines(scene: Scene): Promise<SalesLineInput[]> {
  return (await scene.pickProducts()).map(({id, salePrice, taxRateBp}) => ({
    productId: id,
    qty: scene.random.getInteger(1, 6) / 2,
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

async function listHeldSaleIds(scene: Scene): Promise<string[]> {
  const heldSales = await scene.listCached('salesDocs', "id GLOB 'holdSale-*'");
  return heldSales.filter(heldSale => heldSale.status === 'held').map(heldSale => heldSale.id);
}

async function pickShiftId(scene: Scene): Promise<string> {
  const shiftId = await scene.findShiftId();
  return scene.pickItem(shiftId ? [shiftId] : []);
}

export const SELLING_GENERATORS: Generators = {
  async postSale(scene) {
    const {id, warehouseId} = scene;
    const lines = await buildLines(scene);
    const amount = sumTotal(lines);
    const customerId = scene.hasChance(0.4) ? (await scene.pickCached('customers')).id : null;
    const method = scene.pickItem(['cash', 'card', customerId ? 'account' : 'cash'] as const);
    const [heldSaleId] = scene.hasChance(0.1) ? await listHeldSaleIds(scene) : [];
    const tenders = [{method, amount: method === 'cash' ? amount + 50 : amount}];
    return {
      payload: {id, warehouseId, lines, tenders, customerId, heldSaleId, shiftId: await scene.findShiftId()},
      changes: [
        ...listInvoiceChanges(warehouseId, lines),
        [method === 'account' ? `customer/${customerId}` : 'money', amount],
      ],
    };
  },
  holdSale: async scene => ({payload: {id: scene.id, warehouseId: scene.warehouseId, lines: await buildLines(scene)}}),
  discardHeldSale: async scene => ({payload: {id: scene.pickItem(await listHeldSaleIds(scene))}}),

  async saveCustomer(scene) {
    const isManager = ['admin', 'manager'].includes(scene.session.member.role);
    const {id, version} = scene.hasChance(0.2) ? await scene.pickCached('customers') : {id: scene.id, version: 0};
    return {payload: {id, version, name: scene.id, ...(isManager && {creditLimit: 50_000})}};
  },
  async recordCustomerPayment(scene) {
    const {id: customerId} = await scene.pickCached('customers');
    const amount = scene.random.getInteger(1, 3000);
    const method = scene.pickItem(MONEY_METHODS);
    return {
      payload: {id: scene.id, customerId, method, amount, keepAsCredit: true, shiftId: await scene.findShiftId()},
      changes: [
        [`customer/${customerId}`, -amount],
        ['money', amount],
      ],
    };
  },
  async reverseCustomerPayment(scene) {
    const id = scene.pickItem(scene.model.listRecordIds('recordCustomerPayment').slice(-20));
    const changes = scene.model.acceptedOperations.get(id)?.changes ?? [];
    return {payload: {id}, changes: changes.map(([figure, amount]) => [figure, -amount])};
  },
  async postReturn(scene) {
    const {id: invoiceId, customerId, warehouseId, lines} = await scene.pickStored('salesDocs', 'postSale');
    const line = {...scene.pickItem(lines.slice(0, 1)), qty: 0.5};
    const restock = scene.hasChance(0.5);
    const refundMethod = customerId ? 'account' : 'cash';
    return {
      payload: {id: scene.id, invoiceId, lines: [{lineIndex: 0, qty: line.qty, restock}], refundMethod},
      changes: [
        ['revenue', -line.qty * line.unitPrice],
        [`onHand/${line.productId}_${warehouseId}`, restock ? line.qty : 0],
        [customerId ? `customer/${customerId}` : 'money', -sumTotal([line])],
      ],
    };
  },

  async saveSalesOrder(scene) {
    const {id: customerId} = await scene.pickCached('customers');
    const lines = await buildLines(scene);
    return {payload: {id: scene.id, version: 0, warehouseId: scene.warehouseId, customerId, lines}};
  },
  async confirmSalesOrder(scene) {
    const {id, version} = await scene.pickStored('salesDocs', 'saveSalesOrder', order => order.status === 'draft');
    return {payload: {id, version}};
  },
  async invoiceSalesOrder(scene) {
    const order = await scene.pickStored('salesDocs', 'confirmSalesOrder', ({status}) => status === 'confirmed');
    const lines = order.lines.slice(0, scene.random.getInteger(1, 4));
    const selections = lines.map(({qty}, lineIndex) => ({lineIndex, qty}));
    return {
      payload: {id: order.id, version: order.version, lines: selections, backorderId: scene.id},
      changes: [...listInvoiceChanges(order.warehouseId, lines), [`customer/${order.customerId}`, sumTotal(lines)]],
    };
  },
  async cancelSalesOrder(scene) {
    const {id, version} = await scene.pickStored('salesDocs', 'saveSalesOrder', ({status}) =>
      ['draft', 'confirmed'].includes(status),
    );
    return {payload: {id, version}};
  },

  openShift: async ({id, warehouseId}) => ({payload: {id, warehouseId, openingFloat: 5000}}),
  async recordCashMovement(scene) {
    const shiftId = await pickShiftId(scene);
    const direction = scene.pickItem(['in', 'out'] as const);
    return {
      payload: {id: scene.id, shiftId, direction, amount: 100, reason: 'Change'},
      changes: [['drawerCash', direction === 'in' ? 100 : -100]],
    };
  },
  closeShift: async scene => ({payload: {id: await pickShiftId(scene), countedCash: 5000}}),
};
