import {findLastPaidPrice, PAGE_SIZE, QUERIES} from '@cratewell/domain';
import {useStore} from 'zustand';

import {orderEditor} from '../constants/strings/sales';
import {useSessionQuery} from '../hooks/useQueries';
import {useFormat} from '../hooks/useSessionState';
import type {Cart} from '../store/Cart';
import type {CartLine} from '../store/cartLines';
import {readPage} from '../sync/remoteReads';

/**
 * Returns the `getNote` of `CartLines`: the price that the cart's customer last paid. Their recent
 * invoices load in the background, once for each change of their account, so no scan waits for them.
 */
export function useLastPaidNote(cart: Cart): (line: CartLine) => string | undefined {
  const format = useFormat();
  const customerId = useStore(cart.store, state => state.customer?.id);
  const customerChangeSeq = useStore(cart.store, state => state.customer?.changeSeq);
  const {data: page} = useSessionQuery(
    ['recentInvoices', customerId, customerChangeSeq],
    ['connection'],
    session => readPage(session, QUERIES.salesDocsByDate({where: {kind: 'invoice', customerId}}), {limit: PAGE_SIZE}),
    {isEnabled: customerId !== undefined},
  );
  return ({input}) => {
    const price = findLastPaidPrice(page?.items ?? [], input.productId, input.packId);
    return price ? orderEditor.lastPaid(format.formatMoney(price.unitPrice), format.formatDate(price.date)) : undefined;
  };
}
