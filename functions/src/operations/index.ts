import type {OperationName} from '@cratewell/domain';

import type {OperationHandler} from '../runner/handler';
import {BUSINESS_HANDLERS} from './business';
import {IMPORT_HANDLERS} from './imports';
import {INVENTORY_HANDLERS} from './inventory';
import {POS_HANDLERS} from './pos';
import {PURCHASING_HANDLERS} from './purchasing';
import {SALES_HANDLERS} from './sales';
import {WHOLESALE_HANDLERS} from './wholesale';

export const HANDLERS: {[Name in OperationName]: OperationHandler<Name>} = {
  ...BUSINESS_HANDLERS,
  ...INVENTORY_HANDLERS,
  ...POS_HANDLERS,
  ...SALES_HANDLERS,
  ...PURCHASING_HANDLERS,
  ...WHOLESALE_HANDLERS,
  ...IMPORT_HANDLERS,
};
