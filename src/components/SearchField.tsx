import {useRef, useState, type ReactElement, type ReactNode, type Ref} from 'react';
import {StyleSheet, TextInput, useWindowDimensions, type TextInputProps} from 'react-native';

import {common} from '../constants/strings/common';
import {colors, fonts, radii, sizes, spacing, textSizes} from '../constants/theme';
import {useDialogAutoFocus} from '../hooks/useDialogAutoFocus';
import {Icon} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Stack';

/** The average width of a placeholder's character at normal text size. */
const CHARACTER_WIDTH = textSizes.body.fontSize / 2;
/** The border, the icon and the padding around the text. */
const CHROME_WIDTH = 54;

interface SearchInputProps extends TextInputProps {
  placeholder: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The look that the search field and the scan field share. A `placeholder` that does not fit becomes "Search". */
export function SearchInput({placeholder, accessory, onFocus, onBlur, ...inputProps}: SearchInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const {fontScale} = useWindowDimensions();
  const isPlaceholderTooWide = placeholder.length * CHARACTER_WIDTH * fontScale > width - CHROME_WIDTH;
  return (
    <Row
      gap="none"
      onLayout={({nativeEvent: {layout}}) => layout.width > 0 && setWidth(layout.width)}
      style={[styles.field, isFocused && styles.focused]}>
      <Icon name="magnify" size={22} />
      <TextInput
        aria-label={placeholder}
        placeholder={isPlaceholderTooWide ? common.search : placeholder}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        returnKeyType="search"
        placeholderTextColor={colors.textSecondary}
        {...inputProps}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={styles.input}
      />
      {accessory}
    </Row>
  );
}

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(text: string): void;
  autoFocus?: boolean;
}

export function SearchField({value, onChange, onSubmit, ...inputProps}: SearchFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  useDialogAutoFocus(inputRef, inputProps.autoFocus);
  return (
    <SearchInput
      {...inputProps}
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={event => onSubmit?.(event.nativeEvent.text)}
      accessory={value !== '' && <IconButton icon="close" label={common.clearSearch} onPress={() => onChange('')} />}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.control,
    padding: 1,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: {padding: 0, paddingLeft: spacing.md - 1, borderWidth: 2, borderColor: colors.primary},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    fontSize: textSizes.body.fontSize,
    fontFamily: fonts.regular,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
