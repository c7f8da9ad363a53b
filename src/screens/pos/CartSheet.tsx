import type {ReactElement} from 'react';

import {Sheet} from '../../components/Sheet';
import {cartText} from '../../constants/strings/pos';
import type {SheetScreenProps} from '../../navigation/routes';
import {CartCheckout, CartContent} from './CartPane';

/** The cart of a narrow window, which has no room for a second pane. */
export function CartSheet({navigation}: SheetScreenProps<'Cart'>): ReactElement {
  return (
    <Sheet title={cartText.title} background="surface" footer={<CartCheckout onHeld={navigation.goBack} />}>
      <CartContent />
    </Sheet>
  );
}
