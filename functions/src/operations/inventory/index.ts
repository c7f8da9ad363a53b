import {saveProduct} from './saveProduct';
import {saveWarehouse} from './saveWarehouse';

export const INVENTORY_HANDLERS = {saveProduct, saveWarehouse};
