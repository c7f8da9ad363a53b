import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewProps, type ViewStyle} from 'react-native';
import {Button as PaperButton} from 'react-native-paper';

import {colors, fonts, radii, sizes, spacing, textSizes, type ColorName} from '../constants/theme';
import {useIsWide} from '../hooks/useWindowSize';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

const VARIANTS = {
  primary: {background: 'primary', text: 'onPrimary'},
  /** The one button that commits money or stock. */
  commit: {background: 'success', text: 'onPrimary'},
  dark: {background: 'text', text: 'onPrimary'},
  destructive: {background: 'error', text: 'onPrimary'},
  tonal: {background: 'primaryContainer', text: 'primary'},
  outline: {background: 'surface', text: 'primary'},
  text: {background: 'transparent', text: 'primary'},
} as const satisfies Record<string, {background: ColorName; text: ColorName}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLarge?: boolean;
  /** Shares a row with other flexible buttons: equally in a wide window, and by label width otherwise. */
  isFlexible?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityHint?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLarge,
  isFlexible,
  isBusy,
  isDisabled,
  accessibilityHint,
  style,
}: ButtonProps): ReactElement {
  const {background, text} = VARIANTS[variant];
  const flexibleStyle = useIsWide() ? styles.equalWidth : styles.labelWidth;
  const height = variant === 'text' ? sizes.touchTarget : isLarge ? sizes.largeControl : sizes.control;
  return (
    <PaperButton
      mode={variant === 'text' ? 'text' : 'contained'}
      compact
      accessibilityLabel={label}
      accessibilityHint={accessibilityHint}
      buttonColor={colors[background]}
      textColor={colors[text]}
      icon={icon && (() => <Icon name={icon} color={isDisabled ? 'inputBorder' : text} />)}
      loading={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[styles.button, variant === 'outline' && styles.outline, isFlexible && flexibleStyle, style]}
      contentStyle={{
        minHeight: variant === 'outline' ? height - 2 : height,
        paddingHorizontal: variant === 'text' || isFlexible ? 0 : spacing.sm,
      }}
      labelStyle={[styles.label, textSizes[isLarge ? 'title' : variant === 'text' ? 'body' : 'label']]}>
      {label}
    </PaperButton>
  );
}

/** Buttons side by side. One whose label does not fit moves to the next line, instead of being truncated. */
export function ButtonRow({style, ...props}: ViewProps): ReactElement {
  return <Row {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {flexWrap: 'wrap'},
  button: {minWidth: sizes.touchTarget, borderRadius: radii.control},
  outline: {borderWidth: 1, borderColor: colors.primaryRule},
  equalWidth: {flex: 1},
  labelWidth: {flexGrow: 1, flexShrink: 1},
  label: {
    fontFamily: fonts.medium,
    letterSpacing: 0,
    marginVertical: 0,
    marginHorizontal: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
});
