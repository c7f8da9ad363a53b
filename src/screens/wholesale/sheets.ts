import type {SheetScreens} from '../../navigation/routes';

export const WHOLESALE_SHEETS = {} satisfies SheetScreens;
