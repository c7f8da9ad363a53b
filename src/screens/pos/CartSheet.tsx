import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {cartText} from '../../constants/strings/pos';
import {colors} from '../../constants/theme';
import {usePosCart} from '../../hooks/contexts';
import {useWarehouseId} from '../../hooks/useSessionState';
import {useIsShort, useIsTablet} from '../../hooks/useWindowSize';
import type {SheetScreenProps} from '../../navigation/routes';
import {AddProductStrip} from '../../widgets/AddProductStrip';
import {CartCheckout, CartContent} from './CartPane';

/** The cart of a narrow window, which has no room for a second pane. It takes scans, as the POS does. */
export function CartSheet({navigation}: SheetScreenProps<'Cart'>): ReactElement {
  const cart = usePosCart();
  const warehouseId = useWarehouseId();
  const isShort = useIsShort();
  const isTablet = useIsTablet();
  const checkout = <CartCheckout isHorizontal={isTablet} onHeld={navigation.goBack} />;
  const strip = <AddProductStrip warehouseId={warehouseId} onAdd={(choice, qty) => cart.addProduct(choice, qty)} />;
  return (
    <Sheet title={cartText.title} background="surface" footer={!isShort && checkout}>
      <Row gap="none" isFlexible style={styles.panes}>
        <Column gap="none" isFlexible>
          {!isShort && strip}
          <CartContent hasColumns={isTablet} />
        </Column>
        {isShort && (
          <Column gap="none" style={styles.checkoutPane}>
            {strip}
            <ScrollView contentContainerStyle={styles.checkoutContent}>{checkout}</ScrollView>
          </Column>
        )}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  panes: {alignItems: 'stretch'},
  checkoutPane: {width: '42%', borderLeftWidth: 1, borderColor: colors.primaryRule},
  checkoutContent: {flexGrow: 1, justifyContent: 'flex-end'},
});
