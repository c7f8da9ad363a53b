import {useRef, type ReactElement} from 'react';
import {StyleSheet, type TextInput as NativeTextInput, type TextInputProps} from 'react-native';
import {TextInput} from 'react-native-paper';

import {colors, fonts, radii, sizes, spacing, textSizes} from '../../constants/theme';
import {useFieldFocus} from '../../hooks/useFieldFocus';
import type {IconName} from '../Icon';
import {Field, type FieldProps} from './Field';
import {useFocusNextField} from './FieldOrder';

type InputOptions = Pick<TextInputProps, 'placeholder' | 'inputMode' | 'autoCapitalize' | 'autoComplete' | 'autoFocus' | 'secureTextEntry' | 'multiline' | 'maxLength' | 'selectTextOnFocus'>;

export interface TextFieldProps extends FieldProps, InputOptions {
  value: string | null;
  onChange(text: string): void;
  /** Replaces the move to the next field on the return key. */
  onSubmit?(): void;
  onBlur?(): void;
  isDisabled?: boolean;
  prefix?: string;
  suffix?: string;
  button?: {icon: IconName; label: string; onPress(): void};
}

export function TextField({label, isOptional, hint, error, value, onChange, onSubmit, onBlur, isDisabled, prefix, suffix, button, ...inputOptions}: TextFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const focusNextField = useFocusNextField(inputRef);
  const focusHandlers = useFieldFocus(onBlur);
  const {multiline} = inputOptions;
  const right = button ? (
    <TextInput.Icon icon={button.icon} accessibilityLabel={button.label} color={colors.primary} forceTextInputFocus={false} onPress={() => button.onPress()} />
  ) : (
    suffix && <TextInput.Affix text={suffix} />
  );
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <TextInput
        {...inputOptions}
        {...focusHandlers}
        ref={inputRef}
        mode="outlined"
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        error={error !== undefined}
        disabled={isDisabled}
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType={multiline ? undefined : onSubmit ? 'done' : 'next'}
        submitBehavior={multiline ? 'newline' : 'submit'}
        blurOnSubmit={false}
        onSubmitEditing={multiline ? undefined : () => (onSubmit ?? focusNextField)()}
        left={prefix && <TextInput.Affix text={prefix} />}
        right={right}
        style={[styles.input, multiline ? styles.multiline : styles.singleLine]}
        contentStyle={[styles.content, multiline && styles.multilineContent]}
        outlineStyle={styles.outline}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {fontSize: textSizes.body.fontSize, backgroundColor: colors.surface},
  singleLine: {height: sizes.control},
  multiline: {minHeight: 80},
  content: {fontFamily: fonts.regular, letterSpacing: 0, minWidth: 0},
  multilineContent: {paddingTop: spacing.md, paddingBottom: spacing.md},
  outline: {borderRadius: radii.control},
});
