import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../constants/theme';
import {useIsWide} from '../hooks/useWindowSize';
import {ChipRow} from './Chip';
import {Column, Row} from './Stack';

interface FilterStripProps {
  search?: ReactNode;
  /** Chips. Beside the search field in a wide window, and under it otherwise. */
  filters?: ReactNode;
  /** Keeps the chips on their own line in a wide window too, when there are many. */
  hasFilterLine?: boolean;
  actions?: ReactNode;
}

/** The pale blue strip above a list. */
export function FilterStrip({search, filters, hasFilterLine = false, actions}: FilterStripProps): ReactElement {
  const areFiltersInline = useIsWide() && !hasFilterLine;
  const chipRow = filters && <ChipRow>{filters}</ChipRow>;
  return (
    <Column gap="sm" style={styles.strip}>
      <Row>
        {search ? (
          <View style={styles.flexible}>{search}</View>
        ) : (
          <View style={[styles.flexible, Boolean(actions) && styles.beforeActions]}>{chipRow}</View>
        )}
        {search && areFiltersInline && filters}
        {actions}
      </Row>
      {search && !areFiltersInline && chipRow}
    </Column>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.primaryContainer,
  },
  flexible: {flex: 1},
  beforeActions: {marginRight: spacing.gutter},
});
