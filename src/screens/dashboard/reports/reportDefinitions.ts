import type {Margin, PaymentMethod, ProductLabel, ReportRows, ReportType} from '@cratewell/domain';

import type {RowSummary} from '../../../components/ListRow';
import {common, paymentMethodNames} from '../../../constants/strings/common';
import {dashboard} from '../../../constants/strings/dashboard';
import {reports} from '../../../constants/strings/reports';
import type {Formatter} from '../../../format/Formatter';
import type {ReportColumn} from './reportColumns';

export interface ReportDefinition<Row> {
  columns: ReportColumn<Row>[];
  getSummary(row: Row, format: Formatter): RowSummary;
  /** Gives the report a search field. */
  getSearchTexts?(row: Row): string[];
  describeCount(rowCount: number): string;
  totalLabel: string;
  getAmount(row: Row): number;
  /** Shows each row's amount as a share of the total. */
  showsShare?: boolean;
  emptyTitle: string;
}

const {columns: headers} = reports;

const PRODUCT_COLUMNS: ReportColumn<Pick<ProductLabel, 'sku' | 'name'>>[] = [
  {header: headers.sku, type: 'text', width: 120, color: 'textSecondary', getValue: row => row.sku},
  {header: headers.product, type: 'text', weight: 'medium', getValue: row => row.name},
];

const QTY_COLUMNS: ReportColumn<{qty: number; unit: string}>[] = [
  {header: headers.qty, type: 'number', width: 80, getValue: row => row.qty},
  {header: headers.unit, type: 'text', width: 56, color: 'textSecondary', getValue: row => row.unit},
];

const MARGIN_COLUMNS: ReportColumn<Margin>[] = [
  {header: headers.revenue, type: 'money', width: 110, weight: 'bold', getValue: row => row.revenue},
  {header: headers.cost, type: 'money', width: 110, getValue: row => row.cost},
  {header: headers.grossProfit, type: 'money', width: 110, getValue: row => row.grossProfit},
  {header: headers.margin, type: 'percent', width: 72, getValue: row => row.marginBp},
];

const AMOUNT_COLUMN: ReportColumn<{amount: number}> = {
  header: headers.amount,
  type: 'money',
  width: 160,
  weight: 'bold',
  getValue: row => row.amount,
};

function summarizeMargin(title: string, detail: string, row: Margin, format: Formatter): RowSummary {
  return {
    title,
    details: [detail, row.marginBp !== null && dashboard.margin(format.formatPercent(row.marginBp))],
    amount: format.formatMoney(row.revenue),
    amountDetail: reports.profit(format.formatMoney(row.grossProfit)),
  };
}

function getMethodName({method}: ReportRows['paymentsByMethod']): string {
  return paymentMethodNames[method as PaymentMethod];
}

export const REPORT_DEFINITIONS: {[Type in ReportType]: ReportDefinition<ReportRows[Type]>} = {
  salesByProduct: {
    columns: [...PRODUCT_COLUMNS, ...QTY_COLUMNS, ...MARGIN_COLUMNS],
    getSummary: (row, format) => summarizeMargin(row.name, `${format.formatQty(row.qty)} ${row.unit}`, row, format),
    getSearchTexts: row => [row.name, row.sku],
    describeCount: reports.countProducts,
    totalLabel: headers.revenue,
    getAmount: row => row.revenue,
    emptyTitle: reports.noSales,
  },
  salesByCustomer: {
    columns: [
      {header: headers.customer, type: 'text', weight: 'medium', getValue: row => row.name ?? reports.walkInSales},
      {header: headers.invoices, type: 'number', width: 80, getValue: row => row.invoiceCount},
      ...MARGIN_COLUMNS,
    ],
    getSummary: (row, format) =>
      summarizeMargin(row.name ?? reports.walkInSales, reports.countInvoices(row.invoiceCount), row, format),
    getSearchTexts: row => [row.name ?? reports.walkInSales],
    describeCount: reports.countCustomers,
    totalLabel: headers.revenue,
    getAmount: row => row.revenue,
    emptyTitle: reports.noSales,
  },
  taxByRate: {
    columns: [
      {header: headers.taxRate, type: 'percent', width: 72, weight: 'medium', getValue: row => row.taxRateBp},
      {header: headers.net, type: 'money', getValue: row => row.net},
      {header: headers.gross, type: 'money', getValue: row => row.net + row.tax},
      {header: headers.tax, type: 'money', weight: 'bold', getValue: row => row.tax},
    ],
    getSummary: (row, format) => ({
      title: format.formatPercent(row.taxRateBp),
      details: [reports.taxedSales(format.formatMoney(row.net))],
      amount: format.formatMoney(row.tax),
    }),
    describeCount: reports.countRates,
    totalLabel: headers.tax,
    getAmount: row => row.tax,
    emptyTitle: reports.noSales,
  },
  paymentsByMethod: {
    columns: [{header: headers.method, type: 'text', weight: 'medium', getValue: getMethodName}, AMOUNT_COLUMN],
    getSummary: (row, format) => ({title: getMethodName(row), amount: format.formatMoney(row.amount)}),
    describeCount: reports.countMethods,
    totalLabel: common.total,
    getAmount: row => row.amount,
    showsShare: true,
    emptyTitle: reports.noPayments,
  },
  stockWrittenOff: {
    columns: [
      ...PRODUCT_COLUMNS,
      ...QTY_COLUMNS,
      {header: headers.cost, type: 'money', width: 130, weight: 'bold', getValue: row => row.cost},
    ],
    getSummary: (row, format) => ({
      title: row.name,
      details: [row.sku, `${format.formatQty(row.qty)} ${row.unit}`],
      amount: format.formatMoney(row.cost),
    }),
    getSearchTexts: row => [row.name, row.sku],
    describeCount: reports.countProducts,
    totalLabel: headers.cost,
    getAmount: row => row.cost,
    emptyTitle: reports.noWriteOffs,
  },
  expensesByCategory: {
    columns: [
      {header: headers.category, type: 'text', weight: 'medium', getValue: row => row.category},
      {header: headers.entries, type: 'number', width: 80, getValue: row => row.expenseCount},
      AMOUNT_COLUMN,
    ],
    getSummary: (row, format) => ({
      title: row.category,
      details: [reports.countEntries(row.expenseCount)],
      amount: format.formatMoney(row.amount),
    }),
    describeCount: reports.countCategories,
    totalLabel: common.total,
    getAmount: row => row.amount,
    showsShare: true,
    emptyTitle: reports.noExpenses,
  },
};
