import {EmulatorBusiness} from '../../test/support/fixtures';
import {expect, test} from '../support/app';
import {chooseFile, matchColumn} from '../support/imports';

const PRODUCTS_FILE = `Stock list, January
Item code,Description,Shelf price,Cost,Qty,Barcode,Aisle
OIL-2001,Cold-pressed rapeseed oil 5 L,21.40,14.10,48,5012345678900,A1
OIL-2002,Toasted sesame oil 500 ml,6.85,4.20,120,5012345678917,A1
DRY-2003,Pearl barley 5 kg,9.30,6.05,36,4.00638E+12,B4
DRY-2004,Red split lentils 10 kg,18.75,12.40,-2,5012345678931,B4
,Wholegrain mustard 2.5 kg,11.20,7.15,18,5012345678948,C2
SPC-2006,Smoked paprika 1 kg,14.60,9.35,22,5012345678955,C3
SPC-2006,Smoked paprika 1 kg,14.60,9.35,22,5012345678955,C3
DRK-2007,Elderflower cordial 750 ml,4.95,3.10,96,5012345678962,D1`;

// An import writes, so this runs in a business of its own.
test('an import', async ({app, page}) => {
  const business = await EmulatorBusiness.create();
  await app.signIn(business.admin);
  await app.openMore('Import');
  await app.takeScreenshot('import-file');
  await page.getByRole('radio', {name: 'Prices'}).click();
  await app.takeScreenshot('import-prices');
  await page.getByRole('radio', {name: 'Products'}).click();
  await chooseFile(app, 'empty.csv', 'SKU,Name,Price');
  await expect(app.getText('The file has no rows under its header.')).toBeVisible();
  await app.takeScreenshot('import-refused');
  await chooseFile(app, 'cases.csv', 'SKU,Name,Price (inc VAT),Cost (case)\nOIL-2001,Rapeseed oil 5 L,21.40,56.40');
  await expect(app.getText('Cost?')).toBeVisible();
  await app.takeScreenshot('import-columns-ambiguous');
  await app.pressButton('Other file');
  await chooseFile(app, 'stock-list.csv', PRODUCTS_FILE);
  await expect(app.getRow('Shelf price')).toBeVisible();
  await app.takeScreenshot('import-columns');
  await matchColumn(app, 'Shelf price', 'Price');
  await app.pressButton('Preview');
  await expect(app.getButton(/^Import \d/)).toBeVisible();
  await app.takeScreenshot('import-preview');
  await page.getByRole('switch', {name: 'Generate missing SKUs'}).click();
  await expect(app.getButton('Import 6 rows')).toBeVisible();
  await app.getRow('Pearl barley').click();
  await app.takeScreenshot('import-row');
  await app.pressButton('Close');
  await app.takeScreenshot('import-preview-rows');
  await page.route('**/postOp', route => route.abort(), {times: 1});
  await app.pressButton('Import 6 rows');
  await expect(app.getText('Import paused')).toBeVisible();
  await app.takeScreenshot('import-paused');
  await app.pressButton('Resume');
  await expect(app.getText('6 rows imported')).toBeVisible();
  await app.takeScreenshot('import-result');
});
