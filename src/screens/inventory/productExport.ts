import {getAvailableQty, IMPORT_HEADERS} from '@cratewell/domain';

import {formatYesOrNo} from '../../constants/strings/common';
import {inventory} from '../../constants/strings/inventory';
import type {ProductStock} from '../../database/productStock';
import type {ExportColumn} from '../../documents/tableExport';

const HEADERS = IMPORT_HEADERS.products;

const COST_COLUMNS: ExportColumn<ProductStock>[] = [
  {header: HEADERS.openingCost, isSpreadsheetOnly: true, type: 'money', getValue: ({avgCost}) => avgCost},
  {header: inventory.stockValue, type: 'money', getValue: ({stockValue}) => stockValue},
];

/** Returns the columns of the product export. The importer reads its headers, so the file imports back unchanged. */
export function listProductExportColumns(canViewCost: boolean): ExportColumn<ProductStock>[] {
  return [
    {header: HEADERS.sku, type: 'text', getValue: ({product}) => product.sku},
    {header: HEADERS.name, type: 'text', getValue: ({product}) => product.name},
    {header: HEADERS.barcode, isSpreadsheetOnly: true, type: 'text', getValue: ({product}) => product.barcode},
    {header: HEADERS.category, isSpreadsheetOnly: true, type: 'text', getValue: ({product}) => product.category},
    {header: HEADERS.unit, isSpreadsheetOnly: true, type: 'text', getValue: ({product}) => product.unit},
    {header: HEADERS.salePrice, type: 'money', getValue: ({product}) => product.salePrice},
    {header: HEADERS.taxRateBp, isSpreadsheetOnly: true, type: 'percent', getValue: ({product}) => product.taxRateBp},
    {
      header: HEADERS.reorderLevel,
      isSpreadsheetOnly: true,
      type: 'number',
      getValue: ({product}) => product.reorderLevel,
    },
    {header: inventory.onHand, type: 'number', getValue: ({stock}) => stock.onHand},
    {header: inventory.reserved, type: 'number', getValue: ({stock}) => stock.reserved},
    {header: inventory.available, type: 'number', getValue: ({stock}) => getAvailableQty(stock)},
    {header: inventory.onOrder, type: 'number', getValue: ({stock}) => stock.onOrder},
    ...(canViewCost ? COST_COLUMNS : []),
    {
      header: HEADERS.tracksStock,
      isSpreadsheetOnly: true,
      type: 'text',
      getValue: ({product}) => formatYesOrNo(product.tracksStock),
    },
    {
      header: HEADERS.active,
      isSpreadsheetOnly: true,
      type: 'text',
      getValue: ({product}) => formatYesOrNo(product.active),
    },
  ];
}
