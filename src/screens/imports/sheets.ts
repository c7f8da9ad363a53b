import type {SheetScreens} from '../../navigation/routes';

export const IMPORTS_SHEETS = {} satisfies SheetScreens;
