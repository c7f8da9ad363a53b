import type {SalesDoc} from '@cratewell/domain';

import {common} from '../constants/strings/common';
import {salesKindNames} from '../constants/strings/sales';

/** True until the server has numbered a document that this device queued. */
export function isAwaitingSync({number, changeSeq}: SalesDoc): boolean {
  return number === null && changeSeq === 0;
}

export function getSalesDocNumber(document: SalesDoc): string {
  return document.number ?? (isAwaitingSync(document) ? common.pendingNumber : salesKindNames[document.kind]);
}
