import {randomUUID} from 'node:crypto';

import {findImportTable, matchColumns, planImport, readImportFile} from '@cratewell/domain';

export const MAIN_WAREHOUSE = {id: 'main', name: 'Main', active: true};

/** Plans `content`, which is CSV text or the bytes of `fileName`, with the proposed column mapping. */
export function planFile(type, content, {fileName = 'file.csv', currency = 'USD', existing = {}, ...options} = {}) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const table = findImportTable(type, readImportFile({name: fileName, bytes}));
  const mapping = matchColumns(type, table.headers, existing.warehouses ?? [MAIN_WAREHOUSE], currency);
  const business = {currency, defaultTaxRateBp: 0};
  return planImport(table, mapping, {business, existing, createId: randomUUID, ...options}, options.onChunk);
}

export function listPayloads(plan) {
  return plan.rows.filter(row => row.line).map(row => row.line.payload);
}

export function listStatuses(plan) {
  return plan.rows.map(row => row.status);
}
