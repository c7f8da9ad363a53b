import type {PurchaseLine, PurchaseOrder} from '@cratewell/domain';

import {AppText} from '../../../components/AppText';
import {Badge, type BadgeProps} from '../../../components/Badge';
import type {DataListProps} from '../../../components/DataList';
import {MetaText} from '../../../components/MetaText';
import {purchases} from '../../../constants/strings/purchasing';
import type {Formatter} from '../../../format/Formatter';
import {describeLineUnit} from '../../../format/lines';
import {getLineBadge} from '../badges';

/** Returns how an order's detail sheet shows its lines. */
export function getOrderLineLayout(
  order: PurchaseOrder,
  format: Formatter,
): Pick<DataListProps<PurchaseLine>, 'getKey' | 'getSummary' | 'columns'> {
  const hasReceipt = order.lines.some(line => line.qtyReceived > 0);
  const getBadge = (line: PurchaseLine): BadgeProps | null =>
    hasReceipt ? getLineBadge(line, order.closedAt === null, format) : null;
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
        render: line => (
          <>
            <AppText weight="medium" numberOfLines={2}>
              {line.name}
            </AppText>
            <MetaText parts={[line.sku, describeLineUnit(line, format)]} />
          </>
        ),
      },
      {header: purchases.ordered, width: 64, isNumeric: true, render: line => format.formatQty(line.qtyOrdered)},
      {
        header: purchases.received,
        width: 104,
        isNumeric: true,
        render: line => {
          const badge = getBadge(line);
          return (
            <>
              <AppText>{format.formatQty(line.qtyReceived)}</AppText>
              {badge && <Badge {...badge} />}
            </>
          );
        },
      },
      {header: purchases.unitCost, width: 88, isNumeric: true, render: line => format.formatMoney(line.unitCost)},
      {
        header: purchases.amount,
        width: 104,
        isNumeric: true,
        weight: 'bold',
        render: line => format.formatMoney(line.lineTotal),
      },
    ],
  };
}
