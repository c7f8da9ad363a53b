import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';

import {common} from '../constants/strings/common';
import {colors, sizes, spacing} from '../constants/theme';
import {AppText} from './AppText';
import {ButtonRow} from './Button';
import {Header} from './Header';
import {IconButton} from './IconButton';
import {QueryView, type QueryViewProps} from './QueryView';
import {Screen} from './Screen';
import {Row} from './Stack';

export interface SheetProps {
  title: string;
  /** `HeaderAction`s, or a menu with `variant="header"`. */
  actions?: ReactNode;
  /** An `ActionBar` or a `TotalsBar`. */
  footer?: ReactNode;
  background?: 'page' | 'surface';
  /** For a sheet that shows toasts in one of its panes. */
  hasOwnToastHost?: boolean;
  children: ReactNode;
}

/** A full-screen sheet over the current tab. */
export function Sheet({title, actions, ...screenProps}: SheetProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen
      {...screenProps}
      header={
        <Header>
          <Row gap="none" style={styles.titleRow}>
            <IconButton variant="header" icon="arrow-left" label={common.back} onPress={navigation.goBack} />
            <AppText
              role="heading"
              size="title"
              weight="medium"
              color="onPrimary"
              numberOfLines={1}
              style={styles.title}>
              {title}
            </AppText>
            {actions}
          </Row>
        </Header>
      }
    />
  );
}

/** Shows a plain sheet while `query` loads or fails, and then the sheet that `children` renders from its data. */
export function QuerySheet<Data>({title, query, children}: QueryViewProps<Data> & {title: string}): ReactNode {
  return query.data === undefined || query.data === null ? (
    <Sheet title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </Sheet>
  ) : (
    children(query.data)
  );
}

/** The buttons pinned at the bottom of a sheet. Make them `isFlexible`. */
export function ActionBar({
  maxWidth = sizes.formWidth,
  children,
}: {
  maxWidth?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.actionBar}>
      <ButtonRow style={[styles.centered, styles.actions, {maxWidth}]}>{children}</ButtonRow>
    </View>
  );
}

/** Scrolling content in a centred column of readable width. */
export function ScrollContent({
  maxWidth = sizes.formWidth,
  children,
}: {
  maxWidth?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centered, styles.content, {maxWidth}]}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  titleRow: {minHeight: sizes.header, paddingLeft: 6, paddingRight: spacing.sm},
  title: {flex: 1},
  actionBar: {borderTopWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface},
  centered: {width: '100%', alignSelf: 'center'},
  actions: {paddingHorizontal: spacing.gutter, paddingVertical: spacing.md},
  content: {gap: spacing.md, padding: spacing.gutter},
});
