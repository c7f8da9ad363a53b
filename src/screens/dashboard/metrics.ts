import {
  calculateChangeBp,
  calculateMargin,
  BASIS_POINTS,
  countDays,
  type Dashboard,
  type Period,
} from '@cratewell/domain';

import {dashboard} from '../../constants/strings/dashboard';
import type {Formatter} from '../../format/Formatter';

export type MetricName = keyof typeof dashboard.metrics;

export const METRIC_NAMES = Object.keys(dashboard.metrics) as MetricName[];

export interface Metric {
  label: string;
  value: string;
  /** The figure relative to revenue. */
  share: string | null;
  /** The difference from the previous period. */
  change: {direction: 'up' | 'down' | null; size: string; color: 'success' | 'error' | 'textSecondary'};
}

/** Formats basis points with at most one decimal. */
function formatRoundedPercent(rateBp: number, format: Formatter): string {
  return format.formatPercent(Math.round(rateBp / 10) * 10);
}

function describeShare(name: MetricName, {revenue, costOfGoods}: Dashboard, format: Formatter): string | null {
  const {marginBp} = calculateMargin(revenue, costOfGoods);
  if (marginBp === null) {
    return null;
  }
  if (name === 'costOfGoods') {
    return dashboard.shareOfRevenue(formatRoundedPercent(BASIS_POINTS - marginBp, format));
  }
  return name === 'grossProfit' ? dashboard.margin(formatRoundedPercent(marginBp, format)) : null;
}

/** Cost of goods moves with sales, so its change is neither good nor bad. */
function getChangeColor(name: MetricName, isRise: boolean): Metric['change']['color'] {
  if (name === 'costOfGoods') {
    return 'textSecondary';
  }
  const isImprovement = name === 'expenses' ? !isRise : isRise;
  return isImprovement ? 'success' : 'error';
}

/** A change is a percentage, except for a count and where the previous figure is not positive. */
export function describeMetric(name: MetricName, figures: Dashboard, format: Formatter): Metric {
  const isCount = name === 'invoiceCount';
  const formatValue = (value: number): string => (isCount ? format.formatQty(value) : format.formatMoney(value));
  const current = figures[name];
  const previous = figures.previous[name];
  const changeBp = isCount || previous < 0 ? null : calculateChangeBp(current, previous);
  const size =
    changeBp === null ? formatValue(Math.abs(current - previous)) : formatRoundedPercent(Math.abs(changeBp), format);
  return {
    label: dashboard.metrics[name],
    value: formatValue(current),
    share: describeShare(name, figures, format),
    change:
      current === previous
        ? {direction: null, size: dashboard.noChange, color: 'textSecondary'}
        : {direction: current > previous ? 'up' : 'down', size, color: getChangeColor(name, current > previous)},
  };
}

export function describeComparison(period: Period, {previous}: Dashboard): string {
  if (period === 'today') {
    return dashboard.versusYesterday;
  }
  return period === 'thisMonth' ? dashboard.versusLastMonth : dashboard.versusPreviousDays(countDays(previous.range));
}
