import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useStore} from 'zustand';

import {AppText} from '../../components/AppText';
import {Button, ButtonRow, type ButtonProps} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {Column, Row} from '../../components/Stack';
import {common} from '../../constants/strings/common';
import {cartText, pos} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {usePosCart} from '../../hooks/contexts';
import {useFormat, useWarehouseId} from '../../hooks/useSessionState';
import {hasHeldPrices} from '../../store/Cart';
import {requestConfirmation} from '../../store/overlays';
import {CartLines, CartTotals} from '../../widgets/CartLines';
import {CustomerStrip} from '../../widgets/CustomerStrip';
import {useHoldAction} from '../../widgets/useCartHold';
import {useLastPaidNote} from '../../widgets/useLastPaidNote';
import {HeldPricesNotice} from './HeldPricesNotice';

/** The customer and the lines. */
export function CartContent({hasColumns}: {hasColumns?: boolean}): ReactElement {
  const cart = usePosCart();
  const lineCount = useStore(cart.store, state => state.lines.length);
  const isHeldPriceShown = useStore(cart.store, hasHeldPrices);

  async function clearCart(): Promise<void> {
    if (
      await requestConfirmation({
        title: pos.clearTitle,
        message: pos.clearMessage(lineCount),
        confirmLabel: common.clear,
        isDestructive: true,
      })
    ) {
      cart.clear();
    }
  }

  return (
    <>
      <CustomerStrip cart={cart} />
      <Row style={styles.titleRow}>
        <Icon name="cart-outline" size={22} color="primary" />
        <AppText role="heading" size="label" weight="bold" color="primary" style={styles.flexible}>
          {cartText.titleWithCount(lineCount)}
        </AppText>
        {lineCount > 0 && <Button variant="text" label={common.clear} onPress={() => void clearCart()} />}
      </Row>
      {isHeldPriceShown && <HeldPricesNotice isBanner />}
      <CartLines
        cart={cart}
        warehouseId={useWarehouseId()}
        hasColumns={hasColumns}
        getNote={useLastPaidNote(cart)}
        empty={{icon: 'cart-outline', title: cartText.emptyTitle, message: cartText.emptyMessage}}
      />
    </>
  );
}

export function ChargeButton(buttonProps: Pick<ButtonProps, 'isFlexible' | 'style'>): ReactElement {
  const navigation = useNavigation();
  const cart = usePosCart();
  const format = useFormat();
  const isEmpty = useStore(cart.store, state => state.lines.length === 0);
  const total = useStore(cart.store, state => state.totals.total);
  return (
    <Button
      isLarge
      variant="commit"
      label={isEmpty ? pos.charge : pos.chargeAmount(format.formatMoney(total))}
      isDisabled={isEmpty}
      onPress={() => navigation.navigate('Payment')}
      {...buttonProps}
    />
  );
}

interface CartCheckoutProps {
  /** Puts the buttons beside the totals instead of under them. */
  isHorizontal?: boolean;
  onHeld?(): void;
}

/** The totals, with Hold and Charge. */
export function CartCheckout({isHorizontal = false, onHeld}: CartCheckoutProps): ReactElement {
  const cart = usePosCart();
  const isEmpty = useStore(cart.store, state => state.lines.length === 0);
  const hold = useHoldAction(onHeld);
  return (
    <Column style={[styles.checkout, isHorizontal && styles.horizontalCheckout]}>
      <Column isFlexible={isHorizontal}>
        <CartTotals cart={cart} />
      </Column>
      <ButtonRow style={isHorizontal && styles.flexible}>
        <Button
          isLarge
          variant="dark"
          icon="pause"
          label={pos.hold}
          isDisabled={isEmpty}
          isBusy={hold.isRunning}
          onPress={hold.run}
        />
        <ChargeButton isFlexible />
      </ButtonRow>
    </Column>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    minHeight: 47,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  flexible: {flex: 1},
  checkout: {
    padding: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.surface,
  },
  horizontalCheckout: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xl},
});
