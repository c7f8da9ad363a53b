import {
  type AdjustmentStatus,
  groupAdjustments,
  OPEN_ADJUSTMENT_STATUSES,
  type StockAdjustment,
} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {sumBy} from 'es-toolkit';

import {Badge, type BadgeProps} from '../../components/Badge';
import type {DataListProps} from '../../components/DataList';
import {
  adjustmentReasonNames,
  adjustmentStatusNames,
  counting,
  inventory,
  stockHistory,
} from '../../constants/strings/inventory';
import type {Tone} from '../../constants/theme';
import type {ExportColumn} from '../../documents/tableExport';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useFormat} from '../../hooks/useSessionState';
import {WAITING_BADGE} from '../../widgets/badges';

const STATUS_TONES: Record<AdjustmentStatus, Tone> = {
  pending: 'warning',
  applying: 'warning',
  applied: 'success',
  rejected: 'error',
};

export function getAdjustmentBadge({status, changeSeq}: StockAdjustment): BadgeProps {
  return changeSeq === 0 ? WAITING_BADGE : {label: adjustmentStatusNames[status], tone: STATUS_TONES[status]};
}

/** Presents the parts of one count as a single record. A part that still needs a decision stands for the rest. */
export function mergeParts(parts: readonly StockAdjustment[]): StockAdjustment[] {
  const leadingPart = parts.find(part => OPEN_ADJUSTMENT_STATUSES.includes(part.status)) ?? parts[0];
  return leadingPart ? [{...leadingPart, productCount: sumBy(parts, part => part.productCount)}] : [];
}

/** Returns one record for each decision: a single adjustment, or a whole count. */
export function toDecisions(parts: readonly StockAdjustment[]): StockAdjustment[] {
  return groupAdjustments(parts).flatMap(mergeParts);
}

export interface RowDefinition<Item> {
  rowProps: Pick<DataListProps<Item>, 'getKey' | 'getSummary' | 'columns' | 'onPress'>;
  exportColumns: ExportColumn<Item>[];
}

/** How adjustments and counts show in a list and its export. */
export function useAdjustmentRows(): RowDefinition<StockAdjustment> {
  const {navigate} = useNavigation();
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const getTitle = ({line, category}: StockAdjustment): string => line?.name ?? counting.countOf(category);
  const getReason = ({reason}: StockAdjustment): string => adjustmentReasonNames[reason];
  const getSize = ({line, productCount}: StockAdjustment): string =>
    line ? format.formatSignedQty(line.qty) : inventory.productCount(productCount);
  return {
    rowProps: {
      getKey: ({id}) => id,
      onPress: ({id}) => navigate('AdjustmentDetail', {adjustmentId: id}),
      getSummary: item => ({
        title: getTitle(item),
        details: [
          format.formatRelativeDate(item.date),
          item.line && getReason(item),
          getWarehouseName(item.warehouseId),
          getMemberName(item.userId),
        ],
        amount: getSize(item),
        badge: getAdjustmentBadge(item),
      }),
      columns: [
        {header: inventory.date, width: 176, render: item => format.formatDateTime(item.occurredAt)},
        {header: stockHistory.entry, weight: 'medium', render: getTitle},
        {header: inventory.reason, width: 64, render: getReason},
        {header: inventory.warehouse, width: 110, render: item => getWarehouseName(item.warehouseId)},
        {header: inventory.madeBy, width: 110, render: item => getMemberName(item.userId)},
        {header: inventory.status, width: 112, render: item => <Badge {...getAdjustmentBadge(item)} />},
        {header: inventory.quantity, width: 96, isNumeric: true, weight: 'bold', render: getSize},
      ],
    },
    exportColumns: [
      {header: inventory.date, type: 'date', getValue: item => item.date},
      {header: stockHistory.entry, type: 'text', getValue: getTitle},
      {header: inventory.reason, type: 'text', getValue: getReason},
      {header: inventory.note, type: 'text', getValue: item => item.note},
      {header: inventory.warehouse, type: 'text', getValue: item => getWarehouseName(item.warehouseId)},
      {header: inventory.madeBy, type: 'text', getValue: item => getMemberName(item.userId)},
      {header: inventory.status, type: 'text', getValue: item => getAdjustmentBadge(item).label},
      {header: inventory.quantity, type: 'number', getValue: item => item.line?.qty ?? null},
    ],
  };
}
