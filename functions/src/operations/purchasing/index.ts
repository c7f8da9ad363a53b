import {saveSupplier} from './saveSupplier';

export const PURCHASING_HANDLERS = {saveSupplier};
