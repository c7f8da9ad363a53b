import {memoize} from 'es-toolkit';

import {normalizeBarcode, normalizeSku} from '../codes';
import {PRODUCT_DEFAULTS} from '../inventory/products';
import type {Product} from '../inventory/records';
import {getStockLevelId} from '../inventory/stock';
import {mergeFields} from '../mergeFields';
import {OPERATIONS} from '../operations';
import {IMPORT_HEADERS} from './fields';
import {acceptRow, DuplicateRowIndex, failRow, skipRow, type ImportOptions, type RowPlanner} from './planning';
import {
  buildOpeningStock,
  generateSku,
  getProductSkipReason,
  readCost,
  readProductValues,
  readStockCells,
  type StockCell,
} from './productRows';
import {RowReader, type TableLayout} from './RowReader';
import {parseCodeCell} from './values';

/** Maps each normalized barcode to the normalized SKU and the name of its product. */
function indexBarcodes(products: readonly Product[]): Map<string, {skuKey: string; name: string}> {
  return new Map(
    products.flatMap(({sku, name, barcode, packs}) =>
      [barcode, ...packs.map(pack => pack.barcode)]
        .filter(code => code !== null)
        .map(code => [normalizeBarcode(code), {skuKey: normalizeSku(sku), name}] as const),
    ),
  );
}

/** Returns a function that fills a variant's blank cells from the first row of its handle, or from its parent's row. */
function createVariantResolver(): (row: RowReader) => void {
  const parentsByKey = new Map<string, RowReader>();
  return row => {
    const isVariant = getProductSkipReason(row) === null;
    const parent = parentsByKey.get(row.getText('handle') || row.getText('parentSku'));
    const key = row.getText('handle') || (isVariant ? '' : row.getText('sku'));
    if (parent && isVariant) {
      row.inherit(parent, ['name', 'category', 'active']);
    } else if (!parent && key) {
      parentsByKey.set(key, row);
    }
  };
}

/** Returns a function that gives a category the spelling of an existing or earlier one that differs only in case or spacing. */
function createCategoryResolver(products: readonly Product[]): (category: string) => string {
  const getKey = (category: string): string => category.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const existingCategories = new Set(products.flatMap(product => product.category ?? []));
  const categoriesByKey = new Map([...existingCategories].map(category => [getKey(category), category]));
  return category => {
    const key = getKey(category);
    const spelling = existingCategories.has(category) ? category : (categoriesByKey.get(key) ?? category);
    categoriesByKey.set(key, spelling);
    return spelling;
  };
}

/** Returns the normalized SKUs of the rows that have a name. */
function collectNamedSkus(layout: TableLayout): Set<string> {
  const rows = layout.columnIndexByField.has('name') ? layout.rows.map(row => new RowReader(layout, row)) : [];
  return new Set(rows.filter(row => row.getText('name')).map(row => normalizeSku(row.getText('sku'))));
}

/** Returns `openingCost` for a product without a cost. Any other keeps `currentCost`, with a warning if they differ. */
function resolveOpeningCost(row: RowReader, openingCost: number | undefined, currentCost: number): number | undefined {
  if (currentCost === 0) {
    return openingCost;
  }
  if (openingCost !== undefined && openingCost !== currentCost) {
    const message = `The product has a cost, so it stays as it is. Use a “${IMPORT_HEADERS.products.avgCost}” column to replace it.`;
    row.addWarning('costIgnored', 'openingCost', message);
  }
  return undefined;
}

export function createProductPlanner({business, existing, createId, generateSkus}: ImportOptions): RowPlanner {
  const productsBySku = new Map(existing.products?.map(product => [normalizeSku(product.sku), product]));
  const avgCostsById = new Map(existing.productCosts?.map(cost => [cost.id, cost.avgCost]));
  const onHandById = new Map(existing.stockLevels?.map(level => [level.id, level.onHand]));
  const ownersByBarcode = indexBarcodes(existing.products ?? []);
  const defaults = {...PRODUCT_DEFAULTS, taxRateBp: business.defaultTaxRateBp};
  const duplicateRows = new DuplicateRowIndex('SKU');
  const resolveVariant = createVariantResolver();
  const resolveCategory = createCategoryResolver(existing.products ?? []);
  const getNamedSkus = memoize(collectNamedSkus);

  function readSku(row: RowReader, name: string | undefined): string | undefined {
    const sku = row.read('sku', parseCodeCell);
    if (sku || row.errors.length > 0) {
      return sku;
    }
    if (generateSkus && name) {
      return generateSku(name, row.getText('handle'));
    }
    row.addError(
      name ? 'missingSku' : 'missingValue',
      'sku',
      `The SKU is missing.${name ? ' Enter one, or generate missing SKUs.' : ''}`,
    );
    return undefined;
  }

  function warnOfIgnoredStock(row: RowReader, productId: string, stockCells: readonly StockCell[]): void {
    for (const {columnIndex, warehouseId, qty} of stockCells) {
      if (qty !== (onHandById.get(getStockLevelId(productId, warehouseId)) ?? 0)) {
        const message = 'The product exists, so its stock stays as it is. Use a stock count to change it.';
        row.addWarning('stockIgnored', columnIndex, message);
      }
    }
  }

  return row => {
    const skipReason = getProductSkipReason(row);
    resolveVariant(row);
    if (skipReason) {
      return skipRow(row, skipReason);
    }
    const values = readProductValues(row);
    values.category &&= resolveCategory(values.category);
    const openingCost = readCost(row, 'openingCost');
    const stockCells = readStockCells(row, existing);
    const sku = readSku(row, values.name);
    if (!sku || row.errors.length > 0) {
      return failRow(row);
    }
    const skuKey = normalizeSku(sku);
    const duplicateOutcome = duplicateRows.check(skuKey, row, {values, openingCost, stockCells});
    if (duplicateOutcome) {
      return duplicateOutcome;
    }

    // Otherwise a second import would apply this row to the product that the named row created.
    if (!values.name && getNamedSkus(row.layout).has(skuKey)) {
      row.addError('duplicateRow', 'name', 'It is blank, and another row with the same SKU has a name.');
      return failRow(row);
    }

    const current = productsBySku.get(skuKey);
    const barcodeKey = values.barcode && normalizeBarcode(values.barcode);
    const barcodeOwner = barcodeKey && ownersByBarcode.get(barcodeKey);
    if (barcodeOwner && barcodeOwner.skuKey !== skuKey) {
      row.addError('duplicateBarcode', 'barcode', `${row.quote('barcode')} already belongs to ${barcodeOwner.name}.`);
    }
    if (current) {
      warnOfIgnoredStock(row, current.id, stockCells);
    } else {
      row.requireValue('name', 'A new product needs a name.');
      row.requireValue('salePrice', 'A new product needs a price.');
    }
    const currentValues = current && {...current, avgCost: avgCostsById.get(current.id) ?? 0};
    const avgCost = values.avgCost ?? resolveOpeningCost(row, openingCost, currentValues?.avgCost ?? 0);
    const fields = mergeFields(defaults, current, values);
    const payload = {
      id: current?.id ?? createId(),
      version: current?.version ?? 0,
      sku: current?.sku ?? sku,
      name: fields.name,
      unit: fields.unit,
      salePrice: fields.salePrice,
      taxRateBp: fields.taxRateBp,
      reorderLevel: fields.reorderLevel,
      active: fields.active,
      barcode: values.barcode,
      category: values.category,
      // A receipt changes the average cost without raising `version`, so an unchanged one is not sent.
      avgCost: avgCost === currentValues?.avgCost ? undefined : avgCost,
      tracksStock: values.tracksStock,
      openingStock:
        !current && stockCells.length > 0 ? buildOpeningStock(row, stockCells, fields.tracksStock) : undefined,
    };
    if (!row.validate(OPERATIONS.saveProduct.schema, payload)) {
      return failRow(row);
    }

    duplicateRows.add(skuKey, row, {values, openingCost, stockCells});
    if (barcodeKey) {
      ownersByBarcode.set(barcodeKey, {skuKey, name: `${fields.name} in row ${row.rowNumber}`});
    }
    return acceptRow(row, {op: 'saveProduct', payload}, {...values, avgCost}, currentValues);
  };
}
