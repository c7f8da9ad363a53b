import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'cratewell-import-'));

afterAll(() => rmSync(directory, {recursive: true}));

function runDryRun(text, ...extraArguments) {
  const path = join(directory, 'products.csv');
  writeFileSync(path, text);
  const commandArguments = ['--type', 'products', '--currency', 'USD', '--dry-run', '--json', ...extraArguments, path];
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', 'scripts/import.ts', ...commandArguments], {encoding: 'utf8'}),
  );
}

test('a dry run prints its rows and errors without a server', () => {
  expect(runDryRun('SKU,Name,Price,Cost,Barcode,Qty\nA,Oil,13.75,8,00123,5\nB,Rice,free,,,')).toMatchObject({
    rows: [{rowNumber: 2, sku: 'A', name: 'Oil', salePrice: 1375, avgCost: 800, barcode: '00123', openingQty: 5}],
    errors: [{rowNumber: 3, message: 'Row 3. Column “Price”: “free” is not a number.'}],
  });
});

test('--column maps a header that has no alias', () => {
  expect(runDryRun('SKU,Name,Preis\nA,Oil,2', '--column', 'Preis=salePrice').rows).toMatchObject([{salePrice: 200}]);
});
