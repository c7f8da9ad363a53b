import {type Ageing, AGEING_BUCKETS, type AgeingBucket, calculateAccountAgeing, matchesSearch} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../components/AppText';
import {Card} from '../components/Card';
import {ChoiceChips} from '../components/Chip';
import {DataList} from '../components/DataList';
import type {EmptyStateProps} from '../components/EmptyState';
import {ExportMenu} from '../components/ExportMenu';
import {FilterStrip} from '../components/FilterStrip';
import {SearchField} from '../components/SearchField';
import {Sheet} from '../components/Sheet';
import {TableRow, type TableColumn} from '../components/Table';
import {getMinTableWidth} from '../components/tableLayout';
import {TotalsBar} from '../components/TotalsBar';
import {accounts, ageingBucketNames} from '../constants/strings/accounts';
import {common} from '../constants/strings/common';
import {colors, spacing} from '../constants/theme';
import {listOwingAccounts, type AccountCollection} from '../database/accounts';
import type {ExportColumn} from '../documents/tableExport';
import type {Formatter} from '../format/Formatter';
import {useIsWide} from '../hooks/useWindowSize';
import {toListState} from '../hooks/useLists';
import {useLocalQuery} from '../hooks/useQueries';
import {useFormat} from '../hooks/useSessionState';
import {AgeingRows} from './AccountCards';
import {getOverdueBadge} from './badges';

interface AgeingRow extends Ageing {
  id: string;
  name: string;
}

const FILTER_CHOICES = [
  {value: false, label: common.all},
  {value: true, label: accounts.overdue},
];

function sumRows(rows: readonly AgeingRow[]): AgeingRow {
  const fields = [...AGEING_BUCKETS, 'overdue', 'total'] as const;
  const sums = Object.fromEntries(fields.map(field => [field, sumBy(rows, row => row[field])]));
  return {...(sums as Record<keyof Ageing, number>), id: '', name: common.total};
}

function buildColumns(nameHeader: string, format: Formatter): TableColumn<AgeingRow>[] {
  const buildBucketColumn = (bucket: AgeingBucket): TableColumn<AgeingRow> => ({
    header: ageingBucketNames[bucket],
    width: 108,
    isNumeric: true,
    render: row =>
      row[bucket] === 0 ? (
        common.emptyValue
      ) : (
        <AppText color={bucket === 'notDue' ? 'text' : 'error'}>{format.formatMoney(row[bucket])}</AppText>
      ),
  });
  return [
    {header: nameHeader, weight: 'medium', render: row => row.name},
    ...AGEING_BUCKETS.map(buildBucketColumn),
    {header: common.total, width: 116, isNumeric: true, weight: 'bold', render: row => format.formatMoney(row.total)},
  ];
}

function buildExportColumns(nameHeader: string): ExportColumn<AgeingRow>[] {
  return [
    {header: nameHeader, type: 'text', getValue: row => row.name},
    ...AGEING_BUCKETS.map((bucket): ExportColumn<AgeingRow> => ({
      header: ageingBucketNames[bucket],
      type: 'money',
      getValue: row => row[bucket],
    })),
    {header: common.total, type: 'money', getValue: row => row.total},
  ];
}

interface AgeingSheetProps {
  collection: AccountCollection;
  title: string;
  /** "Customer" or "Supplier". */
  nameHeader: string;
  empty: EmptyStateProps;
  onPress(accountId: string): void;
}

/** Every account that owes or is owed money, by age, from the cache. */
export function AgeingSheet({collection, title, nameHeader, empty, onPress}: AgeingSheetProps): ReactElement {
  const format = useFormat();
  const {width, fontScale} = useWindowDimensions();
  const [text, setText] = useState('');
  const [isOverdueOnly, setIsOverdueOnly] = useState(false);
  const today = format.getToday();
  const query = useLocalQuery(['ageing', collection, today], [collection], async sql =>
    (await listOwingAccounts(sql, collection)).map((account): AgeingRow => ({
      id: account.id,
      name: account.name,
      ...calculateAccountAgeing(account, today),
    })),
  );
  const rows = useMemo(
    () =>
      query.data?.filter(
        row => (!isOverdueOnly || row.overdue > 0) && (text === '' || matchesSearch(text, [row.name])),
      ),
    [query.data, text, isOverdueOnly],
  );
  const list = toListState(rows, query);
  const totals = sumRows(list.items);
  const columns = buildColumns(nameHeader, format);
  const isTable = useIsWide() && getMinTableWidth(columns, fontScale) <= width;
  const hasRows = list.items.length > 0;

  const totalsCard = (
    <View style={styles.totalsCard}>
      <Card title={accounts.ageingTitle}>
        <AgeingRows ageing={totals} />
      </Card>
    </View>
  );
  return (
    <Sheet
      title={title}
      footer={
        hasRows && (
          <TotalsBar
            summary={accounts.accountCount(list.items.length)}
            label={accounts.totalOwed}
            amount={format.formatMoney(totals.total)}
          />
        )
      }>
      <FilterStrip
        search={<SearchField placeholder={accounts.searchByName} value={text} onChange={setText} />}
        filters={<ChoiceChips choices={FILTER_CHOICES} value={isOverdueOnly} onChange={setIsOverdueOnly} />}
        actions={<ExportMenu list={list} table={{title, columns: buildExportColumns(nameHeader)}} />}
      />
      <DataList
        list={list}
        columns={isTable ? columns : undefined}
        header={hasRows && !isTable ? totalsCard : null}
        getKey={row => row.id}
        getSummary={row => ({
          title: row.name,
          details: [ageingBucketNames[AGEING_BUCKETS.filter(bucket => row[bucket] > 0).pop() ?? 'notDue']],
          amount: format.formatMoney(row.total),
          badge: getOverdueBadge(row.overdue, format),
        })}
        onPress={row => onPress(row.id)}
        isFiltered={text !== '' || isOverdueOnly}
        empty={empty}
      />
      {hasRows && isTable && (
        <View style={styles.totalsRow}>
          <TableRow columns={columns} item={totals} />
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  totalsRow: {borderTopWidth: 2, borderColor: colors.primaryRule},
  totalsCard: {padding: spacing.gutter},
});
