import type {Flag, RefusalDetails, ReviewItem} from '@cratewell/domain';

import type {Formatter} from '../../format/Formatter';

export const reviews = {
  title: 'Reviews',
  adjustments: 'Adjustments',
  counts: 'Counts',
  flagged: 'Flagged',
  emptyTitle: 'Nothing to review',
  emptyMessages: {
    adjustments: 'Adjustments that a clerk makes wait here for your approval.',
    counts: 'Counts that a clerk sends wait here for your approval.',
    flagged: 'Offline changes that broke a rule are listed here.',
  },
  viewProduct: 'View product',
  approve: 'Approve',
  reject: 'Reject',
  decideAction: 'save the decision',
  approveTitle: 'Approve this?',
  approveMessage: 'Stock changes at once, and the difference is booked at average cost.',
  rejectTitle: 'Reject this?',
  rejectMessage: 'Stock stays as it is. It can’t be approved afterwards.',
  approved: 'Approved',
  rejected: 'Rejected',
  decidedBy: 'Decided by',
  markReviewed: 'Mark reviewed',
  markAction: 'mark it reviewed',
  open: 'Open',
  problem: 'What happened',
  deviceTime: 'Made offline',
  serverTime: 'Reached the server',
  amount: 'Amount',
  tab: (name: string, count: number): string => (count > 0 ? `${name} (${count.toLocaleString()})` : name),
};

export const flagNames: Record<Flag, string> = {
  negativeStock: 'Stock went below zero',
  creditLimitExceeded: 'Over the credit limit',
  priceChanged: 'Price had changed',
  discountLimitExceeded: 'Large discount',
  inactiveRecord: 'No longer active',
  duplicateHeldSale: 'Held cart sold twice',
  overpayment: 'Paid more than owed',
  overReceipt: 'More than ordered',
  clockSkew: 'Device clock was wrong',
};

type Explain = (details: RefusalDetails, format: Formatter) => string;

const explainRepeatedDelivery: Explain = ({name = 'This order'}) =>
  `${name} had been received or closed in the meantime. Check that the delivery wasn’t entered twice.`;

/** By the refusal that the operation would have met online. */
const VIOLATION_TEXTS: Partial<Record<RefusalDetails['reason'], Explain>> = {
  insufficientStock: ({name, requestedQty = 0, availableQty = 0}, format) =>
    `${format.formatQty(requestedQty)} of ${name} went out when the books had ${format.formatQty(availableQty)}. Count the shelf, or look for a delivery that wasn’t entered.`,
  creditLimitExceeded: ({name, excessAmount = 0}, format) =>
    `This sale took ${name} ${format.formatMoney(excessAmount)} over their credit limit.`,
  priceChanged: ({name, currentPrice = 0}, format) =>
    `${name} was sold at another price or tax rate than the current one. Its price was ${format.formatMoney(currentPrice)} when the sale arrived.`,
  discountLimitExceeded: ({name, maxDiscountBp = 0}, format) =>
    `The discount on ${name} was above the ${format.formatPercent(maxDiscountBp)} that a cashier may give.`,
  inactiveRecord: ({name}) => `${name} had been made inactive by the time this arrived.`,
  overpayment: ({excessAmount = 0}, format) =>
    `The customer paid ${format.formatMoney(excessAmount)} more than they owed. It is kept as their credit.`,
  overReceipt: ({name}) => `More of ${name} was received than was still on order.`,
};

const FLAG_TEXTS: Partial<Record<Flag, string>> = {
  duplicateHeldSale: 'Its held cart had already been sold or discarded. Check that the customer wasn’t charged twice.',
  clockSkew:
    'The device’s clock was too far off, so this is dated when it reached the server. Check that device’s date.',
};

/** Returns one sentence for each rule that an offline operation broke. */
export function explainFlags({flags, violations}: ReviewItem, format: Formatter): string[] {
  const violationTexts = violations.flatMap(details => {
    const isRepeatedDelivery =
      flags.includes('overReceipt') && ['invalidStatus', 'versionConflict'].includes(details.reason);
    return (isRepeatedDelivery ? explainRepeatedDelivery : VIOLATION_TEXTS[details.reason])?.(details, format) ?? [];
  });
  return [...new Set([...violationTexts, ...flags.flatMap(flag => FLAG_TEXTS[flag] ?? [])])];
}
