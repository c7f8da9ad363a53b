import {getAvailableQty, isLowStock, type Product} from '@cratewell/domain';
import {memo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {Badge, CountBadge} from '../../components/Badge';
import {Row} from '../../components/Stack';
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
  onPress(product: Product): void;
}

export const ProductTile = memo(function ProductTile({item, onPress}: ProductTileProps): ReactElement {
  const format = useFormat();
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
      <Row gap="xs" style={styles.priceRow}>
        <AppText size="label" weight="bold" color="primary">
          {price}
        </AppText>
        {renderStock(item, format)}
      </Row>
      {unitsInCart > 0 && (
        <View style={styles.count}>
          <CountBadge label={format.formatQty(unitsInCart)} />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: 132,
    margin: TILE_GAP / 2,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  inCart: {paddingHorizontal: spacing.md - 1, paddingVertical: 9, borderWidth: 2, borderColor: colors.primary},
  sku: {marginVertical: 3, marginRight: spacing.xl},
  count: {position: 'absolute', top: 9, right: spacing.md - 1},
  priceRow: {flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 'auto', paddingTop: spacing.sm},
});
