import {getPriceBreakKey} from '@cratewell/domain';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import {MetaText} from '../../components/MetaText';
import type {TableColumn} from '../../components/Table';
import {cartText} from '../../constants/strings/pos';
import {prices} from '../../constants/strings/wholesale';
import {isBelowCost, type PriceRow, type SellingUnit} from '../../database/priceLists';
import type {Formatter} from '../../format/Formatter';
import {describeLineUnit} from '../../format/lines';

export function getPriceRowKey({product, pack, minQty}: PriceRow): string {
  return `${product.id}_${getPriceBreakKey({packId: pack?.id ?? null, minQty})}`;
}

export function describeSellingUnit({product, pack}: SellingUnit, format: Formatter): string {
  return describeLineUnit({unit: product.unit, packName: pack?.name ?? null, unitCount: pack?.unitCount ?? 1}, format);
}

export function getCostBadge(row: PriceRow): BadgeProps | null {
  return isBelowCost(row) ? {label: cartText.belowCost, tone: 'error'} : null;
}

export function createProductColumn(format: Formatter): TableColumn<PriceRow> {
  return {
    header: prices.product,
    render: row => (
      <>
        <AppText weight="medium" numberOfLines={2}>
          {row.product.name}
        </AppText>
        <MetaText parts={[row.product.sku, describeSellingUnit(row, format)]} />
      </>
    ),
  };
}

/** Returns the columns that compare a row's price with its cost and its standard price. */
export function createPriceColumns(
  headers: {standardPrice: string; unitPrice: string},
  format: Formatter,
): TableColumn<PriceRow>[] {
  const amountColumn = {width: 96, isNumeric: true, color: 'textSecondary'} as const;
  return [
    {...amountColumn, header: prices.cost, render: row => format.formatMoney(row.cost)},
    {...amountColumn, header: headers.standardPrice, render: row => format.formatMoney(row.standardPrice)},
    {
      ...amountColumn,
      header: headers.unitPrice,
      render(row) {
        const badge = getCostBadge(row);
        return (
          <>
            <AppText weight="bold">{format.formatMoney(row.unitPrice)}</AppText>
            {badge && <Badge {...badge} />}
          </>
        );
      },
    },
  ];
}
