import type {PriceList} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';

import {AddButton} from '../../components/AddButton';
import {DataList} from '../../components/DataList';
import {ExportMenu} from '../../components/ExportMenu';
import {FilterStrip} from '../../components/FilterStrip';
import {HeaderAction} from '../../components/Header';
import {Notice} from '../../components/Notice';
import {SearchField} from '../../components/SearchField';
import {QuerySheet, Sheet} from '../../components/Sheet';
import type {TableColumn} from '../../components/Table';
import {TotalsBar} from '../../components/TotalsBar';
import {common} from '../../constants/strings/common';
import {priceLists, prices} from '../../constants/strings/wholesale';
import {isBelowCost, type PriceRow} from '../../database/priceLists';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';
import type {SheetScreenProps} from '../../navigation/routes';
import {ProductPickerDialog} from '../../widgets/ProductPickerDialog';
import {PRICE_EXPORT_COLUMNS} from './priceExport';
import {PriceListDialog} from './PriceListDialog';
import {createPriceColumns, createProductColumn, describeSellingUnit, getCostBadge, getPriceRowKey} from './priceRows';
import {usePriceListTotals, usePriceRows} from './usePrices';

function PriceListDetail({priceList}: {priceList: PriceList}): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const [text, setText] = useState('');
  const [isBelowCostChosen, setIsBelowCostChosen] = useState(false);
  const [dialog, setDialog] = useState<'edit' | 'pickProduct' | null>(null);
  const totals = usePriceListTotals(priceList);
  const belowCostCount = totals?.belowCostCount ?? 0;
  const showsBelowCost = isBelowCostChosen && belowCostCount > 0;
  const list = usePriceRows(priceList, {
    text,
    belowCostProductIds: showsBelowCost ? totals?.belowCostProductIds : undefined,
  });

  const priceListId = priceList.id;
  const percent = priceList.discountBp > 0 ? format.formatPercent(priceList.discountBp) : null;
  const percentageRule = percent ? priceLists.percentOff(percent) : prices.standardPrice;
  const describeMinQty = (minQty: number): string =>
    minQty > 0 ? prices.fromQty(format.formatQty(minQty)) : prices.anyQty;
  const describeRule = (row: PriceRow): string => (row.isPriceBreak ? describeMinQty(row.minQty) : percentageRule);
  const editPrices = (productId: string): void => navigation.navigate('ProductPrices', {priceListId, productId});
  const addButton = {label: prices.add, onPress: () => setDialog('pickProduct')};
  const importButton = {
    label: prices.import,
    icon: 'file-import-outline',
    onPress: () => navigation.navigate('Import', {type: 'prices', priceListId}),
  } as const;
  const columns: TableColumn<PriceRow>[] = [
    createProductColumn(format),
    {header: prices.rule, width: 120, render: describeRule},
    ...createPriceColumns({standardPrice: prices.standardPrice, unitPrice: prices.listPrice}, format),
  ];

  return (
    <Sheet
      title={priceList.name}
      actions={<HeaderAction icon="pencil-outline" label={common.edit} onPress={() => setDialog('edit')} />}
      footer={
        <TotalsBar
          summary={totals ? prices.priceCount(totals.priceBreakCount) : ''}
          label={prices.otherPrices}
          amount={percentageRule}
        />
      }>
      <FilterStrip
        search={<SearchField placeholder={prices.searchPlaceholder} value={text} onChange={setText} />}
        actions={
          <>
            <ExportMenu
              list={list}
              table={{title: priceList.name, columns: PRICE_EXPORT_COLUMNS}}
              items={[importButton]}
            />
            <AddButton {...addButton} />
          </>
        }
      />
      {belowCostCount > 0 && (
        <Notice
          isBanner
          tone="warning"
          message={prices.belowCostCount(belowCostCount)}
          actions={[
            {
              label: showsBelowCost ? prices.showAll : prices.show,
              onPress: () => setIsBelowCostChosen(!showsBelowCost),
            },
          ]}
        />
      )}
      <DataList
        list={list}
        columns={columns}
        getKey={getPriceRowKey}
        getSummary={row => ({
          title: row.product.name,
          details: [describeSellingUnit(row, format), describeRule(row)],
          amount: format.formatMoney(row.unitPrice),
          badge: getCostBadge(row),
          amountDetail: isBelowCost(row)
            ? undefined
            : prices.labelledAmount(prices.standardPrice, format.formatMoney(row.standardPrice)),
        })}
        onPress={row => editPrices(row.product.id)}
        isFiltered={text !== ''}
        empty={{
          icon: 'tag-outline',
          title: prices.emptyTitle,
          message: prices.emptyMessage(percent),
          actions: [{...addButton, icon: 'plus'}, importButton],
        }}
      />
      {dialog === 'edit' && <PriceListDialog priceList={priceList} onClose={() => setDialog(null)} />}
      {dialog === 'pickProduct' && (
        <ProductPickerDialog
          warehouseId={null}
          onSelect={product => editPrices(product.id)}
          onClose={() => setDialog(null)}
        />
      )}
    </Sheet>
  );
}

export function PriceListDetailSheet({route}: SheetScreenProps<'PriceListDetail'>): ReactElement {
  return (
    <QuerySheet title={priceLists.title} query={useRecord('priceLists', route.params.priceListId)}>
      {priceList => <PriceListDetail priceList={priceList} />}
    </QuerySheet>
  );
}
