import {mapValues} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {spacing} from '../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof gapStyles;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
}

/** Lays out its children top to bottom. */
export function Column({gap = 'md', isFlexible, style, ...props}: StackProps): ReactElement {
  return <View {...props} style={[gapStyles[gap], isFlexible && styles.flexible, style]} />;
}

/** Lays out its children side by side, centred vertically. */
export function Row({gap = 'sm', style, ...props}: StackProps): ReactElement {
  return <Column {...props} gap={gap} style={[styles.row, style]} />;
}

const gapStyles = StyleSheet.create(mapValues({none: 0, ...spacing}, gap => ({gap})));
const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  flexible: {flex: 1, minWidth: 0},
});
