import {QUERIES, sumQty, type StockMovement} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement, type ReactNode} from 'react';

import type {MenuItem} from '../../components/ActionMenu';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DetailSheet} from '../../components/DetailSheet';
import {ExportMenu} from '../../components/ExportMenu';
import {HeaderAction} from '../../components/Header';
import {MetaText} from '../../components/MetaText';
import {ActionBar, QuerySheet, ScrollContent, Sheet} from '../../components/Sheet';
import type {TableColumn} from '../../components/Table';
import {common} from '../../constants/strings/common';
import {inventory, movementNames, movementReasonNames, productDetail} from '../../constants/strings/inventory';
import {getStockByProduct, NO_STOCK} from '../../database/catalog';
import type {SqlReader} from '../../database/Database';
import {findProductStock} from '../../database/productStock';
import {listQueuedMovements} from '../../database/queuedMovements';
import {listRecordsByName} from '../../database/records';
import type {ExportColumn} from '../../documents/tableExport';
import {useRemoteList} from '../../hooks/useLists';
import {useMemberName, useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useAccess, useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {WarehouseChip} from '../../widgets/filterChips';
import {ProductCards, type ProductOverview} from './ProductCards';
import {useOpenDocument} from './useOpenDocument';

async function readOverview(sql: SqlReader, productId: string): Promise<ProductOverview | null> {
  const productStock = await findProductStock(sql, productId);
  if (!productStock) {
    return null;
  }
  const warehouses = await listRecordsByName(sql, 'warehouses');
  const levels = await Promise.all(
    warehouses.map(async warehouse => ({
      warehouse,
      stock: (await getStockByProduct(sql, [productId], warehouse.id)).get(productId) ?? NO_STOCK,
    })),
  );
  const queuedMovements = await listQueuedMovements(
    sql,
    [productId],
    warehouses.map(({id}) => id),
  );
  return {
    ...productStock,
    levels: levels.filter(({warehouse, stock}) => warehouse.active || stock.onHand !== 0),
    unsyncedQty: sumQty(queuedMovements.map(({qty}) => qty)),
  };
}

/** Only an adjustment's reason is a code; a sale's is the text of an override. */
function describeReason({type, reason}: StockMovement): string | null {
  return reason !== null && type === 'adjust' ? (movementReasonNames[reason] ?? reason) : reason;
}

interface HistorySheetProps {
  overview: ProductOverview;
  editAction: ReactNode;
  menuItems: readonly (MenuItem | false)[];
}

function HistorySheet({overview, editAction, menuItems}: HistorySheetProps): ReactElement {
  const {navigate} = useNavigation();
  const format = useFormat();
  const getMemberName = useMemberName();
  const getWarehouseName = useWarehouseName();
  const openDocument = useOpenDocument();
  const [warehouseId, setWarehouseId] = useState<string | null>(null);
  const {id: productId, name} = overview.product;
  const list = useRemoteList(QUERIES.stockMovementsByTime({where: {productId, warehouseId: warehouseId ?? undefined}}));

  const columns: TableColumn<StockMovement>[] = [
    {header: inventory.date, width: 176, render: ({occurredAt}) => format.formatDateTime(occurredAt)},
    {
      header: productDetail.movement,
      render: movement => (
        <>
          <AppText weight="medium">{movementNames[movement.type]}</AppText>
          <MetaText
            numberOfLines={2}
            parts={[
              movement.refNumber,
              describeReason(movement),
              getWarehouseName(movement.warehouseId),
              getMemberName(movement.updatedBy),
            ]}
          />
        </>
      ),
    },
    {
      header: productDetail.change,
      width: 80,
      isNumeric: true,
      render: ({qty}) => (
        <AppText weight="bold" color={qty > 0 ? 'success' : 'text'}>
          {format.formatSignedQty(qty)}
        </AppText>
      ),
    },
  ];
  const exportColumns: ExportColumn<StockMovement>[] = [
    {header: inventory.date, type: 'date', getValue: ({date}) => date},
    {header: productDetail.movement, type: 'text', getValue: ({type}) => movementNames[type]},
    {header: productDetail.document, type: 'text', getValue: ({refNumber}) => refNumber},
    {header: inventory.reason, type: 'text', getValue: describeReason},
    {header: inventory.warehouse, type: 'text', getValue: movement => getWarehouseName(movement.warehouseId)},
    {header: inventory.madeBy, type: 'text', getValue: ({updatedBy}) => getMemberName(updatedBy)},
    {header: productDetail.change, type: 'number', getValue: ({qty}) => qty},
  ];
  return (
    <DetailSheet
      title={name}
      actions={
        <>
          {editAction}
          <ExportMenu
            variant="header"
            list={list}
            table={{title: productDetail.history, subtitle: name, columns: exportColumns}}
            items={menuItems}
          />
        </>
      }
      summary={<ProductCards overview={overview} />}
      buttons={
        <>
          {overview.levels.length > 1 && (
            <Button
              isFlexible
              variant="outline"
              label={productDetail.transfer}
              onPress={() => navigate('TransferStock', {productId})}
            />
          )}
          <Button isFlexible label={productDetail.adjust} onPress={() => navigate('AdjustStock', {productId})} />
        </>
      }
      listTitle={productDetail.history}
      listAccessory={<WarehouseChip value={warehouseId} onChange={setWarehouseId} />}
      listProps={{
        list,
        columns,
        getKey: ({id}) => id,
        getSummary: movement => ({
          title: [movementNames[movement.type], movement.refNumber].filter(Boolean).join(' '),
          details: [
            format.formatDateTime(movement.occurredAt),
            describeReason(movement),
            getWarehouseName(movement.warehouseId),
            getMemberName(movement.updatedBy),
          ],
          amount: format.formatSignedQty(movement.qty),
          amountColor: movement.qty > 0 ? 'success' : 'text',
        }),
        onPress: ({refCollection, refId}) => openDocument(refCollection, refId),
        empty: {icon: 'history', title: productDetail.noHistoryTitle, message: productDetail.noHistoryMessage},
      }}
    />
  );
}

export function ProductDetailSheet({route, navigation}: SheetScreenProps<'ProductDetail'>): ReactElement {
  const {productId} = route.params;
  const can = useAccess();
  const query = useLocalQuery(
    ['productOverview', productId],
    ['products', 'stockLevels', 'productCosts', 'warehouses'],
    sql => readOverview(sql, productId),
  );
  const canOrder = ({product}: ProductOverview): boolean => can('purchase') && product.active && product.tracksStock;
  const orderProduct = (): void =>
    navigation.navigate('PurchaseOrderEditor', {lines: [{productId, packId: null, qtyOrdered: 1}]});
  const editAction = can('editProducts') && (
    <HeaderAction
      icon="pencil-outline"
      label={common.edit}
      onPress={() => navigation.navigate('ProductEditor', {productId})}
    />
  );
  return (
    <QuerySheet title={inventory.product} query={query}>
      {overview =>
        can('handleStock') && overview.product.tracksStock ? (
          <HistorySheet
            overview={overview}
            editAction={editAction}
            menuItems={[
              canOrder(overview) && {label: productDetail.order, icon: 'truck-outline', onPress: orderProduct},
            ]}
          />
        ) : (
          <Sheet
            title={overview.product.name}
            actions={editAction}
            footer={
              canOrder(overview) && (
                <ActionBar>
                  <Button isFlexible label={productDetail.order} onPress={orderProduct} />
                </ActionBar>
              )
            }>
            <ScrollContent>
              <ProductCards overview={overview} />
            </ScrollContent>
          </Sheet>
        )
      }
    </QuerySheet>
  );
}
