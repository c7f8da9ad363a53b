import type {FlashListRef} from '@shopify/flash-list';
import {useEffect, useEffectEvent, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {EmptyState, type EmptyStateProps} from '../components/EmptyState';
import {Column} from '../components/Stack';
import {ValueRow} from '../components/ValueRow';
import {VirtualList} from '../components/VirtualList';
import {common} from '../constants/strings/common';
import {useFormat} from '../hooks/useSessionState';
import type {Cart} from '../store/Cart';
import type {CartLine} from '../store/cartLines';
import {CartLineDialog} from './CartLineDialog';
import {CartLineRow} from './CartLineRow';

interface CartLinesProps {
  cart: Cart;
  warehouseId: string;
  /** For a list as wide as an upright tablet: the name, the stepper and the amount are columns. */
  hasColumns?: boolean;
  empty: EmptyStateProps;
  /** An extra line of text under a line's price. */
  getNote?(line: CartLine): string | undefined;
}

/** The editable lines of a sale or an order. The line just scanned is highlighted and scrolled into view. */
export function CartLines({cart, warehouseId, hasColumns = false, empty, getNote}: CartLinesProps): ReactElement {
  const lines = useStore(cart.store, state => state.lines);
  const latestLineKey = useStore(cart.store, state => state.latestLineKey);
  const additionCount = useStore(cart.store, state => state.additionCount);
  const listRef = useRef<FlashListRef<CartLine>>(null);
  const [editedLineKey, setEditedLineKey] = useState<string | null>(null);
  const editedLine = lines.find(line => line.input.key === editedLineKey);

  const latestLineIndex = lines.findIndex(line => line.input.key === latestLineKey);
  /** True from a scan until the list is touched. Rows are measured, and gain notes, after the scan has rendered. */
  const isFollowingScan = useRef(true);

  function scrollToLatestLine(): void {
    if (isFollowingScan.current && latestLineIndex >= 0) {
      void listRef.current?.scrollToIndex({index: latestLineIndex, viewPosition: 0.5, animated: false});
    }
  }

  const followScan = useEffectEvent(() => {
    isFollowingScan.current = true;
    scrollToLatestLine();
  });
  useEffect(() => followScan(), [additionCount]);

  if (lines.length === 0) {
    return <EmptyState {...empty} />;
  }
  return (
    <View style={styles.list} onLayout={scrollToLatestLine} onTouchStart={() => (isFollowingScan.current = false)}>
      <VirtualList
        ref={listRef}
        data={lines}
        onContentSizeChange={scrollToLatestLine}
        keyExtractor={line => line.input.key}
        renderItem={({item}) => (
          <CartLineRow
            cart={cart}
            line={item}
            isLatest={item.input.key === latestLineKey}
            hasColumns={hasColumns}
            warehouseId={warehouseId}
            note={getNote?.(item)}
            onEdit={setEditedLineKey}
          />
        )}
      />
      {editedLine && (
        <CartLineDialog
          line={editedLine}
          onApply={changes => cart.updateLine(editedLine.input.key, changes)}
          onClose={() => setEditedLineKey(null)}
        />
      )}
    </View>
  );
}

export function CartTotals({cart}: {cart: Cart}): ReactElement {
  const format = useFormat();
  const {subtotal, taxTotal, total} = useStore(cart.store, state => state.totals);
  return (
    <Column gap="xs">
      <ValueRow label={common.subtotal} value={format.formatMoney(subtotal)} />
      <ValueRow label={common.tax} value={format.formatMoney(taxTotal)} />
      <ValueRow emphasis="grand" label={common.total} value={format.formatMoney(total)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
