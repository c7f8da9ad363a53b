import {getCashVariance, getExpectedCash, type Shift} from '@cratewell/domain';

import {Badge} from '../../components/Badge';
import type {RowSummary} from '../../components/ListRow';
import type {TableColumn} from '../../components/Table';
import {common} from '../../constants/strings/common';
import {shiftForms, shiftReport, shiftText} from '../../constants/strings/wholesale';
import type {CurrentShift} from '../../database/shifts';
import type {ExportTable} from '../../documents/tableExport';
import {describeShiftStatus, getVisibleSalesTotal} from '../../format/shifts';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useFormat} from '../../hooks/useSessionState';

interface ShiftTables {
  columns: TableColumn<CurrentShift>[];
  getSummary(shift: CurrentShift): RowSummary;
  exportTable: ExportTable<CurrentShift>;
}

/** The list of shifts as a table, as two-line rows and as an export. */
export function useShiftTables(): ShiftTables {
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const formatSales = (shift: Shift): string => {
    const total = getVisibleSalesTotal(shift);
    return total === null ? common.emptyValue : format.formatMoney(total);
  };
  const formatOpening = ({date, occurredAt}: Shift): string =>
    `${format.formatRelativeDate(date)}, ${format.formatTime(occurredAt)}`;

  return {
    columns: [
      {header: shiftText.openedAt, width: 156, render: formatOpening},
      {header: shiftText.member, weight: 'medium', render: shift => getMemberName(shift.userId)},
      {header: shiftText.warehouse, color: 'textSecondary', render: shift => getWarehouseName(shift.warehouseId)},
      {header: shiftReport.sales, width: 100, isNumeric: true, weight: 'bold', render: formatSales},
      {
        header: shiftReport.drawer,
        width: 120,
        isNumeric: true,
        render: shift => <Badge {...describeShiftStatus(shift, format)} />,
      },
    ],
    getSummary: shift => ({
      title: formatOpening(shift),
      details: [getMemberName(shift.userId), getWarehouseName(shift.warehouseId)],
      amount: formatSales(shift),
      badge: describeShiftStatus(shift, format),
    }),
    exportTable: {
      title: shiftText.title,
      columns: [
        {header: shiftText.date, type: 'date', getValue: shift => shift.date},
        {header: shiftText.openedAt, type: 'text', getValue: shift => format.formatTime(shift.occurredAt)},
        {header: shiftText.member, type: 'text', getValue: shift => getMemberName(shift.userId)},
        {header: shiftText.warehouse, type: 'text', getValue: shift => getWarehouseName(shift.warehouseId)},
        {header: shiftReport.sales, type: 'money', getValue: getVisibleSalesTotal},
        {header: shiftReport.expectedCash, type: 'money', getValue: shift => shift.closing && getExpectedCash(shift)},
        {header: shiftReport.countedCash, type: 'money', getValue: shift => shift.closing?.countedCash ?? null},
        {header: shiftReport.variance, type: 'money', getValue: getCashVariance},
        {header: shiftForms.note, type: 'text', getValue: shift => shift.closing?.note ?? null},
      ],
    },
  };
}
