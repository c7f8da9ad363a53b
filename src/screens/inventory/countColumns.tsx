import type {ReactElement} from 'react';

import {Icon} from '../../components/Icon';
import type {RowSummary} from '../../components/ListRow';
import type {TableColumn} from '../../components/Table';
import {common} from '../../constants/strings/common';
import {counting, inventory, productEditor} from '../../constants/strings/inventory';
import type {CountRow} from '../../database/countDraft';
import type {ExportColumn} from '../../documents/tableExport';
import type {Formatter} from '../../format/Formatter';
import {describeInPacks} from '../../format/packs';

export const COUNT_EXPORT_COLUMNS: ExportColumn<CountRow>[] = [
  {header: inventory.sku, type: 'text', getValue: ({product}) => product.sku},
  {header: inventory.name, type: 'text', getValue: ({product}) => product.name},
  {header: counting.counted, type: 'number', getValue: ({countedQty}) => countedQty},
];

function renderRowIcon({countedQty}: CountRow): ReactElement {
  return <Icon name={countedQty === null ? 'chevron-right' : 'pencil-outline'} color="textSecondary" />;
}

export function getCountSummary(row: CountRow, format: Formatter): RowSummary {
  const {product, countedQty} = row;
  return {
    title: product.name,
    details: [product.sku, product.unit],
    amount: countedQty === null ? undefined : format.formatQty(countedQty),
    amountDetail: describeInPacks(countedQty ?? 0, product.packs, format),
    accessory: renderRowIcon(row),
  };
}

export function listCountColumns(format: Formatter): TableColumn<CountRow>[] {
  return [
    {header: inventory.sku, width: 112, color: 'textSecondary', render: ({product}) => product.sku},
    {header: inventory.name, weight: 'medium', render: ({product}) => product.name},
    {header: productEditor.unit, width: 80, render: ({product}) => product.unit},
    {
      header: counting.packs,
      width: 160,
      isNumeric: true,
      color: 'textSecondary',
      render: ({product, countedQty}) => describeInPacks(countedQty ?? 0, product.packs, format),
    },
    {
      header: counting.counted,
      width: 96,
      isNumeric: true,
      weight: 'bold',
      render: ({countedQty}) => (countedQty === null ? common.emptyValue : format.formatQty(countedQty)),
    },
    {header: '', width: 20, render: renderRowIcon},
  ];
}
