import type {ReactElement, ReactNode} from 'react';
import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {colors} from '../constants/theme';
import {useIsShort, useIsWide} from '../hooks/useWindowSize';
import {ToastHost} from './ToastHost';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard, and toasts appear above it. */
  footer?: ReactNode;
  background?: 'page' | 'surface';
  /** For a screen that shows toasts in one of its panes. */
  hasOwnToastHost?: boolean;
  children: ReactNode;
}

/** The body of a tab: clear of the safe-area insets, with a place for toasts. */
export function Screen({
  header,
  footer,
  background = 'page',
  hasOwnToastHost = false,
  children,
}: ScreenProps): ReactElement {
  const {left, right, bottom} = useSafeAreaInsets();
  const isWide = useIsWide();
  const isShort = useIsShort();
  // These layouts pin a sheet's buttons in a pane instead of in `footer`.
  const hasPanes = Boolean(header) && (isWide || isShort);
  return (
    <View style={[styles.fill, {backgroundColor: colors[background]}]}>
      {header}
      <View style={[styles.fill, {paddingLeft: left, paddingRight: right, paddingBottom: bottom}]}>
        <View style={styles.fill}>
          {children}
          {!hasOwnToastHost && <ToastHost isRaised={hasPanes && !footer} />}
        </View>
        {footer}
      </View>
    </View>
  );
}

/** Shrinks the whole window's content above the keyboard. Android no longer does so in edge-to-edge mode. */
export function KeyboardArea({children}: {children: ReactNode}): ReactElement {
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
