import type {SheetScreens} from '../../navigation/routes';
import {ActivitySheet} from './activity/ActivitySheet';
import {ExpenseEditorSheet} from './expenses/ExpenseEditorSheet';
import {ExpensesSheet} from './expenses/ExpensesSheet';
import {ReportSheet} from './reports/ReportSheet';
import {ReportsSheet} from './reports/ReportsSheet';
import {StockValuationSheet} from './reports/StockValuationSheet';

export const DASHBOARD_SHEETS = {
  Reports: ReportsSheet,
  Report: ReportSheet,
  StockValuation: StockValuationSheet,
  Expenses: ExpensesSheet,
  ExpenseEditor: ExpenseEditorSheet,
  Activity: ActivitySheet,
} satisfies SheetScreens;
