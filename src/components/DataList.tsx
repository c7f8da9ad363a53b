import {useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {common, states} from '../constants/strings/common';
import {useIsWide} from '../hooks/useWindowSize';
import type {ListState} from '../hooks/useLists';
import {usePullToRefresh} from '../hooks/usePullToRefresh';
import {EmptyState, type EmptyStateProps} from './EmptyState';
import {ListRow, type RowSummary} from './ListRow';
import {Notice} from './Notice';
import {LoadError, UnreachableState} from './QueryView';
import {Skeleton} from './Skeleton';
import {TableHeader, TableRow, type TableColumn} from './Table';
import {fitNumericColumns, getMinTableWidth} from './tableLayout';
import {VirtualList} from './VirtualList';

export interface ListStatusProps {
  list: ListState<unknown>;
  empty: EmptyStateProps;
  /** True when a search or filter is on, so that no rows means "nothing matches". */
  isFiltered?: boolean;
}

/** What a list without rows shows: loading, an error, no results or its empty state. */
export function ListStatus({list, empty, isFiltered = false}: ListStatusProps): ReactElement {
  if (list.isLoading) {
    return <Skeleton />;
  }
  if (list.error) {
    return <LoadError error={list.error} onRetry={list.refresh} />;
  }
  if (list.isFromCache) {
    return <UnreachableState actions={[{label: common.retry, onPress: list.refresh}]} />;
  }
  return isFiltered ? (
    <EmptyState icon="magnify" title={states.noResultsTitle} message={states.noResultsMessage} />
  ) : (
    <EmptyState {...empty} />
  );
}

export interface DataListProps<Item> extends ListStatusProps {
  list: ListState<Item>;
  getKey(item: Item, index: number): string;
  /** The two-line row of a narrow window. */
  getSummary(item: Item): RowSummary;
  /** The table of a wide window. Without it, or where it does not fit, rows have two lines. */
  columns?: readonly TableColumn<Item>[];
  onPress?(item: Item): void;
  /** Scrolls with the rows, and stays above an empty state. */
  header?: ReactElement | null;
  /** Scrolls after the rows. It needs a `header` to show beside an empty state. */
  footer?: ReactElement | null;
}

/** Any list: a ruled table or two-line rows, with paging, pull to refresh and every state. It fills its parent. */
export function DataList<Item>({
  list,
  getKey,
  getSummary,
  columns,
  onPress,
  header,
  footer,
  ...statusProps
}: DataListProps<Item>): ReactElement {
  const {width: windowWidth, fontScale} = useWindowDimensions();
  const [listWidth, setListWidth] = useState(windowWidth);
  const wideColumns = useIsWide() && columns ? fitNumericColumns(columns, list.items) : null;
  const tableColumns = wideColumns && getMinTableWidth(wideColumns, fontScale) <= listWidth ? wideColumns : null;
  const pullToRefresh = usePullToRefresh(list.refresh);
  const hasRows = list.items.length > 0;

  function renderItem({item}: {item: Item}): ReactElement {
    const pressItem = onPress && (() => onPress(item));
    return tableColumns ? (
      <TableRow columns={tableColumns} item={item} onPress={pressItem} />
    ) : (
      <ListRow {...getSummary(item)} onPress={pressItem} />
    );
  }

  function renderFooter(): ReactElement | null {
    if (!hasRows) {
      return null;
    }
    if (list.error) {
      return (
        <Notice
          isBanner
          tone="error"
          message={states.loadFailedTitle}
          actions={[{label: common.retry, onPress: pullToRefresh.onRefresh}]}
        />
      );
    }
    return list.isLoadingMore ? (
      <Skeleton rowCount={1} />
    ) : list.isFromCache ? (
      <Notice isBanner tone="neutral" icon="cloud-off-outline" message={states.cachedNotice} />
    ) : null;
  }

  const status = <ListStatus list={list} {...statusProps} />;
  if (!hasRows && !header) {
    return status;
  }
  return (
    <View onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setListWidth(layout.width)} style={styles.list}>
      {tableColumns && hasRows && <TableHeader columns={tableColumns} />}
      <VirtualList
        data={list.items}
        keyExtractor={getKey}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListEmptyComponent={status}
        ListFooterComponent={
          <>
            {renderFooter()}
            {footer}
          </>
        }
        onEndReached={list.loadMore}
        {...pullToRefresh}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: {flex: 1},
});
