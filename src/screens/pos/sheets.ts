import type {SheetScreens} from '../../navigation/routes';
import {CartSheet} from './CartSheet';
import {PaymentSheet} from './PaymentSheet';
import {ReceiptSheet} from './ReceiptSheet';

export const POS_SHEETS = {Cart: CartSheet, Payment: PaymentSheet, Receipt: ReceiptSheet} satisfies SheetScreens;
