import {calculateAccountAgeing, type Customer} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../components/AddButton';
import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {ChoiceChips} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import type {RowSummary} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SearchField} from '../../components/SearchField';
import type {TableColumn} from '../../components/Table';
import {accounts} from '../../constants/strings/accounts';
import {common} from '../../constants/strings/common';
import {customerEditor, customerList} from '../../constants/strings/customers';
import {customerStrip} from '../../constants/strings/pos';
import type {ColorName} from '../../constants/theme';
import {listOwingAccounts} from '../../database/accounts';
import type {SqlReader} from '../../database/Database';
import {searchRecords, type OffsetPage} from '../../database/search';
import type {Formatter} from '../../format/Formatter';
import {useLocalList} from '../../hooks/useLists';
import {usePriceLists} from '../../hooks/useLookups';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import {AccountTotalsBar} from '../../widgets/AccountTotalsBar';
import {getOverdueBadge} from '../../widgets/badges';
import {buildCustomerTable} from './customerExport';

const VIEW_CHOICES = [
  {value: 'all', label: common.all},
  {value: 'owing', label: customerList.owing},
  {value: 'overdue', label: accounts.overdue},
] as const;

type CustomerView = (typeof VIEW_CHOICES)[number]['value'];

/** Everyone is listed by name, and those who owe by balance. */
async function listCustomers(
  sql: SqlReader,
  {text, view, today}: {text: string; view: CustomerView; today: string},
  page: OffsetPage,
): Promise<Customer[]> {
  if (view === 'all') {
    return searchRecords(sql, 'customers', {text}, page);
  }
  const candidates = await (text === ''
    ? listOwingAccounts(sql, 'customers')
    : searchRecords(sql, 'customers', {text}, {limit: -1, offset: 0}));
  return candidates
    .filter(customer => calculateAccountAgeing(customer, today)[view === 'owing' ? 'total' : 'overdue'] > 0)
    .slice(page.offset, page.offset + page.limit);
}

function getBalanceColor(balance: number): ColorName {
  return balance < 0 ? 'success' : 'text';
}

function getSummary(customer: Customer, format: Formatter, today: string): RowSummary {
  const {overdue} = calculateAccountAgeing(customer, today);
  return {
    title: customer.name,
    details: [customer.phone ?? customer.email],
    amount: format.formatMoney(customer.balance),
    amountColor: getBalanceColor(customer.balance),
    badge: getOverdueBadge(overdue, format),
  };
}

function buildColumns(format: Formatter, today: string): TableColumn<Customer>[] {
  return [
    {header: customerStrip.name, weight: 'medium', render: customer => customer.name},
    {
      header: customerList.contact,
      width: 200,
      color: 'textSecondary',
      render: customer => customer.phone ?? customer.email ?? common.emptyValue,
    },
    {
      header: '',
      width: 88,
      render: ({balance, creditLimit}) =>
        balance > creditLimit && <Badge tone="warning" label={customerList.overLimit} />,
    },
    {
      header: customerEditor.creditLimit,
      width: 104,
      isNumeric: true,
      color: 'textSecondary',
      render: ({creditLimit}) => (creditLimit > 0 ? format.formatMoney(creditLimit) : customerStrip.noCredit),
    },
    {
      header: accounts.overdue,
      width: 104,
      isNumeric: true,
      render(customer) {
        const {overdue} = calculateAccountAgeing(customer, today);
        return overdue > 0 ? <AppText color="error">{format.formatMoney(overdue)}</AppText> : common.emptyValue;
      },
    },
    {
      header: accounts.balance,
      width: 112,
      isNumeric: true,
      render: ({balance}) => (
        <AppText weight="bold" color={getBalanceColor(balance)}>
          {format.formatMoney(balance)}
        </AppText>
      ),
    },
  ];
}

export function CustomersScreen(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const canImport = useAccess()('editProducts');
  const priceLists = usePriceLists();
  const [text, setText] = useState('');
  const [view, setView] = useState<CustomerView>('all');
  const today = format.getToday();
  const filter = {text: text.trim(), view, today};
  const list = useLocalList(['customerList', filter], ['customers'], (sql, page) => listCustomers(sql, filter, page));
  const isFiltered = filter.text !== '' || view !== 'all';

  const addCustomer = {label: customerStrip.add, onPress: () => navigation.navigate('CustomerEditor', {})};
  const importCustomers = {
    label: customerList.import,
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('Import', {type: 'customers'}),
  } as const;
  return (
    <Screen
      footer={
        !isFiltered && (
          <AccountTotalsBar collection="customers" label={accounts.totalOwed} describeCount={customerList.count} />
        )
      }>
      <FilterStrip
        search={<SearchField placeholder={customerStrip.searchPlaceholder} value={text} onChange={setText} />}
        filters={<ChoiceChips<CustomerView> choices={VIEW_CHOICES} value={view} onChange={setView} />}
        actions={
          <>
            <ExportMenu
              list={list}
              table={buildCustomerTable(priceLists, today)}
              items={[canImport && importCustomers]}
            />
            <AddButton {...addCustomer} />
          </>
        }
      />
      <DataList
        list={list}
        columns={buildColumns(format, today)}
        getKey={customer => customer.id}
        getSummary={customer => getSummary(customer, format, today)}
        onPress={customer => navigation.navigate('CustomerDetail', {customerId: customer.id})}
        isFiltered={isFiltered}
        empty={{
          icon: 'account-group-outline',
          title: customerList.emptyTitle,
          message: customerList.emptyMessage,
          actions: canImport ? [addCustomer, importCustomers] : [addCustomer],
        }}
      />
    </Screen>
  );
}
