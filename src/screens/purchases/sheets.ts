import type {SheetScreens} from '../../navigation/routes';

export const PURCHASES_SHEETS = {} satisfies SheetScreens;
