import {mapValues} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {colors, fonts, textSizes, type ColorName} from '../constants/theme';

export interface AppTextProps extends TextProps {
  size?: keyof typeof textSizes;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  size = 'body',
  weight = 'regular',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      {...props}
      style={[styles.text, sizeStyles[size], weightStyles[weight], colorStyles[color], align && styles[align], style]}
    />
  );
}

const sizeStyles = StyleSheet.create(textSizes);
const weightStyles = StyleSheet.create(mapValues(fonts, fontFamily => ({fontFamily})));
const colorStyles = StyleSheet.create(mapValues(colors, color => ({color})));
const styles = StyleSheet.create({
  text: {minWidth: 0, fontVariant: ['tabular-nums']},
  left: {textAlign: 'left'},
  center: {textAlign: 'center'},
  right: {textAlign: 'right'},
});
