import {useNavigation, useRoute, type NavigationProp, type RouteProp} from '@react-navigation/native';
import {useEffect, useState, type ReactElement} from 'react';

import type {MenuItem} from '../../components/ActionMenu';
import {Chip} from '../../components/Chip';
import {DataList} from '../../components/DataList';
import {FilterStrip} from '../../components/FilterStrip';
import {Notice} from '../../components/Notice';
import {ScanField} from '../../components/ScanField';
import {Screen} from '../../components/Screen';
import {TotalsBar} from '../../components/TotalsBar';
import {counting, inventory} from '../../constants/strings/inventory';
import {getProductTotals, listProductStock, type ProductFilter} from '../../database/productStock';
import {formatSubtitle} from '../../documents/tableExport';
import {useIsWide} from '../../hooks/useWindowSize';
import {useLocalList} from '../../hooks/useLists';
import {useWarehouseName} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useAccess, useFormat, useWarehouseId} from '../../hooks/useSessionState';
import type {TabRoutes} from '../../navigation/routes';
import {CategoryChip, SearchChip, WarehouseChip} from '../../widgets/filterChips';
import {useFirstProductState} from '../../widgets/useFirstProductState';
import {InventoryActions} from './InventoryActions';
import {getProductSummary, listProductColumns} from './productColumns';
import {listProductExportColumns} from './productExport';
import {useCountDraft} from './useCountDraft';

const LIST_TOPICS = ['products', 'stockLevels', 'productCosts', 'warehouses'] as const;

type ListFilter = Required<Omit<ProductFilter, 'isTrackedOnly'>>;

const NO_FILTER: ListFilter = {text: '', category: null, warehouseId: null, isLowStockOnly: false, isActiveOnly: false};

/** Holds the filter, which follows the member's warehouse and the `showsLowStock` parameter. */
function useListFilter(): [ListFilter, (changes: Partial<ListFilter>) => void] {
  const navigation = useNavigation<NavigationProp<TabRoutes, 'Inventory'>>();
  const showsLowStock = useRoute<RouteProp<TabRoutes, 'Inventory'>>().params?.showsLowStock;
  const warehouseId = useWarehouseId();
  const [filter, setFilter] = useState<ListFilter>({...NO_FILTER, warehouseId});
  useEffect(() => setFilter(current => ({...current, warehouseId})), [warehouseId]);
  useEffect(() => {
    if (showsLowStock) {
      setFilter({...NO_FILTER, isLowStockOnly: true});
      navigation.setParams({showsLowStock: undefined});
    }
  }, [showsLowStock, navigation]);
  return [filter, changes => setFilter(current => ({...current, ...changes}))];
}

function ProductTotalsBar({filter}: {filter: ProductFilter}): ReactElement {
  const format = useFormat();
  const canViewCost = useAccess()('viewCost');
  const {data: totals} = useLocalQuery(['inventoryTotals', filter], LIST_TOPICS, sql => getProductTotals(sql, filter), {
    keepsPreviousData: true,
  });
  return (
    <TotalsBar
      summary={totals ? inventory.productCount(totals.productCount) : inventory.counting}
      {...(totals && canViewCost && {label: inventory.stockValue, amount: format.formatMoney(totals.stockValue)})}
    />
  );
}

export function InventoryScreen(): ReactElement {
  const navigation = useNavigation();
  const can = useAccess();
  const format = useFormat();
  const isWide = useIsWide();
  const getWarehouseName = useWarehouseName();
  const hasCountDraft = Boolean(useCountDraft().data?.draft) && can('handleStock');
  const firstProductState = useFirstProductState();
  const [chosenFilter, changeFilter] = useListFilter();
  const [typedText, setTypedText] = useState('');
  const filter = {...chosenFilter, text: typedText || chosenFilter.text};
  const {text, category, warehouseId, isLowStockOnly, isActiveOnly} = filter;
  const list = useLocalList(['inventory', filter], LIST_TOPICS, (sql, page) => listProductStock(sql, filter, page));
  const openProduct = (productId: string): void => navigation.navigate('ProductDetail', {productId});
  const openScannedProduct = useScanHandler(({product}) => openProduct(product.id), {
    allowsInactive: true,
    onSearch: searchText => changeFilter({text: searchText}),
  });

  const exportTable = {
    title: inventory.products,
    subtitle: formatSubtitle(
      [
        warehouseId ? getWarehouseName(warehouseId) : inventory.allWarehouses,
        category,
        isLowStockOnly && inventory.lowStock,
      ],
      text,
    ),
    columns: listProductExportColumns(can('viewCost')),
  };
  const inactiveItem: MenuItem = {
    label: isActiveOnly ? inventory.showInactive : inventory.hideInactive,
    icon: isActiveOnly ? 'eye-outline' : 'eye-off-outline',
    onPress: () => changeFilter({isActiveOnly: !isActiveOnly}),
  };
  return (
    <Screen footer={list.items.length > 0 && <ProductTotalsBar filter={filter} />}>
      <FilterStrip
        search={
          <ScanField
            placeholder={isWide ? inventory.searchPlaceholder : inventory.shortSearchPlaceholder}
            onChange={setTypedText}
            onSubmit={openScannedProduct}
          />
        }
        filters={
          <>
            {chosenFilter.text !== '' && typedText === '' && (
              <SearchChip text={text} onClear={() => changeFilter({text: ''})} />
            )}
            <CategoryChip value={category} onChange={value => changeFilter({category: value})} />
            <WarehouseChip value={warehouseId} onChange={value => changeFilter({warehouseId: value})} />
            <Chip
              icon="alert-outline"
              label={inventory.lowStock}
              isSelected={isLowStockOnly}
              onPress={() => changeFilter({isLowStockOnly: !isLowStockOnly})}
            />
          </>
        }
        actions={<InventoryActions list={list} table={exportTable} filterItem={inactiveItem} />}
      />
      {hasCountDraft && (
        <Notice
          isBanner
          tone="warning"
          icon="clipboard-list-outline"
          message={counting.inProgress}
          actions={[{label: counting.resume, onPress: () => navigation.navigate('StockCount')}]}
        />
      )}
      <DataList
        list={list}
        getKey={({product}) => product.id}
        getSummary={item => getProductSummary(item, format)}
        columns={listProductColumns(format)}
        onPress={({product}) => openProduct(product.id)}
        isFiltered={text !== '' || category !== null || (isActiveOnly && !isLowStockOnly)}
        empty={
          isLowStockOnly
            ? {icon: 'check', tone: 'success', title: inventory.noLowStockTitle, message: inventory.noLowStockMessage}
            : firstProductState
        }
      />
    </Screen>
  );
}
