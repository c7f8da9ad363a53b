import {CUSTOMERS_SHEETS} from '../screens/customers/sheets';
import {DASHBOARD_SHEETS} from '../screens/dashboard/sheets';
import {IMPORTS_SHEETS} from '../screens/imports/sheets';
import {INVENTORY_SHEETS} from '../screens/inventory/sheets';
import {MORE_SHEETS} from '../screens/more/sheets';
import {POS_SHEETS} from '../screens/pos/sheets';
import {PURCHASES_SHEETS} from '../screens/purchases/sheets';
import {SALES_SHEETS} from '../screens/sales/sheets';
import {SETTINGS_SHEETS} from '../screens/settings/sheets';
import {WHOLESALE_SHEETS} from '../screens/wholesale/sheets';
import type {SheetScreens} from './routes';

/** A route without a screen fails the type check here. */
export const SHEETS: Required<SheetScreens> = {
  ...CUSTOMERS_SHEETS,
  ...DASHBOARD_SHEETS,
  ...IMPORTS_SHEETS,
  ...INVENTORY_SHEETS,
  ...MORE_SHEETS,
  ...POS_SHEETS,
  ...PURCHASES_SHEETS,
  ...SALES_SHEETS,
  ...SETTINGS_SHEETS,
  ...WHOLESALE_SHEETS,
};
