import {RefusalError, type PayloadInput} from '@cratewell/domain';

import {cartText} from '../constants/strings/pos';
import {deleteSetting, getSetting, putSetting} from '../database/settings';
import {createId} from '../sync/createId';
import type {Session} from '../sync/Session';
import {Cart, EMPTY_DRAFT, type CartDraft} from './Cart';
import {showToast} from './overlays';

/** The counter's cart. It is stored on every change, so that it survives a restart. */
export class PosCart extends Cart {
  private readonly settingKey: string;
  private storedJson = JSON.stringify(EMPTY_DRAFT);

  constructor(private readonly session: Session) {
    super(session.database);
    this.settingKey = `cart:${session.member.userId}`;
  }

  /** Restores the stored cart, and keeps it stored and priced. Returns the function that stops both. */
  start(): () => void {
    this.mutex
      .runExclusive(async () => {
        const draft = (await getSetting<CartDraft>(this.database, this.settingKey)) ?? EMPTY_DRAFT;
        this.storedJson = JSON.stringify(draft);
        await this.applyDraft(draft);
      })
      .catch(() => showToast(cartText.notRestored));
    const unsubscribers = [this.watchPrices(), this.store.subscribe(() => this.storeDraft())];
    return () => unsubscribers.forEach(unsubscribe => unsubscribe());
  }

  buildPayload(id: string, warehouseId: string): PayloadInput<'holdSale'> {
    const {customerId, heldSaleId} = this.getDraft();
    return {id, warehouseId, customerId, heldSaleId, lines: this.getPayloadLines()};
  }

  hold(warehouseId: string): Promise<void> {
    return this.submit('holdSale', this.buildPayload(createId(), warehouseId));
  }

  /**
   * Queues the operation and clears the stored cart in one transaction, so that a crash leaves
   * either the cart or the sale, never both. A prompt refusal restores it in the same way.
   */
  submit<Name extends 'postSale' | 'holdSale'>(
    op: Name,
    payload: PayloadInput<Name>,
    clientOpId?: string,
  ): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const draft = this.getDraft();
      try {
        await this.session.submitOperation(op, payload, {
          clientOpId,
          onQueued: transaction => deleteSetting(transaction, this.settingKey),
          onReverted: transaction => putSetting(transaction, this.settingKey, draft),
        });
      } catch (error) {
        // The held sale can no longer be used. The user sees this refusal once, and keeps the lines as a new cart.
        if (error instanceof RefusalError && error.details.recordId === draft.heldSaleId) {
          this.store.setState({heldSaleId: null});
        }
        throw error;
      }
      this.storedJson = JSON.stringify(EMPTY_DRAFT);
      this.clear();
    });
  }

  private storeDraft(): void {
    const draft = this.getDraft();
    const json = JSON.stringify(draft);
    if (json !== this.storedJson) {
      this.storedJson = json;
      this.database
        .transact(transaction => putSetting(transaction, this.settingKey, draft))
        .catch(() => showToast(cartText.notSaved));
    }
  }
}
