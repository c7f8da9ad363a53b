import {getRemainingQty, matchesSearch, type ExpectedDelivery} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {Badge, type BadgeProps} from '../../../components/Badge';
import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import {TotalsBar} from '../../../components/TotalsBar';
import {common} from '../../../constants/strings/common';
import {orderList, purchases, receiving} from '../../../constants/strings/purchasing';
import {listOpenDeliveries, listReceiptDraftOrderIds} from '../../../database/deliveries';
import type {ExportTable} from '../../../documents/tableExport';
import {toListState} from '../../../hooks/useLists';
import {useWarehouseName} from '../../../hooks/useLookups';
import {useLocalQuery} from '../../../hooks/useQueries';
import {useFormat, useMember, useWarehouseId} from '../../../hooks/useSessionState';
import {getArrivalBadge, getOrderBadge} from '../badges';

function countOpenLines({lines}: ExpectedDelivery): number {
  return lines.filter(line => getRemainingQty(line) > 0).length;
}

const EXPORT_TABLE: ExportTable<ExpectedDelivery> = {
  title: receiving.listTitle,
  columns: [
    {header: purchases.number, type: 'text', getValue: delivery => delivery.number},
    {header: purchases.supplier, type: 'text', getValue: delivery => delivery.supplierName},
    {header: purchases.expected, type: 'date', getValue: delivery => delivery.expectedDate},
    {header: receiving.linesToCome, type: 'number', getValue: countOpenLines},
  ],
};

/** What the member's warehouse expects, from the cache. It shows no cost. */
export function DeliveryList(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const {userId} = useMember();
  const warehouseId = useWarehouseId();
  const warehouseName = useWarehouseName()(warehouseId);
  const [text, setText] = useState('');
  const query = useLocalQuery(['openDeliveries', warehouseId], ['expectedDeliveries'], sql =>
    listOpenDeliveries(sql, warehouseId),
  );
  const {data: startedOrderIds} = useLocalQuery(['receiptDraftOrderIds', userId], ['settings'], sql =>
    listReceiptDraftOrderIds(sql, userId),
  );
  const list = toListState(
    query.data?.filter(
      ({supplierName, number}) => number.includes(text.trim()) || matchesSearch(text, [supplierName, number]),
    ),
    query,
  );

  function getBadge({id, expectedDate, lines}: ExpectedDelivery): BadgeProps | null {
    if (startedOrderIds?.includes(id)) {
      return {label: receiving.started, tone: 'warning'};
    }
    return lines.some(line => line.qtyReceived > 0)
      ? getOrderBadge({status: 'partReceived'})
      : getArrivalBadge(expectedDate, format.getToday());
  }

  return (
    <Screen
      footer={
        list.items.length > 0 && (
          <TotalsBar summary={receiving.deliveryCount(list.items.length)} label={warehouseName} />
        )
      }>
      <FilterStrip
        search={<SearchField placeholder={orderList.searchPlaceholder} value={text} onChange={setText} />}
        actions={<ExportMenu list={list} table={EXPORT_TABLE} />}
      />
      <DataList
        list={list}
        isFiltered={text !== ''}
        getKey={delivery => delivery.id}
        getSummary={delivery => ({
          title: delivery.supplierName,
          details: [
            delivery.number,
            receiving.lineCountToCome(countOpenLines(delivery)),
            delivery.expectedDate && purchases.expectedOn(format.formatDate(delivery.expectedDate)),
          ],
          badge: getBadge(delivery),
        })}
        columns={[
          {header: purchases.number, width: 120, color: 'textSecondary', render: delivery => delivery.number},
          {header: purchases.supplier, weight: 'medium', render: delivery => delivery.supplierName},
          {
            header: purchases.expected,
            width: 120,
            render: ({expectedDate}) => (expectedDate ? format.formatDate(expectedDate) : common.emptyValue),
          },
          {
            header: '',
            width: 140,
            render: delivery => {
              const badge = getBadge(delivery);
              return badge && <Badge {...badge} />;
            },
          },
          {
            header: receiving.linesToCome,
            width: 120,
            isNumeric: true,
            weight: 'bold',
            render: delivery => format.formatQty(countOpenLines(delivery)),
          },
        ]}
        onPress={delivery => navigation.navigate('Delivery', {purchaseOrderId: delivery.id})}
        empty={{icon: 'truck-outline', title: receiving.emptyTitle, message: receiving.emptyMessage}}
      />
    </Screen>
  );
}
