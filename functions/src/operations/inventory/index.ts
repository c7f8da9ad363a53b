import {adjustStock} from './adjustStock';
import {postStockCount} from './postStockCount';
import {resolveReviewItem} from './resolveReviewItem';
import {reviewAdjustment} from './reviewAdjustment';
import {saveProduct} from './saveProduct';
import {saveWarehouse} from './saveWarehouse';
import {transferStock} from './transferStock';

export const INVENTORY_HANDLERS = {
  adjustStock,
  postStockCount,
  resolveReviewItem,
  reviewAdjustment,
  saveProduct,
  saveWarehouse,
  transferStock,
};
