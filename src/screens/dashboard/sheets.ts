import type {SheetScreens} from '../../navigation/routes';

export const DASHBOARD_SHEETS = {} satisfies SheetScreens;
