import {matchesSearch} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../components/AddButton';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import {HeaderPill} from '../../components/Header';
import {SearchField} from '../../components/SearchField';
import {Sheet} from '../../components/Sheet';
import type {TableColumn} from '../../components/Table';
import {TotalsBar} from '../../components/TotalsBar';
import {common} from '../../constants/strings/common';
import {priceLists, repricing} from '../../constants/strings/wholesale';
import {listPriceListSummaries, type PriceListSummary} from '../../database/priceLists';
import type {ExportTable} from '../../documents/tableExport';
import {toListState} from '../../hooks/useLists';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {PriceListDialog} from './PriceListDialog';

const EXPORT_TABLE: ExportTable<PriceListSummary> = {
  title: priceLists.title,
  columns: [
    {header: priceLists.name, type: 'text', getValue: row => row.name},
    {header: priceLists.discount, type: 'percent', getValue: row => row.discountBp},
    {header: priceLists.products, type: 'number', getValue: row => row.productCount},
    {header: priceLists.customers, type: 'number', getValue: row => row.customerCount},
  ],
};

export function PriceListsSheet({navigation}: SheetScreenProps<'PriceLists'>): ReactElement {
  const format = useFormat();
  const [text, setText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const query = useLocalQuery(['priceListSummaries'], ['priceLists', 'prices', 'customers'], listPriceListSummaries);
  const list = toListState(
    query.data?.filter(({name}) => matchesSearch(text, [name])),
    query,
  );
  const addButton = {label: priceLists.add, onPress: () => setIsAdding(true)};
  const showPriceList = (priceListId: string): void => navigation.navigate('PriceListDetail', {priceListId});

  const columns: TableColumn<PriceListSummary>[] = [
    {header: priceLists.name, weight: 'medium', render: row => row.name},
    {header: priceLists.customers, width: 140, isNumeric: true, render: row => format.formatQty(row.customerCount)},
    {header: priceLists.products, width: 180, isNumeric: true, render: row => format.formatQty(row.productCount)},
    {
      header: priceLists.discount,
      width: 160,
      isNumeric: true,
      weight: 'bold',
      render: row => (row.discountBp > 0 ? format.formatPercent(row.discountBp) : common.emptyValue),
    },
  ];

  return (
    <Sheet
      title={priceLists.title}
      actions={
        <HeaderPill
          icon="percent-outline"
          label={repricing.shortTitle}
          onPress={() => navigation.navigate('Reprice')}
        />
      }
      footer={list.items.length > 0 && <TotalsBar summary={priceLists.listCount(list.items.length)} />}>
      <FilterStrip
        search={<SearchField placeholder={priceLists.searchPlaceholder} value={text} onChange={setText} />}
        actions={
          <>
            <ExportMenu list={list} table={EXPORT_TABLE} />
            <AddButton {...addButton} />
          </>
        }
      />
      <DataList
        list={list}
        columns={columns}
        getKey={row => row.id}
        getSummary={row => ({
          title: row.name,
          details: [priceLists.customerCount(row.customerCount), priceLists.productCount(row.productCount)],
          amount: row.discountBp > 0 ? priceLists.percentOff(format.formatPercent(row.discountBp)) : undefined,
        })}
        onPress={row => showPriceList(row.id)}
        isFiltered={text !== ''}
        empty={{
          icon: 'tag-multiple-outline',
          title: priceLists.emptyTitle,
          message: priceLists.emptyMessage,
          actions: [{...addButton, icon: 'plus'}],
        }}
      />
      {isAdding && <PriceListDialog onClose={() => setIsAdding(false)} onSaved={showPriceList} />}
    </Sheet>
  );
}
