import type {FieldValue, PurchaseOrder} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../../components/AddButton';
import {Badge} from '../../../components/Badge';
import {type Choice, ChoiceChips, toChoices} from '../../../components/Chip';
import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import type {RowSummary} from '../../../components/ListRow';
import {PickerChip} from '../../../components/PickerDialog';
import {Screen} from '../../../components/Screen';
import {SearchField} from '../../../components/SearchField';
import type {TableColumn} from '../../../components/Table';
import {TotalsBar} from '../../../components/TotalsBar';
import {common} from '../../../constants/strings/common';
import {orderList, purchaseOrderStatusNames, purchases} from '../../../constants/strings/purchasing';
import type {ExportTable} from '../../../documents/tableExport';
import type {Formatter} from '../../../format/Formatter';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import {usePagedList} from '../../../hooks/useLists';
import {useWarehouseName, useWarehouses} from '../../../hooks/useLookups';
import {getServerTopics} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import {readQueryPage} from '../../../sync/remoteReads';
import {SearchLimitNotice} from '../../../widgets/SearchLimitNotice';
import {getArrivalBadge, getOrderBadge} from '../badges';
import {
  buildOrderQuery,
  MAX_MATCHED_SUPPLIERS,
  parseOrderNumber,
  type OrderFilter,
  type StatusFilter,
} from './orderSearch';
import {StatusText} from './StatusText';

const STATUS_CHOICES: Choice<StatusFilter>[] = [
  {value: 'all', label: common.all},
  {value: 'draft', label: orderList.drafts},
  {value: 'onOrder', label: orderList.onOrder},
  {value: 'received', label: purchaseOrderStatusNames.received},
  {value: 'billed', label: purchaseOrderStatusNames.billed},
  {value: 'paid', label: purchaseOrderStatusNames.paid},
  {value: 'cancelled', label: purchaseOrderStatusNames.cancelled},
];

type GetWarehouseName = (warehouseId: string) => string;

function buildExportTable(getWarehouseName: GetWarehouseName): ExportTable<PurchaseOrder> {
  return {
    title: orderList.title,
    columns: [
      {header: purchases.number, type: 'text', getValue: order => order.number},
      {header: purchases.date, type: 'date', getValue: order => order.date},
      {header: purchases.supplier, type: 'text', getValue: order => order.supplierName},
      {
        header: purchases.warehouse,
        type: 'text',
        isSpreadsheetOnly: true,
        getValue: order => getWarehouseName(order.warehouseId),
      },
      {header: purchases.status, type: 'text', getValue: order => purchaseOrderStatusNames[order.status]},
      {header: purchases.ordered, type: 'money', getValue: order => order.total},
      {header: purchases.received, type: 'money', getValue: order => order.receivedTotal},
      {header: purchases.billed, type: 'money', getValue: order => order.billed},
      {header: purchases.paid, type: 'money', getValue: order => order.paid},
    ],
  };
}

/** Returns the expected date for as long as goods are still to come. */
function getOpenExpectedDate({status, expectedDate}: PurchaseOrder): string | null {
  return status === 'sent' || status === 'partReceived' ? expectedDate : null;
}

function buildSummary(order: PurchaseOrder, format: Formatter): RowSummary {
  const arrival = getArrivalBadge(getOpenExpectedDate(order), format.getToday());
  return {
    title: order.supplierName,
    details: [format.formatRelativeDate(order.date), order.number, arrival && <StatusText {...arrival} />],
    amount: format.formatMoney(order.total),
    badge: getOrderBadge(order),
  };
}

function buildColumns(format: Formatter, getWarehouseName: GetWarehouseName): TableColumn<PurchaseOrder>[] {
  return [
    {header: purchases.number, width: 88, color: 'textSecondary', render: order => order.number},
    {header: purchases.date, width: 88, render: order => format.formatRelativeDate(order.date)},
    {header: purchases.supplier, weight: 'medium', render: order => order.supplierName},
    {header: purchases.warehouse, width: 120, render: order => getWarehouseName(order.warehouseId)},
    {
      header: purchases.expected,
      width: 104,
      render: order => {
        const expectedDate = getOpenExpectedDate(order);
        if (!expectedDate) {
          return common.emptyValue;
        }
        const badge = getArrivalBadge(expectedDate, format.getToday());
        return badge ? <Badge {...badge} /> : format.formatDate(expectedDate);
      },
    },
    {header: purchases.status, width: 104, render: order => <Badge {...getOrderBadge(order)} />},
    {header: common.total, width: 124, isNumeric: true, weight: 'bold', render: ({total}) => format.formatMoney(total)},
  ];
}

interface OrderListProps {
  status: StatusFilter;
  onChangeStatus(status: StatusFilter): void;
  onShowSuggestions(): void;
}

export function OrderList({status, onChangeStatus, onShowSuggestions}: OrderListProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const warehouses = useWarehouses();
  const getWarehouseName = useWarehouseName();
  const [text, setText] = useState('');
  const [warehouseId, setWarehouseId] = useState<string | null>(null);
  const filter: OrderFilter = {text: useDebouncedValue(text), status, warehouseId};
  const list = usePagedList<PurchaseOrder, FieldValue[]>(
    ['purchaseOrders', filter],
    getServerTopics('purchaseOrders'),
    async (session, after, limit) => {
      const query = await buildOrderQuery(session.database, filter);
      return query ? readQueryPage(session, query, after, limit) : {items: [], isFromCache: false, nextCursor: null};
    },
    {keepsPreviousData: true},
  );
  const newOrder = {label: orderList.newOrder, onPress: () => navigation.navigate('PurchaseOrderEditor', {})};
  const total = sumBy(list.items, order => (order.status === 'cancelled' ? 0 : order.total));

  return (
    <Screen
      footer={
        list.items.length > 0 && (
          <TotalsBar
            summary={orderList.shownCount(list.items.length)}
            label={purchases.ordered}
            amount={format.formatMoney(total)}
          />
        )
      }>
      <FilterStrip
        hasFilterLine
        search={<SearchField placeholder={orderList.searchPlaceholder} value={text} onChange={setText} />}
        filters={
          <>
            <ChoiceChips choices={STATUS_CHOICES} value={status} onChange={onChangeStatus} />
            {warehouses.length > 1 && (
              <PickerChip
                title={purchases.warehouse}
                choices={[{value: null, label: purchases.allWarehouses}, ...toChoices(warehouses)]}
                value={warehouseId}
                isSelected={warehouseId !== null}
                onChange={setWarehouseId}
              />
            )}
          </>
        }
        actions={
          <>
            <ExportMenu list={list} table={buildExportTable(getWarehouseName)} />
            <AddButton {...newOrder} />
          </>
        }
      />
      {filter.text.trim() !== '' && parseOrderNumber(filter.text) === null && (
        <SearchLimitNotice
          collection="suppliers"
          text={filter.text}
          limit={MAX_MATCHED_SUPPLIERS}
          formatMessage={orderList.tooManySuppliers}
        />
      )}
      <DataList
        list={list}
        isFiltered={filter.text !== '' || status !== 'all' || warehouseId !== null}
        getKey={order => order.id}
        getSummary={order => buildSummary(order, format)}
        columns={buildColumns(format, getWarehouseName)}
        onPress={order => navigation.navigate('PurchaseOrderDetail', {purchaseOrderId: order.id})}
        empty={{
          icon: 'truck-outline',
          title: orderList.emptyTitle,
          message: orderList.emptyMessage,
          actions: [
            {...newOrder, icon: 'plus'},
            {label: orderList.seeRunningOut, onPress: onShowSuggestions},
          ],
        }}
      />
    </Screen>
  );
}
