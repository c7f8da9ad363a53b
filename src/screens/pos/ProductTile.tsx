import {getAvailableQty, isLowStock, type Product} from '@cratewell/domain';
import {range} from 'es-toolkit';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge, CountBadge} from '../../components/Badge';
import {Touchable} from '../../components/Touchable';
import {pos} from '../../constants/strings/pos';
import {colors, radii, spacing} from '../../constants/theme';
import type {Formatter} from '../../format/Formatter';
import {usePosCart} from '../../hooks/contexts';
import type {ProductWithStock} from '../../hooks/useProductSearch';
import {useFormat} from '../../hooks/useSessionState';
import {useUnitsInCart} from '../../hooks/useUnitsInCart';

export const TILE_GAP = spacing.md;

function renderStock({product, stock}: ProductWithStock, format: Formatter): ReactNode {
  const availableQty = getAvailableQty(stock);
  if (!product.tracksStock) {
    return null;
  }
  if (availableQty <= 0) {
    return <Badge tone="error" label={pos.out} />;
  }
  return isLowStock(product, availableQty) ? (
    <Badge tone="warning" label={pos.left(format.formatQty(availableQty))} />
  ) : (
    <AppText size="caption" color="textSecondary">
      {pos.inStock(format.formatQty(availableQty))}
    </AppText>
  );
}

interface ProductTileProps {
  item: ProductWithStock;
  format: Formatter;
  onPress(product: Product): void;
}

const ProductTile = memo(function ProductTile({item, format, onPress}: ProductTileProps): ReactElement {
  const {product} = item;
  const unitsInCart = useUnitsInCart(usePosCart(), product.id);
  const price = format.formatMoney(product.salePrice);
  return (
    <Touchable
      aria-label={pos.tileLabel(product.name, price)}
      onPress={() => onPress(product)}
      style={[styles.tile, unitsInCart > 0 && styles.inCart]}>
      <AppText size="caption" color="textSecondary" numberOfLines={1} style={styles.sku}>
        {product.sku}
      </AppText>
      <AppText size="label" weight="medium" numberOfLines={2}>
        {product.name}
      </AppText>
      <View style={styles.priceRow}>
        <AppText size="label" weight="bold" color="primary">
          {price}
        </AppText>
        {renderStock(item, format)}
      </View>
      {unitsInCart > 0 && (
        <View style={styles.count}>
          <CountBadge label={format.formatQty(unitsInCart)} />
        </View>
      )}
    </Touchable>
  );
});

interface ProductTileRowProps {
  items: readonly ProductWithStock[];
  columnCount: number;
  onPress(product: Product): void;
}

/** Tiles of equal width and height. A column without a product stays empty. */
export function ProductTileRow({items, columnCount, onPress}: ProductTileRowProps): ReactElement {
  const format = useFormat();
  return (
    <View style={styles.row}>
      {range(columnCount).map(index => {
        const item = items[index];
        return item ? (
          <ProductTile key={index} item={item} format={format} onPress={onPress} />
        ) : (
          <View key={index} style={[styles.tile, styles.empty]} />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  tile: {
    flex: 1,
    minHeight: 132,
    margin: TILE_GAP / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  empty: {opacity: 0},
  inCart: {paddingHorizontal: spacing.md - 1, paddingVertical: 9, borderWidth: 2, borderColor: colors.primary},
  sku: {marginVertical: 3, marginRight: spacing.xl},
  count: {position: 'absolute', top: 9, right: spacing.md - 1},
  priceRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
});
