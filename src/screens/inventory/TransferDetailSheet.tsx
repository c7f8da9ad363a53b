import {toUnits, type StockLine} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {DetailSheet} from '../../components/DetailSheet';
import {ExportMenu} from '../../components/ExportMenu';
import {QuerySheet} from '../../components/Sheet';
import {IconRow, ValueRow} from '../../components/ValueRow';
import {inventory, productEditor, transferring} from '../../constants/strings/inventory';
import {cartText} from '../../constants/strings/pos';
import type {ExportColumn} from '../../documents/tableExport';
import {describeLineUnit} from '../../format/lines';
import {toListState} from '../../hooks/useLists';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {WAITING_BADGE} from '../../widgets/badges';

export function TransferDetailSheet({route, navigation}: SheetScreenProps<'TransferDetail'>): ReactElement {
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const query = useRecord('stockTransfers', route.params.transferId);
  const exportColumns: ExportColumn<StockLine>[] = [
    {header: inventory.sku, type: 'text', getValue: line => line.sku},
    {header: inventory.name, type: 'text', getValue: line => line.name},
    {header: productEditor.unit, type: 'text', getValue: line => describeLineUnit(line, format)},
    {header: inventory.quantity, type: 'number', getValue: line => line.qty},
  ];
  return (
    <QuerySheet title={transferring.submit} query={query}>
      {transfer => {
        const list = toListState(transfer.lines);
        const fromName = getWarehouseName(transfer.fromWarehouseId);
        const toName = getWarehouseName(transfer.toWarehouseId);
        const subtitle = `${transferring.route(fromName, toName)}, ${format.formatFullDate(transfer.date)}`;
        return (
          <DetailSheet
            title={transferring.submit}
            actions={
              <ExportMenu
                variant="header"
                list={list}
                table={{title: transferring.submit, subtitle, columns: exportColumns}}
              />
            }
            summary={
              <Card title={inventory.details} accessory={transfer.changeSeq === 0 && <Badge {...WAITING_BADGE} />}>
                <ValueRow label={transferring.from} value={fromName} />
                <ValueRow label={transferring.to} value={toName} />
                <ValueRow label={inventory.madeBy} value={getMemberName(transfer.userId)} />
                <ValueRow label={inventory.date} value={format.formatDateTime(transfer.occurredAt)} />
                {transfer.note !== null && <IconRow icon="note-text-outline" text={transfer.note} />}
              </Card>
            }
            listTitle={inventory.products}
            listProps={{
              list,
              getKey: (_, index) => String(index),
              getSummary: line => ({
                title: line.name,
                details: [line.sku, describeLineUnit(line, format)],
                amount: format.formatQty(line.qty),
                amountDetail: line.packId ? cartText.unitsInPacks(format.formatQty(toUnits(line))) : undefined,
              }),
              columns: [
                {header: inventory.sku, width: 112, color: 'textSecondary', render: line => line.sku},
                {header: inventory.product, weight: 'medium', render: line => line.name},
                {header: productEditor.unit, width: 104, render: line => describeLineUnit(line, format)},
                {header: inventory.quantity, width: 72, isNumeric: true, render: line => format.formatQty(line.qty)},
                {
                  header: transferring.units,
                  width: 72,
                  isNumeric: true,
                  weight: 'bold',
                  render: line => format.formatQty(toUnits(line)),
                },
              ],
              onPress: ({productId}) => navigation.push('ProductDetail', {productId}),
              empty: {icon: 'swap-horizontal', title: transferring.emptyTitle},
            }}
          />
        );
      }}
    </QuerySheet>
  );
}
