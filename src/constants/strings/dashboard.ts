import type {RevenueInterval} from '@cratewell/domain';

import {formatCount} from './common';

export const periodNames = {
  today: 'Today',
  last7Days: '7 days',
  last30Days: '30 days',
  thisMonth: 'This month',
  custom: 'Custom',
};

export const dashboard = {
  metrics: {
    revenue: 'Revenue',
    costOfGoods: 'Cost of goods',
    grossProfit: 'Gross profit',
    netProfit: 'Net profit',
    expenses: 'Expenses',
    invoiceCount: 'Invoices',
    averageSale: 'Average sale',
  },
  shareOfRevenue: (percent: string): string => `${percent} of revenue`,
  margin: (percent: string): string => `${percent} margin`,
  up: 'Up',
  down: 'Down',
  noChange: 'No change',
  versusYesterday: 'vs yesterday',
  versusLastMonth: 'vs this time last month',
  versusPreviousDays: (dayCount: number): string => `vs previous ${dayCount === 1 ? 'day' : `${dayCount} days`}`,
  lowStock: 'Low stock',
  productCount: (count: number): string => formatCount(count, 'product'),
  lowStockDetail: 'At or below reorder level',
  noLowStockDetail: 'Nothing to reorder',
  chartTitles: {
    day: 'Daily revenue',
    week: 'Weekly revenue',
    month: 'Monthly revenue',
  } satisfies Record<RevenueInterval, string>,
  chartHint: 'Tap or drag',
  viewInvoices: 'View invoices',
  magnitudeSuffixes: ['', 'k', 'M', 'B'],
  topProducts: 'Top products',
  allProducts: 'See all',
  noSales: 'No sales in this period',
  stockWrittenOff: 'Stock written off',
  stockWrittenOffDetail: 'Not counted in profit',
  offlineFigures: (time: string): string => `Figures as of ${time}. They update when you’re connected.`,
  outdatedFigures: (time: string): string => `Couldn’t update. Figures as of ${time}.`,
};

export const checklist = {
  title: 'Get ready to trade',
  progress: (doneCount: number, stepCount: number): string => `${doneCount} of ${stepCount} done`,
  hide: 'Hide the checklist',
  hideAction: 'hide the checklist',
  done: 'Done',
  import: 'Import',
  steps: {
    Settings: {title: 'Fill in your business details', detail: 'Address and tax rates for receipts'},
    ProductEditor: {title: 'Add your products', detail: 'One by one, or from a spreadsheet'},
    Team: {title: 'Invite your staff', detail: 'Each person gets a role'},
    OverridePin: {title: 'Choose an approval PIN', detail: 'For returns and discounts at the counter'},
  },
};
