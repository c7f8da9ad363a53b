import {randomUUID} from 'node:crypto';

import {
  applyRateBp,
  getAvailableQty,
  getStockLevelId,
  toDateString,
  type OperationRequest,
  type PayloadInput,
  type Product,
} from '@cratewell/domain';
import {addDays} from 'date-fns';
import {difference, sortBy, sumBy} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {getEmailDomain, REDUCED_TAX_RATE_BP} from './catalog';
import {createProductEdit} from './edits';
import {CLOSING_TIME} from './History';
import {getUnallocatedQty, SET_UP_DAYS_AGO, type Sample} from './sample';

const RUNNING_OUT_COUNT = 12;
const ORDER_LINE_COUNT = 5;
const COST_RATIO = 0.68;
const DELIVERY_DAYS = 2;

const SUPPLIERS = [
  {name: 'Millbrook Grain and Spice', categories: ['Dry goods', 'Spices'], paymentTermsDays: 30},
  {name: 'Casa Verde Imports', categories: ['Oils and sauces', 'Tinned'], paymentTermsDays: 21},
  {name: 'Highland Springs Beverages', categories: ['Drinks'], paymentTermsDays: 30},
  {name: 'Valley Farms Dairy', categories: ['Chilled'], paymentTermsDays: 14},
  {name: 'Brightway Catering Supplies', categories: ['Disposables'], paymentTermsDays: 30},
];

interface OrderScenario {
  supplierIndex: number;
  daysAgo: number;
  stage: 'draft' | 'sent' | 'cancelled' | 'partReceived' | 'received';
  expectedInDays?: number;
  /** Recorded on the day of the delivery. */
  bill?: {surcharge?: number; payment?: {daysAgo: number; fraction: number}};
}

/** The first order of each supplier includes its products that are running out, which links them to it. */
const SCENARIOS: OrderScenario[] = [
  {supplierIndex: 0, daysAgo: 58, stage: 'received', bill: {payment: {daysAgo: 27, fraction: 1}}},
  {supplierIndex: 1, daysAgo: 56, stage: 'received', bill: {payment: {daysAgo: 30, fraction: 0.5}}},
  {supplierIndex: 2, daysAgo: 38, stage: 'received', bill: {}},
  {supplierIndex: 3, daysAgo: 29, stage: 'received', bill: {payment: {daysAgo: 16, fraction: 1}}},
  {supplierIndex: 4, daysAgo: 23, stage: 'received', bill: {}},
  {supplierIndex: 0, daysAgo: 18, stage: 'received', bill: {}},
  {supplierIndex: 4, daysAgo: 15, stage: 'cancelled'},
  {supplierIndex: 1, daysAgo: 13, stage: 'received', bill: {surcharge: 2400, payment: {daysAgo: 2, fraction: 0.25}}},
  {supplierIndex: 3, daysAgo: 8, stage: 'received'},
  {supplierIndex: 0, daysAgo: 6, stage: 'sent', expectedInDays: -2},
  {supplierIndex: 1, daysAgo: 4, stage: 'partReceived', expectedInDays: 1},
  {supplierIndex: 2, daysAgo: 2, stage: 'sent', expectedInDays: 0},
  {supplierIndex: 3, daysAgo: 1, stage: 'sent', expectedInDays: 4},
  {supplierIndex: 4, daysAgo: 0, stage: 'draft', expectedInDays: 7},
];

type OrderPayload = PayloadInput<'savePurchaseOrder'>;

function buildSupplierPayloads(): PayloadInput<'saveSupplier'>[] {
  return SUPPLIERS.map(({name, paymentTermsDays}, index) => ({
    id: randomUUID(),
    version: 0,
    name,
    paymentTermsDays,
    phone: `(202) 555-01${21 + index * 14}`,
    email: `sales@${getEmailDomain(name)}`,
    address: `${30 + index * 45} Depot Way\nEastfield, DC 20018`,
  }));
}

function buildOrderLine(product: Product, qtyOrdered: number): OrderPayload['lines'][number] {
  const [pack] = product.packs;
  const unitCost = Math.round(product.salePrice * (pack?.unitCount ?? 1) * COST_RATIO);
  return {productId: product.id, packId: pack?.id, qtyOrdered, unitCost};
}

function addBill(
  {history}: Sample,
  {id: purchaseOrderId, lines}: OrderPayload,
  {surcharge = 0, payment}: NonNullable<OrderScenario['bill']>,
  daysAgo: number,
): void {
  const netAmount = sumBy(lines, line => line.qtyOrdered * line.unitCost) + surcharge;
  const taxAmount = applyRateBp(netAmount, REDUCED_TAX_RATE_BP);
  const amount = netAmount + taxAmount;
  const reference = `SI-${21_000 - daysAgo * 13}`;
  history.add('purchaser', daysAgo, '08:55', [
    createRequest('recordSupplierBill', {id: randomUUID(), purchaseOrderId, reference, amount, taxAmount}),
  ]);
  if (payment) {
    history.add('manager', payment.daysAgo, '17:20', [
      createRequest('recordSupplierPayment', {
        id: randomUUID(),
        purchaseOrderId,
        method: 'bank',
        amount: Math.round(amount * payment.fraction),
      }),
    ]);
  }
}

function createReceipt({id, lines}: OrderPayload, isComplete: boolean): OperationRequest {
  const receiptLines = lines.map(({qtyOrdered}, lineIndex) => ({lineIndex, qty: qtyOrdered}));
  const firstPart = receiptLines.slice(0, 3).map(line => (line.lineIndex === 2 ? {...line, qty: 2} : line));
  return createRequest('receivePurchaseOrder', {
    id: randomUUID(),
    purchaseOrderId: id,
    lines: isComplete ? receiptLines : firstPart,
  });
}

function addOrder(sample: Sample, order: OrderPayload, {daysAgo, stage, bill}: OrderScenario): void {
  const {history} = sample;
  history.add('purchaser', daysAgo, '08:50', [createRequest('savePurchaseOrder', order)]);
  if (stage !== 'draft') {
    const op = stage === 'cancelled' ? 'cancelPurchaseOrder' : 'sendPurchaseOrder';
    history.add('purchaser', daysAgo, '08:50', [createRequest(op, {id: order.id, version: 1})]);
  }
  if (stage === 'partReceived' || stage === 'received') {
    history.add('clerk', daysAgo - DELIVERY_DAYS, '08:30', [createReceipt(order, stage === 'received')]);
  }
  if (bill) {
    addBill(sample, order, bill, daysAgo - DELIVERY_DAYS);
  }
}

/** Returns the products with the smallest share of their opening stock left. */
export function listFastestSelling(sample: Sample): Product[] {
  const getRemainingFraction = (product: Product): number =>
    getUnallocatedQty(sample, product) / (sample.openingStock.main.get(product.id) ?? 1);
  const stockedProducts = sample.products.filter(product => product.tracksStock);
  return sortBy(stockedProducts, [getRemainingFraction]).slice(0, RUNNING_OUT_COUNT);
}

/** Suppliers, orders in every status, and bills of several ages. */
export function addPurchases(sample: Sample, runningOutProducts: readonly Product[]): void {
  const {history, products, random, mainWarehouseId} = sample;
  const suppliers = buildSupplierPayloads();
  const supplierRequests = suppliers.map(supplier => createRequest('saveSupplier', supplier));
  history.add('purchaser', SET_UP_DAYS_AGO, '16:00', supplierRequests);

  SCENARIOS.forEach((scenario, index) => {
    const {supplierIndex, stage, expectedInDays} = scenario;
    const isSupplied = ({category}: Product): boolean =>
      SUPPLIERS[supplierIndex]?.categories.includes(category ?? '') ?? false;
    const stockedProducts = difference(products, runningOutProducts).filter(isSupplied);
    const firstIndex = random.getInteger(0, Math.max(stockedProducts.length - ORDER_LINE_COUNT, 0));
    const lines = [
      ...(index < SUPPLIERS.length ? runningOutProducts.filter(isSupplied) : []).map(product =>
        buildOrderLine(product, random.getInteger(2, 9)),
      ),
      ...stockedProducts
        .slice(firstIndex, firstIndex + ORDER_LINE_COUNT)
        .map(product => buildOrderLine(product, 6 * random.getInteger(1, 5))),
    ];
    const order: OrderPayload = {
      id: randomUUID(),
      version: 0,
      supplierId: suppliers[supplierIndex]?.id ?? '',
      warehouseId: mainWarehouseId,
      lines,
      expectedDate: expectedInDays === undefined ? null : toDateString(addDays(history.now, expectedInDays)),
      note: stage === 'sent' ? 'Deliver to the rear bay before 11:00.' : null,
    };
    addOrder(sample, order, scenario);
  });
}

/** Raises the reorder level of each of `products` to its available stock, rounded up to ten. */
export async function raiseReorderLevels(
  {business, history, mainWarehouseId}: Sample,
  products: readonly Product[],
): Promise<void> {
  for (const {id} of products) {
    const product = await business.getRecord('products', id);
    const availableQty = getAvailableQty(await business.getRecord('stockLevels', getStockLevelId(id, mainWarehouseId)));
    if (availableQty > product.reorderLevel) {
      const reorderLevel = Math.ceil(availableQty / 10) * 10;
      history.add('manager', 0, CLOSING_TIME, [createProductEdit(product, {reorderLevel})]);
    }
  }
  await history.post();
}
