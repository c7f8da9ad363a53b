import {clamp} from 'es-toolkit';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors, radii, type ColorName} from '../constants/theme';

export function ProgressBar({
  fraction,
  label,
  color = 'primary',
}: {
  fraction: number;
  label: string;
  color?: ColorName;
}): ReactElement {
  const percent = Math.round(clamp(fraction || 0, 0, 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor: colors[color]}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.primaryContainer},
  fill: {height: '100%', borderRadius: radii.pill},
});
