import {type FieldValue, QUERIES, type StockAdjustment, type StockTransfer} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {uniqBy} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';

import {Badge} from '../../components/Badge';
import {SectionTabs} from '../../components/SectionTabs';
import {inventory, stockHistory, transferring} from '../../constants/strings/inventory';
import {listPendingRecords, queryRecords} from '../../database/records';
import {mapList, usePagedList, useRemoteList} from '../../hooks/useLists';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import {getNextCursor} from '../../sync/remoteReads';
import {WAITING_BADGE} from '../../widgets/badges';
import {type RowDefinition, toDecisions, useAdjustmentRows} from './adjustmentRows';
import {TabbedListSheet} from './TabbedListSheet';

function AdjustmentHistory({tabs}: {tabs: ReactNode}): ReactElement {
  const query = QUERIES.stockAdjustmentsByTime();
  const parts = usePagedList<StockAdjustment, FieldValue[]>(
    ['adjustmentHistory'],
    ['stockAdjustments'],
    async ({database}, after, limit) => {
      const items = await queryRecords(database, query, {limit, after: after ?? undefined});
      return {items, isFromCache: false, nextCursor: getNextCursor(query, items, limit)};
    },
  );
  return (
    <TabbedListSheet
      title={stockHistory.title}
      tabName={stockHistory.adjustments}
      tabs={tabs}
      list={mapList(parts, toDecisions)}
      rows={useAdjustmentRows()}
      empty={{icon: 'plus-minus-variant', title: stockHistory.noAdjustmentsTitle, message: stockHistory.emptyMessage}}
    />
  );
}

function TransferHistory({tabs}: {tabs: ReactNode}): ReactElement {
  const {navigate} = useNavigation();
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const list = useRemoteList(QUERIES.stockTransfersByTime());
  const {data: pendingTransfers = []} = useLocalQuery(['pendingTransfers'], ['queue'], sql =>
    listPendingRecords(sql, 'stockTransfers'),
  );
  const rows: RowDefinition<StockTransfer> = {
    rowProps: {
      getKey: ({id}) => id,
      onPress: ({id}) => navigate('TransferDetail', {transferId: id}),
      getSummary: transfer => ({
        title: transferring.route(getWarehouseName(transfer.fromWarehouseId), getWarehouseName(transfer.toWarehouseId)),
        details: [format.formatDateTime(transfer.occurredAt), getMemberName(transfer.userId), transfer.note],
        amount: transferring.lineCount(transfer.lines.length),
        badge: transfer.changeSeq === 0 ? WAITING_BADGE : null,
      }),
      columns: [
        {header: inventory.date, width: 160, render: ({occurredAt}) => format.formatDateTime(occurredAt)},
        {header: transferring.from, weight: 'medium', render: ({fromWarehouseId}) => getWarehouseName(fromWarehouseId)},
        {header: transferring.to, weight: 'medium', render: ({toWarehouseId}) => getWarehouseName(toWarehouseId)},
        {header: inventory.madeBy, render: ({userId}) => getMemberName(userId)},
        {
          header: inventory.note,
          color: 'textSecondary',
          render: ({note, changeSeq}) => (changeSeq === 0 ? <Badge {...WAITING_BADGE} /> : note),
        },
        {
          header: transferring.lines,
          width: 56,
          isNumeric: true,
          weight: 'bold',
          render: ({lines}) => format.formatQty(lines.length),
        },
      ],
    },
    exportColumns: [
      {header: inventory.date, type: 'date', getValue: ({date}) => date},
      {header: transferring.from, type: 'text', getValue: ({fromWarehouseId}) => getWarehouseName(fromWarehouseId)},
      {header: transferring.to, type: 'text', getValue: ({toWarehouseId}) => getWarehouseName(toWarehouseId)},
      {header: inventory.madeBy, type: 'text', getValue: ({userId}) => getMemberName(userId)},
      {header: inventory.note, type: 'text', getValue: ({note}) => note},
      {header: inventory.products, type: 'number', getValue: ({lines}) => lines.length},
    ],
  };
  return (
    <TabbedListSheet
      title={stockHistory.title}
      tabName={stockHistory.transfers}
      tabs={tabs}
      list={mapList(list, transfers => uniqBy([...pendingTransfers, ...transfers], ({id}) => id))}
      rows={rows}
      empty={{icon: 'swap-horizontal', title: stockHistory.noTransfersTitle, message: stockHistory.emptyMessage}}
    />
  );
}

/** Every adjustment, count and transfer, so that a clerk can see what became of theirs. */
export function StockHistorySheet(): ReactElement {
  const [showsTransfers, setShowsTransfers] = useState(false);
  const choices = [
    {value: false, label: stockHistory.adjustments},
    {value: true, label: stockHistory.transfers},
  ];
  const tabs = <SectionTabs choices={choices} value={showsTransfers} onChange={setShowsTransfers} />;
  return showsTransfers ? <TransferHistory tabs={tabs} /> : <AdjustmentHistory tabs={tabs} />;
}
