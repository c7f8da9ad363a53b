import {useEffect, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Camera, useCameraDevices, useCameraPermission} from 'react-native-vision-camera';
import {useBarcodeScannerOutput, type TargetBarcodeFormat} from 'react-native-vision-camera-barcode-scanner';

import type {CameraScannerProps} from '../types';

const BARCODE_FORMATS: TargetBarcodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'code-128',
  'code-39',
  'qr-code',
];
/** The list of cameras is empty until it has loaded, so only a lasting absence is reported. */
const CAMERA_LIST_TIMEOUT_MS = 3000;

export function CameraScanner({onScan, onUnavailable}: CameraScannerProps): ReactElement | null {
  const {hasPermission, canRequestPermission, requestPermission} = useCameraPermission();
  const devices = useCameraDevices();
  const device = devices.find(({position}) => position === 'back') ?? devices[0];
  const reportNoCamera = (): void => onUnavailable('noCamera');
  const output = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned: ([barcode]) => barcode?.rawValue && onScan(barcode.rawValue),
    onError: reportNoCamera,
  });

  useEffect(() => {
    const reportDenial = (): void => onUnavailable('permissionDenied');
    if (canRequestPermission) {
      requestPermission().then(isGranted => !isGranted && reportDenial(), reportDenial);
    } else if (!hasPermission) {
      reportDenial();
    }
  }, [hasPermission, canRequestPermission, requestPermission, onUnavailable]);

  useEffect(() => {
    const timer =
      hasPermission && !device ? setTimeout(() => onUnavailable('noCamera'), CAMERA_LIST_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timer);
  }, [hasPermission, device, onUnavailable]);

  return hasPermission && device ? (
    <Camera isActive device={device} outputs={[output]} onError={reportNoCamera} style={StyleSheet.absoluteFill} />
  ) : null;
}
