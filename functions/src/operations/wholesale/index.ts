import {closeShift} from './closeShift';
import {openShift} from './openShift';
import {recordCashMovement} from './recordCashMovement';
import {repriceProducts} from './repriceProducts';
import {savePriceList} from './savePriceList';
import {savePrices} from './savePrices';

export const WHOLESALE_HANDLERS = {
  closeShift,
  openShift,
  recordCashMovement,
  repriceProducts,
  savePriceList,
  savePrices,
};
