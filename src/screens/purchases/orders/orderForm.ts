import {RefusalError, type PurchaseOrder} from '@cratewell/domain';
import {pick} from 'es-toolkit';

import {getSetting} from '../../../database/settings';
import type {SheetRoutes} from '../../../navigation/routes';
import {createId} from '../../../sync/createId';
import {readRecord} from '../../../sync/remoteReads';
import type {Session} from '../../../sync/Session';
import {loadEditorLines, type EditorLine, type LineInput} from './editorLines';

export interface OrderValues<Line = EditorLine> {
  supplierId: string | null;
  warehouseId: string;
  expectedDate: string | null;
  note: string | null;
  lines: Line[];
}

/** A `savePurchaseOrder` payload that may not be valid yet. */
interface OrderRequest extends OrderValues<LineInput> {
  id: string;
  version: number;
}

export interface OrderFormData {
  id: string;
  version: number;
  /** Null for a new order. */
  number: string | null;
  draftKey: string;
  initialValues: OrderValues;
  restoredValues: OrderValues | undefined;
}

const HEADER_FIELDS = ['supplierId', 'warehouseId', 'expectedDate', 'note'] as const;
const LINE_FIELDS = ['productId', 'packId', 'qtyOrdered', 'unitCost'] as const;

export function toOrderRequest(values: OrderValues, id: string, version: number): OrderRequest {
  return {...values, id, version, lines: values.lines.map(line => pick(line, LINE_FIELDS))};
}

/** Returns the form in which unsaved input is stored. `unitCount` reveals a pack that is resized before it is restored. */
export function toOrderDraft(values: OrderValues, id: string, version: number): OrderRequest {
  return {...values, id, version, lines: values.lines.map(line => pick(line, [...LINE_FIELDS, 'unitCount']))};
}

/** `loadedLines` supply the packs and last costs, which an order does not hold. */
export function toOrderValues(order: PurchaseOrder, loadedLines: readonly EditorLine[]): OrderValues {
  const lines = order.lines.map((line, lineIndex) => {
    const {packs = [], supplierCosts = []} = loadedLines.find(({productId}) => productId === line.productId) ?? {};
    return {...line, packs, supplierCosts, key: `${order.version}_${lineIndex}`};
  });
  return {...pick(order, HEADER_FIELDS), lines};
}

/** An earlier save of a new order can have posted without a response. Returns the version conflict that this amounts to. */
export async function toVersionConflict(session: Session, id: string, error: unknown): Promise<unknown> {
  const isDuplicate = error instanceof RefusalError && error.details.reason === 'duplicateId';
  const currentRecord = isDuplicate && (await readRecord(session, 'purchaseOrders', id));
  return currentRecord
    ? new RefusalError('versionConflict', `Purchase order ${id} already exists.`, {currentRecord})
    : error;
}

/** Reads the order or prefills a new one, with any input that a restart interrupted. Null when there is no such order. */
export async function readOrderForm(
  session: Session,
  {purchaseOrderId, supplierId, lines = []}: SheetRoutes['PurchaseOrderEditor'],
  warehouseId: string,
): Promise<OrderFormData | null> {
  const order = purchaseOrderId ? await readRecord(session, 'purchaseOrders', purchaseOrderId) : null;
  if (purchaseOrderId && !order) {
    return null;
  }
  const loadValues = async (source: OrderValues<LineInput>): Promise<OrderValues> => ({
    ...pick(source, HEADER_FIELDS),
    lines: await loadEditorLines(session.database, source.lines, source.supplierId),
  });
  const newOrder = {supplierId: supplierId ?? null, warehouseId, expectedDate: null, note: null, lines};
  const draftKey = `purchaseOrderDraft:${session.member.userId}:${purchaseOrderId ?? 'new'}`;
  const draft = await getSetting<OrderRequest>(session.database, draftKey);
  // The draft's id and version make a save that already arrived, or a colleague's save since, a version conflict.
  const {id, version} = draft ?? order ?? {id: createId(), version: 0};
  return {
    id,
    version,
    number: order?.number ?? null,
    draftKey,
    initialValues: await loadValues(order ?? newOrder),
    restoredValues: draft ? await loadValues(draft) : undefined,
  };
}
