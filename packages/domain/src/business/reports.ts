import {z} from 'zod';

import type {DateRange} from '../dates';
import {BASIS_POINTS} from '../money';
import type {TaxSummary} from '../sales/totals';
import type {Dashboard, dashboardRequestSchema} from './dashboard';
import {periodSchema} from './periods';

export const REPORT_TYPES = [
  'salesByProduct',
  'salesByCustomer',
  'taxByRate',
  'paymentsByMethod',
  'stockWrittenOff',
  'expensesByCategory',
] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const reportRequestSchema = z.strictObject({type: z.enum(REPORT_TYPES), period: periodSchema});

export interface Margin {
  revenue: number;
  cost: number;
  grossProfit: number;
  /** `grossProfit` ÷ `revenue`, or null unless `revenue` is positive. */
  marginBp: number | null;
}

export interface ProductLabel {
  productId: string;
  sku: string;
  name: string;
  unit: string;
}

/** The row type of each report. */
export interface ReportRows {
  salesByProduct: ProductLabel & Margin & {qty: number};
  /** The row of walk-in sales has a null `customerId` and `name`. */
  salesByCustomer: Margin & {customerId: string | null; name: string | null; invoiceCount: number};
  taxByRate: TaxSummary;
  paymentsByMethod: {method: string; amount: number};
  stockWrittenOff: ProductLabel & {qty: number; cost: number};
  expensesByCategory: {category: string; expenseCount: number; amount: number};
}

export interface Report<Type extends ReportType = ReportType> {
  type: Type;
  range: DateRange;
  rows: ReportRows[Type][];
  generatedAt: string;
}

export interface ReportCallables {
  dashboard: {request: z.input<typeof dashboardRequestSchema>; response: Dashboard};
  getReport: {request: z.input<typeof reportRequestSchema>; response: {[Type in ReportType]: Report<Type>}[ReportType]};
}

export function calculateMargin(revenue: number, cost: number): Margin {
  const grossProfit = revenue - cost;
  return {
    revenue,
    cost,
    grossProfit,
    marginBp: revenue > 0 ? Math.round((grossProfit / revenue) * BASIS_POINTS) : null,
  };
}
