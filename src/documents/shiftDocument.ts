import type {Business} from '@cratewell/domain';

import {shiftForms, shiftReport, shiftText} from '../constants/strings/wholesale';
import type {CurrentShift} from '../database/shifts';
import type {Formatter} from '../format/Formatter';
import {describeLateChanges, describeShiftStatus, getShiftSections, type ShiftSection} from '../format/shifts';
import type {PrintableDocument} from '../services/types';
import {html} from './html';
import {renderPageDocument, type LabelledValue, type PageTable} from './pageDocument';

const AMOUNT_COLUMN = {header: shiftForms.amount, isNumeric: true};

function buildSectionTable({title, rows}: ShiftSection): PageTable {
  return {
    columns: [{header: title}, AMOUNT_COLUMN],
    rows: rows.map(({label, value, isEmphasized}) =>
      [label, value].map(text => (isEmphasized ? html`<b>${text}</b>` : text)),
    ),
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
    tables: [drawer, ...tenders, cashMovements].filter(({rows}) => rows.length > 0).map(buildSectionTable),
    notes: [shift.closing?.note ?? null, describeLateChanges(shift, format), shift.hasUnsentChanges ? shiftReport.unsynced : null],
    signatures: shiftReport.signatures,
  });
}
