import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {common} from '../../constants/strings/common';
import {colors, radii, sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Icon, type IconName} from '../Icon';
import {IconButton} from '../IconButton';
import {Row} from '../Stack';
import {Touchable} from '../Touchable';
import {Field, type FieldProps} from './Field';

export interface ButtonFieldProps extends FieldProps {
  text: string | null;
  placeholder?: string;
  icon?: IconName;
  onPress(): void;
  onClear?(): void;
  isDisabled?: boolean;
}

/** A field whose value is chosen in a dialog. */
export function ButtonField({
  text,
  placeholder = common.choose,
  icon = 'chevron-down',
  onPress,
  onClear,
  isDisabled,
  ...fieldProps
}: ButtonFieldProps): ReactElement {
  return (
    <Field {...fieldProps}>
      <Row
        gap="none"
        style={[styles.box, fieldProps.error !== undefined && styles.invalid, isDisabled && styles.disabled]}>
        <Touchable
          aria-label={`${fieldProps.label}: ${text ?? placeholder}`}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.button}>
          <AppText color={text === null ? 'textSecondary' : 'text'} numberOfLines={2} style={styles.text}>
            {text ?? placeholder}
          </AppText>
          {!isDisabled && <Icon name={icon} color="primary" />}
        </Touchable>
        {onClear && text !== null && (
          <IconButton icon="close" label={`${common.clear} ${fieldProps.label}`} onPress={onClear} />
        )}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {borderWidth: 1, borderColor: colors.inputBorder, borderRadius: radii.control, backgroundColor: colors.surface},
  invalid: {borderColor: colors.error},
  disabled: {borderColor: colors.divider, backgroundColor: colors.disabled},
  button: {
    flex: 1,
    minHeight: sizes.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.gutter - 1,
    paddingRight: spacing.md,
  },
  text: {flex: 1},
});
