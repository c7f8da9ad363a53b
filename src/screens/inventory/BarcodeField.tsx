import {useState, type ReactElement} from 'react';

import {CameraDialog} from '../../components/CameraDialog';
import {TextField, type TextFieldProps} from '../../components/fields/TextField';
import {scanning} from '../../constants/strings/common';

/** An optional barcode that is typed, scanned into, or read by the camera. */
export function BarcodeField(props: TextFieldProps): ReactElement {
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  return (
    <>
      <TextField
        isOptional
        selectTextOnFocus
        autoCapitalize="none"
        button={{icon: 'barcode-scan', label: scanning.camera, onPress: () => setIsCameraOpen(true)}}
        {...props}
      />
      {isCameraOpen && <CameraDialog onScan={props.onChange} onClose={() => setIsCameraOpen(false)} />}
    </>
  );
}
