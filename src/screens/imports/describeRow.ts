import {
  getCellText,
  listImportFields,
  sumQty,
  type ImportField,
  type ImportType,
  type PlannedRow,
} from '@cratewell/domain';
import {compact} from 'es-toolkit';

import {imports} from '../../constants/strings/imports';
import type {Formatter} from '../../format/Formatter';
import type {ImportDraft} from './importDraft';

/** The cells that can name a row which was not read into a record, best first. */
const NAMING_FIELDS: readonly ImportField[] = ['company', 'name', 'lastName', 'firstName', 'sku'];

export interface RowDescription {
  name: string;
  facts: string[];
  /** A price, or a customer's opening balance. */
  amount?: number;
}

function getFieldName(type: ImportType, payloadField: string): string[] {
  const field = payloadField === 'priceListId' ? 'priceList' : payloadField;
  return listImportFields(type).flatMap(other => (other.field === field ? [other.headers[0]] : []));
}

function describeValues({line, price, cells}: PlannedRow, {mapping}: ImportDraft, format: Formatter): RowDescription {
  if (price) {
    const facts = [price.sku, price.packName, price.minQty > 0 && imports.fromQty(format.formatQty(price.minQty))];
    return {name: price.productName, facts: compact(facts), amount: price.unitPrice};
  }
  switch (line?.op) {
    case 'saveProduct': {
      const {name, sku, avgCost, openingStock, salePrice} = line.payload;
      const facts = [
        sku,
        avgCost && imports.cost(format.formatMoney(avgCost)),
        openingStock?.length && imports.stock(format.formatQty(sumQty(openingStock.map(({qty}) => qty)))),
      ];
      return {name, facts: compact(facts), amount: salePrice};
    }
    case 'saveCustomer': {
      const {name, phone, email, creditLimit} = line.payload;
      const facts = [phone ?? email, creditLimit && imports.creditLimit(format.formatMoney(creditLimit))];
      return {name, facts: compact(facts), amount: line.openingBalance?.amount};
    }
    case 'saveSupplier':
      return {name: line.payload.name, facts: compact([line.payload.phone, line.payload.email])};
    default: {
      const namingCells = NAMING_FIELDS.map(field => cells[mapping.findIndex(column => column?.field === field)]);
      return {name: getCellText([...namingCells, ...cells].find(Boolean)), facts: []};
    }
  }
}

/** Words a row as the importer understood it, so that a misread value shows before it is saved. */
export function describeRow(row: PlannedRow, draft: ImportDraft, format: Formatter): RowDescription {
  const description = describeValues(row, draft, format);
  const changedFieldNames = row.changedFields?.flatMap(field => getFieldName(draft.table.type, field)) ?? [];
  return changedFieldNames.length > 0
    ? {...description, facts: [...description.facts, imports.changes(changedFieldNames)]}
    : description;
}
