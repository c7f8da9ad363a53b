import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, spacing, tones, type Tone} from '../constants/theme';
import {AppText} from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

/** A status, in the colour of its tone. */
export function Badge({label, tone}: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, {backgroundColor: colors[tones[tone].background]}]}>
      <AppText size="caption" weight="medium" color={tones[tone].color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

/** A number in a dot: navy on light surfaces, yellow on navy. */
export function CountBadge({label, isAccent = false}: {label: string; isAccent?: boolean}): ReactElement {
  return (
    <View style={[styles.count, isAccent && styles.accent]}>
      <AppText size="caption" weight="bold" color={isAccent ? 'text' : 'onPrimary'}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: spacing.sm, paddingVertical: 2, borderRadius: radii.pill},
  count: {
    minWidth: 24,
    paddingHorizontal: 6,
    paddingVertical: 3,
    alignItems: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  accent: {minWidth: 20, paddingVertical: 1, backgroundColor: colors.accent},
});
