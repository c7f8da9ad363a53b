import {MAX_DOCUMENT_LINES, MAX_REORDER_SUGGESTIONS} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {omit} from 'es-toolkit';
import type {ReactElement} from 'react';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {ListStatus} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {ActionBar} from '../../../components/Sheet';
import {TableHeader, TableRow} from '../../../components/Table';
import {VirtualList} from '../../../components/VirtualList';
import {purchases, reordering} from '../../../constants/strings/purchasing';
import type {ExportTable} from '../../../documents/tableExport';
import type {Formatter} from '../../../format/Formatter';
import {describeLineUnit} from '../../../format/lines';
import {useIsWide} from '../../../hooks/useWindowSize';
import {toListState} from '../../../hooks/useLists';
import {useWarehouseName} from '../../../hooks/useLookups';
import {usePullToRefresh} from '../../../hooks/usePullToRefresh';
import {useFormat} from '../../../hooks/useSessionState';
import {showToast} from '../../../store/overlays';
import {groupBySupplier, type ChosenLine, type ReorderGroup, type ReorderQtys} from './reorderGroups';
import {buildReorderColumns, ReorderGroupRow, ReorderLineRow} from './ReorderRows';
import {useCreateDrafts} from './useCreateDrafts';
import {useReorderLines} from './useReorderLines';

function buildExportTable(format: Formatter, salesDayCount: number): ExportTable<ChosenLine> {
  return {
    title: reordering.title,
    columns: [
      {header: purchases.supplier, type: 'text', getValue: line => line.supplierName},
      {header: purchases.sku, type: 'text', isSpreadsheetOnly: true, getValue: line => line.sku},
      {header: purchases.product, type: 'text', getValue: line => line.name},
      {header: reordering.available, type: 'number', getValue: line => line.availableQty},
      {header: reordering.onOrder, type: 'number', isSpreadsheetOnly: true, getValue: line => line.onOrder},
      {header: reordering.sold(salesDayCount), type: 'number', getValue: line => line.unitsSold},
      {header: reordering.daysOfCover, type: 'number', getValue: line => line.daysOfCover},
      {header: reordering.suggestedQty, type: 'number', getValue: line => line.qtyOrdered},
      {header: purchases.unit, type: 'text', getValue: line => describeLineUnit(line, format)},
      {header: purchases.unitCost, type: 'money', getValue: line => line.unitCost},
    ],
  };
}

interface ReorderListProps {
  warehouseId: string;
  qtyByProductId: ReorderQtys;
  onChangeQtys(update: (qtys: ReorderQtys) => ReorderQtys): void;
  onShowDrafts(): void;
}

/** What is running out in a warehouse, by supplier, with the quantities for the draft orders. */
export function ReorderList({warehouseId, qtyByProductId, onChangeQtys, onShowDrafts}: ReorderListProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const warehouseName = useWarehouseName()(warehouseId);
  const query = useReorderLines(warehouseId);

  const {lines = [], salesDayCount = 0} = query.data ?? {};
  const groups = groupBySupplier(lines, qtyByProductId);
  const readyGroups = groups.filter(group => group.supplierId !== null && group.orderedLines.length > 0);
  const list = toListState(query.data && groups.flatMap(group => group.lines), query);

  const pullToRefresh = usePullToRefresh(list.refresh);
  const createDrafts = useCreateDrafts(warehouseId, async (orderIds, orderedGroups) => {
    // The list must show the new drafts before its buttons work again.
    await query.refetch();
    const orderedProductIds = orderedGroups.flatMap(group => group.orderedLines.map(line => line.productId));
    onChangeQtys(qtys => omit(qtys, orderedProductIds));
    const [purchaseOrderId] = orderIds;
    if (purchaseOrderId && orderIds.length === 1) {
      navigation.navigate('PurchaseOrderDetail', {purchaseOrderId});
    } else {
      onShowDrafts();
      showToast(reordering.created(orderIds.length));
    }
  });

  function orderGroup(group: ReorderGroup): void {
    if (group.supplierId) {
      createDrafts.run([group]);
    } else {
      const inputs = group.orderedLines.map(({productId, packId, qtyOrdered}) => ({productId, packId, qtyOrdered}));
      navigation.navigate('PurchaseOrderEditor', {lines: inputs.slice(0, MAX_DOCUMENT_LINES)});
    }
  }

  function changeQty(productId: string, qty: number): void {
    onChangeQtys(qtys => ({...qtys, [productId]: qty}));
  }

  const columns = buildReorderColumns(format, salesDayCount, changeQty);

  function renderItem({item}: {item: ReorderGroup | ChosenLine}): ReactElement {
    if ('lines' in item) {
      return <ReorderGroupRow group={item} onOrder={() => orderGroup(item)} />;
    }
    return isWide ? (
      <TableRow columns={columns} item={item} />
    ) : (
      <ReorderLineRow line={item} salesDayCount={salesDayCount} onChange={changeQty} />
    );
  }

  if (lines.length === 0) {
    return (
      <Screen>
        <ListStatus
          list={list}
          empty={{icon: 'check', tone: 'success', title: reordering.emptyTitle, message: reordering.emptyMessage}}
        />
      </Screen>
    );
  }
  const footer = (
    <ActionBar>
      <Button
        isFlexible
        variant="commit"
        label={reordering.createDrafts(readyGroups.length)}
        isBusy={createDrafts.isRunning}
        onPress={() => createDrafts.run(readyGroups)}
      />
    </ActionBar>
  );
  return (
    <Screen footer={readyGroups.length > 0 && footer}>
      <FilterStrip
        search={<AppText weight="medium">{reordering.summary(lines.length, warehouseName)}</AppText>}
        actions={<ExportMenu list={list} table={buildExportTable(format, salesDayCount)} />}
      />
      {lines.length === MAX_REORDER_SUGGESTIONS && (
        <Notice isBanner tone="info" message={reordering.truncated(MAX_REORDER_SUGGESTIONS)} />
      )}
      {isWide && <TableHeader columns={columns} />}
      <VirtualList
        data={groups.flatMap(group => [group, ...group.lines])}
        keyExtractor={item => ('lines' in item ? `supplier:${item.supplierId}` : item.productId)}
        getItemType={item => ('lines' in item ? 'group' : 'line')}
        renderItem={renderItem}
        {...pullToRefresh}
      />
    </Screen>
  );
}
