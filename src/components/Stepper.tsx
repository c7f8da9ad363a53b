import {MAX_QTY, parseQty, roundQty} from '@cratewell/domain';
import {useState, type ReactElement} from 'react';
import {StyleSheet, TextInput, useWindowDimensions} from 'react-native';

import {common} from '../constants/strings/common';
import {fieldErrors} from '../constants/strings/errors';
import {colors, fonts, radii, sizes, textSizes} from '../constants/theme';
import {useFieldFocus} from '../hooks/useFieldFocus';
import {useFormat} from '../hooks/useSessionState';
import {showToast} from '../store/overlays';
import {Icon} from './Icon';
import {Row} from './Stack';
import {Touchable} from './Touchable';

const CHARACTER_WIDTH = 11;

interface StepperProps {
  /** What is counted, for the controls' labels. */
  name: string;
  value: number;
  /** Receives 0 when the user steps or types down to it. */
  onChange(qty: number): void;
  max?: number;
  /** True when 0 keeps the line. Otherwise a typed 0 waits until the field is left, because "0.5" starts with it. */
  isZeroValid?: boolean;
}

/** A quantity with − and +, which can also be typed with up to three decimals. */
export function Stepper({name, value, onChange, max = MAX_QTY, isZeroValid = false}: StepperProps): ReactElement {
  const format = useFormat();
  const {fontScale} = useWindowDimensions();
  const [draft, setDraft] = useState<{text: string; initialQty: number} | null>(null);
  const focusHandlers = useFieldFocus(endEditing);
  const text = draft?.text ?? format.formatInput(value);
  const typedQty = draft === null ? value : parseQty(draft.text, format.decimalSeparator);

  /** Applies each keystroke, so that a button pressed without leaving the field sees it. Invalid text restores `initialQty`. */
  function changeDraft(newText: string): void {
    const initialQty = draft?.initialQty ?? value;
    setDraft({text: newText, initialQty});
    const qty = parseQty(newText, format.decimalSeparator);
    const isValid = qty !== null && qty <= max && (qty > 0 || isZeroValid);
    onChange(isValid ? qty : initialQty);
  }

  function endEditing(): void {
    setDraft(null);
    if (typedQty === 0 && value !== 0) {
      onChange(0);
    } else if (typedQty === null || typedQty > max) {
      showToast(typedQty === null ? fieldErrors.invalidNumber : fieldErrors.tooMany(max));
    }
  }

  function stepQty(change: number): void {
    setDraft(null);
    onChange(Math.min(Math.max(roundQty(value + change), 0), max));
  }

  return (
    <Row gap="none" style={styles.stepper}>
      <Touchable aria-label={common.decrease(name)} onPress={() => stepQty(-1)} style={styles.button}>
        <Icon name="minus" color={value > 0 ? 'primary' : 'inputBorder'} />
      </Touchable>
      <TextInput
        aria-label={common.quantityOf(name)}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={text}
        onChangeText={changeDraft}
        {...focusHandlers}
        style={[styles.input, {width: Math.max(text.length * CHARACTER_WIDTH * fontScale + 8, sizes.touchTarget)}]}
      />
      <Touchable aria-label={common.increase(name)} onPress={() => stepQty(1)} style={styles.button}>
        <Icon name="plus" color={value < max ? 'primary' : 'inputBorder'} />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  stepper: {
    borderWidth: 1,
    borderColor: colors.primaryRule,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    marginVertical: -1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  input: {
    height: sizes.touchTarget,
    marginVertical: -1,
    padding: 0,
    textAlign: 'center',
    fontSize: textSizes.label.fontSize,
    fontFamily: fonts.bold,
    color: colors.text,
  },
});
