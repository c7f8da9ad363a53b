import {
  calculateCountVariances,
  getDocumentCostId,
  hasPermission,
  listCountMovementQueries,
  MAX_DOCUMENT_LINES,
  OPEN_ADJUSTMENT_STATUSES,
  roundQty,
  splitCountLines,
  type CountedLine,
  type StockAdjustment,
} from '@cratewell/domain';
import {chunk} from 'es-toolkit';

import {getStockByProduct, NO_STOCK, type StockState} from '../database/catalog';
import {
  countCountLines,
  deleteCountDraft,
  deleteCountLines,
  listCountLines,
  putCountDraft,
  putCountLines,
  type CountDraft,
} from '../database/countDraft';
import {listQueuedMovements} from '../database/queuedMovements';
import {getRecords} from '../database/records';
import {createId} from './createId';
import {readPage, readRecord} from './remoteReads';
import type {Session} from './Session';

/** Firestore's largest page. One query covers 30 products since they were counted. */
const MAX_MOVEMENT_COUNT = 10_000;

/** One product of a count. A figure is null when it is not known yet, or the role may not see it. */
export interface VarianceLine {
  productId: string;
  sku: string;
  name: string;
  countedQty: number;
  bookQty: number | null;
  varianceQty: number | null;
  varianceValue: number | null;
  isSuperseded: boolean;
}

export interface CountReport {
  lines: VarianceLine[];
  /** True when the movements since the count could not be read from the server. */
  isEstimate: boolean;
}

/** Queues the member's count as parts with one `countId`. Each part leaves the draft in the transaction that queues it. */
export async function submitCountDraft(session: Session, draft: CountDraft): Promise<void> {
  const {userId} = session.member;
  const parts = splitCountLines(await listCountLines(session.database, userId));
  const countId = createId();
  const submissions = parts.map(lines =>
    session.submitOperation(
      'postStockCount',
      {...draft, id: createId(), countId, partCount: parts.length, lines},
      {
        async onQueued(transaction) {
          await deleteCountLines(
            transaction,
            userId,
            lines.map(line => line.productId),
          );
          if ((await countCountLines(transaction, userId)) === 0) {
            await deleteCountDraft(transaction, userId);
          }
        },
        async onReverted(transaction) {
          await putCountDraft(transaction, userId, draft);
          await putCountLines(transaction, userId, lines);
        },
      },
    ),
  );
  await Promise.all(submissions);
}

/** Returns what applying `lines` would change now, by the server's own formula. */
async function previewLines(session: Session, warehouseId: string, lines: CountedLine[]): Promise<CountReport> {
  const {database} = session;
  const productIds = lines.map(line => line.productId);
  const productsById = await getRecords(database, 'products', productIds);
  const costsById = await getRecords(database, 'productCosts', productIds);
  const stockByProductId = await getStockByProduct(database, productIds, warehouseId);
  const queuedMovements = await listQueuedMovements(database, productIds, [warehouseId]);
  const getLevel = (productId: string): StockState => stockByProductId.get(productId) ?? NO_STOCK;
  const pages = await Promise.all(
    listCountMovementQueries(warehouseId, lines, getLevel).map(query =>
      readPage(session, query, {limit: MAX_MOVEMENT_COUNT}),
    ),
  );
  const variances = calculateCountVariances(lines, {
    movements: [...pages.flatMap(page => page.items), ...queuedMovements],
    getLevel,
    getAvgCostScaled: productId => costsById.get(productId)?.avgCostScaled ?? 0,
  });
  return {
    lines: variances.map(line => {
      const {sku = '', name = ''} = productsById.get(line.productId) ?? {};
      return {...line, sku, name};
    }),
    isEstimate: session.store.getState().isOffline || pages.some(page => page.isFromCache),
  };
}

async function readPartReport(session: Session, {id, status, warehouseId}: StockAdjustment): Promise<CountReport> {
  const lines = (await readRecord(session, 'stockCountParts', id))?.lines ?? [];
  const canReview = hasPermission(session.member.role, 'review');
  if (canReview && OPEN_ADJUSTMENT_STATUSES.includes(status)) {
    return previewLines(session, warehouseId, lines);
  }
  const costs =
    canReview && status === 'applied'
      ? await readRecord(session, 'documentCosts', getDocumentCostId('stockAdjustments', id))
      : null;
  return {
    lines: lines.map((line, index) => ({
      ...line,
      bookQty: line.varianceQty === null ? null : roundQty(line.countedQty - line.varianceQty),
      varianceValue: costs ? 0 - (costs.lines[index]?.cost ?? 0) : null,
      isSuperseded: false,
    })),
    isEstimate: false,
  };
}

/** Joins reports, with the largest differences first. */
function mergeReports(reports: readonly CountReport[]): CountReport {
  const compareSize = (a: number | null, b: number | null): number => Math.abs(b ?? 0) - Math.abs(a ?? 0);
  return {
    lines: reports
      .flatMap(report => report.lines)
      .sort((a, b) => compareSize(a.varianceValue, b.varianceValue) || compareSize(a.varianceQty, b.varianceQty)),
    isEstimate: reports.some(report => report.isEstimate),
  };
}

/** Returns the lines of a sent count: a preview while it waits for a manager, and the result once it is applied. */
export async function readCountReport(session: Session, parts: readonly StockAdjustment[]): Promise<CountReport> {
  return mergeReports(await Promise.all(parts.map(part => readPartReport(session, part))));
}

export async function previewCountDraft(session: Session, {warehouseId}: CountDraft): Promise<CountReport> {
  const parts = chunk(await listCountLines(session.database, session.member.userId), MAX_DOCUMENT_LINES);
  return mergeReports(await Promise.all(parts.map(lines => previewLines(session, warehouseId, lines))));
}
