import {BASIS_POINTS, getAvailableQty, multiplyAndRound, type Product, type Warehouse} from '@cratewell/domain';
import type {ReactElement} from 'react';

import {AppText} from '../../components/AppText';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {MetaText} from '../../components/MetaText';
import {Notice} from '../../components/Notice';
import {Column, Row} from '../../components/Stack';
import {ValueRow} from '../../components/ValueRow';
import {inventory, productDetail, productEditor} from '../../constants/strings/inventory';
import {cartText} from '../../constants/strings/pos';
import type {StockFigures} from '../../database/catalog';
import type {ProductStock} from '../../database/productStock';
import type {Formatter} from '../../format/Formatter';
import {describeInPacks} from '../../format/packs';
import {useFormat} from '../../hooks/useSessionState';
import {BelowCostNotice} from './BelowCostNotice';
import {getStockBadge} from './productColumns';

export interface ProductOverview extends ProductStock {
  levels: {warehouse: Warehouse; stock: StockFigures}[];
  /** The net change of on-hand stock that is still in this device's queue. */
  unsyncedQty: number;
}

function listStockFacts(product: Product, stock: StockFigures, format: Formatter): (string | false | undefined)[] {
  return [
    inventory.qtyOnHand(format.formatQty(stock.onHand)),
    describeInPacks(stock.onHand, product.packs, format),
    stock.reserved !== 0 && inventory.qtyReserved(format.formatQty(stock.reserved)),
    stock.onOrder !== 0 && inventory.qtyOnOrder(format.formatQty(stock.onOrder)),
  ];
}

function StockCards({overview}: {overview: ProductOverview}): ReactElement {
  const format = useFormat();
  const {product, stock, levels, unsyncedQty} = overview;
  const badge = getStockBadge(overview);
  return (
    <>
      <Card>
        <Row>
          <Column gap="none" isFlexible>
            <AppText size="caption" weight="medium" color="textSecondary">
              {inventory.available}
            </AppText>
            <AppText size="display" weight="bold">
              {format.formatQty(getAvailableQty(stock))}
              <AppText color="textSecondary">{` ${product.unit}`}</AppText>
            </AppText>
          </Column>
          {badge && <Badge {...badge} />}
        </Row>
        <MetaText
          numberOfLines={3}
          parts={[
            ...listStockFacts(product, stock, format),
            productDetail.reorderAt(format.formatQty(product.reorderLevel)),
          ]}
        />
        {unsyncedQty !== 0 && (
          <Notice
            tone="warning"
            icon="cloud-sync-outline"
            message={productDetail.unsynced(format.formatSignedQty(unsyncedQty))}
          />
        )}
      </Card>
      {levels.length > 1 && (
        <Card title={productDetail.byWarehouse}>
          {levels.map(level => (
            <Column key={level.warehouse.id} gap="none">
              <Row>
                <Column isFlexible>
                  <AppText weight="medium">{level.warehouse.name}</AppText>
                </Column>
                <AppText weight="bold" color={getAvailableQty(level.stock) < 0 ? 'error' : 'text'}>
                  {format.formatQty(getAvailableQty(level.stock))}
                </AppText>
              </Row>
              <MetaText numberOfLines={2} parts={listStockFacts(product, level.stock, format)} />
            </Column>
          ))}
        </Card>
      )}
    </>
  );
}

/** The summary of a product's detail sheet. Cost shows only when the cache holds it, which depends on the role. */
export function ProductCards({overview}: {overview: ProductOverview}): ReactElement {
  const format = useFormat();
  const {product, avgCost, stockValue} = overview;
  const {salePrice, packs} = product;
  const facts: [label: string, value: string | null][] = [
    [inventory.name, product.name],
    [inventory.sku, product.sku],
    [productEditor.barcode, product.barcode],
    ...packs.map((pack): [string, string | null] => [productDetail.packBarcode(pack.name), pack.barcode]),
    [inventory.category, product.category],
    [inventory.status, product.tracksStock ? null : (getStockBadge(overview)?.label ?? null)],
  ];
  return (
    <>
      {product.tracksStock && <StockCards overview={overview} />}
      <Card title={productDetail.prices}>
        <ValueRow label={productDetail.pricePer(product.unit)} value={format.formatMoney(salePrice)} />
        {packs.map(pack => (
          <ValueRow
            key={pack.id}
            label={productDetail.pricePer(cartText.packOf(pack.name, format.formatQty(pack.unitCount)))}
            value={format.formatMoney(pack.salePrice)}
          />
        ))}
        <ValueRow label={productEditor.taxRate} value={format.formatPercent(product.taxRateBp)} />
        {avgCost !== null && <ValueRow label={productDetail.averageCost} value={format.formatMoney(avgCost)} />}
        {avgCost !== null && salePrice > 0 && salePrice >= avgCost && (
          <ValueRow
            label={productDetail.margin}
            value={format.formatPercent(multiplyAndRound(salePrice - avgCost, BASIS_POINTS, salePrice))}
          />
        )}
        {stockValue !== null && product.tracksStock && (
          <ValueRow label={inventory.stockValue} value={format.formatMoney(stockValue)} />
        )}
        <BelowCostNotice productId={product.id} prices={[{salePrice, unitCount: 1}, ...packs]} avgCost={avgCost} />
      </Card>
      <Card title={inventory.details}>
        {facts.map(([label, value], index) => value !== null && <ValueRow key={index} label={label} value={value} />)}
      </Card>
    </>
  );
}
