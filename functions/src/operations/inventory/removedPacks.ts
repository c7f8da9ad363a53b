import {
  createViolation,
  filterCurrentBreaks,
  getProduct,
  multiplyAndRound,
  QUERIES,
  type PriceBreak,
  type Product,
} from '@cratewell/domain';
import {differenceBy, isEqual} from 'es-toolkit';

import type {OperationContext} from '../../runner/OperationContext';
import type {UnitOfWork} from '../../runner/UnitOfWork';

const MAX_REMOVED_PACKS = 20;

/** Updates `removedPacks` after an edit of a product. */
export function recordRemovedPacks(unit: UnitOfWork, before: Product, after: Product): void {
  const earlierPacks = [...before.packs, ...(before.removedPacks ?? [])];
  const removedPacks = differenceBy(earlierPacks, after.packs, pack => pack.id).slice(0, MAX_REMOVED_PACKS);
  if (before.removedPacks || removedPacks.length > 0) {
    unit.update('products', after.id, {removedPacks});
  }
}

/** A resized pack's break keeps its ratio to the pack's price, so a corrected size at the same price changes nothing. */
function rescaleBreak(priceBreak: PriceBreak, before: Product, after: Product): PriceBreak {
  const [oldPack, newPack] = [before, after].map(({packs}) => packs.find(({id}) => id === priceBreak.packId));
  if (!oldPack || !newPack || oldPack.unitCount === newPack.unitCount || oldPack.salePrice === 0) {
    return priceBreak;
  }
  return {...priceBreak, unitPrice: multiplyAndRound(priceBreak.unitPrice, newPack.salePrice, oldPack.salePrice)};
}

/** Deletes the price breaks of the packs that an edit removed, and rescales those of the packs that it resized. */
export async function updatePackPrices(unit: UnitOfWork, before: Product, after: Product): Promise<void> {
  if (differenceBy(before.packs, after.packs, pack => `${pack.id}/${pack.unitCount}`).length === 0) {
    return;
  }
  for (const prices of await unit.query(QUERIES.pricesOfProduct({where: {productId: after.id}}))) {
    const priceBreaks = filterCurrentBreaks(prices.priceBreaks, after).map(priceBreak =>
      rescaleBreak(priceBreak, before, after),
    );
    if (!isEqual(priceBreaks, prices.priceBreaks)) {
      unit.edit('prices', prices.id, {priceBreaks});
    }
  }
}

/**
 * Returns the products of a queueable operation's `lines`, each with its packs as the lines saw them. A pack
 * that was removed or resized since is an `inactiveRecord` violation, so an offline operation still posts.
 */
export async function loadLineProducts(
  context: OperationContext,
  lines: readonly {productId: string; packId?: string | null; unitCount?: number | null}[],
): Promise<Map<string, Product>> {
  const productsById = await context.unit.getMany(
    'products',
    lines.map(line => line.productId),
  );
  for (const {productId, packId, unitCount} of lines) {
    const product = getProduct(productsById, productId);
    const currentPack = product.packs.find(({id}) => id === packId);
    const storedPack = currentPack ?? product.removedPacks?.find(({id}) => id === packId);
    const linePack = storedPack && {...storedPack, unitCount: unitCount ?? storedPack.unitCount};
    if (linePack && linePack.unitCount !== currentPack?.unitCount) {
      const name = `${product.name} (${linePack.name} of ${linePack.unitCount})`;
      const message = `Product ${productId} has no pack ${packId} with unitCount ${linePack.unitCount}.`;
      context.enforceRules([
        createViolation('inactiveRecord', message, {recordId: productId, name, packId: linePack.id}),
      ]);
      productsById.set(productId, {...product, packs: [linePack, ...product.packs.filter(({id}) => id !== packId)]});
    }
  }
  return productsById;
}
