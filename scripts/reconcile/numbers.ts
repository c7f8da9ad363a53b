import type {Business} from '@cratewell/domain';

import type {Check, Comparison, FigureKey} from './Comparison';

const SERIES = ['nextInvoiceNo', 'nextOrderNo', 'nextCreditNoteNo', 'nextPurchaseOrderNo'] as const;
const MIN_DIGIT_COUNT = 6;

/** A prefix may end in digits, so only as many digits count as the series can have reached. */
function parseSequenceNumber(number: string, nextNumber: number): number {
  const digits = /\d*$/.exec(number)?.[0] ?? '';
  const longestNumber = Number(digits.slice(-Math.max(MIN_DIGIT_COUNT, String(nextNumber - 1).length)));
  return longestNumber < nextNumber ? longestNumber : Number(digits.slice(-MIN_DIGIT_COUNT));
}

/** Every number below a series' next one belongs to exactly one document, and no other number to any. */
export function createNumberCheck(comparison: Comparison, business: Business): Check {
  const getKey = (series: string, sequenceNumber: number): FigureKey => [
    'businesses',
    business.id,
    `${series}.documentCount.${sequenceNumber}`,
  ];
  const addNumber = (series: (typeof SERIES)[number], number: string | null): void =>
    comparison.addActual(getKey(series, parseSequenceNumber(number ?? '', business[series])), 1);
  return {
    salesDocs({kind, number, orderNumber}) {
      if (kind === 'invoice') {
        addNumber('nextInvoiceNo', number);
      }
      if (kind === 'order' || orderNumber) {
        addNumber('nextOrderNo', orderNumber ?? number);
      }
    },
    creditNotes: ({number}) => addNumber('nextCreditNoteNo', number),
    purchaseOrders: ({number}) => addNumber('nextPurchaseOrderNo', number),
    finish() {
      for (const series of SERIES) {
        for (let sequenceNumber = 1; sequenceNumber < business[series]; sequenceNumber++) {
          comparison.addExpected(getKey(series, sequenceNumber), 1);
        }
      }
    },
  };
}
