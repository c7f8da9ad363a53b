import {matchesSearch, resolvePeriod, type Period, type ReportRows, type ReportType} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';

import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import type {RowSummary} from '../../../components/ListRow';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {TotalsBar} from '../../../components/TotalsBar';
import {reports} from '../../../constants/strings/reports';
import {formatSubtitle} from '../../../documents/tableExport';
import {toListState} from '../../../hooks/useLists';
import {useFormat} from '../../../hooks/useSessionState';
import {useIsTablet} from '../../../hooks/useWindowSize';
import type {SheetScreenProps} from '../../../navigation/routes';
import {PeriodChips} from '../PeriodChips';
import {StaleFiguresNotice} from '../StaleFiguresNotice';
import {useReport} from '../useFigures';
import {buildShareColumns, formatShare, toTableColumns} from './reportColumns';
import {REPORT_DEFINITIONS, type ReportDefinition} from './reportDefinitions';

type Row = ReportRows[ReportType];

const TYPES_WITHOUT_DETAILS: readonly ReportType[] = ['taxByRate', 'paymentsByMethod'];

export function ReportSheet({route, navigation}: SheetScreenProps<'Report'>): ReactElement {
  const {type} = route.params;
  const format = useFormat();
  const [period, setPeriod] = useState<Period>(route.params.period ?? 'last30Days');
  // The chip of a custom range is the last, so a phone would open with the selection out of view.
  const isPeriodCollapsed = !useIsTablet() && typeof route.params.period === 'object';
  const [text, setText] = useState('');
  const query = useReport(type, period);
  const {columns, getSummary, getSearchTexts, describeCount, totalLabel, getAmount, showsShare, emptyTitle} =
    REPORT_DEFINITIONS[type] as ReportDefinition<Row>;
  const report = query.data?.response;
  const rows = useMemo(
    (): Row[] | undefined =>
      text && getSearchTexts ? report?.rows.filter(row => matchesSearch(text, getSearchTexts(row))) : report?.rows,
    [report, text, getSearchTexts],
  );
  // With rows on screen, `StaleFiguresNotice` reports a failed refresh.
  const list = toListState(rows, {error: rows ? null : query.error, refetch: query.refetch});
  const range = report?.range ?? resolvePeriod(period, format.getToday());
  const {title} = reports.items[type];
  const subtitle = formatSubtitle([format.formatDateRange(range)], text);

  const total = sumBy(rows ?? [], getAmount);
  const getShare = showsShare && total > 0 ? (row: Row) => getAmount(row) / total : null;

  function getRowSummary(row: Row): RowSummary {
    const summary = getSummary(row, format);
    return getShare
      ? {...summary, details: [...(summary.details ?? []), reports.shareOfTotal(formatShare(getShare(row), format))]}
      : summary;
  }

  function openRow(row: Row): void {
    if ('productId' in row) {
      navigation.navigate('ProductDetail', {productId: row.productId});
    } else if ('category' in row) {
      navigation.navigate('Expenses', {range, category: row.category});
    } else if ('customerId' in row && row.customerId !== null) {
      navigation.navigate('CustomerDetail', {customerId: row.customerId});
    } else {
      navigation.popTo('Tabs', {screen: 'Sales', params: {invoiceRange: range}});
    }
  }

  return (
    <Sheet
      title={title}
      actions={rows && <ExportMenu variant="header" list={list} table={{title, subtitle, columns}} />}
      footer={
        rows && <TotalsBar summary={describeCount(rows.length)} label={totalLabel} amount={format.formatMoney(total)} />
      }>
      <FilterStrip
        search={getSearchTexts && <SearchField placeholder={reports.search} value={text} onChange={setText} />}
        filters={<PeriodChips isCollapsed={isPeriodCollapsed} period={period} onChange={setPeriod} />}
      />
      <StaleFiguresNotice query={query} />
      <DataList
        list={list}
        getKey={(_, index) => String(index)}
        getSummary={getRowSummary}
        columns={[...toTableColumns(columns, format), ...(getShare ? buildShareColumns(getShare, format) : [])]}
        onPress={TYPES_WITHOUT_DETAILS.includes(type) ? undefined : openRow}
        isFiltered={text !== ''}
        empty={{icon: 'chart-box-outline', title: emptyTitle, message: reports.emptyMessage}}
      />
    </Sheet>
  );
}
