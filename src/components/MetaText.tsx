import {Fragment, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, Text} from 'react-native';

import {colors} from '../constants/theme';
import {AppText, type AppTextProps} from './AppText';

/** The no-break spaces keep a wrapped line from starting with the rule. */
const SEPARATOR = '\u00a0\u00a0|  ';

/** Short facts on at most two lines, with a thin rule between them. Empty ones are left out. */
export function MetaText({parts, ...props}: {parts: readonly ReactNode[]} & AppTextProps): ReactElement {
  return (
    <AppText size="caption" color="textSecondary" numberOfLines={2} {...props}>
      {parts.filter(Boolean).map((part, index) => (
        <Fragment key={index}>
          {index > 0 && <Text style={styles.rule}>{SEPARATOR}</Text>}
          {part}
        </Fragment>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  rule: {color: colors.primaryRule},
});
