import type {SheetScreens} from '../../navigation/routes';
import {ImportSheet} from './ImportSheet';

export const IMPORTS_SHEETS = {Import: ImportSheet} satisfies SheetScreens;
