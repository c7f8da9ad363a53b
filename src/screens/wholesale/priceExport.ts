import {IMPORT_HEADERS} from '@cratewell/domain';

import {prices} from '../../constants/strings/wholesale';
import type {PriceRow} from '../../database/priceLists';
import type {ExportColumn} from '../../documents/tableExport';

/** The importer reads these headers, so an exported file imports back. It holds no costs, so it can go to a customer. */
export const PRICE_EXPORT_COLUMNS: readonly ExportColumn<PriceRow>[] = [
  {header: IMPORT_HEADERS.prices.sku, type: 'text', getValue: row => row.product.sku},
  {header: prices.product, type: 'text', getValue: row => row.product.name},
  {header: IMPORT_HEADERS.prices.pack, type: 'text', getValue: row => row.pack?.name ?? null},
  {header: IMPORT_HEADERS.prices.unitCount, type: 'number', getValue: row => row.pack?.unitCount ?? null},
  {header: IMPORT_HEADERS.prices.minQty, type: 'number', getValue: row => row.minQty},
  {header: IMPORT_HEADERS.prices.unitPrice, type: 'money', getValue: row => row.unitPrice},
];
