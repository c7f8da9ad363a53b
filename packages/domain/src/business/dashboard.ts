import {parseISO} from 'date-fns/parseISO';
import {startOfISOWeek} from 'date-fns/startOfISOWeek';
import {sumBy} from 'es-toolkit';
import {z} from 'zod';

import {toDateString, type DateRange} from '../dates';
import {BASIS_POINTS, multiplyAndRound} from '../money';
import {getMonth, listDates, periodSchema} from './periods';
import type {DailyTotals} from './records';

const MAX_DAYS_BY_DAY = 31;
const MAX_DAYS_BY_WEEK = 26 * 7;

export const dashboardRequestSchema = z.strictObject({period: periodSchema});

export interface DashboardFigures {
  revenue: number;
  costOfGoods: number;
  grossProfit: number;
  expenses: number;
  netProfit: number;
  invoiceCount: number;
  averageSale: number;
  /** Stays out of both profits. */
  stockWrittenOff: number;
}

export interface DailyRevenue {
  date: string;
  revenue: number;
}

export interface Dashboard extends DashboardFigures {
  range: DateRange;
  dailyRevenue: DailyRevenue[];
  topProducts: {productId: string; name: string; qty: number; revenue: number}[];
  lowStockCount: number;
  previous: DashboardFigures & {range: DateRange};
  /** The figures include every operation up to this `changeSeq` of the business. */
  changeSeq: number;
  generatedAt: string;
}

export type RevenueInterval = 'day' | 'week' | 'month';

export interface RevenueGroup extends DateRange {
  revenue: number;
}

export function calculateFigures(days: readonly DailyTotals[]): DashboardFigures {
  const revenue = sumBy(days, day => day.revenue);
  const costOfGoods = sumBy(days, day => day.costOfGoods);
  const expenses = sumBy(days, day => day.expenses);
  const invoiceCount = sumBy(days, day => day.invoiceCount);
  const grossProfit = revenue - costOfGoods;
  return {
    revenue,
    costOfGoods,
    grossProfit,
    expenses,
    netProfit: grossProfit - expenses,
    invoiceCount,
    averageSale: invoiceCount === 0 ? 0 : multiplyAndRound(revenue, 1, invoiceCount),
    stockWrittenOff: sumBy(days, day => day.stockWrittenOff),
  };
}

/** Returns the revenue of every date of `range`, with 0 for a date that `days` lacks. */
export function listDailyRevenue(range: DateRange, days: readonly DailyRevenue[]): DailyRevenue[] {
  const revenueByDate = new Map(days.map(day => [day.date, day.revenue]));
  return listDates(range).map(date => ({date, revenue: revenueByDate.get(date) ?? 0}));
}

/** Returns the relative change from `previous` to `current` in basis points, or null when `previous` is 0. */
export function calculateChangeBp(current: number, previous: number): number | null {
  return previous === 0 ? null : Math.round(((current - previous) / Math.abs(previous)) * BASIS_POINTS);
}

function chooseInterval(dayCount: number): RevenueInterval {
  if (dayCount <= MAX_DAYS_BY_DAY) {
    return 'day';
  }
  return dayCount <= MAX_DAYS_BY_WEEK ? 'week' : 'month';
}

const GROUP_KEY_GETTERS: Record<RevenueInterval, (date: string) => string> = {
  day: date => date,
  week: date => toDateString(startOfISOWeek(parseISO(date))),
  month: getMonth,
};

/** Sums consecutive days by day, ISO week or month, so that a chart has at most 31 bars. */
export function groupRevenue(days: readonly DailyRevenue[]): {interval: RevenueInterval; groups: RevenueGroup[]} {
  const interval = chooseInterval(days.length);
  const groupsByKey = new Map<string, RevenueGroup>();
  for (const {date, revenue} of days) {
    const key = GROUP_KEY_GETTERS[interval](date);
    const group = groupsByKey.get(key);
    groupsByKey.set(key, {from: group?.from ?? date, to: date, revenue: (group?.revenue ?? 0) + revenue});
  }
  return {interval, groups: [...groupsByKey.values()]};
}
