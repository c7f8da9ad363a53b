import type {SalesDoc} from '@cratewell/domain';
import {sumBy} from 'es-toolkit';

import type {Check, Comparison} from './Comparison';

function isReceivable({kind}: SalesDoc): boolean {
  return kind === 'invoice' || kind === 'openingBalance';
}

/** Each document's totals from its lines, and what is paid and credited from payments and credit notes. */
export function createInvoiceCheck(comparison: Comparison): Check {
  return {
    salesDocs(document) {
      const {id, lines, total, paid, credited} = document;
      if (document.kind !== 'openingBalance') {
        const subtotal = sumBy(lines, line => line.lineTotal);
        const taxTotal = sumBy(lines, line => line.tax);
        comparison.compareValues(['salesDocs', id, 'subtotal'], subtotal, document.subtotal);
        comparison.compareValues(['salesDocs', id, 'taxTotal'], taxTotal, document.taxTotal);
        comparison.compareValues(['salesDocs', id, 'total'], subtotal + taxTotal, total);
      }
      if (isReceivable(document)) {
        const openStatus = paid > 0 ? 'partPaid' : 'invoiced';
        const status = total > paid + credited ? openStatus : 'paid';
        comparison.compareValues(['salesDocs', id, 'status'], status, document.status);
      }
      comparison.addActual(['salesDocs', id, 'paid'], paid);
      comparison.addActual(['salesDocs', id, 'credited'], credited);
    },
    payments({docId, amount}) {
      if (docId) {
        comparison.addExpected(['salesDocs', docId, 'paid'], amount);
      }
    },
    creditNotes({id, invoiceId, lines, total}) {
      const lineSum = sumBy(lines, line => line.lineTotal + line.tax);
      comparison.compareValues(['creditNotes', id, 'total'], lineSum, total);
      comparison.addExpected(['salesDocs', invoiceId, 'credited'], total);
    },
  };
}

/** Customers' balances from their account entries, and the sum of those entries from the documents. */
export function createCustomerCheck(comparison: Comparison): Check {
  const addDebt = (customerId: string | null, amount: number): void => {
    if (customerId) {
      comparison.addExpected(['customers', customerId, 'accountEntries'], amount);
    }
  };
  return {
    customers({id, balance, outstandingByDueDate}) {
      comparison.addActual(['customers', id, 'balance'], balance);
      comparison.addActualEntries(['customers', id, 'outstandingByDueDate'], outstandingByDueDate);
    },
    accountEntries({customerId, type, amount}) {
      comparison.addExpected(['customers', customerId, 'balance'], amount);
      // A negative opening balance has no document.
      if (type !== 'openingBalance' || amount > 0) {
        comparison.addActual(['customers', customerId, 'accountEntries'], amount);
      }
    },
    salesDocs(document) {
      const {customerId, dueDate, total, paid, credited} = document;
      if (customerId && isReceivable(document)) {
        addDebt(customerId, total);
        comparison.addExpected(['customers', customerId, `outstandingByDueDate.${dueDate}`], total - paid - credited);
      }
    },
    creditNotes: ({customerId, total}) => addDebt(customerId, -total),
    payments: ({customerId, method, amount}) => addDebt(customerId, method === 'account' ? 0 : -amount),
  };
}

/** Suppliers' balances from their entries, and those entries and the orders' amounts from bills and payments. */
export function createSupplierCheck(comparison: Comparison): Check {
  return {
    suppliers({id, balance, outstandingByDueDate}) {
      comparison.addActual(['suppliers', id, 'balance'], balance);
      comparison.addActualEntries(['suppliers', id, 'outstandingByDueDate'], outstandingByDueDate);
    },
    supplierEntries({supplierId, amount}) {
      comparison.addExpected(['suppliers', supplierId, 'balance'], amount);
      comparison.addActual(['suppliers', supplierId, 'supplierEntries'], amount);
    },
    supplierBills({supplierId, purchaseOrderId, status, amount, paid, dueDate}) {
      if (status === 'voided') {
        return;
      }
      comparison.addExpected(['suppliers', supplierId, 'supplierEntries'], amount);
      comparison.addExpected(['suppliers', supplierId, `outstandingByDueDate.${dueDate}`], amount - paid);
      comparison.addExpected(['purchaseOrders', purchaseOrderId, 'billed'], amount);
      comparison.addActual(['purchaseOrders', purchaseOrderId, 'supplierBills.paid'], paid);
    },
    supplierPayments({supplierId, docId, amount, reversal}) {
      if (reversal) {
        return;
      }
      comparison.addExpected(['suppliers', supplierId, 'supplierEntries'], -amount);
      comparison.addExpected(['purchaseOrders', docId, 'paid'], amount);
      comparison.addExpected(['purchaseOrders', docId, 'supplierBills.paid'], amount);
    },
    purchaseOrders({id, billed, paid}) {
      comparison.addActual(['purchaseOrders', id, 'billed'], billed);
      comparison.addActual(['purchaseOrders', id, 'paid'], paid);
    },
  };
}

const SHIFT_TOTALS = {sale: 'sales', collection: 'collections', reversal: 'collections', refund: 'refunds'} as const;

/** The money in each shift from its payments and cash movements. No record ties an account sale to its shift. */
export function createShiftCheck(comparison: Comparison): Check {
  return {
    shifts({id, totals, cashMovements}) {
      comparison.addActualEntries(['shifts', id, 'totals.sales'], {cash: totals.sales.cash, card: totals.sales.card});
      comparison.addActualEntries(['shifts', id, 'totals.collections'], totals.collections);
      comparison.addActualEntries(['shifts', id, 'totals.refunds'], totals.refunds);
      comparison.addActualEntries(['shifts', id, 'totals'], {cashIn: totals.cashIn, cashOut: totals.cashOut});
      for (const {direction, amount} of cashMovements) {
        comparison.addExpected(['shifts', id, direction === 'in' ? 'totals.cashIn' : 'totals.cashOut'], amount);
      }
    },
    payments({shiftId, kind, method, amount}) {
      if (shiftId && kind !== 'credit' && method !== 'account') {
        const field = `totals.${SHIFT_TOTALS[kind]}.${method}`;
        comparison.addExpected(['shifts', shiftId, field], kind === 'refund' ? -amount : amount);
      }
    },
  };
}
