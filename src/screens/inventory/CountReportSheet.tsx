import type {UseQueryResult} from '@tanstack/react-query';
import {sumBy} from 'es-toolkit';
import {useState, type ReactElement, type ReactNode} from 'react';

import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {HeadlineAmount} from '../../components/HeadlineAmount';
import {ChoiceChips} from '../../components/Chip';
import {DetailSheet} from '../../components/DetailSheet';
import {ExportMenu} from '../../components/ExportMenu';
import {Notice} from '../../components/Notice';
import {Row} from '../../components/Stack';
import type {TableColumn} from '../../components/Table';
import {ValueRow} from '../../components/ValueRow';
import {common} from '../../constants/strings/common';
import {counting, inventory} from '../../constants/strings/inventory';
import type {ColorName} from '../../constants/theme';
import type {ExportColumn} from '../../documents/tableExport';
import {toListState} from '../../hooks/useLists';
import {useFormat} from '../../hooks/useSessionState';
import type {CountReport, VarianceLine} from '../../sync/stockCounts';

const EXPORT_COLUMNS: ExportColumn<VarianceLine>[] = [
  {header: inventory.sku, type: 'text', getValue: line => line.sku},
  {header: inventory.name, type: 'text', getValue: line => line.name},
  {header: counting.book, type: 'number', getValue: line => line.bookQty},
  {header: counting.counted, type: 'number', getValue: line => line.countedQty},
  {header: counting.variance, type: 'number', getValue: line => line.varianceQty},
];
const VALUE_COLUMN: ExportColumn<VarianceLine> = {
  header: inventory.value,
  type: 'money',
  getValue: line => line.varianceValue,
};

export function getChangeColor(change: number | null): ColorName {
  return change ? (change < 0 ? 'error' : 'success') : 'text';
}

function ValueCard({lines}: {lines: readonly VarianceLine[]}): ReactElement {
  const format = useFormat();
  const missingValue = sumBy(lines, line => Math.min(line.varianceValue ?? 0, 0));
  const foundValue = sumBy(lines, line => Math.max(line.varianceValue ?? 0, 0));
  return (
    <Card>
      <AppText size="caption" weight="medium" color="textSecondary">
        {counting.netValue}
      </AppText>
      <HeadlineAmount
        amount={format.formatMoney(missingValue + foundValue)}
        color={getChangeColor(missingValue + foundValue)}
      />
      <ValueRow label={counting.missingValue} value={format.formatMoney(missingValue)} />
      <ValueRow label={counting.foundValue} value={format.formatMoney(foundValue)} />
    </Card>
  );
}

interface CountReportSheetProps {
  title: string;
  query: Pick<UseQueryResult<CountReport>, 'data' | 'error'> & Pick<UseQueryResult, 'refetch'>;
  summary: ReactNode;
  buttons: ReactNode;
}

/** A count's lines with their differences and value, as far as the report holds them. */
export function CountReportSheet({title, query, summary, buttons}: CountReportSheetProps): ReactElement {
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const lines = query.data?.lines;
  const hasVariances = lines?.some(line => line.varianceQty !== null) ?? false;
  const hasValues = lines?.some(line => line.varianceValue !== null) ?? false;
  const list = toListState(hasVariances && !showsAll ? lines?.filter(line => line.varianceQty !== 0) : lines, query);
  const formatVariance = ({varianceQty}: VarianceLine): string =>
    varianceQty ? format.formatSignedQty(varianceQty) : common.emptyValue;
  const formatValue = ({varianceValue}: VarianceLine): string | undefined =>
    varianceValue ? format.formatMoney(varianceValue) : undefined;

  const columns: (TableColumn<VarianceLine> | false)[] = [
    {header: inventory.product, weight: 'medium', render: line => line.name},
    hasVariances && {
      header: counting.book,
      width: 64,
      isNumeric: true,
      render: ({bookQty}) => (bookQty === null ? common.emptyValue : format.formatQty(bookQty)),
    },
    {header: counting.counted, width: 64, isNumeric: true, render: line => format.formatQty(line.countedQty)},
    hasVariances && {
      header: counting.variance,
      width: 72,
      isNumeric: true,
      render: line => (
        <AppText weight="bold" align="right" color={getChangeColor(line.varianceQty)}>
          {line.isSuperseded ? counting.superseded : formatVariance(line)}
        </AppText>
      ),
    },
    hasValues && {header: inventory.value, width: 88, isNumeric: true, render: formatValue},
  ];
  return (
    <DetailSheet
      title={title}
      actions={
        <ExportMenu
          variant="header"
          list={list}
          table={{title, columns: hasValues ? [...EXPORT_COLUMNS, VALUE_COLUMN] : EXPORT_COLUMNS}}
        />
      }
      summary={
        <>
          {query.data?.isEstimate && <Notice tone="warning" icon="cloud-off-outline" message={counting.estimate} />}
          {lines && hasValues && <ValueCard lines={lines} />}
          {summary}
        </>
      }
      buttons={buttons}
      listTitle={inventory.products}
      listAccessory={
        hasVariances && (
          <Row>
            <ChoiceChips
              choices={[
                {value: false, label: counting.differences},
                {value: true, label: common.all},
              ]}
              value={showsAll}
              onChange={setShowsAll}
            />
          </Row>
        )
      }
      listProps={{
        list,
        columns: columns.filter(column => column !== false),
        getKey: ({productId}, index) => `${productId}/${index}`,
        getSummary: line => ({
          title: line.name,
          details: [
            line.bookQty !== null && counting.qtyOnBooks(format.formatQty(line.bookQty)),
            counting.qtyCounted(format.formatQty(line.countedQty)),
            line.isSuperseded && counting.superseded,
          ],
          amount: hasVariances ? formatVariance(line) : undefined,
          amountColor: getChangeColor(line.varianceQty),
          amountDetail: formatValue(line),
        }),
        empty: hasVariances
          ? {icon: 'check', tone: 'success', title: counting.noDifferencesTitle, message: counting.noDifferencesMessage}
          : {icon: 'cloud-sync-outline', tone: 'warning', title: common.waitingToSync},
      }}
    />
  );
}
