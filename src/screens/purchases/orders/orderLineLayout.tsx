import type {PurchaseLine, PurchaseOrder} from '@cratewell/domain';

import {AppText} from '../../../components/AppText';
import type {BadgeProps} from '../../../components/Badge';
import type {DataListProps} from '../../../components/DataList';
import {MetaText} from '../../../components/MetaText';
import type {TableColumn} from '../../../components/Table';
import {purchases} from '../../../constants/strings/purchasing';
import type {Formatter} from '../../../format/Formatter';
import {describeLineUnit} from '../../../format/lines';
import {getLineBadge} from '../badges';
import {StatusText} from './StatusText';

/** Returns how an order's detail sheet shows its lines. */
export function getOrderLineLayout(
  order: PurchaseOrder,
  format: Formatter,
): Pick<DataListProps<PurchaseLine>, 'getKey' | 'getSummary' | 'columns'> {
  const hasReceipt = order.lines.some(line => line.qtyReceived > 0);
  const getBadge = (line: PurchaseLine): BadgeProps | null =>
    hasReceipt ? getLineBadge(line, order.closedAt === null, format) : null;
  const receivedColumn: TableColumn<PurchaseLine> = {
    header: purchases.received,
    width: 64,
    isNumeric: true,
    render: line => format.formatQty(line.qtyReceived),
  };
  return {
    getKey: (_, index) => String(index),
    getSummary: line => ({
      title: line.name,
      details: [
        `${format.formatQty(line.qtyOrdered)} × ${format.formatMoney(line.unitCost)}`,
        describeLineUnit(line, format),
      ],
      amount: format.formatMoney(line.lineTotal),
      badge: getBadge(line),
    }),
    columns: [
      {
        header: purchases.product,
        render: line => {
          const badge = getBadge(line);
          const progress = badge && <StatusText {...badge} />;
          return (
            <>
              <AppText weight="medium" numberOfLines={2}>
                {line.name}
              </AppText>
              <MetaText numberOfLines={2} parts={[line.sku, describeLineUnit(line, format), progress]} />
            </>
          );
        },
      },
      {header: purchases.ordered, width: 64, isNumeric: true, render: line => format.formatQty(line.qtyOrdered)},
      ...(hasReceipt ? [receivedColumn] : []),
      {header: purchases.unitCost, width: 80, isNumeric: true, render: line => format.formatMoney(line.unitCost)},
      {
        header: purchases.amount,
        width: 124,
        isNumeric: true,
        weight: 'bold',
        render: line => format.formatMoney(line.lineTotal),
      },
    ],
  };
}
