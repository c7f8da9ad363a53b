import type {ReactElement} from 'react';
import Svg, {Polygon} from 'react-native-svg';

import {colors} from '../constants/theme';

/** The mark: a three-faced crate with a yellow lid. */
export function Logo({size, isOnPrimary = false}: {size: number; isOnPrimary?: boolean}): ReactElement {
  const faceColor = isOnPrimary ? colors.onPrimary : colors.primary;
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Polygon points="32,2 57,16 32,30 7,16" fill={colors.accent} />
      <Polygon points="5,20 30,34 30,62 5,48" fill={faceColor} />
      <Polygon points="59,20 34,34 34,62 59,48" fill={faceColor} opacity={0.62} />
    </Svg>
  );
}
