import {discardHeldSale} from './discardHeldSale';
import {holdSale} from './holdSale';
import {postSale} from './postSale';

export const POS_HANDLERS = {discardHeldSale, holdSale, postSale};
