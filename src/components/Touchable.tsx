import type {ReactElement} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

import {PRESSED_OPACITY} from '../constants/theme';

/** A pressable area that has a role and shows that it was pressed. */
export function Touchable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>}): ReactElement {
  return <Pressable role="button" {...props} style={({pressed}) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: {opacity: PRESSED_OPACITY},
});
