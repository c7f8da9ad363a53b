import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Switch} from 'react-native-paper';

import {sizes, spacing} from '../../constants/theme';
import {AppText} from '../AppText';
import {Column} from '../Stack';
import {Touchable} from '../Touchable';
import type {FieldProps} from './Field';

/** The whole row is the switch's touch target. */
export function SwitchField({
  label,
  hint,
  error,
  value,
  onChange,
}: FieldProps & {value: boolean; onChange(value: boolean): void}): ReactElement {
  const message = error ?? hint;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <Column gap="none" isFlexible>
        <AppText weight="medium">{label}</AppText>
        {message !== undefined && (
          <AppText size="caption" color={error ? 'error' : 'textSecondary'}>
            {message}
          </AppText>
        )}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  indicator: {pointerEvents: 'none'},
});
