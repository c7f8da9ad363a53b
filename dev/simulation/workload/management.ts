import {pick} from 'es-toolkit';

import {findRecord} from '../../../src/database/records';
import type {Generators} from './Scene';

const OPENING_QTY = 500;
const MAX_WAREHOUSE_COUNT = 3;
/** Prices only double, so that they stay multiples of 100. */
const PRICE_CHANGE_BP = 10_000;

export const MANAGEMENT_GENERATORS: Generators = {
  async saveBusiness(scene) {
    const invoicePrefix = scene.pickItem(['INV-', 'A27']);
    return {payload: {version: scene.session.business.version, invoicePrefix}};
  },
  async saveWarehouse(scene) {
    const isNew = scene.session.business.warehouseIds.length < MAX_WAREHOUSE_COUNT;
    const {id, version} = isNew ? {id: scene.id, version: 0} : await scene.pickCached('warehouses');
    return {payload: {id, version, name: scene.id, active: true}};
  },
  async saveProduct(scene) {
    const {id, warehouseId, random} = scene;
    const fields = {
      name: id,
      unit: 'each',
      salePrice: 100 * random.getInteger(1, 20),
      taxRateBp: 2000,
      reorderLevel: 50,
    };
    const products = await scene.listCached('products');
    if (products.length > 3 && scene.hasChance(0.6)) {
      const product = pick(scene.pickItem(products), ['id', 'version', 'sku']);
      return {payload: {...fields, ...product, active: scene.hasChance(0.8)}};
    }
    const openingStock = [{warehouseId, qty: OPENING_QTY}];
    return {
      payload: {...fields, id, version: 0, sku: id, active: true, avgCost: random.getInteger(1, 99), openingStock},
      changes: [[`onHand/${id}_${warehouseId}`, OPENING_QTY]],
    };
  },
  async changeProductTaxRates(scene) {
    const {id, taxRateBp} = await scene.pickCached('products');
    return {payload: {fromTaxRateBp: taxRateBp, toTaxRateBp: 2000 - taxRateBp, lines: [{productId: id}]}};
  },
  async repriceProducts(scene) {
    const {id, version} = await scene.pickCached('products');
    return {payload: {changeBp: PRICE_CHANGE_BP, lines: [{productId: id, version}]}};
  },
  savePriceList: async ({id}) => ({payload: {id, version: 0, name: id, discountBp: 1000}}),
  async savePrices(scene) {
    const {id: priceListId} = await scene.pickCached('priceLists');
    const {id: productId} = await scene.pickCached('products');
    const prices = await findRecord(scene.session.database, 'prices', `${priceListId}_${productId}`);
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
  async voidExpense(scene) {
    const {id, version, amount} = await scene.pickStored('expenses', 'saveExpense');
    return {payload: {id, version}, changes: [['expenses', -amount]]};
  },
  async resolveReviewItem(scene) {
    const {id} = await scene.pickCached('reviewItems', "data ->> 'status' = 'open'");
    return {payload: {id}};
  },
};
