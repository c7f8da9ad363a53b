import {Mutex} from 'async-mutex';
import {useEffect, useImperativeHandle, useRef, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';

import {common, scanning} from '../constants/strings/common';
import {describeError} from '../format/describeError';
import {useIsScreenFocused} from '../hooks/useIsScreenFocused';
import {useKeyboardRequest} from '../hooks/useKeyboardRequest';
import {useFormat} from '../hooks/useSessionState';
import {showToast, useOverlays} from '../store/overlays';
import {CameraDialog} from './CameraDialog';
import {IconButton} from './IconButton';
import {ScanBuffer} from './ScanBuffer';
import {SearchInput} from './SearchField';
import {Row} from './Stack';

/** Long enough for a tapped field to take the focus first. */
const REFOCUS_DELAY_MS = 50;
/** Longer than a scanner's pause between two keys, and shorter than a person's. */
const DIGIT_DELAY_MS = 60;

export interface ScanFieldHandle {
  clear(): void;
}

interface ScanFieldProps {
  placeholder: string;
  /** Called on Enter, also with empty text, and for a camera scan. Calls run one at a time, in order. */
  onSubmit(text: string): Promise<void>;
  /** Called as the user types, for searching. After a digit it waits for a pause, so that a scan starts no search. */
  onChange?(text: string): void;
  /** Shown inside the empty field. */
  hint?: ReactNode;
  ref?: Ref<ScanFieldHandle>;
}

/** The field that a hardware scanner types into, with a camera button. It keeps the focus without opening the soft keyboard. */
export function ScanField({placeholder, onSubmit, onChange, hint, ref}: ScanFieldProps): ReactElement {
  const format = useFormat();
  const inputRef = useRef<TextInput>(null);
  const [{buffer, mutex}] = useState(() => ({buffer: new ScanBuffer(), mutex: new Mutex()}));
  const [hasText, setHasText] = useState(false);
  const {isKeyboardRequested, requestKeyboard, handleBlur} = useKeyboardRequest(inputRef);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [blurCount, setBlurCount] = useState(0);
  const isScreenFocused = useIsScreenFocused();
  const isCovered = useOverlays(
    state => state.dialogIds.length > 0 || state.confirmation !== null || state.focusedFieldId !== null,
  );
  const latestOnSubmit = useRef(onSubmit);
  latestOnSubmit.current = onSubmit;
  const changeTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (!isScreenFocused) {
      inputRef.current?.blur();
    }
    if (!isScreenFocused || isCovered) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), blurCount > 0 ? REFOCUS_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isScreenFocused, isCovered, blurCount]);

  useEffect(() => () => clearTimeout(changeTimer.current), []);

  function changeText(text: string): void {
    setHasText(text !== '');
    clearTimeout(changeTimer.current);
    if (/\d$/.test(text)) {
      changeTimer.current = setTimeout(() => onChange?.(text), DIGIT_DELAY_MS);
    } else {
      onChange?.(text);
    }
  }

  function clearText(): void {
    inputRef.current?.clear();
    changeText('');
  }
  useImperativeHandle(ref, () => ({clear: clearText}));

  function submitText(text: string): void {
    mutex
      .runExclusive(() => latestOnSubmit.current(text.trim()))
      .catch((error: unknown) => showToast(describeError(error, format)));
  }

  return (
    <Row>
      <View style={styles.field}>
        <SearchInput
          ref={inputRef}
          placeholder={placeholder}
          showSoftInputOnFocus={isKeyboardRequested}
          submitBehavior="submit"
          blurOnSubmit={false}
          onPress={requestKeyboard}
          onBlur={() => {
            handleBlur();
            setBlurCount(count => count + 1);
          }}
          onChangeText={text => changeText(buffer.readPendingText(text))}
          onSubmitEditing={({nativeEvent}) => {
            submitText(buffer.consumeText(nativeEvent.text));
            clearText();
          }}
          accessory={hasText ? <IconButton icon="close" label={common.clearSearch} onPress={clearText} /> : hint}
        />
      </View>
      <IconButton
        variant="outline"
        icon="camera-outline"
        label={scanning.camera}
        onPress={() => setIsCameraOpen(true)}
      />
      {isCameraOpen && <CameraDialog onScan={submitText} onClose={() => setIsCameraOpen(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {flex: 1},
});
