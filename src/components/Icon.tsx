import {MaterialDesignIcons, type MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';

import {colors, type ColorName} from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
