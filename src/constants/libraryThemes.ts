import type {Theme} from '@react-navigation/native';
import {configureFonts, MD3LightTheme, type MD3Theme} from 'react-native-paper';

import {colors, fonts, radii} from './theme';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: radii.control,
  fonts: configureFonts({config: {fontFamily: fonts.regular, fontWeight: 'normal'}}),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: colors.primaryContainer,
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    secondaryContainer: colors.primaryContainer,
    onSecondaryContainer: colors.primary,
    background: colors.surface,
    surface: colors.surface,
    surfaceVariant: colors.primaryTint,
    surfaceDisabled: colors.disabled,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.inputBorder,
    outline: colors.inputBorder,
    outlineVariant: colors.divider,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  dark: false,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.primary,
    text: colors.text,
    border: colors.divider,
    notification: colors.accent,
  },
  fonts: {
    regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
    medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
    bold: {fontFamily: fonts.bold, fontWeight: 'normal'},
    heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
  },
};
