import {
  checkCreditLimit,
  parseAmount,
  settleTenders,
  toMajorUnits,
  type Customer,
  type Settlement,
  type Tender,
  type TenderMethod,
} from '@cratewell/domain';

import {payment} from '../../constants/strings/pos';
import {describeRefusal} from '../../format/describeError';
import type {Formatter} from '../../format/Formatter';

/** Change of at least this many major units means that a barcode was scanned into the amount. */
const IMPLAUSIBLE_CHANGE_MAJOR_UNITS = 1_000_000;

/** What the user has typed for each method, and which one they are editing. */
export interface TenderEntry {
  method: TenderMethod;
  texts: Partial<Record<TenderMethod, string>>;
}

export interface TenderSummary {
  tenders: Tender[];
  settlement: Settlement;
  /** What the other methods leave to pay. The selected method takes it until an amount is typed. */
  amountDue: number;
  /** Why the sale cannot be completed, in the user's words. */
  errorMessage: string | null;
}

function describeTenderError(settlement: Settlement, customer: Customer | null, format: Formatter): string | null {
  if (settlement.nonCashExcess > 0) {
    return payment.nonCashExcess(format.formatMoney(settlement.nonCashExcess));
  }
  if (toMajorUnits(settlement.change, format.currency) >= IMPLAUSIBLE_CHANGE_MAJOR_UNITS) {
    return payment.implausibleCash;
  }
  if (settlement.account > 0 && !customer) {
    return payment.needsCustomer;
  }
  const [creditViolation] = customer ? checkCreditLimit(customer, settlement.account) : [];
  if (creditViolation) {
    return describeRefusal(creditViolation.error.details, format);
  }
  return settlement.remaining > 0 ? payment.notCovered(format.formatMoney(settlement.remaining)) : null;
}

export function summarizeTenders(
  {method, texts}: TenderEntry,
  total: number,
  customer: Customer | null,
  format: Formatter,
): TenderSummary {
  const typedAmounts = (Object.entries(texts) as [TenderMethod, string][])
    .filter(([, text]) => text !== '')
    .map(([typedMethod, text]) => ({
      method: typedMethod,
      amount: parseAmount(text, format.currency, format.decimalSeparator),
    }));
  const typedTenders = typedAmounts.filter((tender): tender is Tender => Boolean(tender.amount));
  const amountDue = settleTenders(
    total,
    typedTenders.filter(tender => tender.method !== method),
  ).remaining;
  const tenders = texts[method] || amountDue === 0 ? typedTenders : [...typedTenders, {method, amount: amountDue}];
  const settlement = settleTenders(total, tenders);
  const errorMessage = typedAmounts.some(({amount}) => amount === null)
    ? payment.invalidAmount
    : describeTenderError(settlement, customer, format);
  return {tenders, settlement, amountDue, errorMessage};
}

/** Returns `entry` with `text` as the amount of the method that is being edited. */
export function setTenderText(entry: TenderEntry, text: string): TenderEntry {
  return {...entry, texts: {...entry.texts, [entry.method]: text}};
}
