import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {colors, radii, sizes, type ColorName} from '../constants/theme';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  outline: 'primary',
  primary: 'onPrimary',
  header: 'onPrimary',
} as const satisfies Record<string, ColorName>;

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `outline` and `primary` match the height of a field; `header` is for the navy bar. */
  variant?: keyof typeof ICON_COLORS;
}

export function IconButton({icon, label, onPress, variant = 'plain'}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, variant === 'outline' && styles.outline, variant === 'primary' && styles.primary]}>
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outline: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.primaryRule,
    backgroundColor: colors.surface,
  },
  primary: {width: sizes.control, height: sizes.control, backgroundColor: colors.primary},
});
