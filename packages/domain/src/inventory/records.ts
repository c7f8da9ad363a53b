import type {CollectionDefinition} from '../definitions';
import type {BaseRecord, PostingTime} from '../records';
import type {ProductSnapshot} from './stock';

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
  /** The packs that edits removed, latest first, for operations that were queued before. Absent until the first. */
  removedPacks?: Pack[];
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
  /** The latest `occurredAt` of its movements. */
  lastMovedAt: string | null;
  /** Recent sales for reorder suggestions, keyed by the Monday of each week. Absent until the first sale. */
  unitsSoldByWeek?: Record<string, number>;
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

export const ADJUSTMENT_REASONS = ['count', 'damage', 'loss', 'other'] as const;

/** `applying` is a part of an approved count whose own transaction has not run yet. */
export type AdjustmentStatus = 'pending' | 'applying' | 'applied' | 'rejected';

export interface StockLine extends ProductSnapshot {
  /** Counts packs of `unitCount`. Signed in an adjustment. */
  qty: number;
}

/** One `adjustStock` or `postStockCount` operation. It holds no count lines, so that devices can cache all of them. */
export interface StockAdjustment extends BaseRecord, PostingTime {
  warehouseId: string;
  status: AdjustmentStatus;
  reason: (typeof ADJUSTMENT_REASONS)[number];
  note: string | null;
  /** Null for a count, whose lines are in the `stockCountParts` record with the same id. */
  line: StockLine | null;
  /** Shared by the parts of one count. Null for a single adjustment. */
  countId: string | null;
  /** How many parts the device said that the count has. */
  partCount: number | null;
  /** The category to which the count was limited. */
  category: string | null;
  productCount: number;
  userId: string;
  offline: boolean;
  reviewedBy: string | null;
  reviewedAt: string | null;
}

export interface StockCountLine extends Pick<ProductSnapshot, 'productId' | 'sku' | 'name' | 'unit'> {
  /** In the product's unit, summed over loose units and packs. */
  countedQty: number;
  countedAt: string;
  /** Null until the count is applied. */
  varianceQty: number | null;
}

/** The lines of one `postStockCount` operation, one per product. */
export interface StockCountPart extends BaseRecord {
  countId: string;
  lines: StockCountLine[];
}

export interface StockTransfer extends BaseRecord, PostingTime {
  fromWarehouseId: string;
  toWarehouseId: string;
  lines: StockLine[];
  note: string | null;
  userId: string;
}

export interface InventoryRecords {
  warehouses: Warehouse;
  products: Product;
  productCosts: ProductCost;
  stockLevels: StockLevel;
  stockMovements: StockMovement;
  stockAdjustments: StockAdjustment;
  stockCountParts: StockCountPart;
  stockTransfers: StockTransfer;
  documentCosts: DocumentCost;
}

/** Index entries count toward a transaction's 10 MiB, and one batch can write thousands of movements and levels. */
const UNQUERIED_BASE_FIELDS = ['id', 'businessId', 'createdAt', 'updatedAt', 'updatedBy', 'version'] as const;

export const INVENTORY_COLLECTIONS = {
  warehouses: {reader: 'viewCatalog', sync: {}},
  products: {reader: 'viewCatalog', sync: {}, unindexedFields: ['packs', 'removedPacks']},
  productCosts: {reader: 'viewCost', sync: {}},
  stockLevels: {
    reader: 'viewCatalog',
    sync: {},
    unindexedFields: [...UNQUERIED_BASE_FIELDS, 'lastCountedAt', 'lastMovedAt', 'unitsSoldByWeek'],
  },
  stockMovements: {
    reader: 'handleStock',
    unindexedFields: [...UNQUERIED_BASE_FIELDS, 'qty', 'reason', 'refCollection', 'refNumber'],
  },
  stockAdjustments: {reader: 'handleStock', sync: {}, unindexedFields: ['line', 'note']},
  stockCountParts: {reader: 'handleStock', unindexedFields: ['lines']},
  stockTransfers: {reader: 'handleStock', unindexedFields: ['lines', 'note']},
  documentCosts: {
    reader: 'viewCost',
    unindexedFields: [...UNQUERIED_BASE_FIELDS, 'lines', 'refCollection', 'refId', 'totalCost'],
  },
} as const satisfies Record<keyof InventoryRecords, CollectionDefinition>;
