import {resolveSavedPack, type StockLine, type Warehouse} from '@cratewell/domain';
import {pick} from 'es-toolkit';

import type {SqlReader} from '../../database/Database';
import {findRecord, getRecords, listRecordsByName} from '../../database/records';
import {getSetting} from '../../database/settings';
import {addLine, toStockLine, type TransferLine} from './transferLines';

export interface TransferValues<Line = TransferLine> {
  fromWarehouseId: string;
  toWarehouseId: string | null;
  lines: Line[];
  note: string | null;
}

/** A `transferStock` payload without its id, which may not be valid yet. Unsaved input is stored in this form. */
type TransferDraft = TransferValues<Pick<StockLine, 'productId' | 'packId' | 'unitCount' | 'qty'>>;

export interface TransferFormData {
  /** Every active warehouse. */
  warehouses: Warehouse[];
  draftKey: string;
  initialValues: TransferValues;
  restoredValues: TransferValues | undefined;
}

export function listDestinations(warehouses: readonly Warehouse[], fromWarehouseId: string): Warehouse[] {
  return warehouses.filter(warehouse => warehouse.id !== fromWarehouseId);
}

/** Returns the destination when there is only one, and otherwise null. */
export function findOnlyDestinationId(warehouses: readonly Warehouse[], fromWarehouseId: string): string | null {
  const [destination, ...others] = listDestinations(warehouses, fromWarehouseId);
  return destination && others.length === 0 ? destination.id : null;
}

export function toTransferDraft(values: TransferValues): TransferDraft {
  const lines = values.lines.map(line => pick(toStockLine(line), ['productId', 'packId', 'unitCount', 'qty']));
  return {...values, lines};
}

/** A line whose pack has since been removed or resized becomes the same number of single units. */
export async function loadTransferDraft(sql: SqlReader, draft: TransferDraft): Promise<TransferValues> {
  const productsById = await getRecords(
    sql,
    'products',
    draft.lines.map(line => line.productId),
  );
  const lines = draft.lines.flatMap((line): TransferLine[] => {
    const product = productsById.get(line.productId);
    return product ? [{product, ...resolveSavedPack(product, line)}] : [];
  });
  return {...draft, lines: lines.reduceRight(addLine, [])};
}

/** Prefills a transfer of `productId`, and reads any input that a restart interrupted. */
export async function readTransferForm(
  sql: SqlReader,
  {userId, fromWarehouseId, productId}: {userId: string; fromWarehouseId: string; productId: string | undefined},
): Promise<TransferFormData> {
  const product = await findRecord(sql, 'products', productId);
  const warehouses = (await listRecordsByName(sql, 'warehouses')).filter(warehouse => warehouse.active);
  const draftKey = `transferDraft:${userId}`;
  const draft = await getSetting<TransferDraft>(sql, draftKey);
  return {
    warehouses,
    draftKey,
    initialValues: {
      fromWarehouseId,
      toWarehouseId: findOnlyDestinationId(warehouses, fromWarehouseId),
      lines: product ? [{product, packId: null, qty: 1}] : [],
      note: null,
    },
    restoredValues: draft ? await loadTransferDraft(sql, draft) : undefined,
  };
}
