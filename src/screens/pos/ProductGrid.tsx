import type {Product} from '@cratewell/domain';
import type {FlashListRef} from '@shopify/flash-list';
import {chunk} from 'es-toolkit';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {ChipRow, ChoiceChips} from '../../components/Chip';
import {ListStatus} from '../../components/DataList';
import {VirtualList} from '../../components/VirtualList';
import {common} from '../../constants/strings/common';
import {spacing} from '../../constants/theme';
import {useCategories} from '../../hooks/useLookups';
import {useProductSearch, type ProductWithStock} from '../../hooks/useProductSearch';
import {useWarehouseId} from '../../hooks/useSessionState';
import {useFirstProductState} from '../../widgets/useFirstProductState';
import {ProductTileRow, TILE_GAP} from './ProductTile';

const MIN_TILE_WIDTH = 190;
const MIN_COLUMN_COUNT = 2;
/** Each search key renders every drawn tile again, so only about two rows are drawn off screen. */
const DRAW_DISTANCE = 120;

export interface ProductGridHandle {
  setSearchText(text: string): void;
}

interface ProductGridProps {
  width: number;
  onPress(product: Product): void;
  ref: Ref<ProductGridHandle>;
}

/** Tiles have no state. With the index as a row's key, a new result updates them without moving any. */
function getRowKey(_: ProductWithStock[], index: number): string {
  return String(index);
}

function CategoryChips({
  category,
  onChange,
}: {
  category: string | null;
  onChange(category: string | null): void;
}): ReactElement | null {
  const categories = useCategories();
  return useMemo(() => {
    const choices = [{value: null, label: common.all}, ...categories.map(name => ({value: name, label: name}))];
    return categories.length === 0 ? null : (
      <View style={styles.categories}>
        <ChipRow>
          <ChoiceChips choices={choices} value={category} onChange={onChange} />
        </ChipRow>
      </View>
    );
  }, [categories, category, onChange]);
}

export function ProductGrid({width, onPress, ref}: ProductGridProps): ReactElement {
  const {fontScale} = useWindowDimensions();
  const listRef = useRef<FlashListRef<ProductWithStock[]>>(null);
  const [searchText, setSearchText] = useState('');
  useImperativeHandle(ref, () => ({setSearchText}), []);
  const [chosenCategory, setChosenCategory] = useState<string | null>(null);
  // A search covers every category.
  const category = searchText === '' ? chosenCategory : null;
  const list = useProductSearch(searchText, category, useWarehouseId());
  const emptyState = useFirstProductState();
  // While a search loads, every prop of the list keeps its identity, so the list neither renders nor measures its tiles.
  const latestList = useRef(list);
  latestList.current = list;
  const loadMore = useCallback(() => latestList.current.loadMore(), []);
  // With `numColumns`, the list would wrap and measure each tile, and lay out again to level a row's heights.
  const columnCount = Math.max(Math.floor(width / (MIN_TILE_WIDTH * fontScale)), MIN_COLUMN_COUNT);
  const rows = useMemo(() => chunk(list.items, columnCount), [list.items, columnCount]);
  const renderRow = useCallback(
    ({item}: {item: ProductWithStock[]}) => <ProductTileRow items={item} columnCount={columnCount} onPress={onPress} />,
    [columnCount, onPress],
  );

  useEffect(() => listRef.current?.scrollToTop(), [searchText, category]);

  return (
    <>
      <CategoryChips category={category} onChange={setChosenCategory} />
      {list.items.length === 0 ? (
        <ListStatus list={list} empty={emptyState} isFiltered={searchText !== '' || category !== null} />
      ) : (
        <VirtualList
          ref={listRef}
          data={rows}
          drawDistance={DRAW_DISTANCE}
          keyExtractor={getRowKey}
          renderItem={renderRow}
          onEndReached={loadMore}
          contentContainerStyle={styles.tiles}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  categories: {paddingHorizontal: spacing.gutter, paddingTop: spacing.md},
  tiles: {paddingHorizontal: spacing.gutter - TILE_GAP / 2, paddingVertical: TILE_GAP / 2},
});
