import {MAX_QTY, MAX_UNIT_PRICE} from '../limits';
import {roundQty} from '../quantity';
import {foldText} from '../search';
import {CellError} from './errors';
import {parseMoneyCell, parsePercentCell, parseQtyCell, type NumberFormat} from './numbers';
import {hashText, type ExistingRecords} from './planning';
import type {ImportCell} from './readFile';
import type {RowReader} from './RowReader';
import {parseBooleanCell, parseCodeCell, parseTextCell} from './values';

const OPTION_FIELDS = ['option1', 'option2', 'option3'] as const;
/** What Shopify and Square call the only variant of a product. */
const DEFAULT_OPTIONS = ['default title', 'regular'];
const SKU_PREFIX_LENGTH = 6;
const SKU_HASH_LENGTH = 8;

/** Undefined for a blank cell. */
export interface ProductValues {
  name?: string;
  barcode?: string;
  category?: string;
  unit?: string;
  salePrice?: number;
  avgCost?: number;
  taxRateBp?: number;
  reorderLevel?: number;
  tracksStock?: boolean;
  active?: boolean;
}

export interface StockCell {
  columnIndex: number;
  warehouseId: string;
  qty: number;
}

/** Returns why a row of a shop's export is no product, or null when it is one. */
export function getProductSkipReason(row: RowReader): string | null {
  if (/^(variable|grouped)\b/i.test(row.getText('productType')) && !row.getText('salePrice')) {
    return 'It only groups other products, which are imported from their own rows.';
  }
  const valueFields = ['sku', 'name', 'barcode', 'salePrice', ...OPTION_FIELDS] as const;
  if (row.getText('handle') && !valueFields.some(field => row.getText(field))) {
    return 'It holds no product, only more details (such as an image) of the one above.';
  }
  return null;
}

function readName(row: RowReader): string | undefined {
  const name = row.read('name', parseTextCell);
  const options = OPTION_FIELDS.flatMap(field => row.read(field, parseTextCell) ?? []).filter(
    option => !DEFAULT_OPTIONS.includes(option.toLowerCase()),
  );
  return name && options.length > 0 ? `${name} - ${options.join(' / ')}` : name;
}

function parsePriceCell(cell: ImportCell, format: NumberFormat): number {
  if (typeof cell === 'string' && cell.toLowerCase() === 'variable') {
    throw new CellError('invalidValue', 'is not a price. Enter the usual one; a manager can change it at the till.');
  }
  return parseMoneyCell(cell, format, {max: MAX_UNIT_PRICE});
}

export function readCost(row: RowReader, field: 'avgCost' | 'openingCost'): number | undefined {
  const onRound = (): void => row.addWarning('rounded', field, `${row.quote(field)} is rounded.`);
  return row.read(field, (cell, format) => parseMoneyCell(cell, format, {max: MAX_UNIT_PRICE, onRound}));
}

export function readProductValues(row: RowReader): ProductValues {
  const isDiscontinued = row.read('discontinued', parseBooleanCell);
  return {
    name: readName(row),
    barcode: row.read('barcode', parseCodeCell),
    category: row.read('category', parseTextCell),
    unit: row.read('unit', parseTextCell),
    salePrice: row.read('salePrice', parsePriceCell),
    avgCost: readCost(row, 'avgCost'),
    taxRateBp: row.read('taxRateBp', parsePercentCell),
    reorderLevel: row.read('reorderLevel', parseQtyCell),
    tracksStock: row.read('tracksStock', parseBooleanCell),
    active: row.read('active', parseBooleanCell) ?? (isDiscontinued === undefined ? undefined : !isDiscontinued),
  };
}

/** Reads the stock columns. A warehouse named in the row replaces that of the column. */
export function readStockCells(row: RowReader, {warehouses}: ExistingRecords): StockCell[] {
  const activeWarehouses = warehouses?.filter(({active}) => active);
  const rowWarehouse = row.readNamedRecord('warehouse', activeWarehouses, 'active warehouse');
  return row.layout.mapping.flatMap((column, columnIndex) => {
    if (!column?.warehouseId) {
      return [];
    }
    const qty = row.read(columnIndex, (cell, format) => parseQtyCell(cell, format, -MAX_QTY));
    return qty === undefined ? [] : [{columnIndex, warehouseId: rowWarehouse?.id ?? column.warehouseId, qty}];
  });
}

/** Sums a new product's stock by warehouse, with a warning for each quantity that is left out. */
export function buildOpeningStock(
  row: RowReader,
  stockCells: readonly StockCell[],
  tracksStock: boolean,
): {warehouseId: string; qty: number}[] {
  const qtyByWarehouseId = new Map<string, number>();
  for (const {columnIndex, warehouseId, qty} of stockCells.filter(stockCell => stockCell.qty !== 0)) {
    if (!tracksStock) {
      row.addWarning('stockIgnored', columnIndex, `${qty} is left out, because the product does not track stock.`);
    } else if (qty < 0) {
      row.addWarning('stockIgnored', columnIndex, `${qty} is negative, so the stock starts at 0.`);
    } else {
      qtyByWarehouseId.set(warehouseId, roundQty((qtyByWarehouseId.get(warehouseId) ?? 0) + qty));
    }
  }
  return [...qtyByWarehouseId].map(([warehouseId, qty]) => ({warehouseId, qty}));
}

/** Derives the SKU from the name and handle alone, so that a second import finds the same product. */
export function generateSku(name: string, handle: string): string {
  const foldedName = foldText(name);
  const prefix = foldedName.replace(/[^a-z0-9]/g, '').slice(0, SKU_PREFIX_LENGTH) || 'item';
  return `${prefix}-${hashText(`${handle}\n${foldedName}`).slice(-SKU_HASH_LENGTH)}`.toUpperCase();
}
