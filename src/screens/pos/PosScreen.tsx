import {parseScanCommand, type Product} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {memo, useCallback, useRef, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {AppText} from '../../components/AppText';
import {FilterStrip} from '../../components/FilterStrip';
import {ScanField, type ScanFieldHandle} from '../../components/ScanField';
import {Screen} from '../../components/Screen';
import {ToastHost} from '../../components/ToastHost';
import {cartText, pos} from '../../constants/strings/pos';
import {colors, spacing} from '../../constants/theme';
import {describeError} from '../../format/describeError';
import {usePosCart} from '../../hooks/contexts';
import {useIsTablet, useIsWide} from '../../hooks/useWindowSize';
import {useFormat, useWarehouseId} from '../../hooks/useSessionState';
import {showToast} from '../../store/overlays';
import {ShiftButton} from '../../widgets/ShiftButton';
import {useProductEntry} from '../../widgets/useProductEntry';
import {CartBar} from './CartBar';
import {CartCheckout, CartContent} from './CartPane';
import {HeldCarts} from './HeldCarts';
import {ProductGrid, type ProductGridHandle} from './ProductGrid';

const CART_PANE_WIDTH = 420;
/** The narrowest catalogue pane whose scan field fits the long placeholder and the quantity hint. */
const MIN_HINT_PANE_WIDTH = 740;

function QuantityHint(): ReactElement {
  return (
    <View style={styles.hint}>
      <AppText size="caption" color="textSecondary">
        {pos.quantityHint}
      </AppText>
    </View>
  );
}

const CatalogActions = memo(function CatalogActions(): ReactElement {
  return (
    <>
      <HeldCarts />
      <ShiftButton />
    </>
  );
});

/** The scan field and the product grid. The grid holds the search text, so that typing renders nothing else. */
function CatalogPane({width}: {width: number}): ReactElement {
  const navigation = useNavigation();
  const cart = usePosCart();
  const format = useFormat();
  const hasHint = useIsTablet() && width >= MIN_HINT_PANE_WIDTH;
  const scanFieldRef = useRef<ScanFieldHandle>(null);
  const typedText = useRef('');
  const gridRef = useRef<ProductGridHandle>(null);
  const {handleScan, picker} = useProductEntry({
    warehouseId: useWarehouseId(),
    onAdd: (choice, qty) => cart.addProduct(choice, qty),
  });

  function changeText(text: string): void {
    typedText.current = text;
    gridRef.current?.setSearchText(parseScanCommand(text, format.decimalSeparator).code);
  }

  async function submitText(text: string): Promise<void> {
    if (text !== '') {
      await handleScan(text);
    } else if (cart.store.getState().lines.length > 0) {
      navigation.navigate('Payment');
    }
  }

  const addTappedProduct = useCallback(
    (product: Product) => {
      const {qty} = parseScanCommand(typedText.current, format.decimalSeparator);
      if (qty === null) {
        showToast(cartText.invalidQuantity(typedText.current));
        return;
      }
      scanFieldRef.current?.clear();
      cart.addProduct({product, packId: null}, qty).catch((error: unknown) => showToast(describeError(error, format)));
    },
    [cart, format],
  );

  return (
    <View style={styles.flexible}>
      <FilterStrip
        search={
          <ScanField
            ref={scanFieldRef}
            placeholder={hasHint ? pos.scanPlaceholder : pos.shortScanPlaceholder}
            hint={hasHint && <QuantityHint />}
            onChange={changeText}
            onSubmit={submitText}
          />
        }
        actions={<CatalogActions />}
      />
      <ProductGrid ref={gridRef} width={width} onPress={addTappedProduct} />
      {picker}
      <ToastHost />
    </View>
  );
}

export function PosScreen(): ReactElement {
  const isWide = useIsWide();
  const {width} = useWindowDimensions();
  return (
    <Screen hasOwnToastHost footer={!isWide && <CartBar />}>
      <View style={styles.panes}>
        <CatalogPane width={isWide ? width - CART_PANE_WIDTH : width} />
        {isWide && (
          <View style={styles.cartPane}>
            <CartContent />
            <CartCheckout />
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  flexible: {flex: 1},
  cartPane: {
    width: CART_PANE_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.surface,
  },
  hint: {
    marginRight: spacing.md,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colors.primaryRule,
    borderRadius: 4,
    backgroundColor: colors.primaryTint,
  },
});
