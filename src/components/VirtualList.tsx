import {FlashList, type FlashListProps, type FlashListRef} from '@shopify/flash-list';
import {createContext, use, useRef, type ReactElement, type Ref, type RefObject} from 'react';
import {View, type ViewProps} from 'react-native';

/** New rows at the top must show, rather than keep the old first row in position. */
const FOLLOW_TOP_OF_LIST = {disabled: true};

const RowCountContext = createContext<RefObject<number>>({current: 0});

/** A layout event can arrive after the data has shrunk, and FlashList throws for an index that no longer exists. */
function Cell({index, onLayout, ...viewProps}: ViewProps & {index: number}): ReactElement {
  const rowCount = use(RowCountContext);
  return <View {...viewProps} onLayout={event => index < rowCount.current && onLayout?.(event)} />;
}

/** FlashList with the settings that every list in the app needs. */
export function VirtualList<Item>(props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>}): ReactElement {
  const rowCount = useRef(0);
  rowCount.current = props.data?.length ?? 0;
  return (
    <RowCountContext value={rowCount}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FOLLOW_TOP_OF_LIST}
        CellRendererComponent={Cell}
        {...props}
      />
    </RowCountContext>
  );
}
