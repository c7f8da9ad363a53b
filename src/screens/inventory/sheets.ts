import type {SheetScreens} from '../../navigation/routes';
import {ProductDetailSheet} from './ProductDetailSheet';
import {ProductEditorSheet} from './ProductEditorSheet';
import {WarehouseEditorSheet, WarehousesSheet} from './WarehousesSheet';

export const INVENTORY_SHEETS = {
  ProductDetail: ProductDetailSheet,
  ProductEditor: ProductEditorSheet,
  Warehouses: WarehousesSheet,
  WarehouseEditor: WarehouseEditorSheet,
} satisfies SheetScreens;
