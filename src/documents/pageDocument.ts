import type {Business} from '@cratewell/domain';

import {invoiceText} from '../constants/strings/pos';
import type {LabelledValue} from '../format/LabelledValue';
import type {PrintableDocument} from '../services/types';
import {toFileName} from './fileName';
import {html, renderHtmlDocument, type Html, type HtmlValue} from './html';
import {PAGE_MARGIN, renderPageStyles} from './pageStyles';

const A4 = {width: 595, height: 842, margin: PAGE_MARGIN};
const LETTER = {width: 612, height: 792, margin: PAGE_MARGIN};
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN', 'PHP', 'CLP', 'COP'];

export interface PageTable {
  title?: string;
  columns: {header: string; isNumeric?: boolean; isDate?: boolean}[];
  rows: HtmlValue[][];
}

/** The content of an A4 or Letter document under the business's letterhead. */
export interface PageContent {
  title: string;
  number?: string | null;
  details?: LabelledValue[];
  party?: {label: string; lines: (string | null)[]};
  tables: PageTable[];
  totals?: LabelledValue[];
  notes?: (string | null)[];
  /** Labels of lines to sign on. */
  signatures?: string[];
}

function renderValues(values: readonly LabelledValue[], className = ''): Html | null {
  if (values.length === 0) {
    return null;
  }
  const rows = values.map(
    ({label, value, isEmphasized}) =>
      html`<tr class="${isEmphasized && 'emphasized'}">
        <td class="muted">${label}</td>
        <td class="numeric">${value}</td>
      </tr>`,
  );
  return html`<table class="values ${className}">
    ${rows}
  </table>`;
}

function renderTable({title, columns, rows}: PageTable): Html {
  const classNames = columns.map(({isNumeric, isDate}) => (isNumeric && 'numeric') || (isDate && 'date'));
  const headers = columns.map(({header}, index) => html`<th class="${classNames[index]}">${header}</th>`);
  const bodyRows = rows.map(
    row =>
      html`<tr>
        ${row.map((cell, index) => html`<td class="${classNames[index]}">${cell}</td>`)}
      </tr>`,
  );
  return html`${title && html`<h3>${title}</h3>`}
    <table class="lines">
      <thead>
        <tr>
          ${headers}
        </tr>
      </thead>
      <tbody>
        ${bodyRows}
      </tbody>
    </table>`;
}

export function renderParagraphs(lines: readonly (string | null)[], className = ''): Html[] {
  return lines.filter(Boolean).map(line => html`<p dir="auto" class="${className}">${line}</p>`);
}

/** Renders a table cell with a muted second line. */
export function renderTwoLineCell(text: string, detail: string | null): Html {
  return html`<bdi>${text}</bdi>${renderParagraphs([detail], 'muted')}`;
}

function renderLetterhead({name, address, phone, email, taxId}: Business): Html {
  const contactLine = [phone, email].filter(Boolean).join(' · ');
  return html`<h2>${name}</h2>
    ${renderParagraphs([address, contactLine, taxId && invoiceText.taxId(taxId)], 'muted')}`;
}

export function renderPageDocument(
  business: Business,
  {title, number, details = [], party, tables, totals = [], notes = [], signatures = []}: PageContent,
): PrintableDocument {
  const partyBlock = party && [renderParagraphs([party.label], 'party-label'), renderParagraphs(party.lines)];
  const body = html`<header>
      <div>${renderLetterhead(business)}</div>
      <div class="title">
        <h1>${title}</h1>
        <h2>${number}</h2>
      </div>
    </header>
    <div class="summary">
      <div>${partyBlock}</div>
      <div>${renderValues(details)}</div>
    </div>
    ${tables.map(renderTable)}
    <div class="closing">
      <div>${renderParagraphs(notes, 'note')}</div>
      ${renderValues(totals, 'totals')}
    </div>
    <div class="signatures">${renderParagraphs(signatures, 'muted')}</div>`;
  const fullTitle = [title, number].filter(Boolean).join(' · ');
  return {
    fileName: toFileName(fullTitle),
    html: renderHtmlDocument(title, renderPageStyles(fullTitle), body),
    ...(LETTER_CURRENCIES.includes(business.currency) ? LETTER : A4),
  };
}
