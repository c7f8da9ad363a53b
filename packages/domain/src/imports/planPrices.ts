import {normalizeSku} from '../codes';
import type {Pack, Product} from '../inventory/records';
import {MAX_UNIT_PRICE} from '../limits';
import {OPERATIONS} from '../operations';
import {filterCurrentBreaks} from '../wholesale/pricing';
import type {PriceBreak} from '../wholesale/records';
import {listByName} from './columns';
import {ImportFileError} from './errors';
import {IMPORT_HEADERS} from './fields';
import {parseMoneyCell, parseQtyCell} from './numbers';
import {acceptRow, DuplicateRowIndex, failRow, type ImportOptions, type RowPlanner} from './planning';
import type {RowReader} from './RowReader';
import {parseCodeCell, parseTextCell} from './values';

interface PricesLine {
  op: 'savePrices';
  payload: {priceListId: string; productId: string; version: number; priceBreaks: PriceBreak[]};
}

/** Returns the pack that a row names, or undefined for single units and after recording an error. */
function readPack(row: RowReader, product: Product): Pack | undefined {
  const name = row.read('pack', parseTextCell);
  if (!name) {
    return undefined;
  }
  const unitCount = row.read('unitCount', parseQtyCell);
  const packs = listByName(product.packs, name).filter(pack => unitCount === undefined || pack.unitCount === unitCount);
  if (packs.length === 0) {
    const size = unitCount === undefined ? '' : ` with ${unitCount} units`;
    row.addError('notFound', 'pack', `${product.name} has no pack named ${row.quote('pack')}${size}.`);
  } else if (packs.length > 1) {
    const message = `${product.name} has ${packs.length} packs named ${row.quote('pack')}. Fill in “${IMPORT_HEADERS.prices.unitCount}”, or rename one of them.`;
    row.addError('ambiguousRecord', 'pack', message);
  }
  return packs[0];
}

/** A price without a quantity replaces the break that prices one unit. A new one starts at 0, to include fractions. */
function getDefaultMinQty(priceBreaks: readonly PriceBreak[], packId: string | null): number {
  const reachedBreaks = priceBreaks.filter(priceBreak => priceBreak.packId === packId && priceBreak.minQty <= 1);
  return Math.max(0, ...reachedBreaks.map(priceBreak => priceBreak.minQty));
}

/** Each row adds or replaces one price break. Those that the file does not mention stay. */
export function createPricePlanner({existing, priceListId}: ImportOptions): RowPlanner {
  if (!priceListId || !existing.priceLists?.some(({id}) => id === priceListId)) {
    throw new ImportFileError('priceListRequired', 'Choose the price list that receives these prices.');
  }
  const productsBySku = new Map(existing.products?.map(product => [normalizeSku(product.sku), product]));
  const linesByProductId = new Map<string, PricesLine>(
    existing.prices
      ?.filter(prices => prices.priceListId === priceListId)
      .map(({productId, version, priceBreaks}) => [
        productId,
        {op: 'savePrices', payload: {priceListId, productId, version, priceBreaks}},
      ]),
  );
  const duplicateRows = new DuplicateRowIndex('SKU, pack and minimum quantity');

  return row => {
    row.requireValue('sku', 'The SKU is missing.');
    row.requireValue('unitPrice', 'The price is missing.');
    const sku = row.read('sku', parseCodeCell);
    const givenMinQty = row.read('minQty', parseQtyCell);
    const unitPrice = row.read('unitPrice', (cell, format) => parseMoneyCell(cell, format, {max: MAX_UNIT_PRICE}));
    const product = productsBySku.get(normalizeSku(sku ?? ''));
    if (!product && row.errors.length === 0) {
      row.addError('notFound', 'sku', `No product has the SKU ${row.quote('sku')}.`);
    }
    const pack = product && readPack(row, product);
    const packId = pack?.id ?? null;
    if (!product || unitPrice === undefined || row.errors.length > 0) {
      return failRow(row);
    }
    const line = linesByProductId.get(product.id) ?? {
      op: 'savePrices',
      payload: {priceListId, productId: product.id, version: 0, priceBreaks: []},
    };
    const minQty = givenMinQty ?? getDefaultMinQty(line.payload.priceBreaks, packId);
    const key = `${product.id} ${packId} ${minQty}`;
    const duplicateOutcome = duplicateRows.check(key, row, {unitPrice});
    if (duplicateOutcome) {
      return duplicateOutcome;
    }

    const current = line.payload.priceBreaks.find(other => other.packId === packId && other.minQty === minQty);
    const otherBreaks = filterCurrentBreaks(line.payload.priceBreaks, product).filter(other => other !== current);
    const payload = {...line.payload, priceBreaks: [...otherBreaks, {minQty, unitPrice, packId}]};
    if (!OPERATIONS.savePrices.schema.safeParse(payload).success) {
      row.addError('invalidValue', null, `${product.name} has too many prices on this list.`);
      return failRow(row);
    }
    line.payload = payload;
    linesByProductId.set(product.id, line);
    duplicateRows.add(key, row, {unitPrice});
    const price = {sku: product.sku, productName: product.name, packName: pack?.name ?? null, minQty, unitPrice};
    return {...acceptRow(row, line, {unitPrice}, current), price};
  };
}
