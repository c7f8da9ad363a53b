import {useEffect, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {common} from '../constants/strings/common';
import {colors, radii, sizes, spacing} from '../constants/theme';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {hideToast, useOverlays} from '../store/overlays';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Row} from './Stack';
import {Touchable} from './Touchable';

/** Clears a row of large buttons and its padding. */
const RAISED_BOTTOM = 92;

interface ToastHostProps {
  dialogId?: string;
  /** For a parent that may have buttons along its bottom edge. */
  isRaised?: boolean;
}

/** Shows the toast at the bottom of its parent, if that is the front screen or the top dialog. */
export function ToastHost({dialogId, isRaised = false}: ToastHostProps): ReactElement | null {
  const isScreenFocused = useIsScreenFocused();
  const toast = useOverlays(state =>
    isScreenFocused && state.dialogIds[state.dialogIds.length - 1] === dialogId ? state.toast : null,
  );

  useEffect(() => {
    const timer = toast ? setTimeout(hideToast, toast.expiryTime - Date.now()) : undefined;
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const {message, action} = toast;
  const pressAction = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.host, isRaised && styles.raised]}>
      <Row role="alert" aria-live="polite" gap="none" style={styles.toast}>
        <AppText color="onPrimary" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={pressAction} style={styles.action}>
            <AppText weight="bold" color="accent">
              {action.label}
            </AppText>
          </Touchable>
        )}
        <IconButton variant="header" icon="close" label={common.dismiss} onPress={hideToast} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  raised: {bottom: RAISED_BOTTOM},
  toast: {
    width: '100%',
    maxWidth: 560,
    paddingLeft: spacing.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.text,
  },
  message: {flex: 1, paddingVertical: 14},
  action: {minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.sm},
});
