import {createElement} from 'react';

import {fitNumericColumns} from './tableLayout';

const LONG_AMOUNT = '$11,925,924.96';

function getWidth(column, items) {
  return fitNumericColumns([{header: 'Total', width: 80, render: item => item, ...column}], items)[0].width;
}

test('a numeric column keeps its width while its figures fit', () => {
  expect(getWidth({isNumeric: true}, ['$9.50'])).toBe(80);
});

test('a numeric column grows to its longest figure', () => {
  expect(getWidth({isNumeric: true}, ['$9.50', LONG_AMOUNT])).toBeCloseTo(114.8);
});

test('a figure inside an element counts too', () => {
  const render = amount => createElement('text', null, amount);
  expect(getWidth({isNumeric: true, render}, [LONG_AMOUNT])).toBeCloseTo(114.8);
});

test('a text column keeps its width, because text wraps', () => {
  expect(getWidth({}, ['Harbour Street Café and Bakery'])).toBe(80);
});
