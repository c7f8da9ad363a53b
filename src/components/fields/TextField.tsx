import {useRef, type ReactElement} from 'react';
import {StyleSheet, TextInput as NativeTextInput, type TextInputProps} from 'react-native';
import {TextInput, type TextInputProps as PaperTextInputProps} from 'react-native-paper';

import {colors, fonts, radii, sizes, spacing, textSizes} from '../../constants/theme';
import {useDialogAutoFocus} from '../../hooks/useDialogAutoFocus';
import {useFieldFocus} from '../../hooks/useFieldFocus';
import {AppText} from '../AppText';
import type {IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Stack';
import {Field, type FieldProps} from './Field';
import {useFocusNextField} from './FieldOrder';

type InputOptions = Pick<
  TextInputProps,
  | 'placeholder'
  | 'inputMode'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoFocus'
  | 'secureTextEntry'
  | 'multiline'
  | 'maxLength'
  | 'selectTextOnFocus'
>;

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

export function TextField({
  label,
  isOptional,
  hint,
  error,
  value,
  onChange,
  onSubmit,
  onBlur,
  isDisabled,
  prefix,
  suffix,
  button,
  ...inputOptions
}: TextFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const focusNextField = useFocusNextField(inputRef);
  const focusHandlers = useFieldFocus(onBlur);
  useDialogAutoFocus(inputRef, inputOptions.autoFocus);
  const {multiline} = inputOptions;
  // Paper's own affixes are hidden while the field is empty.
  const renderInput: PaperTextInputProps['render'] = inputProps => (
    <Row gap="none">
      {prefix !== undefined && (
        <AppText color="textSecondary" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <NativeTextInput
        {...inputProps}
        style={[inputProps.style, styles.nativeInput, prefix !== undefined && styles.afterPrefix]}
      />
      {suffix !== undefined && (
        <AppText color="textSecondary" style={styles.suffix}>
          {suffix}
        </AppText>
      )}
      {button && <IconButton {...button} />}
    </Row>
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
        render={renderInput}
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
  multilineContent: {minHeight: 80, paddingTop: spacing.md, paddingBottom: spacing.md},
  nativeInput: {flex: 1},
  prefix: {paddingLeft: spacing.gutter},
  afterPrefix: {paddingLeft: spacing.xs},
  suffix: {paddingRight: spacing.gutter},
  outline: {borderRadius: radii.control},
});
