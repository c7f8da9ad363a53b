import {Formatter} from '../format/Formatter';
import {
  buildBusiness,
  buildCreditNote,
  buildCustomer,
  buildSalesDoc,
  buildSalesLine,
} from '../../test/support/salesRecords';
import {renderCreditNote} from './creditNoteDocument';
import {renderInvoice} from './invoiceDocument';
import {renderDeliveryNote, renderOrderConfirmation, renderPickList} from './orderDocuments';
import {renderReceipt} from './receiptDocument';
import {renderStatement} from './statementDocument';

const format = new Formatter('USD', 'UTC', 'en-US');
const period = {from: '2026-03-01', to: '2026-03-31'};

describe('users’ text stays text', () => {
  const markup = '<img src=x>';
  const business = buildBusiness({name: markup, address: markup, receiptFooter: markup});
  const lines = [buildSalesLine({name: markup, sku: markup, packId: 'case', packName: markup})];
  const fields = {customerName: markup, customerAddress: markup, customerTaxId: markup, note: markup, lines};
  const document = buildSalesDoc({...fields, customerReference: markup});
  const customer = buildCustomer({name: markup, address: markup, taxId: markup});
  const entries = [{date: period.from, title: 'Invoice', reference: markup, amount: 0}];

  test.each([
    ['invoice', renderInvoice(document, business, format)],
    ['order confirmation', renderOrderConfirmation(document, business, format)],
    ['pick list', renderPickList(document, business, format, markup)],
    ['delivery note', renderDeliveryNote(document, business, format)],
    ['credit note', renderCreditNote(buildCreditNote(fields), business, format)],
    ['statement', renderStatement({customer, period, entries}, business, format)],
    ['receipt', renderReceipt(document, business, format)],
  ])('in the %s', (_, {html}) => {
    expect(html).toContain('&lt;img src=x&gt;');
    expect(html).not.toContain('<img');
  });
});

test('an invoice shows the tax of each rate', () => {
  const lines = [buildSalesLine({taxRateBp: 1500}), buildSalesLine({taxRateBp: 500, qty: 2})];

  const {html} = renderInvoice(buildSalesDoc({lines}), buildBusiness(), format);

  expect(html).toMatch(/Tax 5% on \$20\.00[^$]*\$1\.00.*Tax 15% on \$10\.00[^$]*\$1\.50/s);
});

test('a pick list counts the units in packs', () => {
  const lines = [buildSalesLine({qty: 3, packId: 'case', packName: 'Case', unitCount: 24})];

  const {html} = renderPickList(buildSalesDoc({lines}), buildBusiness(), format, 'Main depot');

  expect(html).toMatch(/>case of 24<.*>3<.*>72</s);
});

test('a pick list leaves out what is not stocked', () => {
  const lines = [buildSalesLine({name: 'Delivery charge', tracksStock: false})];

  expect(renderPickList(buildSalesDoc({lines}), buildBusiness(), format, '').html).not.toContain('Delivery charge');
});

test('a delivery note shows no prices', () => {
  expect(renderDeliveryNote(buildSalesDoc(), buildBusiness(), format).html).not.toContain('$');
});

test('a statement closes on the balance at the end of its period', () => {
  const entries = [
    {date: '2026-04-02', title: 'Payment', reference: 'Cash', amount: -2000},
    {date: '2026-03-10', title: 'Invoice', reference: 'INV-000002', amount: 7000},
  ];

  const {html} = renderStatement(
    {customer: buildCustomer({balance: 10_000}), period, entries},
    buildBusiness(),
    format,
  );

  expect(html).toMatch(/Closing balance[^$]*\$120\.00/);
});

test('a number cannot end the style element that holds the page footer', () => {
  const {html} = renderInvoice(buildSalesDoc({number: '"</style><img src=x>'}), buildBusiness(), format);

  expect(html).not.toContain('<img');
});
