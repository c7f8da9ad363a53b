import {calculateAccountAgeing, IMPORT_HEADERS, type Customer, type PriceList} from '@cratewell/domain';

import {accounts} from '../../constants/strings/accounts';
import {formatYesOrNo} from '../../constants/strings/common';
import {customerList} from '../../constants/strings/customers';
import type {ExportTable} from '../../documents/tableExport';

const HEADERS = IMPORT_HEADERS.customers;

/** The importer's own headers, so that an exported list imports back. */
export function buildCustomerTable(priceLists: readonly PriceList[], today: string): ExportTable<Customer> {
  const getPriceListName = ({priceListId}: Customer): string | null =>
    priceLists.find(priceList => priceList.id === priceListId)?.name ?? null;
  return {
    title: customerList.title,
    columns: [
      {header: HEADERS.name, type: 'text', getValue: customer => customer.name},
      {header: HEADERS.phone, type: 'text', getValue: customer => customer.phone},
      {header: HEADERS.email, type: 'text', getValue: customer => customer.email},
      {header: HEADERS.address, type: 'text', isSpreadsheetOnly: true, getValue: customer => customer.address},
      {header: HEADERS.taxId, type: 'text', isSpreadsheetOnly: true, getValue: customer => customer.taxId},
      {header: HEADERS.creditLimit, type: 'money', getValue: customer => customer.creditLimit},
      {
        header: HEADERS.paymentTermsDays,
        type: 'number',
        isSpreadsheetOnly: true,
        getValue: customer => customer.paymentTermsDays,
      },
      {header: HEADERS.priceList, type: 'text', isSpreadsheetOnly: true, getValue: getPriceListName},
      {
        header: HEADERS.taxExempt,
        type: 'text',
        isSpreadsheetOnly: true,
        getValue: ({taxExempt}) => formatYesOrNo(taxExempt),
      },
      {header: accounts.balance, type: 'money', getValue: customer => customer.balance},
      {header: accounts.overdue, type: 'money', getValue: customer => calculateAccountAgeing(customer, today).overdue},
      {header: HEADERS.recordId, type: 'text', isSpreadsheetOnly: true, getValue: customer => customer.id},
    ],
  };
}
