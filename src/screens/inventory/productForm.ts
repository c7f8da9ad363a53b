import {
  mergeFields,
  normalizeBarcode,
  PRODUCT_DEFAULTS,
  type Product,
  type RecordFields,
  type RefusalDetails,
} from '@cratewell/domain';

export interface PackValues {
  id: string;
  name: string;
  unitCount: number | null;
  salePrice: number | null;
  barcode: string | null;
}

/** A number is null while its field is empty. */
export interface ProductValues extends Omit<RecordFields<Product>, 'salePrice' | 'reorderLevel' | 'packs'> {
  salePrice: number | null;
  reorderLevel: number | null;
  avgCost: number | null;
  packs: PackValues[];
  /** Empty when editing. */
  openingStock: {warehouseId: string; qty: number | null}[];
}

export function toProductValues(product: RecordFields<Product> & {avgCost: number | null}): ProductValues {
  return {...mergeFields(PRODUCT_DEFAULTS, product, {}), avgCost: product.avgCost, openingStock: []};
}

/** Builds the `saveProduct` payload. An unchanged cost is left out, so that it cannot undo a delivery's new average. */
export function toProductRequest(
  id: string,
  {avgCost, reorderLevel, openingStock, ...values}: ProductValues,
  {version, savedValues}: {version: number; savedValues: ProductValues},
): object {
  return {
    ...values,
    id,
    version,
    reorderLevel: values.tracksStock ? (reorderLevel ?? 0) : 0,
    ...(avgCost !== savedValues.avgCost && {avgCost}),
    ...(version === 0 &&
      values.tracksStock && {openingStock: openingStock.map(line => ({...line, qty: line.qty ?? 0}))}),
  };
}

/** Returns the path of the field that a refusal is about. */
export function getRefusedProductField(details: RefusalDetails, values: ProductValues): string | undefined {
  if (details.reason === 'duplicateBarcode') {
    const refusedBarcode = normalizeBarcode(details.barcode ?? '');
    const matches = values.packs.map(pack => normalizeBarcode(pack.barcode ?? '') === refusedBarcode);
    return matches.includes(true) ? `packs.${matches.lastIndexOf(true)}.barcode` : 'barcode';
  }
  return details.reason === 'duplicateSku' ? 'sku' : undefined;
}
