import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {common} from '../constants/strings/common';
import {colors, radii, spacing} from '../constants/theme';
import {Column, Row} from './Stack';

const TITLE_WIDTHS = [170, 130, 190, 150, 120, 180, 140, 160];

/** The outline of a list while it loads. */
export function Skeleton({rowCount = TITLE_WIDTHS.length}: {rowCount?: number}): ReactElement {
  return (
    <View role="progressbar" aria-label={common.loading} style={styles.skeleton}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <Row key={width} style={styles.row}>
          <Column gap="sm" isFlexible>
            <View style={[styles.bar, {width}]} />
            <View style={[styles.bar, styles.detailBar]} />
          </Column>
          <View style={[styles.bar, styles.amountBar]} />
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: {flexGrow: 1, flexShrink: 1, overflow: 'hidden'},
  row: {
    alignItems: 'flex-start',
    padding: spacing.gutter,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  bar: {height: 14, borderRadius: radii.pill, backgroundColor: colors.primaryContainer},
  detailBar: {width: 110},
  amountBar: {width: 70},
});
