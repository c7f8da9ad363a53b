import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors, spacing} from '../constants/theme';
import {AppText, type AppTextProps} from './AppText';
import {Touchable} from './Touchable';

export interface TableColumn<Item> extends Pick<AppTextProps, 'weight' | 'color'> {
  header: string;
  /** In points at normal text size. Columns without a width share the rest. */
  width?: number;
  isNumeric?: boolean;
  /** A string is shown in the column's `weight` and `color`. */
  render(item: Item): ReactNode;
}

function Cell({
  column,
  children,
}: {
  column: Pick<TableColumn<never>, 'width' | 'isNumeric'>;
  children: ReactNode;
}): ReactElement {
  const {fontScale} = useWindowDimensions();
  return (
    <View
      style={[
        styles.cell,
        column.width ? {width: column.width * fontScale} : styles.flexible,
        column.isNumeric && styles.numeric,
      ]}>
      {children}
    </View>
  );
}

export function TableHeader<Item>({columns}: {columns: readonly TableColumn<Item>[]}): ReactElement {
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column, index) => (
        <Cell key={index} column={column}>
          <AppText size="caption" weight="medium" color="textSecondary" numberOfLines={1}>
            {column.header}
          </AppText>
        </Cell>
      ))}
    </View>
  );
}

export function TableRow<Item>({
  columns,
  item,
  onPress,
}: {
  columns: readonly TableColumn<Item>[];
  item: Item;
  onPress?(): void;
}): ReactElement {
  const cells = columns.map((column, index) => {
    const content = column.render(item);
    return (
      <Cell key={index} column={column}>
        {typeof content === 'string' ? (
          <AppText weight={column.weight} color={column.color} numberOfLines={2}>
            {content}
          </AppText>
        ) : (
          content
        )}
      </Cell>
    );
  });
  return onPress ? (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {cells}
    </Touchable>
  ) : (
    <View style={styles.row}>{cells}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  header: {minHeight: 40, backgroundColor: colors.primaryTint},
  cell: {alignItems: 'flex-start'},
  flexible: {flex: 1},
  numeric: {alignItems: 'flex-end'},
});
