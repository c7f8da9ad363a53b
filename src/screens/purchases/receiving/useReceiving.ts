import {getOrderLine, getPack, getRemainingQty, matchesSearch, type ExpectedDelivery} from '@cratewell/domain';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {createStore, useStore} from 'zustand';

import {common} from '../../../constants/strings/common';
import {receiving} from '../../../constants/strings/purchasing';
import {getReceiptDraftKey} from '../../../database/deliveries';
import {describeLineUnit} from '../../../format/lines';
import {useAction, type Action} from '../../../hooks/useAction';
import {useNewId, useSubmitOperation} from '../../../hooks/useSubmitOperation';
import {useDraftStorage} from '../../../hooks/useDraftStorage';
import {useWarehouseName} from '../../../hooks/useLookups';
import {useScanHandler} from '../../../hooks/useScanHandler';
import {useFormat, useMember} from '../../../hooks/useSessionState';
import {requestConfirmation, showToast} from '../../../store/overlays';
import {
  countAllRemaining,
  listStaleLineIndexes,
  matchScan,
  setCountedQty,
  type CountedLine,
  type ReceiptCount,
} from './receiptCount';

interface Receiving {
  count: ReceiptCount;
  /** The line that was last scanned or found by name. */
  highlightedLineIndex: number | null;
  /** The lines to choose from after a name has matched several. */
  matchedLineIndexes: readonly number[];
  highlightLine(lineIndex: number): void;
  clearMatches(): void;
  /** True when someone else has received a line that is counted here. */
  isStale: boolean;
  setQty(lineIndex: number, qty: number): void;
  scanCode(text: string): Promise<void>;
  clearStaleLines(): void;
  /** Asks, and then clears every line. */
  discardCount(): Promise<void>;
  receive: Action<['counted' | 'all']>;
}

/** Counts one delivery, starting from `storedLines`, and posts it as a receipt. The count is stored as it changes. */
export function useReceiving(
  {id, number, lines, warehouseId}: ExpectedDelivery,
  storedLines: readonly CountedLine[],
): Receiving {
  const navigation = useNavigation();
  const format = useFormat();
  const warehouseName = useWarehouseName()(warehouseId);
  const submitOperation = useSubmitOperation();
  const receiptId = useNewId();
  // A store, because the next scan can arrive before the previous one has rendered.
  const [countStore] = useState(() =>
    createStore<ReceiptCount>(() => new Map(storedLines.map(line => [line.lineIndex, line]))),
  );
  const count = useStore(countStore);
  const [highlightedLineIndex, setHighlightedLineIndex] = useState<number | null>(null);
  const [matchedLineIndexes, setMatchedLineIndexes] = useState<readonly number[]>([]);
  const draftKey = getReceiptDraftKey(useMember().userId, id);
  const draftStorage = useDraftStorage(draftKey, count.size > 0 ? [...count.values()] : null);
  const staleLineIndexes = listStaleLineIndexes(count, lines);

  function setQty(lineIndex: number, qty: number): void {
    countStore.setState(current => setCountedQty(current, getOrderLine(lines, lineIndex), lineIndex, qty), true);
  }

  async function discardCount(): Promise<void> {
    const question = {title: receiving.discardTitle, message: receiving.discardMessage, confirmLabel: common.discard};
    if (await requestConfirmation({...question, isDestructive: true})) {
      countStore.setState(new Map(), true);
      setHighlightedLineIndex(null);
    }
  }

  function findLines(text: string): void {
    const lineIndexes = lines.flatMap(({name, sku}, index) => (matchesSearch(text, [name, sku]) ? [index] : []));
    if (lineIndexes[0] === undefined) {
      showToast(receiving.noMatchingLine(text));
    } else if (lineIndexes.length === 1) {
      setHighlightedLineIndex(lineIndexes[0]);
    } else {
      setMatchedLineIndexes(lineIndexes);
    }
  }

  const scanCode = useScanHandler(
    ({product, packId}, qty) => {
      const unitCount = getPack(product, packId)?.unitCount ?? 1;
      const result = matchScan(countStore.getState(), lines, {productId: product.id, packId, unitCount, qty});
      if (result.outcome === 'counted') {
        setQty(result.lineIndex, result.qty);
        setHighlightedLineIndex(result.lineIndex);
      } else if (result.outcome === 'partOfPack') {
        showToast(receiving.partOfPack(product.name, describeLineUnit(result.line, format)));
      } else {
        showToast(receiving[result.outcome](product.name));
      }
    },
    {allowsInactive: true, onSearch: findLines},
  );

  const receiveDelivery = useAction(receiving.receiveAction, async (scope: 'counted' | 'all') => {
    const receipt = scope === 'all' ? countAllRemaining(count, lines) : count;
    const isComplete = lines.every((line, index) => (receipt.get(index)?.qty ?? 0) >= getRemainingQty(line));
    const question = isComplete
      ? {title: receiving.confirmAllTitle, message: receiving.confirmAllMessage(warehouseName)}
      : {title: receiving.confirmPartTitle, message: receiving.confirmPartMessage(warehouseName)};
    if (await requestConfirmation({...question, confirmLabel: receiving.confirm})) {
      const payload = {id: receiptId, purchaseOrderId: id, lines: [...receipt.values()]};
      const result = await submitOperation('receivePurchaseOrder', payload, draftStorage.submitOptions);
      await draftStorage.close();
      navigation.goBack();
      showToast(result ? receiving.posted(number) : receiving.queued(number));
    }
  });

  return {
    count,
    highlightedLineIndex,
    matchedLineIndexes,
    highlightLine: setHighlightedLineIndex,
    clearMatches: () => setMatchedLineIndexes([]),
    // While it posts, the user's own receipt is already in `lines`.
    isStale: staleLineIndexes.length > 0 && !receiveDelivery.isRunning,
    setQty,
    scanCode,
    clearStaleLines: () => staleLineIndexes.forEach(lineIndex => setQty(lineIndex, 0)),
    discardCount,
    receive: receiveDelivery,
  };
}
