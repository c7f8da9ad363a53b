import {closeShift} from './closeShift';
import {openShift} from './openShift';
import {recordCashMovement} from './recordCashMovement';
import {savePriceList} from './savePriceList';
import {savePrices} from './savePrices';

export const WHOLESALE_HANDLERS = {closeShift, openShift, recordCashMovement, savePriceList, savePrices};
