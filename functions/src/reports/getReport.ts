import {
  reportRequestSchema,
  resolvePeriod,
  type DateRange,
  type Report,
  type ReportRows,
  type ReportType,
} from '@cratewell/domain';

import {defineCallable} from '../runner/callable';
import {BusinessSnapshot} from './BusinessSnapshot';
import {
  listExpensesByCategory,
  listPaymentsByMethod,
  listSalesByCustomer,
  listSalesByProduct,
  listStockWrittenOff,
  listTaxByRate,
} from './reportRows';

const ROW_READERS: {
  [Type in ReportType]: (snapshot: BusinessSnapshot, range: DateRange) => Promise<ReportRows[Type][]>;
} = {
  salesByProduct: listSalesByProduct,
  salesByCustomer: listSalesByCustomer,
  taxByRate: listTaxByRate,
  paymentsByMethod: listPaymentsByMethod,
  stockWrittenOff: listStockWrittenOff,
  expensesByCategory: listExpensesByCategory,
};

export const getReport = defineCallable(reportRequestSchema, (caller, {type, period}) =>
  BusinessSnapshot.read(caller, async (snapshot): Promise<Report> => {
    const range = resolvePeriod(period, snapshot.today);
    return {type, range, rows: await ROW_READERS[type](snapshot, range), generatedAt: snapshot.now};
  }),
);
