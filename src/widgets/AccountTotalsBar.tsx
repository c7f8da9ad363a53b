import {sumBy} from 'es-toolkit';
import type {ReactElement} from 'react';

import {TotalsBar} from '../components/TotalsBar';
import {listOwingAccounts, type AccountCollection} from '../database/accounts';
import {countCachedRecords} from '../database/cache';
import {useLocalQuery} from '../hooks/useQueries';
import {useFormat} from '../hooks/useSessionState';

interface AccountTotalsBarProps {
  collection: AccountCollection;
  label: string;
  describeCount(accountCount: number): string;
}

/** Counts every customer or supplier and sums their positive balances, so it belongs under an unfiltered list. */
export function AccountTotalsBar({collection, label, describeCount}: AccountTotalsBarProps): ReactElement | null {
  const format = useFormat();
  const {data: totals} = useLocalQuery(['accountTotals', collection], [collection], async sql => ({
    accountCount: await countCachedRecords(sql, [collection]),
    owedAmount: sumBy(await listOwingAccounts(sql, collection), account => account.balance),
  }));
  return totals?.accountCount ? (
    <TotalsBar
      summary={describeCount(totals.accountCount)}
      label={label}
      amount={format.formatMoney(totals.owedAmount)}
    />
  ) : null;
}
