import type {CollectionDefinition} from '../definitions';
import type {BaseRecord, PostingTime} from '../records';

export interface Warehouse extends BaseRecord {
  name: string;
  active: boolean;
}

/** A case or pallet of `unitCount` units. */
export interface Pack {
  id: string;
  name: string;
  unitCount: number;
  salePrice: number;
  barcode: string | null;
}

export interface Product extends BaseRecord {
  sku: string;
  barcode: string | null;
  name: string;
  category: string | null;
  unit: string;
  salePrice: number;
  taxRateBp: number;
  reorderLevel: number;
  active: boolean;
  tracksStock: boolean;
  packs: Pack[];
}

export interface ProductCost extends BaseRecord {
  avgCost: number;
  /** Ten-thousandths of a minor unit. */
  avgCostScaled: number;
}

export interface StockLevel extends BaseRecord {
  productId: string;
  warehouseId: string;
  onHand: number;
  reserved: number;
  /** Units on sent purchase orders that have not arrived. */
  onOrder: number;
  /** `countedAt` of the latest applied count. */
  lastCountedAt: string | null;
}

export type MovementType = 'sale' | 'receipt' | 'adjust' | 'transferIn' | 'transferOut' | 'return';

export interface StockMovement extends BaseRecord, PostingTime {
  productId: string;
  warehouseId: string;
  qty: number;
  type: MovementType;
  reason: string | null;
  /** The document that caused the movement. */
  refCollection: string;
  refId: string;
  refNumber: string | null;
}

export interface LineCost {
  productId: string;
  units: number;
  /** The average cost of one unit when the line posted. */
  unitCost: number;
  avgCostScaled: number;
  cost: number;
}

/** The line costs of a sale, return or stock document, in line order. */
export interface DocumentCost extends BaseRecord {
  refCollection: string;
  refId: string;
  date: string;
  /** True when `totalCost` counts as stock written off; it is negative for stock that was found. */
  isWriteOff: boolean;
  lines: LineCost[];
  totalCost: number;
}

export interface InventoryRecords {
  warehouses: Warehouse;
  products: Product;
  productCosts: ProductCost;
  stockLevels: StockLevel;
  stockMovements: StockMovement;
  documentCosts: DocumentCost;
}

export const INVENTORY_COLLECTIONS = {
  warehouses: {reader: 'viewCatalog', sync: {}},
  products: {reader: 'viewCatalog', sync: {}, unindexedFields: ['packs']},
  productCosts: {reader: 'viewCost', sync: {}},
  stockLevels: {reader: 'viewCatalog', sync: {}},
  stockMovements: {reader: 'handleStock'},
  documentCosts: {reader: 'viewCost', unindexedFields: ['lines']},
} as const satisfies Record<keyof InventoryRecords, CollectionDefinition>;
