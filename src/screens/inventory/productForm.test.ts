import {PRODUCT_DEFAULTS} from '@cratewell/domain';

import {getRefusedProductField, toProductRequest, toProductValues} from './productForm';

const savedValues = toProductValues({...PRODUCT_DEFAULTS, avgCost: 600});

test('leaves out a cost that the user did not change', () => {
  expect(toProductRequest('oil', savedValues, {version: 2, savedValues})).not.toHaveProperty('avgCost');
});

test('sends a changed cost', () => {
  expect(toProductRequest('oil', {...savedValues, avgCost: 0}, {version: 2, savedValues})).toMatchObject({avgCost: 0});
});

test('drops the opening stock of a product that keeps none', () => {
  const values = {...savedValues, tracksStock: false, openingStock: [{warehouseId: 'main', qty: 5}]};
  expect(toProductRequest('fee', values, {version: 0, savedValues})).not.toHaveProperty('openingStock');
});

test('shows a duplicate barcode beside the pack that has it', () => {
  const values = {...savedValues, packs: [{barcode: null}, {barcode: '036000291452'}]};
  expect(getRefusedProductField({reason: 'duplicateBarcode', barcode: '0036000291452'}, values)).toBe(
    'packs.1.barcode',
  );
});
