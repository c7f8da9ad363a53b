import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {colors, spacing} from '../constants/theme';
import {Column} from './Stack';

interface SidePaneProps {
  width: number;
  header?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The pane at the right of a document's lines. Its content scrolls between a pinned header and footer. */
export function SidePane({width, header, footer, children}: SidePaneProps): ReactElement {
  return (
    <View style={[styles.pane, {width}]}>
      {header}
      <ScrollView keyboardShouldPersistTaps="handled">
        <Column style={styles.section}>{children}</Column>
      </ScrollView>
      {footer && <Column style={[styles.section, styles.footer]}>{footer}</Column>}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {borderLeftWidth: 1, borderColor: colors.primaryRule, backgroundColor: colors.surface},
  section: {padding: spacing.gutter},
  footer: {borderTopWidth: 1, borderColor: colors.primaryRule},
});
