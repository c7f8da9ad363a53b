import {useRef, useState, type ReactElement} from 'react';
import {Linking, StyleSheet, View} from 'react-native';

import {scanning} from '../constants/strings/common';
import {colors, radii, spacing} from '../constants/theme';
import {useServices} from '../hooks/contexts';
import {AppText} from './AppText';
import {Dialog} from './Dialog';
import {EmptyState} from './EmptyState';

/** Reads one barcode with the camera, and closes. */
export function CameraDialog({onScan, onClose}: {onScan(code: string): void; onClose(): void}): ReactElement {
  const {CameraScanner} = useServices();
  const [failure, setFailure] = useState<'permissionDenied' | 'noCamera' | null>(null);
  const hasScanned = useRef(false);

  function handleScan(code: string): void {
    // The camera reports the same code in every frame.
    if (!hasScanned.current) {
      hasScanned.current = true;
      onClose();
      onScan(code);
    }
  }

  /** Closes the dialog, which would still report the denial after the user has granted the permission. */
  function openSettings(): void {
    onClose();
    void Linking.openSettings();
  }

  return (
    <Dialog hasList title={scanning.cameraTitle} onClose={onClose}>
      {failure === 'noCamera' && (
        <EmptyState icon="camera-off-outline" title={scanning.noCameraTitle} message={scanning.noCameraMessage} />
      )}
      {failure === 'permissionDenied' && (
        <EmptyState
          icon="camera-lock-outline"
          title={scanning.permissionDeniedTitle}
          message={scanning.permissionDeniedMessage}
          actions={[{label: scanning.openSettings, onPress: openSettings}]}
        />
      )}
      {failure === null && (
        <View style={styles.viewfinder}>
          <View style={StyleSheet.absoluteFill}>
            <CameraScanner onScan={handleScan} onUnavailable={setFailure} />
          </View>
          <View style={styles.frame} />
          <AppText color="onPrimary" weight="medium">
            {scanning.cameraHint}
          </AppText>
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.gutter,
    backgroundColor: colors.text,
  },
  frame: {width: '75%', height: '35%', borderWidth: 3, borderColor: colors.accent, borderRadius: radii.card},
});
