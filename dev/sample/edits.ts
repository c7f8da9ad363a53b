import type {OperationRequest, PayloadInput, Product} from '@cratewell/domain';
import {pick} from 'es-toolkit';

import {createRequest} from '../support/ApiClient';
import {CLOSING_TIME} from './History';
import {getCustomer, type Sample} from './sample';

const REPRICED_SKUS = ['OIL-1002', 'DRY-1002'];

export function createProductEdit(product: Product, changes: Partial<PayloadInput<'saveProduct'>>): OperationRequest {
  return createRequest('saveProduct', {
    ...pick(product, ['id', 'version', 'sku', 'name', 'unit', 'salePrice', 'taxRateBp', 'reorderLevel', 'active']),
    ...changes,
  });
}

/** Edits of a credit limit, and of two prices after their last sale, which the activity log records. */
export function addEdits(sample: Sample): void {
  const {history, products} = sample;
  const {id, version, name, creditLimit} = getCustomer(sample, 'Harbour Street Café');
  history.add('manager', 11, '17:20', [
    createRequest('saveCustomer', {id, version, name, creditLimit: creditLimit + 50_000}),
  ]);
  const priceEdits = products
    .filter(({sku}) => REPRICED_SKUS.includes(sku))
    .map(product =>
      createProductEdit(product, {salePrice: product.salePrice + 50, avgCost: Math.round(product.salePrice * 0.7)}),
    );
  history.add('manager', 0, CLOSING_TIME, priceEdits);
}
