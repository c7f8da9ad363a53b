import {range} from 'es-toolkit';
import {CFB, read, utils} from 'xlsx';

import {Formatter} from '../format/Formatter';
import {MAX_WORKBOOK_ROW_COUNT, SpreadsheetWriter} from './spreadsheet';

const usdFormat = new Formatter('USD', 'UTC', 'en-US');

function exportValues(type, values, format = usdFormat) {
  const table = {title: 'Products', columns: [{header: 'Value', type, getValue: value => value}]};
  return new SpreadsheetWriter(table, format).addRows(values).finish();
}

function readSheet(bytes) {
  const workbook = read(bytes, {cellNF: true});
  return workbook.Sheets[workbook.SheetNames[0]];
}

function exportColumn(type, values, format = usdFormat) {
  return readSheet(Buffer.from(exportValues(type, values, format).base64, 'base64'));
}

test('money is a number cell in major units', () => {
  expect(exportColumn('money', [123_450]).A2).toMatchObject({t: 'n', v: 1234.5, w: '1,234.50'});
});

test("money has the currency's decimals", () => {
  const format = new Formatter('KWD', 'UTC', 'en-US');
  expect(exportColumn('money', [5634], format).A2).toMatchObject({t: 'n', v: 5.634, w: '5.634'});
});

test('a quantity is a number cell', () => {
  expect(exportColumn('number', [-1.005]).A2).toMatchObject({t: 'n', v: -1.005});
});

test('a rate is a percentage cell', () => {
  expect(exportColumn('percent', [1550]).A2).toMatchObject({t: 'n', v: 0.155, w: '15.50%'});
});

test('a date is a date cell', () => {
  expect(exportColumn('date', ['2026-03-08']).A2).toMatchObject({t: 'n', v: 46_089, w: '2026-03-08'});
});

test.each(['00123', '4006381333931', '1E5', '3-4'])('the code %s stays text', code => {
  expect(exportColumn('text', [code]).A2).toMatchObject({t: 's', v: code, z: '@'});
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '</v><f>1+1</f>'])('the text %s is not a formula', text => {
  const {t: cellType, v: value, f: formula} = exportColumn('text', [text]).A2;
  expect({cellType, value, formula}).toEqual({cellType: 's', value: text, formula: undefined});
});

test('null is an empty cell', () => {
  expect(exportColumn('money', [null, 100]).A2).toBeUndefined();
});

test('an empty list gives a workbook with its header', () => {
  expect(exportColumn('text', []).A1.v).toBe('Value');
});

test('a list that fills one workbook exactly is not split', () => {
  expect(exportValues('number', range(MAX_WORKBOOK_ROW_COUNT)).fileName).toMatch(/\.xlsx$/);
});

test('a longer list is a ZIP file of workbooks that hold every row in order', () => {
  const values = range(2 * MAX_WORKBOOK_ROW_COUNT + 1);

  const archive = CFB.read(exportValues('number', values).base64, {type: 'base64'});

  const sheets = ['part-01.xlsx', 'part-02.xlsx', 'part-03.xlsx'].map(name =>
    readSheet(CFB.find(archive, name).content),
  );
  expect(sheets.flatMap(sheet => utils.sheet_to_json(sheet)).map(row => row.Value)).toEqual(values);
});
