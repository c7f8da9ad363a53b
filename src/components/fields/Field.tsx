import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';

import {common} from '../../constants/strings/common';
import {useIsWide} from '../../hooks/useWindowSize';
import {AppText} from '../AppText';
import {Column} from '../Stack';

/** The window width that two short fields need, at normal text size. */
const MIN_COMPACT_ROW_WIDTH = 300;

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Field({label, isOptional, hint, error, children}: FieldProps & {children: ReactNode}): ReactElement {
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <AppText size="caption" weight="medium" color="textSecondary">
        {isOptional ? common.optional(label) : label}
      </AppText>
      {children}
      {message !== undefined && (
        <AppText role={error ? 'alert' : undefined} size="caption" color={error ? 'error' : 'textSecondary'}>
          {message}
        </AppText>
      )}
    </Column>
  );
}

/** Fields side by side in a wide window. Short ones, with `isCompact`, stay so on a phone. */
export function FieldRow({isCompact = false, children}: {isCompact?: boolean; children: ReactNode}): ReactElement {
  const {width, fontScale} = useWindowDimensions();
  const isSideBySide = useIsWide() || (isCompact && width >= MIN_COMPACT_ROW_WIDTH * fontScale);
  // One element tree for both layouts, so that a rotation keeps the fields' text and focus.
  return (
    <Column style={isSideBySide && styles.row}>
      {Children.map(children, child => child && <Column isFlexible={isSideBySide}>{child}</Column>)}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start'},
});
