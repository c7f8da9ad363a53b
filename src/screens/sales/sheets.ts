import type {SheetScreens} from '../../navigation/routes';

export const SALES_SHEETS = {} satisfies SheetScreens;
