import {IMPORT_HEADERS, type Supplier} from '@cratewell/domain';

import {accounts} from '../../../constants/strings/accounts';
import {purchases} from '../../../constants/strings/purchasing';
import type {ExportTable} from '../../../documents/tableExport';

const HEADERS = IMPORT_HEADERS.suppliers;

/** Has the importer's headers, so that the file imports back. */
export const SUPPLIER_TABLE: ExportTable<Supplier> = {
  title: purchases.suppliers,
  columns: [
    {header: HEADERS.name, type: 'text', getValue: supplier => supplier.name},
    {header: HEADERS.phone, type: 'text', getValue: supplier => supplier.phone},
    {header: HEADERS.email, type: 'text', getValue: supplier => supplier.email},
    {header: HEADERS.address, type: 'text', getValue: supplier => supplier.address},
    {header: accounts.balance, type: 'money', getValue: supplier => supplier.balance},
    {header: HEADERS.recordId, type: 'text', isSpreadsheetOnly: true, getValue: supplier => supplier.id},
  ],
};
