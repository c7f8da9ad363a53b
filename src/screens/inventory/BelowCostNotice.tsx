import {COST_SCALE} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {productEditor} from '../../constants/strings/inventory';
import {useRecord} from '../../hooks/useQueries';
import {useFormat} from '../../hooks/useSessionState';

interface BelowCostNoticeProps {
  productId: string;
  /** These can be a form's values, so a number can be null or NaN. */
  prices: readonly {salePrice: number | null; unitCount: number | null}[];
  avgCost: number | null;
}

/** Warns of the first of a product's prices that is below its cost. */
export function BelowCostNotice({productId, prices, avgCost}: BelowCostNoticeProps): ReactElement | null {
  const format = useFormat();
  const {data: storedCost} = useRecord('productCosts', productId);
  // A pack multiplies the rounding error of `avgCost`, so the stored decimals apply until the user changes it.
  const exactCost = storedCost?.avgCost === avgCost ? storedCost.avgCostScaled / COST_SCALE : (avgCost ?? 0);
  const loss = prices
    .map(({salePrice, unitCount}) => ({price: salePrice ?? Infinity, cost: Math.round(exactCost * (unitCount ?? 0))}))
    .find(({price, cost}) => price < cost);
  return loss ? (
    <Notice
      tone="warning"
      message={productEditor.belowCost(format.formatMoney(loss.price), format.formatMoney(loss.cost))}
    />
  ) : null;
}
