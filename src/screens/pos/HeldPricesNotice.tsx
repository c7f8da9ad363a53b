import type {ReactElement} from 'react';

import {Notice} from '../../components/Notice';
import {cartText} from '../../constants/strings/pos';
import {usePosCart} from '../../hooks/contexts';
import {useAction} from '../../hooks/useAction';

/** Offers today's prices for a resumed cart that `hasHeldPrices`. */
export function HeldPricesNotice({isBanner}: {isBanner?: boolean}): ReactElement {
  const cart = usePosCart();
  const applyCurrentPrices = useAction(cartText.changeAction, () => cart.applyCurrentPrices());
  return (
    <Notice
      isBanner={isBanner}
      tone="warning"
      message={cartText.heldPricesDiffer}
      actions={[{label: cartText.useTodaysPrices, onPress: () => applyCurrentPrices.run()}]}
    />
  );
}
