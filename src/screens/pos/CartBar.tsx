import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {MetaText} from '../../components/MetaText';
import {Column} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {pos} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {describeLine} from '../../format/lines';
import {usePosCart} from '../../hooks/contexts';
import {useFormat} from '../../hooks/useSessionState';

const BAR_HEIGHT = 60;

/** The cart of a narrow window: its size, the line just scanned and the total. */
export function CartBar(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const {bottom} = useSafeAreaInsets();
  const {lines, totals, customer, latestLineKey} = useStore(usePosCart().store);
  const latestLine = lines.find(line => line.input.key === latestLineKey);
  const detail = latestLine ? describeLine(latestLine.salesLine, format) : customer?.name;
  return (
    <Touchable
      onPress={() => navigation.navigate('Cart')}
      style={[styles.bar, {minHeight: BAR_HEIGHT + bottom, paddingBottom: bottom, marginBottom: -bottom}]}>
      <Icon name="cart-outline" size={22} color="onPrimary" />
      <Column gap="none" isFlexible style={styles.labels}>
        <AppText size="label" weight="medium" color="onPrimary">
          {pos.viewCart(lines.length)}
        </AppText>
        {detail !== undefined && <MetaText numberOfLines={1} color="onPrimaryMuted" parts={[detail]} />}
      </Column>
      <AppText size="heading" weight="bold" color="onPrimary">
        {format.formatMoney(totals.total)}
      </AppText>
      <Icon name="chevron-right" color="onPrimary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  labels: {paddingVertical: spacing.xs},
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.primary,
  },
});
