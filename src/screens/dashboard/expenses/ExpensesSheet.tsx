import {QUERIES, resolvePeriod, type Expense, type Period} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../../components/AddButton';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import {PickerChip} from '../../../components/PickerDialog';
import {Sheet} from '../../../components/Sheet';
import type {TableColumn} from '../../../components/Table';
import {TotalsBar} from '../../../components/TotalsBar';
import {paymentMethodNames} from '../../../constants/strings/common';
import {expenses} from '../../../constants/strings/expenses';
import {formatSubtitle, type ExportColumn} from '../../../documents/tableExport';
import type {Formatter} from '../../../format/Formatter';
import {useRemoteList} from '../../../hooks/useLists';
import {useMemberName} from '../../../hooks/useLookups';
import {useFormat} from '../../../hooks/useSessionState';
import {useIsWide} from '../../../hooks/useWindowSize';
import type {SheetScreenProps} from '../../../navigation/routes';
import {WAITING_BADGE} from '../../../widgets/badges';
import {PeriodChips} from '../PeriodChips';
import {useReport} from '../useFigures';
import {useExpenseCategories} from './useExpenseCategories';

function getBadge({status, changeSeq}: Expense): BadgeProps | null {
  if (status === 'voided') {
    return {label: expenses.voided, tone: 'neutral'};
  }
  return changeSeq === 0 ? WAITING_BADGE : null;
}

function renderBadge(expense: Expense): ReactElement | null {
  const badge = getBadge(expense);
  return badge && <Badge {...badge} />;
}

function buildTableColumns(format: Formatter): TableColumn<Expense>[] {
  return [
    {header: expenses.date, width: 110, color: 'textSecondary', render: ({date}) => format.formatRelativeDate(date)},
    {header: expenses.category, width: 170, weight: 'medium', render: ({category}) => category},
    {header: expenses.note, render: ({note}) => note ?? ''},
    {header: '', width: 120, render: renderBadge},
    {header: expenses.method, width: 110, color: 'textSecondary', render: ({method}) => paymentMethodNames[method]},
    {
      header: expenses.amount,
      width: 110,
      isNumeric: true,
      weight: 'bold',
      render: ({amount}) => format.formatMoney(amount),
    },
  ];
}

/** A voided amount has its own column, so that the sum of Amount matches the dashboard. */
function buildExportColumns(getMemberName: (userId: string) => string): ExportColumn<Expense>[] {
  return [
    {header: expenses.date, type: 'date', getValue: ({date}) => date},
    {header: expenses.category, type: 'text', getValue: ({category}) => category},
    {header: expenses.note, type: 'text', getValue: ({note}) => note},
    {header: expenses.method, type: 'text', getValue: ({method}) => paymentMethodNames[method]},
    {header: expenses.recordedBy, type: 'text', getValue: ({createdBy}) => getMemberName(createdBy)},
    {header: expenses.amount, type: 'money', getValue: ({status, amount}) => (status === 'voided' ? null : amount)},
    {header: expenses.voided, type: 'money', getValue: ({status, amount}) => (status === 'voided' ? amount : null)},
  ];
}

export function ExpensesSheet({route, navigation}: SheetScreenProps<'Expenses'>): ReactElement {
  const format = useFormat();
  const isWide = useIsWide();
  const getMemberName = useMemberName();
  const [period, setPeriod] = useState<Period>(route.params?.range ?? 'last30Days');
  const [category, setCategory] = useState(route.params?.category);
  const range = resolvePeriod(period, format.getToday());
  const list = useRemoteList(QUERIES.expenses({where: {category}, range}));
  const totals = useExpenseTotals(period, category);
  const categoryChoices = useExpenseCategories(totals?.categories);
  const addAction = {label: expenses.add, onPress: () => navigation.navigate('ExpenseEditor', {})};
  const table = {
    title: expenses.title,
    subtitle: formatSubtitle([format.formatDateRange(range), category]),
    columns: buildExportColumns(getMemberName),
  };

  return (
    <Sheet
      title={expenses.title}
      actions={<ExportMenu variant="header" list={list} table={table} />}
      footer={
        totals && (
          <TotalsBar
            summary={expenses.count(totals.expenseCount)}
            label={format.formatDateRange(range)}
            amount={format.formatMoney(totals.amount)}
          />
        )
      }>
      <FilterStrip
        filters={
          <>
            <PeriodChips isCollapsed={!isWide} period={period} onChange={setPeriod} />
            <PickerChip<string | undefined>
              title={expenses.category}
              choices={[{value: undefined, label: expenses.allCategories}, ...categoryChoices]}
              value={category}
              onChange={setCategory}
              isSelected={category !== undefined}
            />
          </>
        }
        actions={<AddButton {...addAction} />}
      />
      <DataList
        list={list}
        getKey={expense => expense.id}
        getSummary={expense => ({
          title: expense.category,
          details: [format.formatRelativeDate(expense.date), paymentMethodNames[expense.method], expense.note],
          amount: format.formatMoney(expense.amount),
          amountColor: expense.status === 'voided' ? 'textSecondary' : 'text',
          badge: getBadge(expense),
        })}
        columns={buildTableColumns(format)}
        onPress={expense => navigation.navigate('ExpenseEditor', {expenseId: expense.id})}
        isFiltered={category !== undefined}
        empty={{
          icon: 'wallet-outline',
          title: expenses.emptyTitle,
          message: expenses.emptyMessage,
          actions: [addAction],
        }}
      />
    </Sheet>
  );
}

/** Sums the whole period on the server, since the list holds only some pages. Null unless the server responded. */
function useExpenseTotals(
  period: Period,
  category: string | undefined,
): {expenseCount: number; amount: number; categories: string[]} | null {
  const {data, isError} = useReport('expensesByCategory', period);
  if (isError || data?.response.type !== 'expensesByCategory' || data.isFromCache) {
    return null;
  }
  const {rows} = data.response;
  const matchingRows = rows.filter(row => category === undefined || row.category === category);
  return {
    expenseCount: sumBy(matchingRows, row => row.expenseCount),
    amount: sumBy(matchingRows, row => row.amount),
    categories: rows.map(row => row.category),
  };
}
