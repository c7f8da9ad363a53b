import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';

import {Menu, type MenuItem} from '../../components/ActionMenu';
import {AddButton} from '../../components/AddButton';
import {ExportMenu} from '../../components/ExportMenu';
import {adjusting, counting, inventory, stockHistory, transferring} from '../../constants/strings/inventory';
import {cartText, pos} from '../../constants/strings/pos';
import type {ProductStock} from '../../database/productStock';
import type {ExportTable} from '../../documents/tableExport';
import type {ListState} from '../../hooks/useLists';
import {useAccess} from '../../hooks/useSessionState';

interface InventoryActionsProps {
  list: ListState<ProductStock>;
  table: ExportTable<ProductStock>;
  /** The last item before the exports. */
  filterItem: MenuItem;
}

/** The list's menu and main action: adding a product or, for a clerk, the stock actions. */
export function InventoryActions({list, table, filterItem}: InventoryActionsProps): ReactElement {
  const {navigate} = useNavigation();
  const can = useAccess();
  const stockItems: MenuItem[] = [
    {label: adjusting.title, icon: 'plus-minus-variant', onPress: () => navigate('AdjustStock', {})},
    {label: transferring.title, icon: 'swap-horizontal', onPress: () => navigate('TransferStock', {})},
    {label: counting.menuItem, icon: 'clipboard-list-outline', onPress: () => navigate('StockCount')},
    {label: stockHistory.title, icon: 'history', onPress: () => navigate('StockHistory')},
  ];
  const importItem: MenuItem = {
    label: pos.importProducts,
    icon: 'file-import-outline',
    onPress: () => navigate('Import', {type: 'products'}),
  };

  return can('editProducts') ? (
    <>
      <ExportMenu list={list} table={table} items={[...stockItems, importItem, filterItem]} />
      <AddButton label={cartText.addProduct} onPress={() => navigate('ProductEditor', {})} />
    </>
  ) : (
    <>
      <ExportMenu list={list} table={table} items={[filterItem]} />
      {can('handleStock') && (
        <Menu items={stockItems} renderAnchor={open => <AddButton label={inventory.stockActions} onPress={open} />} />
      )}
    </>
  );
}
