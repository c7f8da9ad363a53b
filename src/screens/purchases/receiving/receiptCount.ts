import {getRemainingQty, roundQty, type DeliveryLine, type Payload} from '@cratewell/domain';

export type CountedLine = Payload<'receivePurchaseOrder'>['lines'][number] & {previousQtyReceived: number};

/** What the user has counted and not yet posted, by line index. */
export type ReceiptCount = ReadonlyMap<number, CountedLine>;

export type ScanResult =
  | {outcome: 'counted'; lineIndex: number; qty: number}
  | {outcome: 'partOfPack'; line: DeliveryLine}
  | {outcome: 'notOnOrder' | 'exceedsOrder'};

/** Keeps the `qtyReceived` at which counting the line began, so that a colleague's receipt since then is noticed. */
export function setCountedQty(count: ReceiptCount, line: DeliveryLine, lineIndex: number, qty: number): ReceiptCount {
  const newCount = new Map(count);
  if (qty > 0) {
    const previousQtyReceived = count.get(lineIndex)?.previousQtyReceived ?? line.qtyReceived;
    newCount.set(lineIndex, {lineIndex, qty, previousQtyReceived});
  } else {
    newCount.delete(lineIndex);
  }
  return newCount;
}

export function countAllRemaining(count: ReceiptCount, lines: readonly DeliveryLine[]): ReceiptCount {
  return lines.reduce((current, line, index) => setCountedQty(current, line, index, getRemainingQty(line)), count);
}

/** Returns the indexes of counted lines of which someone else has received more since counting began. */
export function listStaleLineIndexes(count: ReceiptCount, lines: readonly DeliveryLine[]): number[] {
  return [...count.values()]
    .filter(({lineIndex, previousQtyReceived}) => (lines[lineIndex]?.qtyReceived ?? 0) > previousQtyReceived)
    .map(({lineIndex}) => lineIndex);
}

/** Finds the line that takes a scan of `qty` packs of `unitCount`. A line of that same pack is preferred. */
export function matchScan(
  count: ReceiptCount,
  lines: readonly DeliveryLine[],
  scan: {productId: string; packId: string | null; unitCount: number; qty: number},
): ScanResult {
  const productLines = lines
    .map((line, lineIndex) => ({line, lineIndex, addedQty: (scan.qty * scan.unitCount) / line.unitCount}))
    .filter(({line}) => line.productId === scan.productId)
    .sort((a, b) => Number(b.line.packId === scan.packId) - Number(a.line.packId === scan.packId));
  const countableLines = productLines.filter(
    ({line, addedQty}) => line.packId === null || line.packId === scan.packId || Number.isInteger(addedQty),
  );
  for (const {line, lineIndex, addedQty} of countableLines) {
    const qty = roundQty((count.get(lineIndex)?.qty ?? 0) + addedQty);
    if (qty <= getRemainingQty(line)) {
      return {outcome: 'counted', lineIndex, qty};
    }
  }
  if (countableLines.length > 0) {
    return {outcome: 'exceedsOrder'};
  }
  return productLines[0] ? {outcome: 'partOfPack', line: productLines[0].line} : {outcome: 'notOnOrder'};
}
