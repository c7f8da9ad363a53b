import type {FieldValue} from '@cratewell/domain';
import {useNavigation, useRoute, type RouteProp} from '@react-navigation/native';
import {isEqual, sumBy} from 'es-toolkit';
import {useEffect, useState, type ReactElement} from 'react';

import {AddButton} from '../../components/AddButton';
import {Badge} from '../../components/Badge';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {TableColumn} from '../../components/Table';
import {TotalsBar} from '../../components/TotalsBar';
import {common} from '../../constants/strings/common';
import {invoiceText} from '../../constants/strings/pos';
import {salesKindNames, salesList, salesViewNames} from '../../constants/strings/sales';
import {formatSubtitle, type ExportColumn} from '../../documents/tableExport';
import type {Formatter} from '../../format/Formatter';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {usePagedList} from '../../hooks/useLists';
import {getServerTopics, useRecord} from '../../hooks/useQueries';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import type {TabRoutes} from '../../navigation/routes';
import {SearchLimitNotice} from '../../widgets/SearchLimitNotice';
import {SalesFilters} from './SalesFilters';
import {MAX_SEARCHED_CUSTOMERS, readSalesPage, type SalesFilter, type SalesView} from './salesPages';
import {toSalesRow, type SalesRow} from './salesRows';

const NO_FILTER: SalesFilter = {view: 'all', text: '', customerId: null, range: null};

const EXPORT_COLUMNS: readonly ExportColumn<SalesRow>[] = [
  {header: invoiceText.date, type: 'date', getValue: row => row.date},
  {header: salesList.number, type: 'text', getValue: row => row.number},
  {header: salesList.type, type: 'text', isSpreadsheetOnly: true, getValue: row => salesKindNames[row.kind]},
  {header: salesList.customer, type: 'text', getValue: row => row.customerName},
  {header: salesList.status, type: 'text', getValue: row => row.badge.label},
  {header: invoiceText.dueDate, type: 'date', getValue: row => row.dueDate},
  {header: common.subtotal, type: 'money', isSpreadsheetOnly: true, getValue: row => row.subtotal},
  {header: common.tax, type: 'money', isSpreadsheetOnly: true, getValue: row => row.taxTotal},
  {header: common.total, type: 'money', getValue: row => row.total},
  {header: salesList.outstanding, type: 'money', getValue: row => row.outstandingAmount},
];

function buildColumns(format: Formatter): TableColumn<SalesRow>[] {
  return [
    {header: invoiceText.date, width: 96, color: 'textSecondary', render: row => format.formatRelativeDate(row.date)},
    {header: salesList.number, width: 120, color: 'textSecondary', render: row => row.number},
    {header: salesList.customer, weight: 'medium', render: row => row.customerName},
    {header: salesList.status, width: 116, render: row => <Badge {...row.badge} />},
    {
      header: invoiceText.dueDate,
      width: 96,
      color: 'textSecondary',
      render: row => (row.dueDate && row.outstandingAmount > 0 ? format.formatDate(row.dueDate) : common.emptyValue),
    },
    {
      header: salesList.outstanding,
      width: 104,
      isNumeric: true,
      render: row => (row.outstandingAmount > 0 ? format.formatMoney(row.outstandingAmount) : common.emptyValue),
    },
    {header: common.total, width: 104, isNumeric: true, weight: 'bold', render: row => format.formatMoney(row.total)},
  ];
}

function SalesTotals({rows, view}: {rows: readonly SalesRow[]; view: SalesView}): ReactElement {
  const format = useFormat();
  const sumsOutstanding = view === 'unpaid' || view === 'overdue' || view === 'partPaid';
  return (
    <TotalsBar
      summary={salesList.shownCount(rows.length)}
      label={sumsOutstanding ? salesList.outstanding : common.total}
      amount={format.formatMoney(sumBy(rows, row => (sumsOutstanding ? row.outstandingAmount : row.total)))}
    />
  );
}

export function SalesScreen(): ReactElement {
  const navigation = useNavigation();
  const {params} = useRoute<RouteProp<TabRoutes, 'Sales'>>();
  const format = useFormat();
  const canWriteOrders = useAccess()('manageSalesOrders');
  const [filter, setFilter] = useState(NO_FILTER);
  const changeFilter = (changes: Partial<SalesFilter>): void => setFilter(current => ({...current, ...changes}));

  useEffect(() => {
    if (params?.invoiceRange) {
      setFilter({...NO_FILTER, view: 'invoices', range: params.invoiceRange});
    }
  }, [params]);

  const today = format.getToday();
  const appliedFilter = {...filter, text: useDebouncedValue(filter.text.trim())};
  const list = usePagedList<SalesRow, FieldValue[]>(
    ['salesList', appliedFilter, today],
    getServerTopics('salesDocs', 'creditNotes'),
    async (session, after, limit) => {
      const page = await readSalesPage(session, appliedFilter, today, after, limit);
      return {...page, items: page.items.map(record => toSalesRow(record, today))};
    },
  );

  const newOrder = {label: salesList.newOrder, onPress: () => navigation.navigate('SalesOrderEditor', {})};
  const openPos = {label: salesList.openPos, onPress: () => navigation.navigate('Tabs', {screen: 'POS'})};
  // Orders and invoices do not add up to anything, so a list that mixes them has no total.
  const hasTotal = filter.view !== 'all' && appliedFilter.text === '' && list.items.length > 0;
  const {data: customer} = useRecord('customers', filter.customerId);
  const dates = filter.range ? format.formatDateRange(filter.range) : format.formatFullDate(today);
  const subtitle = formatSubtitle(
    [dates, filter.view !== 'all' && salesViewNames[filter.view], customer?.name],
    appliedFilter.text,
  );
  return (
    <Screen footer={hasTotal && <SalesTotals rows={list.items} view={filter.view} />}>
      <FilterStrip
        hasFilterLine
        search={
          <SearchField
            placeholder={salesList.searchPlaceholder}
            value={filter.text}
            onChange={text => changeFilter({text})}
          />
        }
        filters={<SalesFilters filter={filter} onChange={changeFilter} />}
        actions={
          <>
            <ExportMenu list={list} table={{title: salesList.title, subtitle, columns: EXPORT_COLUMNS}} />
            {canWriteOrders && <AddButton {...newOrder} />}
          </>
        }
      />
      {appliedFilter.text !== '' && filter.customerId === null && (
        <SearchLimitNotice
          collection="customers"
          text={appliedFilter.text}
          limit={MAX_SEARCHED_CUSTOMERS}
          formatMessage={salesList.tooManyCustomers}
        />
      )}
      <DataList
        list={list}
        columns={buildColumns(format)}
        getKey={row => row.id}
        getSummary={row => ({
          title: row.customerName,
          details: [format.formatRelativeDate(row.date), row.number],
          amount: format.formatMoney(row.total),
          badge: row.badge,
        })}
        onPress={({id, kind}) =>
          kind === 'creditNote'
            ? navigation.navigate('CreditNoteDetail', {creditNoteId: id})
            : navigation.navigate('SalesDocDetail', {salesDocId: id})
        }
        isFiltered={!isEqual(appliedFilter, NO_FILTER)}
        empty={{
          icon: 'receipt-text-outline',
          title: salesList.emptyTitle,
          message: salesList.emptyMessage,
          actions: canWriteOrders ? [newOrder, openPos] : [openPos],
        }}
      />
    </Screen>
  );
}
