import {useState, type ReactElement} from 'react';

import {SectionTabs} from '../../components/SectionTabs';
import {Column} from '../../components/Stack';
import {purchases} from '../../constants/strings/purchasing';
import {useAccess, useWarehouseId} from '../../hooks/useSessionState';
import {OrderList} from './orders/OrderList';
import type {StatusFilter} from './orders/orderSearch';
import {DeliveryList} from './receiving/DeliveryList';
import type {ReorderQtys} from './reorder/reorderGroups';
import {ReorderList} from './reorder/ReorderList';
import {SupplierList} from './suppliers/SupplierList';

const SECTIONS = [
  {value: 'orders', label: purchases.orders, permission: 'purchase'},
  {value: 'reorder', label: purchases.reorder, permission: 'purchase'},
  {value: 'deliveries', label: purchases.deliveries, permission: 'handleStock'},
  {value: 'suppliers', label: purchases.suppliers, permission: 'purchase'},
] as const;

type Section = (typeof SECTIONS)[number]['value'];

/** The Purchases tab. A clerk has only the expected deliveries. */
export function PurchasesScreen(): ReactElement {
  const can = useAccess();
  const warehouseId = useWarehouseId();
  const sections = SECTIONS.filter(({permission}) => can(permission));
  const [section, setSection] = useState<Section>(can('purchase') ? 'orders' : 'deliveries');
  const [orderStatus, setOrderStatus] = useState<StatusFilter>('all');

  // Held here, so that looking at another list keeps the quantities that the user changed.
  const [reorderQtysByWarehouseId, setReorderQtysByWarehouseId] = useState<Record<string, ReorderQtys>>({});

  function changeReorderQtys(update: (qtys: ReorderQtys) => ReorderQtys): void {
    setReorderQtysByWarehouseId(current => ({...current, [warehouseId]: update(current[warehouseId] ?? {})}));
  }

  function showDrafts(): void {
    setOrderStatus('draft');
    setSection('orders');
  }

  return (
    <Column gap="none" isFlexible>
      {sections.length > 1 && <SectionTabs choices={sections} value={section} onChange={setSection} />}
      {section === 'orders' && (
        <OrderList
          status={orderStatus}
          onChangeStatus={setOrderStatus}
          onShowSuggestions={() => setSection('reorder')}
        />
      )}
      {section === 'reorder' && (
        <ReorderList
          key={warehouseId}
          warehouseId={warehouseId}
          qtyByProductId={reorderQtysByWarehouseId[warehouseId] ?? {}}
          onChangeQtys={changeReorderQtys}
          onShowDrafts={showDrafts}
        />
      )}
      {section === 'deliveries' && <DeliveryList />}
      {section === 'suppliers' && <SupplierList />}
    </Column>
  );
}
