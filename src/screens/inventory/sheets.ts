import type {SheetScreens} from '../../navigation/routes';

export const INVENTORY_SHEETS = {} satisfies SheetScreens;
