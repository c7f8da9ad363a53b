import type {Business, SalesDoc} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import {common} from '../constants/strings/common';
import {cartText, invoiceText, receipt} from '../constants/strings/pos';
import type {Formatter} from '../format/Formatter';
import {describeLine, describeLineUnit, listReceiptTotals} from '../format/lines';
import type {PrintableDocument} from '../services/types';
import {toFileName} from './fileName';
import {html, Html, renderHtmlDocument} from './html';
import {renderParagraphs} from './pageDocument';
import {FONT_FAMILY} from './pageStyles';

/** 80 mm, in points. */
const ROLL_WIDTH = 227;
const MARGIN = 11;
const BASE_HEIGHT = 130;
const ROW_HEIGHT = 13;
/** Low enough for capitals and word wrapping: spare paper is better than a second page. */
const CHARACTERS_PER_ROW = 21;
/** The largest page that PDF readers accept. */
const MAX_HEIGHT = 14_400;

const STYLES = new Html(`
  @page { margin: ${MARGIN}pt; }
  body { margin: 0; font: 12px/1.35 ${FONT_FAMILY}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 16px; }
  p { margin: 0; white-space: pre-line; }
  header, footer { text-align: center; }
  section, footer { margin-top: 8px; padding-top: 8px; border-top: 1px dashed; }
  .row { display: flex; justify-content: space-between; gap: 8px; break-inside: avoid; }
  .row span:last-child { white-space: nowrap; }
  .detail { margin-bottom: 3px; font-size: 10px; }
  .emphasized { font-size: 15px; font-weight: 700; }
`);

function renderRow(label: string, value: string, className = ''): Html {
  return html`<div class="row ${className}"><span>${label}</span><span>${value}</span></div>`;
}

/** Estimates the page's height from how many rows its texts wrap to. */
function estimateHeight(texts: readonly (string | null)[], fixedRowCount: number): number {
  const paragraphs = texts.flatMap(text => text?.split('\n') ?? []);
  const rowCount =
    fixedRowCount + sumBy(paragraphs, paragraph => Math.ceil(paragraph.length / CHARACTERS_PER_ROW) || 1);
  return Math.min(BASE_HEIGHT + ROW_HEIGHT * rowCount, MAX_HEIGHT);
}

/** Renders an invoice for an 80 mm roll. */
export function renderReceipt(invoice: SalesDoc, business: Business, format: Formatter): PrintableDocument {
  const lines = invoice.lines.map(line => {
    const price = cartText.priceEach(format.formatMoney(line.unitPrice), describeLineUnit(line, format));
    const discount = line.discount > 0 && `, ${cartText.amountOff(format.formatMoney(line.discount))}`;
    return html`${renderRow(describeLine(line, format), format.formatMoney(line.lineTotal))}
      <p class="detail">${price}${discount}</p>`;
  });
  const totals = listReceiptTotals(invoice, format).map(({label, value, isEmphasized}) =>
    renderRow(label, value, isEmphasized ? 'emphasized' : ''),
  );
  const body = html`<header>
      <h1>${business.name}</h1>
      ${renderParagraphs([business.address, business.phone, business.taxId && invoiceText.taxId(business.taxId)])}
    </header>
    <section>
      ${renderRow(invoice.number ?? common.pendingNumber, receipt.reference(invoice.shortReference))}
      ${renderParagraphs([`${format.formatFullDate(invoice.date)}, ${format.formatTime(invoice.occurredAt)}`, invoice.customerName])}
    </section>
    <section>${lines}</section>
    <section>${totals}</section>
    ${business.receiptFooter && html`<footer>${renderParagraphs([business.receiptFooter])}</footer>`}`;
  return {
    fileName: toFileName(`${receipt.title} ${invoice.number ?? invoice.shortReference}`),
    html: renderHtmlDocument(receipt.title, STYLES, body),
    width: ROLL_WIDTH,
    margin: MARGIN,
    height: estimateHeight(
      [
        business.name,
        business.address,
        business.receiptFooter,
        invoice.customerName,
        ...invoice.lines.map(line => describeLine(line, format)),
      ],
      lines.length + totals.length,
    ),
  };
}
