import {FIXED_PREFIXES, formatDocumentNumber} from '@cratewell/domain';

import type {UnitOfWork} from '../runner/UnitOfWork';

/** Takes the next number of a series. A refused operation returns it with its other writes, so there is no gap. */
export function issueNumber(unit: UnitOfWork, series: 'nextInvoiceNo' | keyof typeof FIXED_PREFIXES): string {
  const sequenceNumber = unit.business[series];
  unit.updateBusiness({[series]: sequenceNumber + 1});
  return formatDocumentNumber(
    series === 'nextInvoiceNo' ? unit.business.invoicePrefix : FIXED_PREFIXES[series],
    sequenceNumber,
  );
}
