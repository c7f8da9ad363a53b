import {
  countDaysBetween,
  roundQty,
  type DeliveryLine,
  type PurchaseOrder,
  type PurchaseOrderStatus,
  type SupplierBill,
} from '@cratewell/domain';

import type {BadgeProps} from '../../components/Badge';
import {accounts} from '../../constants/strings/accounts';
import {billing, orderDetail, purchaseOrderStatusNames, purchases} from '../../constants/strings/purchasing';
import type {Tone} from '../../constants/theme';
import type {Formatter} from '../../format/Formatter';
import {getDueBadge} from '../../widgets/badges';

const STATUS_TONES: Record<PurchaseOrderStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  partReceived: 'warning',
  received: 'info',
  billed: 'warning',
  paid: 'success',
  cancelled: 'neutral',
};

export const REVERSED_BADGE: BadgeProps = {label: accounts.reversed, tone: 'neutral'};
export const VOIDED_BADGE: BadgeProps = {label: billing.voided, tone: 'neutral'};

export function getOrderBadge({status}: Pick<PurchaseOrder, 'status'>): BadgeProps {
  return {label: purchaseOrderStatusNames[status], tone: STATUS_TONES[status]};
}

/** Marks a delivery that is due `today` or late. */
export function getArrivalBadge(expectedDate: string | null, today: string): BadgeProps | null {
  if (expectedDate === null || expectedDate > today) {
    return null;
  }
  return expectedDate === today
    ? {label: purchases.dueToday, tone: 'info'}
    : {label: purchases.daysLate(countDaysBetween(expectedDate, today)), tone: 'error'};
}

/** Compares what has arrived of a line with what was ordered. */
export function getLineBadge(line: DeliveryLine, isDeliveryOpen: boolean, format: Formatter): BadgeProps {
  const missingQty = roundQty(line.qtyOrdered - line.qtyReceived);
  const qty = format.formatQty(Math.abs(missingQty));
  if (missingQty > 0) {
    return isDeliveryOpen
      ? {label: orderDetail.toCome(qty), tone: 'info'}
      : {label: orderDetail.short(qty), tone: 'warning'};
  }
  return missingQty < 0
    ? {label: orderDetail.extra(qty), tone: 'error'}
    : {label: orderDetail.complete, tone: 'success'};
}

export function getBillBadge({status, dueDate}: SupplierBill, format: Formatter): BadgeProps {
  if (status === 'voided') {
    return VOIDED_BADGE;
  }
  return status === 'paid' ? {label: purchases.paid, tone: 'success'} : getDueBadge(dueDate, format);
}
