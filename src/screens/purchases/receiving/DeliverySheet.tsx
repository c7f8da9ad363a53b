import {
  canActInWarehouse,
  getOrderLine,
  getRemainingQty,
  type DeliveryLine,
  type ExpectedDelivery,
} from '@cratewell/domain';
import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';

import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {FilterStrip} from '../../../components/FilterStrip';
import {HeaderAction} from '../../../components/Header';
import {MetaText} from '../../../components/MetaText';
import {Notice} from '../../../components/Notice';
import {PickerDialog} from '../../../components/PickerDialog';
import {ProgressBar} from '../../../components/ProgressBar';
import {ScanField} from '../../../components/ScanField';
import {QuerySheet} from '../../../components/Sheet';
import {Column} from '../../../components/Stack';
import {IconRow, ValueRow} from '../../../components/ValueRow';
import {VirtualList} from '../../../components/VirtualList';
import {orderDetail, purchases, receiving} from '../../../constants/strings/purchasing';
import {cartText} from '../../../constants/strings/pos';
import {findDelivery, getReceiptDraftKey} from '../../../database/deliveries';
import {getSetting} from '../../../database/settings';
import {describeLineUnit} from '../../../format/lines';
import {useWarehouseName} from '../../../hooks/useLookups';
import {useLocalQuery} from '../../../hooks/useQueries';
import {useFormat, useMember} from '../../../hooks/useSessionState';
import type {SheetScreenProps} from '../../../navigation/routes';
import {LineEntrySheet} from '../../../widgets/LineEntrySheet';
import {DeliveryLineRow} from './DeliveryLineRow';
import type {CountedLine, ReceiptCount} from './receiptCount';
import {ReceiptsDialog} from './ReceiptsDialog';
import {useReceiving} from './useReceiving';

function DeliverySummary({delivery, count}: {delivery: ExpectedDelivery; count: ReceiptCount}): ReactElement {
  const format = useFormat();
  const getWarehouseName = useWarehouseName();
  const {supplierName, warehouseId, expectedDate, lines} = delivery;
  const checkedCount = lines.filter((line, index) => (count.get(index)?.qty ?? 0) >= getRemainingQty(line)).length;
  return (
    <>
      <Column gap="none">
        <AppText size="title" weight="bold" numberOfLines={2}>
          {supplierName}
        </AppText>
        <MetaText
          parts={[getWarehouseName(warehouseId), expectedDate && purchases.expectedOn(format.formatDate(expectedDate))]}
        />
      </Column>
      <Column gap="xs">
        <ValueRow label={receiving.progressLabel} value={receiving.progress(checkedCount, lines.length)} />
        <ProgressBar color="success" label={receiving.progressLabel} fraction={checkedCount / lines.length} />
      </Column>
    </>
  );
}

interface LoadedDeliveryProps {
  delivery: ExpectedDelivery;
  storedLines: readonly CountedLine[];
}

function LoadedDelivery({delivery, storedLines}: LoadedDeliveryProps): ReactElement {
  const {
    count,
    highlightedLineIndex,
    matchedLineIndexes,
    highlightLine,
    clearMatches,
    isStale,
    setQty,
    scanCode,
    clearStaleLines,
    discardCount,
    receive,
  } = useReceiving(delivery, storedLines);
  const format = useFormat();
  const listRef = useRef<FlashListRef<DeliveryLine>>(null);
  const [areReceiptsOpen, setAreReceiptsOpen] = useState(false);
  const isAssigned = canActInWarehouse(useMember(), delivery.warehouseId);
  const isOpen = delivery.status === 'open' && isAssigned;

  useEffect(() => {
    if (highlightedLineIndex !== null) {
      void listRef.current?.scrollToIndex({index: highlightedLineIndex, viewPosition: 0.5, animated: true});
    }
  }, [highlightedLineIndex]);

  const buttons = (
    <>
      <Button variant="outline" label={receiving.receiveAll} isDisabled={isStale} onPress={() => receive.run('all')} />
      <Button
        isFlexible
        variant="commit"
        label={receiving.receiveLines(count.size)}
        isDisabled={count.size === 0 || isStale}
        isBusy={receive.isRunning}
        onPress={() => receive.run('counted')}
      />
    </>
  );
  const strip = (
    <>
      {isOpen && <FilterStrip search={<ScanField placeholder={receiving.scanPlaceholder} onSubmit={scanCode} />} />}
      {delivery.status === 'received' && <Notice isBanner tone="success" message={receiving.complete} />}
      {delivery.status === 'closed' && <Notice isBanner tone="neutral" message={receiving.closed} />}
      {!isAssigned && <Notice isBanner tone="neutral" message={orderDetail.otherWarehouse} />}
      {isStale && (
        <Notice
          isBanner
          tone="warning"
          message={receiving.receivedElsewhere}
          actions={[{label: receiving.recount, onPress: clearStaleLines}]}
        />
      )}
    </>
  );
  return (
    <>
      <LineEntrySheet
        title={delivery.number}
        actions={
          <>
            {count.size > 0 && (
              <HeaderAction icon="trash-can-outline" label={receiving.discard} onPress={discardCount} />
            )}
            <HeaderAction icon="history" label={receiving.receipts} onPress={() => setAreReceiptsOpen(true)} />
          </>
        }
        strip={strip}
        summary={<DeliverySummary delivery={delivery} count={count} />}
        details={
          isOpen && (
            <>
              <IconRow icon="barcode-scan" text={receiving.scanHint} />
              <IconRow icon="pause-circle-outline" text={receiving.pauseHint} />
            </>
          )
        }
        buttons={isOpen && buttons}
        renderLines={(header, footer) => (
          <VirtualList
            ref={listRef}
            data={delivery.lines}
            keyExtractor={(_, index) => String(index)}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            renderItem={({item, index}) => (
              <DeliveryLineRow
                key={index}
                line={item}
                countedQty={count.get(index)?.qty ?? 0}
                isOpen={isOpen}
                isHighlighted={index === highlightedLineIndex}
                onChange={qty => setQty(index, qty)}
              />
            )}
          />
        )}
      />
      {matchedLineIndexes.length > 0 && (
        <PickerDialog
          title={cartText.chooseProduct}
          choices={matchedLineIndexes.map(index => {
            const line = getOrderLine(delivery.lines, index);
            return {value: index, label: line.name, detail: `${line.sku}, ${describeLineUnit(line, format)}`};
          })}
          value={highlightedLineIndex ?? -1}
          onChange={highlightLine}
          onClose={clearMatches}
        />
      )}
      {areReceiptsOpen && <ReceiptsDialog purchaseOrderId={delivery.id} onClose={() => setAreReceiptsOpen(false)} />}
    </>
  );
}

/** Receives an order from the cache, so it works offline. It shows no cost. */
export function DeliverySheet({route}: SheetScreenProps<'Delivery'>): ReactNode {
  const {purchaseOrderId} = route.params;
  const draftKey = getReceiptDraftKey(useMember().userId, purchaseOrderId);
  // `route.key` makes each opening read the stored count afresh.
  const query = useLocalQuery(['delivery', draftKey, route.key], ['expectedDeliveries'], async sql => {
    const delivery = await findDelivery(sql, purchaseOrderId);
    const storedLines = delivery?.status === 'open' ? await getSetting<CountedLine[]>(sql, draftKey) : null;
    return delivery && {delivery, storedLines: storedLines ?? []};
  });
  return (
    <QuerySheet title={receiving.title} query={query}>
      {data => <LoadedDelivery {...data} />}
    </QuerySheet>
  );
}
