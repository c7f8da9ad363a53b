import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {MetaText} from '../../components/MetaText';
import {Column, Row} from '../../components/Stack';
import {Touchable} from '../../components/Touchable';
import {pos} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {describeLine} from '../../format/lines';
import {usePosCart} from '../../hooks/contexts';
import {useFormat} from '../../hooks/useSessionState';
import {useIsTablet} from '../../hooks/useWindowSize';
import {ChargeButton} from './CartPane';

/** The cart of a narrow window: its size, the line just scanned and the total. A tablet also has room for Charge. */
export function CartBar(): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const {bottom} = useSafeAreaInsets();
  const {lines, totals, customer, latestLineKey} = useStore(usePosCart().store);
  const isTablet = useIsTablet();
  const hasChargeButton = isTablet && lines.length > 0;
  const latestLine = lines.find(line => line.input.key === latestLineKey);
  const detail = latestLine ? describeLine(latestLine.salesLine, format) : customer?.name;
  return (
    <Row gap="none" style={[styles.bar, {paddingBottom: bottom, marginBottom: -bottom}]}>
      <Touchable onPress={() => navigation.navigate('Cart')} style={[styles.summary, isTablet && styles.tabletSummary]}>
        <Icon name="cart-outline" size={22} color="onPrimary" />
        <Column gap="none" isFlexible style={styles.labels}>
          <AppText size="label" weight="medium" color="onPrimary">
            {pos.viewCart(lines.length)}
          </AppText>
          {detail !== undefined && <MetaText numberOfLines={1} color="onPrimaryMuted" parts={[detail]} />}
        </Column>
        {!hasChargeButton && (
          <AppText size="heading" weight="bold" color="onPrimary">
            {format.formatMoney(totals.total)}
          </AppText>
        )}
        <Icon name="chevron-right" color="onPrimary" />
      </Touchable>
      {hasChargeButton && <ChargeButton style={styles.chargeButton} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {backgroundColor: colors.primary},
  summary: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  tabletSummary: {minHeight: 80},
  labels: {paddingVertical: spacing.xs},
  chargeButton: {minWidth: 260, marginRight: spacing.gutter},
});
