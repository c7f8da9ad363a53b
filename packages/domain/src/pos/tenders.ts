import {sumBy} from 'es-toolkit';

import {createValidationError} from '../errors';
import {getCurrencyDecimals} from '../money';
import type {Tender, TenderMethod} from '../sales/records';

export interface Settlement {
  /** Cash net of change. */
  cash: number;
  card: number;
  account: number;
  change: number;
  /** What the tenders leave unpaid. */
  remaining: number;
  /** By how much card and account together exceed the total. */
  nonCashExcess: number;
}

/** Splits `total` over `tenders`. Change comes only from cash, whatever the order of entry. */
export function settleTenders(total: number, tenders: readonly Tender[]): Settlement {
  const sumMethod = (method: TenderMethod): number =>
    sumBy(tenders, tender => (tender.method === method ? tender.amount : 0));
  const card = sumMethod('card');
  const account = sumMethod('account');
  const cashReceived = sumMethod('cash');
  const cashDue = Math.max(total - card - account, 0);
  const cash = Math.min(cashReceived, cashDue);
  return {
    cash,
    card,
    account,
    change: cashReceived - cash,
    remaining: cashDue - cash,
    nonCashExcess: Math.max(card + account - total, 0),
  };
}

/** Returns the settlement, or throws a `validation` refusal when the tenders cannot complete a sale. */
export function validateTenders(total: number, tenders: readonly Tender[], hasCustomer: boolean): Settlement {
  const settlement = settleTenders(total, tenders);
  if (settlement.nonCashExcess > 0) {
    throw createValidationError('tenders', `card and account exceed total ${total} by ${settlement.nonCashExcess}`);
  }
  if (settlement.remaining > 0) {
    throw createValidationError('tenders', `${settlement.remaining} of total ${total} is not covered`);
  }
  if (settlement.account > 0 && !hasCustomer) {
    throw createValidationError('customerId', 'is required for an account tender');
  }
  return settlement;
}

const NOTE_VALUES = [1, 5, 10, 20, 50, 100];
const QUICK_CASH_COUNT = 3;

/** Returns the round amounts above `amountDue` that a customer is likely to hand over. */
export function getQuickCashAmounts(amountDue: number, currency: string): number[] {
  // Notes of currencies without decimals start at about 100.
  const smallestNote = 10 ** Math.max(getCurrencyDecimals(currency), 2);
  const amounts = NOTE_VALUES.map(value => Math.ceil(amountDue / (value * smallestNote)) * value * smallestNote);
  return [...new Set(amounts)].filter(amount => amount > amountDue).slice(0, QUICK_CASH_COUNT);
}
