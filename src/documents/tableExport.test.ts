import {range} from 'es-toolkit';
import {read, utils} from 'xlsx';

import {Formatter} from '../format/Formatter';
import {buildSpreadsheet} from './tableExport';

const usdFormat = new Formatter('USD', 'UTC', 'en-US');

async function exportColumn(type, values, {format = usdFormat, onProgress = () => undefined} = {}) {
  const table = {title: 'Products', columns: [{header: 'Value', type, getValue: value => value}]};
  const {base64} = await buildSpreadsheet(table, values, format, onProgress);
  const workbook = read(base64, {type: 'base64', cellNF: true});
  return workbook.Sheets[workbook.SheetNames[0]];
}

test('money is a number cell in major units', async () => {
  expect((await exportColumn('money', [123_450])).A2).toMatchObject({t: 'n', v: 1234.5, w: '1,234.50'});
});

test("money has the currency's decimals", async () => {
  const format = new Formatter('KWD', 'UTC', 'en-US');
  expect((await exportColumn('money', [5634], {format})).A2).toMatchObject({t: 'n', v: 5.634, w: '5.634'});
});

test('a quantity is a number cell', async () => {
  expect((await exportColumn('number', [-1.005])).A2).toMatchObject({t: 'n', v: -1.005});
});

test('a rate is a percentage cell', async () => {
  expect((await exportColumn('percent', [1550])).A2).toMatchObject({t: 'n', v: 0.155, w: '15.50%'});
});

test('a date is a date cell', async () => {
  expect((await exportColumn('date', ['2026-03-08'])).A2).toMatchObject({t: 'n', v: 46_089, w: '2026-03-08'});
});

test.each(['00123', '4006381333931', '1E5', '3-4'])('the code %s stays text', async code => {
  expect((await exportColumn('text', [code])).A2).toMatchObject({t: 's', v: code, z: '@'});
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '</v><f>1+1</f>'])('the text %s is not a formula', async text => {
  const {t: cellType, v: value, f: formula} = (await exportColumn('text', [text])).A2;
  expect({cellType, value, formula}).toEqual({cellType: 's', value: text, formula: undefined});
});

test('null is an empty cell', async () => {
  expect((await exportColumn('money', [null, 100])).A2).toBeUndefined();
});

describe('an export of 100,000 rows', () => {
  const values = range(100_000);
  const reportedRowCounts = [];
  let sheet;

  beforeAll(async () => {
    sheet = await exportColumn('number', values, {onProgress: rowCount => reportedRowCounts.push(rowCount)});
  });

  test('holds every row in order', () => {
    expect(utils.sheet_to_json(sheet).map(row => row.Value)).toEqual(values);
  });

  test('reports its progress up to the last row', () => {
    expect(reportedRowCounts).toEqual(range(5000, 100_001, 5000));
  });
});
