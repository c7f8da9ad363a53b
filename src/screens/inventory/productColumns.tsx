import {getAvailableQty, isLowStock} from '@cratewell/domain';

import {AppText} from '../../components/AppText';
import {Badge, type BadgeProps} from '../../components/Badge';
import type {RowSummary} from '../../components/ListRow';
import {MetaText} from '../../components/MetaText';
import type {TableColumn} from '../../components/Table';
import {common} from '../../constants/strings/common';
import {inventory} from '../../constants/strings/inventory';
import type {ProductStock} from '../../database/productStock';
import type {Formatter} from '../../format/Formatter';
import {describeInPacks} from '../../format/packs';

export function getStockBadge({product, stock}: ProductStock): BadgeProps | null {
  const availableQty = getAvailableQty(stock);
  if (!product.active || !product.tracksStock) {
    return {label: product.active ? inventory.notStocked : inventory.inactive, tone: 'neutral'};
  }
  if (availableQty <= 0) {
    return {label: inventory.outOfStock, tone: 'error'};
  }
  return isLowStock(product, availableQty) ? {label: inventory.lowStock, tone: 'warning'} : null;
}

export function getProductSummary(item: ProductStock, format: Formatter): RowSummary {
  const {product, stock} = item;
  const stockDetails = [
    <AppText key="available" size="caption" weight="bold">
      {inventory.qtyAvailable(format.formatQty(getAvailableQty(stock)))}
    </AppText>,
    stock.reserved === 0
      ? describeInPacks(stock.onHand, product.packs, format)
      : inventory.qtyOnHand(format.formatQty(stock.onHand)),
    stock.reserved !== 0 && inventory.qtyReserved(format.formatQty(stock.reserved)),
    stock.onOrder !== 0 && inventory.qtyOnOrder(format.formatQty(stock.onOrder)),
  ];
  return {
    title: product.name,
    details: [product.sku, ...(product.tracksStock ? stockDetails : [])],
    amount: format.formatMoney(product.salePrice),
    badge: getStockBadge(item),
  };
}

export function listProductColumns(format: Formatter): TableColumn<ProductStock>[] {
  const formatUnlessZero = (qty: number): string => (qty === 0 ? common.emptyValue : format.formatQty(qty));
  return [
    {header: inventory.sku, width: 112, color: 'textSecondary', render: ({product}) => product.sku},
    {
      header: inventory.name,
      render({product, stock}) {
        const packs = describeInPacks(stock.onHand, product.packs, format);
        return (
          <>
            <AppText weight="medium" numberOfLines={2}>
              {product.name}
            </AppText>
            {packs !== undefined && <MetaText parts={[packs]} />}
          </>
        );
      },
    },
    {
      header: inventory.onHand,
      width: 80,
      isNumeric: true,
      render: ({product, stock}) => (product.tracksStock ? format.formatQty(stock.onHand) : common.emptyValue),
    },
    {
      header: inventory.reserved,
      width: 80,
      isNumeric: true,
      color: 'textSecondary',
      render: ({stock}) => formatUnlessZero(stock.reserved),
    },
    {
      header: inventory.onOrder,
      width: 80,
      isNumeric: true,
      color: 'textSecondary',
      render: ({stock}) => formatUnlessZero(stock.onOrder),
    },
    {
      header: inventory.available,
      width: 80,
      isNumeric: true,
      weight: 'bold',
      render: ({product, stock}) =>
        product.tracksStock ? format.formatQty(getAvailableQty(stock)) : common.emptyValue,
    },
    {
      header: '',
      width: 96,
      render(item) {
        const badge = getStockBadge(item);
        return badge && <Badge {...badge} />;
      },
    },
    {
      header: inventory.price,
      width: 96,
      isNumeric: true,
      weight: 'medium',
      render: ({product}) => format.formatMoney(product.salePrice),
    },
  ];
}
