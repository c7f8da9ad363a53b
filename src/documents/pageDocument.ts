import type {Business} from '@cratewell/domain';

import {invoiceText} from '../constants/strings/pos';
import {colors} from '../constants/theme';
import type {LabelledValue} from '../format/LabelledValue';
import type {PrintableDocument} from '../services/types';
import {toFileName} from './fileName';
import {html, Html, type HtmlValue} from './html';

const MARGIN = 36;
const A4 = {width: 595, height: 842, margin: MARGIN};
const LETTER = {width: 612, height: 792, margin: MARGIN};
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN', 'PHP', 'CLP', 'COP'];

export interface PageTable {
  title?: string;
  columns: {header: string; isNumeric?: boolean}[];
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

const STYLES = new Html(`
  @page { margin: ${MARGIN}pt; }
  * { box-sizing: border-box; }
  body { margin: 0; font: 12px/1.45 Roboto, -apple-system, 'Noto Sans', sans-serif; color: ${colors.text}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; }
  header, .summary, .signatures { display: flex; justify-content: space-between; gap: 32px; }
  header { padding-bottom: 14px; border-bottom: 3px solid ${colors.primary}; }
  h1, h2, h3, p { margin: 0; }
  h1 { font-size: 24px; color: ${colors.primary}; white-space: nowrap; }
  h2 { font-size: 17px; }
  h3 { margin-top: 18px; font-size: 13px; color: ${colors.primary}; break-after: avoid; }
  p { white-space: pre-line; }
  .summary { margin-top: 16px; }
  .summary > div { max-width: 55%; }
  .summary .numeric, header h2 { white-space: normal; }
  .muted { color: ${colors.textSecondary}; }
  .numeric { text-align: right; white-space: nowrap; }
  table { border-collapse: collapse; }
  tr, .totals, .signatures { break-inside: avoid; }
  .lines { width: 100%; margin-top: 14px; }
  .lines th { padding: 7px 8px; background: ${colors.primaryContainer}; color: ${colors.primary}; text-align: left; white-space: nowrap; }
  .lines th.numeric { text-align: right; }
  .lines td { max-width: 260px; padding: 6px 8px; border-bottom: 1px solid ${colors.divider}; vertical-align: top; overflow-wrap: break-word; }
  .values td { padding: 2px 0 2px 24px; vertical-align: baseline; }
  .values .muted { white-space: nowrap; }
  .totals { margin: 12px 8px 0 auto; }
  .emphasized td { font-size: 15px; font-weight: 700; color: ${colors.text}; }
  .note { margin-top: 16px; }
  .signatures p { flex: 1; margin-top: 56px; padding-top: 4px; border-top: 1px solid ${colors.inputBorder}; }
`);

function renderValues(values: readonly LabelledValue[], className = ''): Html {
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
  const getClassName = (columnIndex: number): string => (columns[columnIndex]?.isNumeric ? 'numeric' : '');
  const headers = columns.map(({header}, index) => html`<th class="${getClassName(index)}">${header}</th>`);
  const bodyRows = rows.map(
    row =>
      html`<tr>
        ${row.map((cell, index) => html`<td class="${getClassName(index)}">${cell}</td>`)}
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

/** Renders a table cell with a quieter second line. */
export function renderTwoLineCell(text: string, detail: string | null): Html {
  return html`<bdi>${text}</bdi>${renderParagraphs([detail], 'muted')}`;
}

export function renderPageDocument(
  business: Business,
  {title, number, details = [], party, tables, totals = [], notes = [], signatures = []}: PageContent,
): PrintableDocument {
  const page = html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${STYLES}
        </style>
      </head>
      <body>
        <header>
          <div>
            <h2>${business.name}</h2>
            ${renderParagraphs([business.address, business.phone, business.email, business.taxId && invoiceText.taxId(business.taxId)], 'muted')}
          </div>
          <div class="numeric">
            <h1>${title}</h1>
            <h2>${number}</h2>
          </div>
        </header>
        <div class="summary">
          <div>
            ${
              party &&
              html`<p class="muted">${party.label}</p>
                ${renderParagraphs(party.lines)}`
            }
          </div>
          <div>${renderValues(details)}</div>
        </div>
        ${tables.map(renderTable)} ${renderValues(totals, 'totals')} ${renderParagraphs(notes, 'note')}
        <div class="signatures">${renderParagraphs(signatures, 'muted')}</div>
      </body>
    </html>`;
  return {
    fileName: toFileName(`${title} ${number ?? ''}`),
    html: page.markup,
    ...(LETTER_CURRENCIES.includes(business.currency) ? LETTER : A4),
  };
}
