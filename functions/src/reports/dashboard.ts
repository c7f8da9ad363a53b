import {
  calculateFigures,
  dashboardRequestSchema,
  listDailyRevenue,
  resolvePeriod,
  resolvePreviousPeriod,
  type Dashboard,
  type Period,
} from '@cratewell/domain';

import {defineCallable} from '../runner/callable';
import {sumBreakdowns} from './breakdowns';
import {BusinessSnapshot} from './BusinessSnapshot';

const TOP_PRODUCT_COUNT = 5;

async function buildDashboard(snapshot: BusinessSnapshot, period: Period): Promise<Dashboard> {
  const {business, today, now} = snapshot;
  const range = resolvePeriod(period, today);
  const previousRange = resolvePreviousPeriod(period, today);
  const [days, previousDays] = await Promise.all([
    snapshot.listDailyTotals(range),
    snapshot.listDailyTotals(previousRange),
  ]);
  const productEntries = await sumBreakdowns(snapshot, 'product', range, days);
  const topEntries = await snapshot.joinRecords('products', productEntries.slice(0, TOP_PRODUCT_COUNT));
  return {
    ...calculateFigures(days),
    range,
    dailyRevenue: listDailyRevenue(range, days),
    topProducts: topEntries.map(([{id, name}, [qty, revenue]]) => ({productId: id, name, qty, revenue})),
    lowStockCount: business.lowStockCount,
    previous: {...calculateFigures(previousDays), range: previousRange},
    changeSeq: business.changeSeq,
    generatedAt: now,
  };
}

export const dashboard = defineCallable(dashboardRequestSchema, (caller, {period}) =>
  BusinessSnapshot.read(caller, snapshot => buildDashboard(snapshot, period)),
);
