import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {G, Polygon} from 'react-native-svg';

import {AppText} from '../../components/AppText';
import {Column} from '../../components/Stack';
import {auth} from '../../constants/strings/shell';
import {colors, radii, spacing} from '../../constants/theme';

/** The centre of each crate's front edge, back to front, in the units of the drawing. */
const CRATES = [
  {x: 110, y: 92, isAccent: false},
  {x: 110, y: 50, isAccent: true},
  {x: 73, y: 113, isAccent: false},
  {x: 147, y: 113, isAccent: false},
  {x: 36, y: 134, isAccent: true},
  {x: 184, y: 134, isAccent: false},
  {x: 110, y: 134, isAccent: false},
];

function CrateStack(): ReactElement {
  return (
    <Svg viewBox="0 10 220 166" aria-hidden style={styles.drawing}>
      {CRATES.map(({x, y, isAccent}) => (
        <G key={`${x} ${y}`} transform={`translate(${x} ${y})`} stroke={colors.primary} strokeWidth={2}>
          <Polygon points="0,-40 35,-20 0,0 -35,-20" fill={isAccent ? colors.accent : colors.onPrimary} />
          <Polygon points="-35,-20 0,0 0,40 -35,20" fill={colors.primaryRule} />
          <Polygon points="35,-20 0,0 0,40 35,20" fill={colors.primaryShade} />
        </G>
      ))}
    </Svg>
  );
}

/** The navy half of the screens before the tabs, in a wide window. */
export function BrandPanel(): ReactElement {
  return (
    <View style={styles.panel}>
      <CrateStack />
      <Column gap="sm" style={styles.text}>
        <AppText size="figure" weight="medium" color="onPrimary" align="center">
          {auth.headline}
        </AppText>
        <AppText size="label" color="onPrimaryMuted" align="center">
          {auth.description}
        </AppText>
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    padding: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  drawing: {width: 340, height: 256, flexShrink: 1},
  text: {maxWidth: 420},
});
