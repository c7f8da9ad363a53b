import type {Permission} from '@cratewell/domain';
import type {ComponentType} from 'react';

import type {IconName} from '../components/Icon';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {DashboardScreen} from '../screens/dashboard/DashboardScreen';
import {InventoryScreen} from '../screens/inventory/InventoryScreen';
import {MoreScreen} from '../screens/more/MoreScreen';
import {PosScreen} from '../screens/pos/PosScreen';
import {PurchasesScreen} from '../screens/purchases/PurchasesScreen';
import {SalesScreen} from '../screens/sales/SalesScreen';
import type {TabRoutes} from './routes';

export interface TabDefinition {
  name: keyof TabRoutes;
  icon: IconName;
  /** A role sees the tab when it has any of these. */
  permissions: readonly Permission[];
  component: ComponentType;
}

/** In display order. A member starts on the first tab that their role allows. */
export const TABS: readonly TabDefinition[] = [
  {name: 'Dashboard', icon: 'view-dashboard-outline', permissions: ['viewCost'], component: DashboardScreen},
  {name: 'POS', icon: 'barcode-scan', permissions: ['sell'], component: PosScreen},
  {name: 'Inventory', icon: 'package-variant-closed', permissions: ['viewCatalog'], component: InventoryScreen},
  {name: 'Sales', icon: 'receipt-text-outline', permissions: ['sell'], component: SalesScreen},
  {name: 'Purchases', icon: 'truck-outline', permissions: ['purchase', 'handleStock'], component: PurchasesScreen},
  {name: 'Customers', icon: 'account-group-outline', permissions: ['sell'], component: CustomersScreen},
  {name: 'More', icon: 'dots-horizontal', permissions: ['sell'], component: MoreScreen},
];
