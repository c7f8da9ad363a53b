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
      style={[styles.text, textSizes[size], {fontFamily: fonts[weight], color: colors[color], textAlign: align}, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: {minWidth: 0, fontVariant: ['tabular-nums']},
});
