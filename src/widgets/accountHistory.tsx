import {AppText} from '../components/AppText';
import {Badge, type BadgeProps} from '../components/Badge';
import type {DataListProps} from '../components/DataList';
import {MetaText} from '../components/MetaText';
import {accounts} from '../constants/strings/accounts';
import {common} from '../constants/strings/common';
import type {ColorName} from '../constants/theme';
import type {ExportColumn} from '../documents/tableExport';
import type {Formatter} from '../format/Formatter';

/** One row of a customer's or a supplier's history. `addRunningBalances` supplies `balance`. */
export interface AccountHistoryRow {
  id: string;
  date: string;
  /** Such as "Invoice" or "Payment". */
  title: string;
  /** A document number or a payment method. */
  reference: string | null;
  amount: number;
  /** Null when the cache may lack a later entry. */
  balance: number | null;
  badge?: BadgeProps | null;
}

function getAmountColor({amount}: AccountHistoryRow): ColorName {
  return amount < 0 ? 'success' : 'text';
}

/** Returns how a `DataList` or a `DetailSheet` shows an account's history. */
export function getAccountHistoryLayout(
  format: Formatter,
  balanceHeader = accounts.balance,
): Pick<DataListProps<AccountHistoryRow>, 'getKey' | 'getSummary' | 'columns'> {
  return {
    getKey: row => row.id,
    getSummary: row => ({
      title: [row.title, row.reference].filter(Boolean).join(' · '),
      details: [
        format.formatRelativeDate(row.date),
        row.balance !== null && `${balanceHeader} ${format.formatMoney(row.balance)}`,
      ],
      amount: format.formatMoney(row.amount),
      amountColor: getAmountColor(row),
      badge: row.badge,
    }),
    columns: [
      {header: accounts.date, width: 96, color: 'textSecondary', render: row => format.formatDate(row.date)},
      {
        header: accounts.entry,
        render: row => (
          <MetaText
            size="body"
            parts={[
              <AppText key="title" weight="medium">
                {row.title}
              </AppText>,
              row.reference,
            ]}
          />
        ),
      },
      {header: '', width: 132, render: row => row.badge && <Badge {...row.badge} />},
      {
        header: accounts.amount,
        width: 112,
        isNumeric: true,
        render: row => (
          <AppText weight="medium" color={getAmountColor(row)}>
            {format.formatMoney(row.amount)}
          </AppText>
        ),
      },
      {
        header: balanceHeader,
        width: 112,
        isNumeric: true,
        render: row => (row.balance === null ? common.emptyValue : format.formatMoney(row.balance)),
      },
    ],
  };
}

export const ACCOUNT_HISTORY_EXPORT_COLUMNS: readonly ExportColumn<AccountHistoryRow>[] = [
  {header: accounts.date, type: 'date', getValue: row => row.date},
  {header: accounts.entry, type: 'text', getValue: row => row.title},
  {header: accounts.reference, type: 'text', getValue: row => row.reference},
  {header: accounts.amount, type: 'money', getValue: row => row.amount},
  {header: accounts.balance, type: 'money', getValue: row => row.balance},
];
