import {randomUUID} from 'node:crypto';

import {
  addDaysToDate,
  applyRateBp,
  foldText,
  getAvailableQty,
  getBusinessDate,
  sumQty,
  type OperationRequest,
  type PayloadInput,
  type Product,
} from '@cratewell/domain';
import {pick, sortBy, sumBy} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {REDUCED_TAX_RATE_BP} from './catalog';
import type {Sample} from './sample';

const RUNNING_OUT_COUNT = 12;
const ORDER_LINE_COUNT = 5;
const COST_RATIO = 0.68;

const SUPPLIERS = [
  {name: 'Millbrook Grain and Spice', categories: ['Dry goods', 'Spices'], paymentTermsDays: 30},
  {name: 'Casa Verde Imports', categories: ['Oils and sauces', 'Tinned'], paymentTermsDays: 45},
  {name: 'Highland Springs Beverages', categories: ['Drinks'], paymentTermsDays: 30},
  {name: 'Valley Farms Dairy', categories: ['Chilled'], paymentTermsDays: 14},
  {name: 'Brightway Catering Supplies', categories: ['Disposables'], paymentTermsDays: 30},
];

interface OrderScenario {
  supplierIndex: number;
  stage: 'draft' | 'sent' | 'cancelled' | 'partReceived' | 'received';
  expectedInDays?: number;
  bill?: {dueInDays: number; paidFraction: number; surcharge?: number};
}

/** The first order of each supplier is for the products that are running out, which links them to that supplier. */
const SCENARIOS: OrderScenario[] = [
  {supplierIndex: 0, stage: 'received', bill: {dueInDays: -20, paidFraction: 1}},
  {supplierIndex: 1, stage: 'received', bill: {dueInDays: -38, paidFraction: 0.5}},
  {supplierIndex: 2, stage: 'received', bill: {dueInDays: -6, paidFraction: 0}},
  {supplierIndex: 3, stage: 'received', bill: {dueInDays: -3, paidFraction: 1}},
  {supplierIndex: 4, stage: 'received', bill: {dueInDays: 9, paidFraction: 0}},
  {supplierIndex: 0, stage: 'received', bill: {dueInDays: 18, paidFraction: 0}},
  {supplierIndex: 4, stage: 'cancelled'},
  {supplierIndex: 1, stage: 'received', bill: {dueInDays: 31, paidFraction: 0.25, surcharge: 2400}},
  {supplierIndex: 3, stage: 'received'},
  {supplierIndex: 0, stage: 'sent', expectedInDays: -2},
  {supplierIndex: 1, stage: 'partReceived', expectedInDays: 1},
  {supplierIndex: 2, stage: 'sent', expectedInDays: 0},
  {supplierIndex: 3, stage: 'sent', expectedInDays: 4},
  {supplierIndex: 4, stage: 'draft', expectedInDays: 7},
];

type OrderPayload = PayloadInput<'savePurchaseOrder'>;

function buildSupplierPayloads(): PayloadInput<'saveSupplier'>[] {
  return SUPPLIERS.map(({name, paymentTermsDays}, index) => ({
    id: randomUUID(),
    version: 0,
    name,
    paymentTermsDays,
    phone: `(202) 555-01${21 + index * 14}`,
    email: `sales@${foldText(name).split(' ').slice(0, 2).join('')}.example`,
    address: `${30 + index * 45} Depot Way\nEastfield, DC 20018`,
  }));
}

function buildOrderLine(product: Product, qtyOrdered: number): OrderPayload['lines'][number] {
  const [pack] = product.packs;
  const unitCost = Math.round(product.salePrice * (pack?.unitCount ?? 1) * COST_RATIO);
  return {productId: product.id, packId: pack?.id, qtyOrdered, unitCost};
}

function buildBillRequests(
  order: OrderPayload,
  bill: NonNullable<OrderScenario['bill']>,
  reference: string,
  today: string,
): OperationRequest[] {
  const netAmount = sumBy(order.lines, line => line.qtyOrdered * line.unitCost) + (bill.surcharge ?? 0);
  const taxAmount = applyRateBp(netAmount, REDUCED_TAX_RATE_BP);
  const amount = netAmount + taxAmount;
  const purchaseOrderId = order.id;
  const dueDate = addDaysToDate(today, bill.dueInDays);
  const payment = {
    id: randomUUID(),
    purchaseOrderId,
    method: 'bank',
    amount: Math.round(amount * bill.paidFraction),
  } as const;
  return [
    createRequest('recordSupplierBill', {id: randomUUID(), purchaseOrderId, reference, amount, taxAmount, dueDate}),
    ...(payment.amount > 0 ? [createRequest('recordSupplierPayment', payment)] : []),
  ];
}

function buildReceiptRequest({id, lines}: OrderPayload, isComplete: boolean): OperationRequest {
  const receiptLines = lines.map(({qtyOrdered}, lineIndex) => ({lineIndex, qty: qtyOrdered}));
  const firstPart = receiptLines.slice(0, 3).map(line => (line.lineIndex === 2 ? {...line, qty: 2} : line));
  return createRequest('receivePurchaseOrder', {
    id: randomUUID(),
    purchaseOrderId: id,
    lines: isComplete ? receiptLines : firstPart,
  });
}

/** Returns the main warehouse's products with their available stock, the fewest days of cover first. */
async function listByCover({business, mainWarehouseId}: Sample): Promise<{product: Product; availableQty: number}[]> {
  const productsById = new Map((await business.listRecords('products')).map(product => [product.id, product]));
  const rows = (await business.listRecords('stockLevels')).flatMap(level => {
    const product = productsById.get(level.productId);
    const availableQty = getAvailableQty(level);
    const coverRatio = availableQty / (sumQty(Object.values(level.unitsSoldByWeek ?? {})) + 1);
    return product?.active && level.warehouseId === mainWarehouseId ? [{product, availableQty, coverRatio}] : [];
  });
  return sortBy(rows, [row => row.coverRatio, row => row.product.sku]);
}

/** Raises the reorder level of each of `products` to its available stock, rounded up to ten. */
async function raiseReorderLevels(sample: Sample, products: readonly Product[]): Promise<void> {
  const requests = (await listByCover(sample))
    .filter(({product}) => products.some(({id}) => id === product.id))
    .filter(({product, availableQty}) => availableQty > product.reorderLevel)
    .map(({product, availableQty}) =>
      createRequest('saveProduct', {
        ...pick(product, ['id', 'version', 'sku', 'name', 'unit', 'salePrice', 'taxRateBp', 'active']),
        reorderLevel: Math.ceil(availableQty / 10) * 10,
      }),
    );
  await sample.clients.manager.postAll(requests);
}

/** Suppliers, orders in every status, bills of several ages, and products that are running out. */
export async function addPurchasingSamples(sample: Sample): Promise<void> {
  const {business, clients, random, mainWarehouseId} = sample;
  const today = getBusinessDate(new Date(), (await business.getBusiness()).timeZone);
  const suppliers = buildSupplierPayloads();
  const products = (await listByCover(sample)).map(({product}) => product);
  const runningOutProducts = products.slice(0, RUNNING_OUT_COUNT);
  const requests: Record<'purchaser' | 'clerk' | 'manager', OperationRequest[]> = {
    purchaser: suppliers.map(supplier => createRequest('saveSupplier', supplier)),
    clerk: [],
    manager: [],
  };

  SCENARIOS.forEach(({supplierIndex, stage, expectedInDays, bill}, index) => {
    const isSupplied = ({category}: Product): boolean =>
      SUPPLIERS[supplierIndex]?.categories.includes(category ?? '') ?? false;
    const stockedProducts = products.slice(RUNNING_OUT_COUNT).filter(isSupplied);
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
      expectedDate: expectedInDays === undefined ? null : addDaysToDate(today, expectedInDays),
      note: stage === 'sent' ? 'Deliver to the rear bay before 11:00.' : null,
    };
    requests.purchaser.push(createRequest('savePurchaseOrder', order));
    if (stage !== 'draft') {
      const op = stage === 'cancelled' ? 'cancelPurchaseOrder' : 'sendPurchaseOrder';
      requests.purchaser.push(createRequest(op, {id: order.id, version: 1}));
    }
    if (stage === 'partReceived' || stage === 'received') {
      requests.clerk.push(buildReceiptRequest(order, stage === 'received'));
    }
    if (bill) {
      requests.manager.push(...buildBillRequests(order, bill, `SI-${20_417 + index * 36}`, today));
    }
  });

  for (const role of ['purchaser', 'clerk', 'manager'] as const) {
    await clients[role].postAll(requests[role]);
  }
  await raiseReorderLevels(sample, runningOutProducts);
}
