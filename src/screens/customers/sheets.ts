import type {SheetScreens} from '../../navigation/routes';

export const CUSTOMERS_SHEETS = {} satisfies SheetScreens;
