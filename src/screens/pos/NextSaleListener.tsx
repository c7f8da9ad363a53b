import {useEffect, useRef, type ReactElement} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';

import {receipt} from '../../constants/strings/pos';
import {usePosCart} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';
import {useScanHandler} from '../../hooks/useScanHandler';
import {useOverlays} from '../../store/overlays';

interface NextSaleListenerProps {
  /** True while the system's print or share sheet has the focus, which the input takes back afterwards. */
  isPaused: boolean;
  onNextSale(): void;
}

/**
 * Starts a new sale on Enter or on the next scan. Keys reach only a text input, so this is one that
 * neither a touch nor a screen reader can reach; the New sale button serves both.
 */
export function NextSaleListener({isPaused, onNextSale}: NextSaleListenerProps): ReactElement {
  const cart = usePosCart();
  const inputRef = useRef<TextInput>(null);
  const isCovered = useOverlays(state => state.dialogIds.length > 0);
  const addScannedProduct = useAction(
    receipt.nextSaleAction,
    useScanHandler((choice, qty) => cart.addProduct(choice, qty)),
  );

  useEffect(() => {
    if (!isCovered && !isPaused) {
      inputRef.current?.focus();
    }
  }, [isCovered, isPaused]);

  return (
    <View aria-hidden style={styles.hidden}>
      <TextInput
        ref={inputRef}
        testID="next-sale-input"
        showSoftInputOnFocus={false}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={({nativeEvent}) => {
          addScannedProduct.run(nativeEvent.text.trim());
          onNextSale();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: {position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0.02, pointerEvents: 'none'},
});
