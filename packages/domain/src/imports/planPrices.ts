import {normalizeSku} from '../codes';
import {MAX_UNIT_PRICE} from '../limits';
import {OPERATIONS} from '../operations';
import {filterCurrentBreaks} from '../wholesale/pricing';
import type {PriceBreak} from '../wholesale/records';
import {findByName} from './columns';
import {ImportFileError} from './errors';
import {parseMoneyCell, parseQtyCell} from './numbers';
import {acceptRow, DuplicateRowIndex, failRow, type ImportOptions, type RowPlanner} from './planning';
import {parseCodeCell, parseTextCell} from './values';

interface PricesLine {
  op: 'savePrices';
  payload: {priceListId: string; productId: string; version: number; priceBreaks: PriceBreak[]};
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
    const packName = row.read('pack', parseTextCell);
    const minQty = row.read('minQty', parseQtyCell) ?? 1;
    const unitPrice = row.read('unitPrice', (cell, format) => parseMoneyCell(cell, format, {max: MAX_UNIT_PRICE}));
    const product = productsBySku.get(normalizeSku(sku ?? ''));
    const packId = findByName(packName ? (product?.packs ?? []) : [], packName ?? '')?.id ?? null;
    if (!product && row.errors.length === 0) {
      row.addError('notFound', 'sku', `No product has the SKU ${row.quote('sku')}.`);
    }
    if (product && packName && !packId) {
      row.addError('notFound', 'pack', `${product.name} has no pack named ${row.quote('pack')}.`);
    }
    if (!product || unitPrice === undefined || row.errors.length > 0) {
      return failRow(row);
    }
    const key = `${product.id} ${packId} ${minQty}`;
    const duplicateOutcome = duplicateRows.check(key, row, {unitPrice});
    if (duplicateOutcome) {
      return duplicateOutcome;
    }

    const line = linesByProductId.get(product.id) ?? {
      op: 'savePrices',
      payload: {priceListId, productId: product.id, version: 0, priceBreaks: []},
    };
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
    const price = {sku: product.sku, productName: product.name, packName: packName ?? null, minQty, unitPrice};
    return {...acceptRow(row, line, {unitPrice}, current), price};
  };
}
