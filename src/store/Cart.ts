import {
  calculateTotals,
  MAX_DOCUMENT_LINES,
  MAX_QTY,
  RefusalError,
  resolveSavedPack,
  roundQty,
  toSalesLineInput,
  type Customer,
  type DocumentTotals,
  type Product,
  type SalesDoc,
  type SalesLineInput,
} from '@cratewell/domain';
import {Mutex} from 'async-mutex';
import {createStore} from 'zustand/vanilla';

import {cartText} from '../constants/strings/pos';
import {getCustomerPricing, type ProductChoice} from '../database/catalog';
import type {Database, Topic} from '../database/Database';
import {findRecord, getRecords} from '../database/records';
import {createId} from '../sync/createId';
import {buildCartLine, NO_DISCOUNT, type CartLine, type CartLineInput} from './cartLines';
import {showToast} from './overlays';

const PRICING_TOPICS: readonly Topic[] = ['products', 'customers', 'priceLists', 'prices'];

interface DraftLine extends CartLineInput {
  /** The size of the line's pack when the draft was made. */
  unitCount?: number;
}

/** A cart as it is stored. */
export interface CartDraft {
  lines: DraftLine[];
  customerId: string | null;
  /** The held sale that this cart resumes. */
  heldSaleId: string | null;
}

export interface CartState {
  lines: readonly CartLine[];
  totals: DocumentTotals;
  customer: Customer | null;
  heldSaleId: string | null;
  /** The line that was added or scanned last. */
  latestLineKey: string | null;
  /** Rises each time that a product is added, also to an existing line. */
  additionCount: number;
}

export const EMPTY_DRAFT: CartDraft = {lines: [], customerId: null, heldSaleId: null};
const EMPTY_STATE: CartState = {
  lines: [],
  totals: calculateTotals([]),
  customer: null,
  heldSaleId: null,
  latestLineKey: null,
  additionCount: 0,
};

/** Returns whether the cart resumes a held sale and charges a price other than today's. */
export function hasHeldPrices({heldSaleId, lines}: CartState): boolean {
  return heldSaleId !== null && lines.some(({salesLine, quote}) => salesLine.unitPrice !== quote.unitPrice);
}

/** Tells the user when a line becomes single units at their usual price, because its pack was removed or resized. */
function restoreLine({unitCount, ...input}: DraftLine, product: Product): CartLineInput {
  const {packId, qty} = resolveSavedPack(product, {...input, unitCount});
  if (packId === input.packId) {
    return input;
  }
  showToast(cartText.packChanged(product.name));
  return {...input, packId, qty, priceOverride: null};
}

/** The lines and customer of a sale or an order that is being written, priced from the cache. */
export class Cart {
  readonly store = createStore<CartState>(() => EMPTY_STATE);
  /** Changes read the cache, so they are serialized to keep their order. */
  protected readonly mutex = new Mutex();

  constructor(protected readonly database: Database) {}

  /** Reprices the cart whenever a product, price or customer changes. Returns the unsubscribe function. */
  watchPrices(): () => void {
    return this.database.subscribe(topics => {
      const {lines, customer} = this.store.getState();
      if ((lines.length > 0 || customer) && PRICING_TOPICS.some(topic => topics.has(topic))) {
        // If the cache cannot be read, the cart keeps its prices, which the server checks at posting.
        this.mutex.runExclusive(() => this.applyDraft(this.getDraft())).catch(() => undefined);
      }
    });
  }

  getDraft(): CartDraft {
    const {lines, customer, heldSaleId} = this.store.getState();
    const draftLines = lines.map(({input, salesLine}) => ({...input, unitCount: salesLine.unitCount}));
    return {lines: draftLines, customerId: customer?.id ?? null, heldSaleId};
  }

  getPayloadLines(): SalesLineInput[] {
    return this.store.getState().lines.map(line => toSalesLineInput(line.salesLine));
  }

  clear(): void {
    this.store.setState(EMPTY_STATE);
  }

  /** Loads a document's lines. With `keepsPrices`, a price other than today's becomes an override, and discounts stay. */
  loadDocument(document: SalesDoc, {keepsPrices}: {keepsPrices: boolean}): Promise<void> {
    const lines = document.lines.map(({productId, packId, unitCount, qty, unitPrice, discount}): DraftLine => {
      const prices = keepsPrices
        ? {priceOverride: unitPrice, discount: {kind: 'money', value: discount} as const}
        : {priceOverride: null, discount: NO_DISCOUNT};
      return {key: createId(), productId, packId, unitCount, qty, ...prices};
    });
    return this.mutex.runExclusive(async () => {
      await this.applyDraft({
        lines,
        customerId: document.customerId,
        heldSaleId: document.kind === 'heldSale' ? document.id : null,
      });
      this.changeLines(current =>
        current.map(line =>
          line.input.priceOverride === line.quote.unitPrice
            ? {...line, input: {...line.input, priceOverride: null}}
            : line,
        ),
      );
    });
  }

  setCustomer(customerId: string | null): Promise<void> {
    return this.mutex.runExclusive(() => this.applyDraft({...this.getDraft(), customerId}));
  }

  /** Returns every line to the customer's price in the cache. Discounts stay. */
  applyCurrentPrices(): Promise<void> {
    return this.mutex.runExclusive(() => {
      const draft = this.getDraft();
      return this.applyDraft({...draft, lines: draft.lines.map(line => ({...line, priceOverride: null}))});
    });
  }

  /** Adds to the product's line at its usual price, or starts one. */
  addProduct({product, packId}: ProductChoice, qty = 1): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const {lines, customer} = this.store.getState();
      const line = lines.find(
        ({input}) => input.productId === product.id && input.packId === packId && input.priceOverride === null,
      );
      if (line) {
        this.changeLine(line.input.key, {qty: roundQty(line.input.qty + qty)}, line.input.key);
      } else if (lines.length >= MAX_DOCUMENT_LINES) {
        showToast(cartText.tooManyLines(MAX_DOCUMENT_LINES));
      } else {
        const input = {key: createId(), productId: product.id, packId, qty, priceOverride: null, discount: NO_DISCOUNT};
        const pricing = await getCustomerPricing(this.database, customer, [product.id]);
        this.changeLines(current => [...current, buildCartLine(input, product, pricing)], input.key);
      }
    });
  }

  /** A quantity of 0 removes the line. */
  updateLine(key: string, changes: Partial<CartLineInput>): void {
    void this.mutex.runExclusive(() => this.changeLine(key, changes));
  }

  protected async applyDraft({lines, customerId, heldSaleId}: CartDraft): Promise<void> {
    const productIds = lines.map(line => line.productId);
    const productsById = await getRecords(this.database, 'products', productIds);
    const customer = await findRecord(this.database, 'customers', customerId);
    const pricing = await getCustomerPricing(this.database, customer, productIds);
    const cartLines = lines.flatMap(line => {
      const product = productsById.get(line.productId);
      return product ? [buildCartLine(restoreLine(line, product), product, pricing)] : [];
    });
    this.store.setState({
      customer,
      heldSaleId,
      lines: cartLines,
      totals: calculateTotals(cartLines.map(line => line.salesLine)),
    });
  }

  private changeLine(key: string, changes: Partial<CartLineInput>, latestLineKey?: string): void {
    const replaceLine = (line: CartLine): CartLine[] =>
      changes.qty === 0 ? [] : [buildCartLine({...line.input, ...changes}, line.product, line.pricing)];
    if ((changes.qty ?? 0) > MAX_QTY) {
      showToast(cartText.tooLarge);
    } else {
      this.changeLines(
        lines => lines.flatMap(line => (line.input.key === key ? replaceLine(line) : [line])),
        latestLineKey,
      );
    }
  }

  /** Applies `change`, unless an amount would pass its limit. */
  private changeLines(change: (lines: readonly CartLine[]) => CartLine[], latestLineKey?: string): void {
    try {
      const state = this.store.getState();
      const lines = change(state.lines);
      const addition = latestLineKey !== undefined && {latestLineKey, additionCount: state.additionCount + 1};
      const totals = calculateTotals(lines.map(line => line.salesLine));
      // An emptied cart starts the next sale, which must not cancel the held one.
      this.store.setState({lines, totals, ...addition, ...(lines.length === 0 && {heldSaleId: null})});
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      showToast(cartText.tooLarge);
    }
  }
}
