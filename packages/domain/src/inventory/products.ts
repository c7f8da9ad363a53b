import type {RecordFields} from '../records';
import type {Product} from './records';

export const PRODUCT_DEFAULTS: RecordFields<Product> = {
  sku: '',
  barcode: null,
  name: '',
  category: null,
  unit: 'each',
  salePrice: 0,
  taxRateBp: 0,
  reorderLevel: 0,
  active: true,
  tracksStock: true,
  packs: [],
};
