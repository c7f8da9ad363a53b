import {getStockLevelId} from '@cratewell/domain';

import {MAIN_WAREHOUSE, planFile} from '../../../test/support/importFixtures';
import {SpreadsheetWriter} from '../../documents/spreadsheet';
import {Formatter} from '../../format/Formatter';
import {buildCustomerTable} from '../customers/customerExport';
import {listProductExportColumns} from '../inventory/productExport';
import {SUPPLIER_TABLE} from '../purchases/suppliers/supplierExport';

const UNCHANGED = {status: 'unchanged', changedFields: [], issues: []};
const PRODUCT_TABLE = {title: 'Products', columns: listProductExportColumns(true)};

/** Exports `rows` as the list's menu does, and returns the planned rows of importing that file. */
async function importExportedRows(type, table, rows, {existing, currency = 'USD'}) {
  const {fileName, base64} = new SpreadsheetWriter(table, new Formatter(currency, 'UTC')).addRows(rows).finish();
  return (await planFile(type, Buffer.from(base64, 'base64'), {fileName, currency, existing})).rows;
}

function buildProductRow(fields, onHand) {
  const product = {
    version: 1,
    barcode: null,
    category: null,
    unit: 'each',
    salePrice: 1234,
    taxRateBp: 0,
    reorderLevel: 0,
    tracksStock: true,
    active: true,
    packs: [],
    ...fields,
  };
  return {product, stock: {onHand, reserved: 0, onOrder: 0}, avgCost: 567, stockValue: 0};
}

const productRows = [
  buildProductRow({id: 'a', sku: '00123', name: '=1+1 Café, "best"', barcode: '0036000291452', taxRateBp: 50}, 1.234),
  buildProductRow(
    {id: 'b', sku: '1E5', name: '醤油  1 L', category: 'Oils, Sauces', salePrice: 123456789, taxRateBp: 1750},
    -2,
  ),
  buildProductRow({id: 'c', sku: 'Total', name: 'Delivery', salePrice: 0, tracksStock: false, active: false}, 0),
];

const contact = {
  version: 1,
  name: 'Corner Deli',
  phone: null,
  email: null,
  address: null,
  balance: 0,
  outstandingByDueDate: {},
};
const contacts = [
  {
    ...contact,
    id: 'a',
    phone: '+1 (202) 555-0148',
    email: 'a@deli.example',
    address: '4 Quay St\nPortside',
    balance: -1050,
  },
  {...contact, id: 'b'},
  {...contact, id: 'c'},
];

test.each(['USD', 'JPY', 'KWD'])('an exported product list in %s imports back unchanged', async currency => {
  const existing = {
    warehouses: [MAIN_WAREHOUSE],
    products: productRows.map(({product}) => product),
    productCosts: productRows.map(({product, avgCost}) => ({id: product.id, avgCost})),
    stockLevels: productRows.map(({product, stock}) => ({
      id: getStockLevelId(product.id, MAIN_WAREHOUSE.id),
      ...stock,
    })),
  };

  const rows = await importExportedRows('products', PRODUCT_TABLE, productRows, {existing, currency});

  expect(rows).toMatchObject(productRows.map(() => UNCHANGED));
});

test('an exported product list keeps an average cost that changed after the export', async () => {
  const [row] = productRows;
  const existing = {products: [row.product], productCosts: [{id: row.product.id, avgCost: 600}]};
  const editedRow = {...row, product: {...row.product, salePrice: 1500}};

  const [{changedFields, line}] = await importExportedRows('products', PRODUCT_TABLE, [editedRow], {existing});

  expect(changedFields).toEqual(['salePrice']);
  expect(line.payload.avgCost).toBeUndefined();
});

test('an exported product list brings its costs into an empty business', async () => {
  const rows = await importExportedRows('products', PRODUCT_TABLE, productRows, {existing: {}});

  expect(rows).toMatchObject(productRows.map(({avgCost}) => ({status: 'create', line: {payload: {avgCost}}})));
});

test('an exported customer list, with namesakes, imports back unchanged', async () => {
  const priceLists = [{id: 'trade', name: 'Trade'}];
  const terms = {taxId: '0012', creditLimit: 200000, paymentTermsDays: 0, priceListId: 'trade', taxExempt: true};
  const customers = contacts.map(fields => ({...fields, ...terms}));

  const rows = await importExportedRows('customers', buildCustomerTable(priceLists, '2027-01-10'), customers, {
    existing: {customers, priceLists},
  });

  expect(rows).toMatchObject(customers.map(() => UNCHANGED));
});

test('an exported supplier list, with namesakes, imports back unchanged', async () => {
  const rows = await importExportedRows('suppliers', SUPPLIER_TABLE, contacts, {existing: {suppliers: contacts}});

  expect(rows).toMatchObject(contacts.map(() => UNCHANGED));
});
