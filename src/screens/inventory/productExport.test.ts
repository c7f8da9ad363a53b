import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {MAIN_WAREHOUSE, planFile} from '../../../test/support/importFixtures';
import {SpreadsheetWriter} from '../../documents/spreadsheet';
import {Formatter} from '../../format/Formatter';
import {listProductExportColumns} from './productExport';

const PRODUCTS = [
  {id: 'oil', sku: '007', barcode: '0036000291452', name: 'Oil', category: 'Oils', salePrice: 123_456, taxRateBp: 750},
  {id: 'fee', sku: 'FEE', name: 'Delivery', reorderLevel: 1.5, tracksStock: false, active: false},
].map(fields => ({...PRODUCT_DEFAULTS, version: 1, ...fields}));

test('an exported list imports back unchanged', async () => {
  const stock = {onHand: 4, reserved: 1, onOrder: 24};
  const rows = PRODUCTS.map(product => ({product, stock, avgCost: 600, stockValue: 2400}));
  const table = {title: 'Products', columns: listProductExportColumns(true)};
  const {fileName, base64} = new SpreadsheetWriter(table, new Formatter('USD', 'UTC', 'en-US')).addRows(rows).finish();

  const plan = await planFile('products', Buffer.from(base64, 'base64'), {
    fileName,
    existing: {
      warehouses: [MAIN_WAREHOUSE],
      products: PRODUCTS,
      productCosts: PRODUCTS.map(({id}) => ({id, avgCost: 600})),
      stockLevels: PRODUCTS.map(({id}) => ({id: `${id}_main`, ...stock})),
    },
  });

  expect(plan.rows).toMatchObject(PRODUCTS.map(() => ({status: 'unchanged', issues: []})));
});

test('has no cost column for a role that may not see cost', () => {
  expect(
    listProductExportColumns(false)
      .map(column => column.header)
      .join(),
  ).not.toMatch(/cost|value/i);
});
