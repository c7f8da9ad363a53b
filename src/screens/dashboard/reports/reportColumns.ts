import type {TableColumn} from '../../../components/Table';
import {common} from '../../../constants/strings/common';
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
