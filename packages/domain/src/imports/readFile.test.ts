import {utils, write} from 'xlsx';

import {listPayloads, listStatuses, planFile} from '../../../../test/support/importFixtures';
import {matchColumns} from './columns';
import {describeImportIssues} from './errors';
import {MAX_IMPORT_BYTES, MAX_IMPORT_ROWS, readImportFile} from './readFile';
import {createFailedRowsFile, createTemplateFile} from './writeFiles';

const EXPECTED_PRODUCT = {sku: '007', name: 'Crème น้ำ', salePrice: 123450};
const DATE_SKU_ROWS = [
  ['SKU', 'Name', 'Price'],
  [{t: 'n', v: 45000, z: 'm-d'}, 'Bolt', 1],
];

function writeWorkbook(bookType, ...sheets) {
  const workbook = utils.book_new();
  sheets.forEach(rows => utils.book_append_sheet(workbook, utils.aoa_to_sheet(rows)));
  return new Uint8Array(write(workbook, {type: 'array', bookType}));
}

describe('a file as people save it', () => {
  test.each([
    ['commas', 'SKU,Name,Price\n007,Crème น้ำ,1234.50'],
    ['semicolons and a decimal comma', 'SKU;Name;Price\r\n007;Crème น้ำ;1.234,50\r\n'],
    ['tabs', 'SKU\tName\tPrice\n007\tCrème น้ำ\t1234.5'],
    ['a byte-order mark', '\ufeffSKU,Name,Price\n007,Crème น้ำ,1234.50'],
    ['UTF-16LE', Buffer.from('\ufeffSKU\tName\tPrice\n007\tCrème น้ำ\t1234.5', 'utf16le')],
    ['UTF-16BE', Buffer.from('\ufeffSKU,Name,Price\n007,Crème น้ำ,1234.5', 'utf16le').swap16()],
    ['a currency sign', 'SKU,Name,Price\n007,Crème น้ำ,"$1,234.50"'],
    ['other header spellings', ' item_code ,PRODUCT NAME,Unit-Price (USD)\n007,Crème น้ำ,1234.50'],
    ['a title and empty rows', 'Product\n\nSKU,Name,Price\n,,\n007,Crème น้ำ,1234.50\n\n'],
    ['a totals row', 'SKU,Name,Price\n007,Crème น้ำ,1234.50\nTotal,,1234.50'],
    ['a code guarded by a formula', 'SKU,Name,Price\n="007",Crème น้ำ,1234.50'],
  ])('is read with %s', async (_, text) => {
    expect(listPayloads(await planFile('products', text))).toMatchObject([EXPECTED_PRODUCT]);
  });

  test.each(['xlsx', 'xls'])('is read from the %s sheet that has the headers', async bookType => {
    const rows = [
      ['SKU', 'Name', 'Price'],
      [{t: 'n', v: 7, z: '000'}, 'Crème น้ำ', 1234.5],
    ];
    const plan = await planFile('products', writeWorkbook(bookType, [['Notes']], rows), {fileName: `a.${bookType}`});
    expect(listPayloads(plan)).toMatchObject([EXPECTED_PRODUCT]);
  });

  test('13,75 in a semicolon-separated file is 13.75', async () => {
    expect(listPayloads(await planFile('products', 'SKU;Name;Price\nA;Oil;13,75'))).toMatchObject([{salePrice: 1375}]);
  });

  test.each(['Cola, 0,5 l', 'Cola, 0,5 l, Glas, rot'])('semicolons separate a row with the name %j', async name => {
    const plan = await planFile('products', `SKU;Name;Price\nA;${name};13,75`);
    expect(listPayloads(plan)).toMatchObject([{name, salePrice: 1375}]);
  });

  test('under unknown headers, the separator is the one that splits the most rows', () => {
    const bytes = Buffer.from('Artikel;Bezeichnung;Preis\nA;Cola, 0,5 l, Glas, rot;13,75');
    expect(readImportFile({name: 'a.csv', bytes})[0].rows[1]).toEqual(['A', 'Cola, 0,5 l, Glas, rot', '13,75']);
  });

  test.each(['xlsx', 'xls'])('a SKU that %s stores as a date is an error that names the cause', async bookType => {
    const {rows} = await planFile('products', writeWorkbook(bookType, DATE_SKU_ROWS), {fileName: `a.${bookType}`});
    expect(describeImportIssues(rows[0].rowNumber, rows[0].issues)).toMatch(/Row 2.*SKU.*stored as a date/);
  });

  test.each(['', '\ufeff'])('a first column Barcode keeps its leading zeros (prefix %j)', async prefix => {
    const plan = await planFile('products', `${prefix}Barcode,SKU,Name,Price\n00123,A,Oil,1`);
    expect(listPayloads(plan)).toMatchObject([{barcode: '00123'}]);
  });

  test('a barcode in scientific notation is an error that names the row, column and cause', async () => {
    const {rows} = await planFile('products', 'SKU,Name,Price,Barcode\nA,Oil,1,4.00638E+12');
    expect(describeImportIssues(rows[0].rowNumber, rows[0].issues)).toMatch(/Row 2.*Barcode.*scientific notation/);
  });

  test('numeric workbook cells give their value, not their display', async () => {
    const rows = [
      ['SKU', 'Name', 'Price', 'Barcode', 'Tax rate'],
      ['A', 'Oil', 0.1 + 0.2, 4006381333931, {t: 'n', v: 0.175, z: '0%'}],
    ];
    const plan = await planFile('products', writeWorkbook('xlsx', rows), {fileName: 'a.xlsx'});
    expect(listPayloads(plan)).toMatchObject([{salePrice: 30, barcode: '4006381333931', taxRateBp: 1750}]);
  });

  test('a date cell gives its calendar date', async () => {
    const rows = [
      ['Name', 'Balance', 'Due date'],
      ['Ann', 5, {t: 'n', v: 46024, z: 'm/d/yy'}],
    ];
    const plan = await planFile('customers', writeWorkbook('xlsx', rows), {fileName: 'a.xlsx'});
    expect(plan.rows[0].line.openingBalance.dueDate).toBe('2026-01-02');
  });

  test.each([
    ['extraCells', 'SKU,Name,Price\nA,Oil,13,75'],
    ['formulaError', 'SKU,Name,Price\nA,#N/A,1'],
    ['unreadableText', Buffer.from('SKU,Name,Price\nA,Crème,1', 'latin1')],
  ])('a row fails with %s', async (code, content) => {
    expect((await planFile('products', content)).rows).toMatchObject([{status: 'error', issues: [{code}]}]);
  });
});

describe('a whole file', () => {
  const createRows = rowCount => `SKU,Price\n${'A,1\n'.repeat(rowCount)}`;

  test.each([
    ['tooLarge', () => new Uint8Array(MAX_IMPORT_BYTES + 1)],
    ['tooManyRows', () => createRows(MAX_IMPORT_ROWS + 1)],
    ['tooManyRows', () => `${createRows(1)}${'\n'.repeat(2 * MAX_IMPORT_ROWS)}B,1`],
    ['empty', () => ''],
    ['empty', () => 'SKU,Name,Price\n'],
    ['missingColumn', () => 'Colour,Size\nRed,L'],
    ['duplicateColumn', () => 'SKU,Price,Price\nA,1,2'],
    ['unclosedQuote', () => 'SKU,Name,Price\nA,"Oil,1\nB,Rice,2\n'],
  ])('is refused as %s', async (code, createContent) => {
    await expect(async () => planFile('products', createContent())).rejects.toMatchObject({code});
  });

  test('is refused when it is a damaged workbook', () => {
    const bytes = writeWorkbook('xlsx', [['SKU']]).slice(0, 300);
    expect(() => planFile('products', bytes, {fileName: 'a.xlsx'})).toThrow('cannot be read');
  });

  test('is planned in chunks that report rising progress', async () => {
    const progressValues = [];
    await planFile('products', createRows(500), {onChunk: progress => progressValues.push(progress)});
    expect(progressValues.map(progress => progress.toFixed(1))).toEqual(['0.1', '0.2', '0.6', '1.0']);
  });
});

describe('written files', () => {
  test('the failed rows import again, with what they inherited', async () => {
    const text = 'Handle,SKU,Name,Option 1 value,Price,Barcode\ntee,A,Tee,Red,5,\ntee,,,Blue,6,00123';
    const bytes = Buffer.from(createFailedRowsFile(await planFile('products', text)), 'base64');
    const plan = await planFile('products', bytes, {fileName: 'failed.xlsx', generateSkus: true});
    expect(listPayloads(plan)).toMatchObject([{name: 'Tee - Blue', salePrice: 600, barcode: '00123'}]);
  });

  test('a failed row that was not fixed fails again', async () => {
    const bytes = Buffer.from(
      createFailedRowsFile(await planFile('products', 'SKU,Name,Price\nA,Oil,13,75')),
      'base64',
    );
    expect(listStatuses(await planFile('products', bytes, {fileName: 'failed.xlsx'}))).toEqual(['error']);
  });

  test('a date cell stays a date in the failed rows', async () => {
    const plan = await planFile('products', writeWorkbook('xlsx', DATE_SKU_ROWS), {fileName: 'a.xlsx'});
    const bytes = Buffer.from(createFailedRowsFile(plan), 'base64');
    const {rows} = await planFile('products', bytes, {fileName: 'failed.xlsx'});
    expect(rows[0].issues).toMatchObject([{code: 'unexpectedDate', message: expect.stringContaining('2023-03-15')}]);
  });

  test.each(['products', 'customers', 'suppliers', 'prices'])('every header of the %s template is matched', type => {
    const [{rows}] = readImportFile({
      name: 'a.xlsx',
      bytes: Buffer.from(createTemplateFile(type, ['Main', 'North (old)']), 'base64'),
    });
    expect(matchColumns(type, rows[0], [])).not.toContain(null);
  });
});
