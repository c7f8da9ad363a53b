import type {Business} from '@cratewell/domain';

import {common, paymentMethodNames} from '../constants/strings/common';
import {shiftForms, shiftReport, shiftText} from '../constants/strings/wholesale';
import type {CurrentShift} from '../database/shifts';
import type {Formatter} from '../format/Formatter';
import type {LabelledValue} from '../format/LabelledValue';
import {describeLateChanges, describeShiftStatus, getShiftSections, type ShiftSection} from '../format/shifts';
import type {PrintableDocument} from '../services/types';
import {html, type HtmlValue} from './html';
import {type PageTable, renderPageDocument} from './pageDocument';

function renderCell(text: string, isEmphasized = false): HtmlValue {
  return isEmphasized ? html`<b>${text}</b>` : text;
}

function buildSectionTable({title, rows}: ShiftSection): PageTable {
  return {
    columns: [{header: title}, {header: shiftForms.amount, isNumeric: true}],
    rows: rows.map(({label, value, isEmphasized}) => [label, value].map(text => renderCell(text, isEmphasized))),
  };
}

/** Returns one column for each section and one row for each payment method, which keeps the report on one page. */
function buildTenderTable(sections: readonly ShiftSection[]): PageTable {
  return {
    columns: [{header: shiftReport.byTender}, ...sections.map(({title}) => ({header: title, isNumeric: true}))],
    rows: [...Object.values(paymentMethodNames), common.total].map(label => {
      const values = sections.map(({rows}) => rows.find(row => row.label === label)?.value ?? common.emptyValue);
      return [label, ...values].map(text => renderCell(text, label === common.total));
    }),
  };
}

export function renderShiftReport(
  shift: CurrentShift,
  details: LabelledValue[],
  business: Business,
  format: Formatter,
): PrintableDocument {
  const {drawer, tenders, cashMovements} = getShiftSections(shift, format);
  return renderPageDocument(business, {
    title: shiftReport.title,
    number: format.formatFullDate(shift.date),
    party: {label: shiftText.status, lines: [describeShiftStatus(shift, format).label]},
    details,
    tables: [buildSectionTable(drawer), buildTenderTable(tenders), buildSectionTable(cashMovements)].filter(
      ({rows}) => rows.length > 0,
    ),
    notes: [
      shift.closing?.note ?? null,
      describeLateChanges(shift, format),
      shift.hasUnsentChanges ? shiftReport.unsynced : null,
    ],
    signatures: shiftReport.signatures,
  });
}
