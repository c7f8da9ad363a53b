import type {SheetScreens} from '../../navigation/routes';
import {CreditNoteDetailSheet} from './CreditNoteDetailSheet';
import {InvoiceOrderSheet} from './InvoiceOrderSheet';
import {OrderEditorSheet} from './OrderEditorSheet';
import {ReturnSheet} from './ReturnSheet';
import {SalesDocDetailSheet} from './SalesDocDetailSheet';

export const SALES_SHEETS = {
  SalesDocDetail: SalesDocDetailSheet,
  SalesOrderEditor: OrderEditorSheet,
  InvoiceOrder: InvoiceOrderSheet,
  SalesReturn: ReturnSheet,
  CreditNoteDetail: CreditNoteDetailSheet,
} satisfies SheetScreens;
