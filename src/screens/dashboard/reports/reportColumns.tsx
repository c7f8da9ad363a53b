import {ProgressBar} from '../../../components/ProgressBar';
import type {TableColumn} from '../../../components/Table';
import {common} from '../../../constants/strings/common';
import {reports} from '../../../constants/strings/reports';
import {formatCell, isNumericColumn, type ExportColumn} from '../../../documents/tableExport';
import type {Formatter} from '../../../format/Formatter';

/** One declaration for the table on screen and for its export. */
export type ReportColumn<Row> = ExportColumn<Row> & Pick<TableColumn<Row>, 'width' | 'weight' | 'color'>;

export function toTableColumns<Row>(columns: readonly ReportColumn<Row>[], format: Formatter): TableColumn<Row>[] {
  return columns.map(column => ({
    ...column,
    isNumeric: isNumericColumn(column),
    render: row => formatCell(column, row, format) || common.emptyValue,
  }));
}

/** Formats a fraction as a whole percentage. */
export function formatShare(share: number, format: Formatter): string {
  return format.formatPercent(Math.round(share * 100) * 100);
}

/** Returns the percentage and the bar of each row's share, a fraction of the total. */
export function buildShareColumns<Row>(getShare: (row: Row) => number, format: Formatter): TableColumn<Row>[] {
  const header = reports.columns.share;
  return [
    {header, width: 72, isNumeric: true, color: 'textSecondary', render: row => formatShare(getShare(row), format)},
    {header: '', render: row => <ProgressBar label={header} fraction={getShare(row)} />},
  ];
}
