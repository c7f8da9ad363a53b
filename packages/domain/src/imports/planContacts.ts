import {MAX_TOTAL} from '../limits';
import {OPERATIONS} from '../operations';
import type {Customer} from '../sales/records';
import {createContactMatcher, readContactValues} from './contacts';
import {parseMoneyCell} from './numbers';
import {acceptRow, DuplicateRowIndex, failRow, type ImportOptions, type RowPlanner} from './planning';
import type {RowReader} from './RowReader';
import {parseBooleanCell, parseCodeCell, parseDateCell, parseDayCountCell} from './values';

type CustomerTerms = Partial<
  Pick<Customer, 'taxId' | 'creditLimit' | 'paymentTermsDays' | 'priceListId' | 'taxExempt'>
>;

function readCustomerTerms(row: RowReader, {existing: {priceLists}}: ImportOptions): CustomerTerms {
  const priceList = row.readNamedRecord('priceList', priceLists, 'price list');
  const isTaxable = row.read('taxable', parseBooleanCell);
  return {
    taxId: row.read('taxId', parseCodeCell),
    creditLimit: row.read('creditLimit', (cell, format) => parseMoneyCell(cell, format, {max: MAX_TOTAL})),
    paymentTermsDays: row.read('paymentTermsDays', parseDayCountCell),
    priceListId: priceList?.id,
    taxExempt: row.read('taxExempt', parseBooleanCell) ?? (isTaxable === undefined ? undefined : !isTaxable),
  };
}

export function createCustomerPlanner(options: ImportOptions): RowPlanner {
  const matchContact = createContactMatcher(options.existing.customers ?? []);
  const duplicateRows = new DuplicateRowIndex('customer');

  return row => {
    const values = {...readContactValues(row), ...readCustomerTerms(row, options)};
    const amount = row.read('openingBalance', (cell, format) =>
      parseMoneyCell(cell, format, {min: -MAX_TOTAL, max: MAX_TOTAL}),
    );
    const dueDate = row.read('dueDate', cell => parseDateCell(cell, row.layout.dateOrder));
    const {id, current} = matchContact(row, values, amount);
    const payload = {...values, id, version: current?.version ?? 0};
    if (!row.validate(OPERATIONS.saveCustomer.schema, payload)) {
      return failRow(row);
    }
    const duplicateOutcome = duplicateRows.check(id, row, {values, amount, dueDate});
    if (duplicateOutcome) {
      return duplicateOutcome;
    }
    duplicateRows.add(id, row, {values, amount, dueDate});
    if (current && amount !== undefined && amount !== current.balance) {
      row.addWarning('balanceIgnored', 'openingBalance', 'The customer exists, so their balance stays as it is.');
    }
    const openingBalance = !current && amount ? {id: options.createId(), amount, dueDate} : undefined;
    return acceptRow(row, {op: 'saveCustomer', payload, openingBalance}, values, current);
  };
}

export function createSupplierPlanner({existing}: ImportOptions): RowPlanner {
  const matchContact = createContactMatcher(existing.suppliers ?? []);
  const duplicateRows = new DuplicateRowIndex('supplier');

  return row => {
    const values = readContactValues(row);
    const {id, current} = matchContact(row, values);
    const payload = {...values, id, version: current?.version ?? 0};
    if (!row.validate(OPERATIONS.saveSupplier.schema, payload)) {
      return failRow(row);
    }
    const duplicateOutcome = duplicateRows.check(id, row, values);
    if (duplicateOutcome) {
      return duplicateOutcome;
    }
    duplicateRows.add(id, row, values);
    return acceptRow(row, {op: 'saveSupplier', payload}, values, current);
  };
}
