import type {SheetScreens} from '../../navigation/routes';
import {AdjustmentDetailSheet} from './AdjustmentDetailSheet';
import {AdjustStockSheet} from './AdjustStockSheet';
import {CountPreviewSheet} from './CountPreviewSheet';
import {ProductDetailSheet} from './ProductDetailSheet';
import {ProductEditorSheet} from './ProductEditorSheet';
import {ReviewsSheet} from './ReviewsSheet';
import {StockCountSheet} from './StockCountSheet';
import {StockHistorySheet} from './StockHistorySheet';
import {TransferDetailSheet} from './TransferDetailSheet';
import {TransferStockSheet} from './TransferStockSheet';
import {WarehousesSheet} from './WarehousesSheet';

export const INVENTORY_SHEETS = {
  ProductDetail: ProductDetailSheet,
  ProductEditor: ProductEditorSheet,
  AdjustStock: AdjustStockSheet,
  TransferStock: TransferStockSheet,
  StockCount: StockCountSheet,
  CountPreview: CountPreviewSheet,
  StockHistory: StockHistorySheet,
  AdjustmentDetail: AdjustmentDetailSheet,
  TransferDetail: TransferDetailSheet,
  Reviews: ReviewsSheet,
  Warehouses: WarehousesSheet,
} satisfies SheetScreens;
