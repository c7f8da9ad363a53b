import {QUERIES} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {DataList} from '../../../components/DataList';
import {Dialog} from '../../../components/Dialog';
import {common, formatCount} from '../../../constants/strings/common';
import {receiving} from '../../../constants/strings/purchasing';
import {describeLine} from '../../../format/lines';
import {useRemoteList} from '../../../hooks/useLists';
import {useMemberName} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';

/** Who received what of an order, and when. */
export function ReceiptsDialog({purchaseOrderId, onClose}: {purchaseOrderId: string; onClose(): void}): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const list = useRemoteList(QUERIES.goodsReceipts({where: {purchaseOrderId}}));
  return (
    <Dialog hasList title={receiving.receipts} onClose={onClose}>
      <DataList
        list={list}
        getKey={receipt => receipt.id}
        getSummary={({lines, occurredAt, createdBy, flags, changeSeq}) => ({
          title: `${format.formatDateTime(occurredAt)}, ${getMemberName(createdBy)}`,
          details: [formatCount(lines.length, 'line'), ...lines.map(line => describeLine(line, format))],
          badge:
            changeSeq === 0
              ? {label: common.waitingToSync, tone: 'warning'}
              : flags.length > 0
                ? {label: receiving.flagged, tone: 'error'}
                : null,
        })}
        empty={{icon: 'truck-outline', title: receiving.noReceipts}}
      />
    </Dialog>
  );
}
