import {normalizeBarcode, normalizeSku, RefusalError, type Product, type RecordKey} from '@cratewell/domain';

import {getKeyOwnerId, getUniqueKey, setKeyOwnerId} from '../../posting/uniqueKeys';
import type {UnitOfWork} from '../../runner/UnitOfWork';

interface ProductCodes {
  sku: string;
  barcode?: string | null;
  packs?: readonly {barcode: string | null}[] | null;
}

interface ProductKey extends RecordKey {
  reason: 'duplicateSku' | 'duplicateBarcode';
  code: string;
}

export function listProductKeys({sku, barcode, packs}: ProductCodes): ProductKey[] {
  const barcodes = [barcode, ...(packs ?? []).map(pack => pack.barcode)].filter(code => typeof code === 'string');
  return [
    {...getUniqueKey('sku', normalizeSku(sku)), reason: 'duplicateSku', code: sku},
    ...barcodes.map((code): ProductKey => ({
      ...getUniqueKey('barcode', normalizeBarcode(code)),
      reason: 'duplicateBarcode',
      code,
    })),
  ];
}

/** Claims the SKU and barcodes of a saved product, and releases those that it no longer uses. */
export async function claimProductKeys(
  unit: UnitOfWork,
  product: Product,
  previous: Product | undefined,
): Promise<void> {
  const keys = listProductKeys(product);
  const previousKeys = previous ? listProductKeys(previous) : [];
  await unit.load([...keys, ...previousKeys]);

  const claimedKeyIds = new Set<string>();
  for (const key of keys) {
    const ownerId = getKeyOwnerId(unit, key) ?? product.id;
    if (ownerId !== product.id || claimedKeyIds.has(key.id)) {
      const {name} = await unit.get('products', ownerId);
      const values = {recordId: ownerId, name, ...(key.reason === 'duplicateBarcode' && {barcode: key.code})};
      throw new RefusalError(key.reason, `Code ${JSON.stringify(key.code)} is used by product ${ownerId}.`, values);
    }
    claimedKeyIds.add(key.id);
    setKeyOwnerId(unit, key, product.id);
  }
  for (const key of previousKeys.filter(({id}) => !claimedKeyIds.has(id))) {
    setKeyOwnerId(unit, key, null);
  }
}
