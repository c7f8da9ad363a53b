import type {SheetScreens} from '../../navigation/routes';

export const SETTINGS_SHEETS = {} satisfies SheetScreens;
