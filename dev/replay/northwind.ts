import {join} from 'node:path';

import {
  calculateGrossAmount,
  multiplyAndRound,
  toMinorUnits,
  type OperationRequest,
  type SalesLineInput,
} from '@cratewell/domain';
import {groupBy, sumBy} from 'es-toolkit';

import {Formatter} from '../../src/format/Formatter';
import {createRequest} from '../support/ApiClient';
import {calculateTotal} from '../support/calculateTotal';
import {EmulatorBusiness} from '../support/EmulatorBusiness';
import {readCsvRows, type CsvRow} from './csv';

const CURRENCY = 'USD';
/** Each line's discount is rounded half-up to a cent, and there is no tax. */
const EXPECTED_TOTAL = 126_579_276;

type ProductRow = CsvRow<'ProductID' | 'ProductName' | 'UnitPrice' | 'ReorderLevel'>;
type CustomerRow = CsvRow<'CustomerID' | 'CompanyName'>;
type OrderRow = CsvRow<'OrderID' | 'CustomerID'>;
type OrderLineRow = CsvRow<'OrderID' | 'ProductID' | 'UnitPrice' | 'Quantity' | 'Discount'>;

const format = new Formatter(CURRENCY, 'UTC', 'en-US');

function buildLine(row: OrderLineRow): SalesLineInput {
  const line = {qty: Number(row.Quantity), unitPrice: toMinorUnits(Number(row.UnitPrice), CURRENCY)};
  const discount = multiplyAndRound(calculateGrossAmount(line), Number(row.Discount));
  return {...line, productId: row.ProductID, discount, taxRateBp: 0};
}

/** The product opens with exactly the stock that its orders take. */
function buildProductRequest(row: ProductRow, orderLines: OrderLineRow[], warehouseId: string): OperationRequest {
  const qty = sumBy(orderLines, line => (line.ProductID === row.ProductID ? Number(line.Quantity) : 0));
  return createRequest('saveProduct', {
    id: row.ProductID,
    version: 0,
    sku: `NW-${row.ProductID}`,
    name: row.ProductName,
    unit: 'each',
    salePrice: toMinorUnits(Number(row.UnitPrice), CURRENCY),
    taxRateBp: 0,
    reorderLevel: Number(row.ReorderLevel),
    active: true,
    openingStock: [{warehouseId, qty}],
  });
}

function buildOrderRequests(row: OrderRow, lines: SalesLineInput[], warehouseId: string): OperationRequest[] {
  const {OrderID: id, CustomerID: customerId} = row;
  return [
    createRequest('saveSalesOrder', {id, version: 0, warehouseId, customerId, lines, customerReference: id}),
    createRequest('confirmSalesOrder', {id, version: 1}),
    createRequest('invoiceSalesOrder', {id, version: 2}),
    createRequest('recordCustomerPayment', {
      id: `payment-${id}`,
      customerId,
      method: 'bank',
      amount: calculateTotal(lines),
      docIds: [id],
    }),
  ];
}

async function verifyBusiness(business: EmulatorBusiness): Promise<void> {
  const invoices = await business.listRecords('salesDocs');
  const total = sumBy(invoices, invoice => invoice.total);
  console.log(`Northwind: ${invoices.length} orders, total ${format.formatAmount(total)}`);
  const failures = [
    ...(total === EXPECTED_TOTAL
      ? []
      : [`total is ${format.formatAmount(total)}, expected ${format.formatAmount(EXPECTED_TOTAL)}`]),
    ...invoices.filter(({status}) => status !== 'paid').map(({id, status}) => `salesDocs/${id} has status ${status}`),
    ...(await business.listRecords('customers'))
      .filter(({balance}) => balance !== 0)
      .map(({id, balance}) => `customers/${id} has balance ${balance}`),
    ...(await business.listRecords('stockLevels'))
      .filter(({reserved}) => reserved !== 0)
      .map(({id, reserved}) => `stockLevels/${id} has reserved ${reserved}`),
  ];
  if (failures.length > 0) {
    throw new Error(`The Northwind replay failed:\n${failures.join('\n')}`);
  }
  console.log('Every balance and reservation is 0.');
}

/** Saves, confirms, invoices and pays each order of the Northwind CSV files in `directory`. The emulators must be running. */
export async function replayNorthwind(directory: string): Promise<void> {
  const orderLines = readCsvRows<OrderLineRow>(join(directory, 'order_details.csv'));
  const linesByOrderId = groupBy(orderLines, row => row.OrderID);
  const business = await EmulatorBusiness.create({name: 'Northwind Traders', currency: CURRENCY});
  const {warehouseId} = business;
  await business.admin.postAll([
    ...readCsvRows<ProductRow>(join(directory, 'products.csv')).map(row =>
      buildProductRequest(row, orderLines, warehouseId),
    ),
    ...readCsvRows<CustomerRow>(join(directory, 'customers.csv')).map(row =>
      createRequest('saveCustomer', {id: row.CustomerID, version: 0, name: row.CompanyName}),
    ),
    ...readCsvRows<OrderRow>(join(directory, 'orders.csv')).flatMap(row =>
      buildOrderRequests(row, (linesByOrderId[row.OrderID] ?? []).map(buildLine), warehouseId),
    ),
  ]);
  await verifyBusiness(business);
}
