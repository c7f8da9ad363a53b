import {useState, type ReactElement} from 'react';

import {DataList} from '../../../components/DataList';
import {ExportMenu} from '../../../components/ExportMenu';
import {FilterStrip} from '../../../components/FilterStrip';
import {SearchField} from '../../../components/SearchField';
import {Sheet} from '../../../components/Sheet';
import {TotalsBar} from '../../../components/TotalsBar';
import {inventory} from '../../../constants/strings/inventory';
import {reports} from '../../../constants/strings/reports';
import {getProductTotals, listProductStock, type ProductStock} from '../../../database/productStock';
import {formatSubtitle} from '../../../documents/tableExport';
import {useLocalList} from '../../../hooks/useLists';
import {useWarehouseName} from '../../../hooks/useLookups';
import {useLocalQuery} from '../../../hooks/useQueries';
import {useFormat} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {CategoryChip, WarehouseChip} from '../../../widgets/filterChips';
import {toTableColumns, type ReportColumn} from './reportColumns';

const TOPICS = ['products', 'stockLevels', 'productCosts', 'warehouses'] as const;

const {columns: headers} = reports;

const COLUMNS: ReportColumn<ProductStock>[] = [
  {header: headers.sku, type: 'text', width: 120, color: 'textSecondary', getValue: ({product}) => product.sku},
  {header: headers.product, type: 'text', weight: 'medium', getValue: ({product}) => product.name},
  {
    header: headers.category,
    type: 'text',
    width: 140,
    color: 'textSecondary',
    getValue: ({product}) => product.category,
  },
  {header: headers.onHand, type: 'number', width: 80, getValue: ({stock}) => stock.onHand},
  {header: headers.unit, type: 'text', width: 56, color: 'textSecondary', getValue: ({product}) => product.unit},
  {header: headers.averageCost, type: 'money', width: 100, getValue: ({avgCost}) => avgCost},
  {header: headers.value, type: 'money', width: 120, weight: 'bold', getValue: ({stockValue}) => stockValue},
];

/** The value of what is on hand now. It reads only the cache, so it works offline. */
export function StockValuationSheet({navigation}: SheetScreenProps<'StockValuation'>): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  const [text, setText] = useState('');
  const [category, setCategory] = useState<string | null>(null);
  const [warehouseId, setWarehouseId] = useState<string | null>(null);
  const filter = {text, category, warehouseId, isTrackedOnly: true};
  const list = useLocalList(['stockValuation', filter], TOPICS, (sql, page) => listProductStock(sql, filter, page));
  const {data: totals} = useLocalQuery(['stockValuationTotals', filter], TOPICS, sql => getProductTotals(sql, filter), {
    keepsPreviousData: true,
  });
  const {title} = reports.items.stockValuation;
  const warehouseName = warehouseId ? getWarehouseName(warehouseId) : inventory.allWarehouses;
  const subtitle = formatSubtitle([warehouseName, format.formatFullDate(format.getToday()), category], text);
  return (
    <Sheet
      title={title}
      actions={<ExportMenu variant="header" list={list} table={{title, subtitle, columns: COLUMNS}} />}
      footer={
        totals && (
          <TotalsBar
            summary={reports.countProducts(totals.productCount)}
            label={inventory.stockValue}
            amount={format.formatMoney(totals.stockValue)}
          />
        )
      }>
      <FilterStrip
        search={<SearchField placeholder={reports.search} value={text} onChange={setText} />}
        filters={
          <>
            <CategoryChip value={category} onChange={setCategory} />
            <WarehouseChip value={warehouseId} onChange={setWarehouseId} />
          </>
        }
      />
      <DataList
        list={list}
        getKey={({product}) => product.id}
        getSummary={({product, stock, avgCost, stockValue}) => ({
          title: product.name,
          details: [
            product.sku,
            reports.atCost(`${format.formatQty(stock.onHand)} ${product.unit}`, format.formatMoney(avgCost ?? 0)),
          ],
          amount: format.formatMoney(stockValue ?? 0),
        })}
        columns={toTableColumns(COLUMNS, format)}
        onPress={({product}) => navigation.navigate('ProductDetail', {productId: product.id})}
        isFiltered={text !== '' || category !== null}
        empty={{icon: 'warehouse', title: reports.noStockTitle, message: reports.noStockMessage}}
      />
    </Sheet>
  );
}
