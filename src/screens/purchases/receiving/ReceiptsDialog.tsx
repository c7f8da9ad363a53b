import {QUERIES, type GoodsReceipt} from '@cratewell/domain';
import type {ReactElement} from 'react';

import type {BadgeProps} from '../../../components/Badge';
import {DataList} from '../../../components/DataList';
import {Dialog} from '../../../components/Dialog';
import {receiving} from '../../../constants/strings/purchasing';
import {describeLineUnit} from '../../../format/lines';
import {mapList, useRemoteList} from '../../../hooks/useLists';
import {useMemberName} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';
import {WAITING_BADGE} from '../../../widgets/badges';

function getReceiptBadge({changeSeq, flags}: GoodsReceipt): BadgeProps | null {
  if (changeSeq === 0) {
    return WAITING_BADGE;
  }
  return flags.length > 0 ? {label: receiving.flagged, tone: 'error'} : null;
}

/** Who received what of an order, and when. */
export function ReceiptsDialog({purchaseOrderId, onClose}: {purchaseOrderId: string; onClose(): void}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const receipts = useRemoteList(QUERIES.goodsReceipts({where: {purchaseOrderId}}));
  const rows = mapList(receipts, items => items.flatMap(receipt => receipt.lines.map(line => ({receipt, line}))));
  return (
    <Dialog hasList title={receiving.receipts} onClose={onClose}>
      <DataList
        list={rows}
        getKey={({receipt, line}) => `${receipt.id}_${line.lineIndex}`}
        getSummary={({receipt, line}) => ({
          title: line.name,
          details: [
            describeLineUnit(line, format),
            format.formatDateTime(receipt.occurredAt),
            getMemberName(receipt.createdBy),
          ],
          amount: format.formatSignedQty(line.qty),
          badge: getReceiptBadge(receipt),
        })}
        empty={{icon: 'truck-outline', title: receiving.noReceipts}}
      />
    </Dialog>
  );
}
