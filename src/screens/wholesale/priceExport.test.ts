import {planFile} from '../../../test/support/importFixtures';
import {SpreadsheetWriter} from '../../documents/spreadsheet';
import {Formatter} from '../../format/Formatter';
import {PRICE_EXPORT_COLUMNS} from './priceExport';

test.each(['USD', 'JPY', 'KWD'])('an exported price list in %s imports back unchanged', async currency => {
  const packs = [12, 24].map(unitCount => ({id: `case-${unitCount}`, name: 'Case', unitCount}));
  const product = {id: 'a', sku: '00123', name: 'Oil', packs};
  const priceBreaks = [
    {packId: null, minQty: 0, unitPrice: 0},
    {packId: null, minQty: 1.234, unitPrice: 1234},
    {packId: 'case-12', minQty: 1, unitPrice: 13_000},
    {packId: 'case-24', minQty: 1, unitPrice: 123_456_789},
  ];
  const priceRows = priceBreaks.map(row => ({...row, product, pack: packs.find(({id}) => id === row.packId) ?? null}));
  const existing = {
    products: [product],
    priceLists: [{id: 'trade'}],
    prices: [{priceListId: 'trade', productId: 'a', version: 1, priceBreaks}],
  };
  const table = {title: 'Trade', columns: PRICE_EXPORT_COLUMNS};
  const {fileName, base64} = new SpreadsheetWriter(table, new Formatter(currency, 'UTC')).addRows(priceRows).finish();

  const plan = await planFile('prices', Buffer.from(base64, 'base64'), {
    fileName,
    currency,
    existing,
    priceListId: 'trade',
  });

  expect(plan.rows).toMatchObject(priceBreaks.map(() => ({status: 'unchanged', issues: []})));
});
