import {getCashVariance, getExpectedCash, type PaymentMethod, type Shift} from '@cratewell/domain';
import {sum} from 'es-toolkit';

import {common, paymentMethodNames} from '../constants/strings/common';
import {shiftReport, shiftText} from '../constants/strings/wholesale';
import type {Tone} from '../constants/theme';
import type {Formatter} from './Formatter';
import type {LabelledValue} from './LabelledValue';

export interface ShiftSection {
  title: string;
  rows: LabelledValue[];
}

/** Returns "Open", "Balanced", or how far the drawer is short or over. */
export function describeShiftStatus(shift: Shift, format: Formatter): {label: string; tone: Tone} {
  const variance = getCashVariance(shift);
  if (variance === null) {
    return {label: shiftText.open, tone: 'info'};
  }
  if (variance === 0) {
    return {label: shiftText.balanced, tone: 'success'};
  }
  const amount = format.formatMoney(Math.abs(variance));
  return variance < 0
    ? {label: shiftText.short(amount), tone: 'error'}
    : {label: shiftText.over(amount), tone: 'warning'};
}

/** Returns null for a shift that is not counted yet, because its cash sales would follow from the total. */
export function getVisibleSalesTotal({closing, totals}: Shift): number | null {
  return closing && sum(Object.values(totals.sales));
}

/** Returns the note for a shift whose expected cash changed after its count. */
export function describeLateChanges(shift: Shift, format: Formatter): string | null {
  const {closing} = shift;
  return closing && closing.expectedCash !== getExpectedCash(shift)
    ? shiftReport.changedAfterClosing(format.formatMoney(closing.expectedCash))
    : null;
}

export function listShiftDetails(
  {userId, occurredAt, closing}: Shift,
  {getMemberName, warehouseName}: {getMemberName(userId: string): string; warehouseName: string},
  format: Formatter,
): LabelledValue[] {
  return [
    {label: shiftText.member, value: getMemberName(userId)},
    {label: shiftText.warehouse, value: warehouseName},
    {label: shiftText.openedAt, value: format.formatDateTime(occurredAt)},
    ...(closing ? [{label: shiftText.closedAt, value: format.formatDateTime(closing.occurredAt)}] : []),
    ...(closing && closing.userId !== userId
      ? [{label: shiftText.closedBy, value: getMemberName(closing.userId)}]
      : []),
  ];
}

/** Returns a shift's figures for the screen and the PDF. Those that reveal the expected cash show only after the count. */
export function getShiftSections(
  shift: Shift,
  format: Formatter,
): {drawer: ShiftSection; tenders: ShiftSection[]; cashMovements: ShiftSection} {
  const {openingFloat, totals, closing} = shift;
  // Adding zero turns the -0 of an empty outflow into 0.
  const createRow = (label: string, amount: number): LabelledValue => ({label, value: format.formatMoney(amount + 0)});
  const createCashRow = (label: string, amount: number): LabelledValue =>
    closing ? createRow(label, amount) : {label, value: shiftReport.hiddenUntilCount};
  const createTotalRows = (label: string, amount: number): LabelledValue[] =>
    closing ? [{...createRow(label, amount), isEmphasized: true}] : [];
  const createTenderSection = (title: string, amounts: Partial<Record<PaymentMethod, number>>): ShiftSection => ({
    title,
    rows: [
      ...(Object.keys(paymentMethodNames) as PaymentMethod[])
        .filter(method => method in amounts)
        .map(method =>
          (method === 'cash' ? createCashRow : createRow)(paymentMethodNames[method], amounts[method] ?? 0),
        ),
      ...createTotalRows(common.total, sum(Object.values(amounts))),
    ],
  });
  return {
    drawer: {
      title: shiftReport.drawer,
      rows: [
        createRow(shiftReport.float, openingFloat),
        createCashRow(shiftReport.cashSales, totals.sales.cash),
        createCashRow(shiftReport.cashCollections, totals.collections.cash),
        createCashRow(shiftReport.cashRefunds, -totals.refunds.cash),
        createRow(shiftReport.directions.in, totals.cashIn),
        createRow(shiftReport.directions.out, -totals.cashOut),
        ...createTotalRows(shiftReport.expectedCash, getExpectedCash(shift)),
        ...createTotalRows(shiftReport.countedCash, closing?.countedCash ?? 0),
        ...createTotalRows(shiftReport.variance, getCashVariance(shift) ?? 0),
      ],
    },
    tenders: [
      createTenderSection(shiftReport.salesWithCount(totals.saleCount), totals.sales),
      createTenderSection(shiftReport.collections, totals.collections),
      createTenderSection(shiftReport.refunds, totals.refunds),
    ],
    cashMovements: {
      title: shiftReport.cashMovements,
      rows: shift.cashMovements.map(({occurredAt, reason, direction, amount}) =>
        createRow(`${format.formatTime(occurredAt)} · ${reason}`, direction === 'in' ? amount : -amount),
      ),
    },
  };
}
