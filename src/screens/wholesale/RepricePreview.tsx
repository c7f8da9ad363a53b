import {priceChangeBpSchema} from '@cratewell/domain';
import {uniqBy} from 'es-toolkit';
import {useMemo, useState, type ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailSheet} from '../../components/DetailSheet';
import {NumberField} from '../../components/fields/NumberField';
import {SelectField} from '../../components/fields/SelectField';
import {Notice} from '../../components/Notice';
import {SegmentedControl} from '../../components/SegmentedControl';
import {fieldErrors} from '../../constants/strings/errors';
import {prices, repricing} from '../../constants/strings/wholesale';
import {buildPercentageRow, isBelowCost, listCategorySellingUnits} from '../../database/priceLists';
import {toListState} from '../../hooks/useLists';
import {useCategories} from '../../hooks/useLookups';
import {useLocalQuery} from '../../hooks/useQueries';
import {useFormat, useIsOffline} from '../../hooks/useSessionState';
import {createId} from '../../sync/createId';
import type {Repricing} from '../../sync/repricing';
import {createPriceColumns, createProductColumn, describeSellingUnit, getCostBadge, getPriceRowKey} from './priceRows';

const SIGN_CHOICES = [
  {value: 1, label: repricing.raise, icon: 'arrow-up'},
  {value: -1, label: repricing.lower, icon: 'arrow-down'},
] as const;

/** The choice of a category and a percentage, beside the prices that would result. */
export function RepricePreview({onApply}: {onApply(request: Repricing): void}): ReactElement {
  const format = useFormat();
  const isOffline = useIsOffline();
  const categories = useCategories();
  const [category, setCategory] = useState<string | null>(null);
  const [sign, setSign] = useState<1 | -1>(1);
  const [percentBp, setPercentBp] = useState<number | null>(null);
  const {data: changeBp = 0, success: isInRange} = priceChangeBpSchema.safeParse(sign * (percentBp || 0));
  const query = useLocalQuery(['categorySellingUnits', category], ['products', 'productCosts'], async sql =>
    category === null ? [] : listCategorySellingUnits(sql, category),
  );
  const rows = useMemo(
    () =>
      query.data?.map(unit => buildPercentageRow(unit, changeBp)).filter(row => row.unitPrice !== row.standardPrice),
    [query.data, changeBp],
  );
  const list = toListState(rows, query);
  const lines = uniqBy(list.items, row => row.product.id).map(({product}) => ({
    productId: product.id,
    version: product.version,
  }));
  const belowCostCount = list.items.filter(isBelowCost).length;

  const form = (
    <>
      <Card>
        <SelectField
          label={repricing.category}
          choices={categories.map(name => ({value: name, label: name}))}
          value={category}
          onChange={setCategory}
        />
        <SegmentedControl choices={SIGN_CHOICES} value={sign} onChange={setSign} />
        <NumberField
          kind="percent"
          label={repricing.percent}
          value={percentBp}
          error={isInRange ? undefined : fieldErrors.tooLarge}
          onChange={setPercentBp}
        />
        <AppText size="caption" color="textSecondary">
          {repricing.scope}
        </AppText>
      </Card>
      {isOffline && <Notice tone="neutral" icon="cloud-off-outline" message={repricing.offline} />}
      {belowCostCount > 0 && <Notice tone="warning" message={prices.belowCostPreview(belowCostCount)} />}
    </>
  );

  return (
    <DetailSheet
      title={repricing.title}
      summary={form}
      buttons={
        <Button
          isFlexible
          variant="commit"
          label={repricing.apply(lines.length)}
          isDisabled={lines.length === 0 || isOffline}
          onPress={() => category !== null && onApply({id: createId(), category, changeBp, lines})}
        />
      }
      listTitle={repricing.preview}
      listProps={{
        list,
        getKey: getPriceRowKey,
        columns: [
          createProductColumn(format),
          ...createPriceColumns({standardPrice: repricing.currentPrice, unitPrice: repricing.newPrice}, format),
        ],
        getSummary: row => ({
          title: row.product.name,
          details: [describeSellingUnit(row, format), repricing.was(format.formatMoney(row.standardPrice))],
          amount: format.formatMoney(row.unitPrice),
          badge: getCostBadge(row),
        }),
        empty:
          category !== null && changeBp !== 0
            ? {icon: 'equal', title: repricing.unchangedTitle, message: repricing.unchangedMessage}
            : {icon: 'percent-outline', title: repricing.emptyTitle, message: repricing.emptyMessage},
      }}
    />
  );
}
