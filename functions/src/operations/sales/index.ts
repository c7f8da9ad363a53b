import {saveCustomer} from './saveCustomer';

export const SALES_HANDLERS = {saveCustomer};
