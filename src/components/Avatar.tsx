import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii} from '../constants/theme';
import {AppText} from './AppText';

function getInitials(name: string): string {
  return name
    .split(/[\s._-]+/, 2)
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
}

/** A person's initials. Decorative: the name or a label stands beside it. */
export function Avatar({name, isAccent = false}: {name: string; isAccent?: boolean}): ReactElement {
  return (
    <View aria-hidden style={[styles.avatar, isAccent && styles.accent]}>
      <AppText weight="bold" color={isAccent ? 'text' : 'primary'} maxFontSizeMultiplier={1.1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  accent: {backgroundColor: colors.accent},
});
