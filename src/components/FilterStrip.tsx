import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, spacing} from '../constants/theme';
import {useIsShort, useIsWide} from '../hooks/useWindowSize';
import {ChipRow} from './Chip';
import {Column, Row} from './Stack';

interface FilterStripProps {
  search?: ReactNode;
  /** Chips. Beside the search field in a wide or short window, and under it otherwise. */
  filters?: ReactNode;
  /** Keeps the chips on their own line in a wide window too, when there are many. */
  hasFilterLine?: boolean;
  actions?: ReactNode;
}

/** The pale blue strip above a list. */
export function FilterStrip({search, filters, hasFilterLine = false, actions}: FilterStripProps): ReactElement {
  const isWide = useIsWide();
  const areFiltersInline = useIsShort() || (isWide && !hasFilterLine);
  const chipRow = filters && <ChipRow background="primaryContainer">{filters}</ChipRow>;
  return (
    <Column gap="sm" style={styles.strip}>
      <Row>
        {search ? (
          <View style={[styles.flexible, areFiltersInline && Boolean(filters) && styles.besideFilters]}>{search}</View>
        ) : (
          <View style={[styles.flexible, Boolean(actions) && styles.beforeActions]}>{chipRow}</View>
        )}
        {search && areFiltersInline && filters && (
          <ChipRow isInline background="primaryContainer">
            {filters}
          </ChipRow>
        )}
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
  besideFilters: {minWidth: 260},
  beforeActions: {marginRight: spacing.gutter},
});
