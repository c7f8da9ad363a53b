import {pick} from 'es-toolkit';

import {findRecord} from '../../../src/database/records';
import type {Generators} from './GeneratorContext';

const OPENING_QTY = 500;
const MAX_WAREHOUSE_COUNT = 3;
/** Prices only double, so that they stay multiples of 100. */
const PRICE_CHANGE_BP = 10_000;

export const MANAGEMENT_GENERATORS: Generators = {
  async saveBusiness(context) {
    const invoicePrefix = context.pickItem(['INV-', 'A27']);
    return {payload: {version: context.session.business.version, invoicePrefix}};
  },
  async saveWarehouse(context) {
    const isNew = context.session.business.warehouseIds.length < MAX_WAREHOUSE_COUNT;
    const {id, version} = isNew ? {id: context.id, version: 0} : await context.pickCached('warehouses');
    return {payload: {id, version, name: context.id, active: true}};
  },
  async saveProduct(context) {
    const {id, warehouseId, random} = context;
    const fields = {
      name: id,
      unit: 'each',
      salePrice: 100 * random.getInteger(1, 20),
      taxRateBp: 2000,
      reorderLevel: 50,
    };
    const products = await context.listCached('products');
    if (products.length > 3 && context.hasChance(0.6)) {
      const product = pick(context.pickItem(products), ['id', 'version', 'sku']);
      return {payload: {...fields, ...product, active: context.hasChance(0.8)}};
    }
    const openingStock = [{warehouseId, qty: OPENING_QTY}];
    return {
      payload: {...fields, id, version: 0, sku: id, active: true, avgCost: random.getInteger(1, 99), openingStock},
      changes: [[`onHand/${id}_${warehouseId}`, OPENING_QTY]],
    };
  },
  async changeProductTaxRates(context) {
    const {id, taxRateBp} = await context.pickCached('products');
    return {payload: {fromTaxRateBp: taxRateBp, toTaxRateBp: 2000 - taxRateBp, lines: [{productId: id}]}};
  },
  async repriceProducts(context) {
    const {id, version} = await context.pickCached('products');
    return {payload: {changeBp: PRICE_CHANGE_BP, lines: [{productId: id, version}]}};
  },
  savePriceList: async ({id}) => ({payload: {id, version: 0, name: id, discountBp: 1000}}),
  async savePrices(context) {
    const {id: priceListId} = await context.pickCached('priceLists');
    const {id: productId} = await context.pickCached('products');
    const prices = await findRecord(context.session.database, 'prices', `${priceListId}_${productId}`);
    return {
      payload: {priceListId, productId, version: prices?.version ?? 0, priceBreaks: [{minQty: 5, unitPrice: 100}]},
    };
  },
  async importRecords({id, random}) {
    const amount = random.getInteger(-2000, 2000);
    const line = {op: 'saveCustomer', payload: {id, version: 0, name: id}, openingBalance: {id, amount}} as const;
    return {payload: {id, lines: [line]}, changes: [[`customer/${id}`, amount]]};
  },
  async saveExpense({id, today, random}) {
    const amount = random.getInteger(1, 5000);
    return {
      payload: {id, version: 0, date: today, category: 'Fuel', amount, method: 'card'},
      changes: [['expenses', amount]],
    };
  },
  async voidExpense(context) {
    const {id, version, amount} = await context.pickStored('expenses', 'saveExpense');
    return {payload: {id, version}, changes: [['expenses', -amount]]};
  },
  async resolveReviewItem(context) {
    const {id} = await context.pickCached('reviewItems', "data ->> 'status' = 'open'");
    return {payload: {id}};
  },
};
