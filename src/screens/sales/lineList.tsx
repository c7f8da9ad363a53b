import type {SalesLine} from '@cratewell/domain';

import {AppText} from '../../components/AppText';
import type {DataListProps} from '../../components/DataList';
import {MetaText} from '../../components/MetaText';
import {cartText, invoiceText} from '../../constants/strings/pos';
import {salesDetail} from '../../constants/strings/sales';
import type {Formatter} from '../../format/Formatter';
import {describeLineUnit} from '../../format/lines';
import {toListState} from '../../hooks/useLists';

type NotedLine = SalesLine & {note: string | false};

/** Returns the `listProps` that show a document's priced lines. */
export function buildLineList(lines: readonly NotedLine[], format: Formatter): DataListProps<NotedLine> {
  const describeDiscount = ({discount}: SalesLine): string | false =>
    discount > 0 && cartText.amountOff(format.formatMoney(discount));
  return {
    list: toListState(lines),
    getKey: (_, index) => String(index),
    getSummary: line => ({
      title: line.name,
      details: [
        salesDetail.quantityAtPrice(format.formatQty(line.qty), format.formatMoney(line.unitPrice)),
        line.packId && describeLineUnit(line, format),
        describeDiscount(line),
        line.note,
      ],
      amount: format.formatMoney(line.lineTotal),
    }),
    columns: [
      {
        header: invoiceText.item,
        render: line => (
          <>
            <AppText weight="medium" numberOfLines={2}>
              {line.name}
            </AppText>
            <MetaText parts={[line.sku, describeLineUnit(line, format), describeDiscount(line), line.note]} />
          </>
        ),
      },
      {header: invoiceText.quantity, width: 64, isNumeric: true, render: line => format.formatQty(line.qty)},
      {header: invoiceText.price, width: 88, isNumeric: true, render: line => format.formatMoney(line.unitPrice)},
      {
        header: invoiceText.taxRate,
        width: 52,
        isNumeric: true,
        color: 'textSecondary',
        render: line => format.formatPercent(line.taxRateBp),
      },
      {
        header: invoiceText.amount,
        width: 104,
        isNumeric: true,
        weight: 'bold',
        render: line => format.formatMoney(line.lineTotal),
      },
    ],
    empty: {icon: 'book-open-outline', title: salesDetail.noLinesTitle, message: salesDetail.noLinesMessage},
  };
}
