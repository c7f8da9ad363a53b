import {changeProductTaxRates} from './changeProductTaxRates';
import {saveBusiness} from './saveBusiness';
import {saveExpense} from './saveExpense';
import {voidExpense} from './voidExpense';

export const BUSINESS_HANDLERS = {changeProductTaxRates, saveBusiness, saveExpense, voidExpense};
