import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {colors, spacing} from '../../constants/theme';
import {useIsShort, useIsWide} from '../../hooks/useWindowSize';
import {BrandPanel} from './BrandPanel';

interface AuthLayoutProps {
  title: string;
  message: string;
  isBrandTitle?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The centred column of the screens that come before the tabs. */
export function AuthLayout({title, message, isBrandTitle = false, footer, children}: AuthLayoutProps): ReactElement {
  const isShort = useIsShort();
  const isWide = useIsWide();
  const {top} = useSafeAreaInsets();
  return (
    <View style={styles.panes}>
      <StatusBar barStyle="dark-content" />
      {isWide && (
        <View style={[styles.brandPane, {marginTop: top}]}>
          <BrandPanel />
        </View>
      )}
      <Screen background="surface">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, {paddingTop: top + spacing.lg}]}>
          <Column gap="gutter" style={styles.main}>
            <Column gap="xs" style={[styles.heading, !isShort && styles.spacedHeading]}>
              {!isShort && <Logo size={72} />}
              <AppText
                role="heading"
                size={isBrandTitle ? 'display' : 'heading'}
                weight="medium"
                color="primary"
                align="center">
                {title}
              </AppText>
              <AppText color="textSecondary" align="center">
                {message}
              </AppText>
            </Column>
            {children}
          </Column>
          {footer}
        </ScrollView>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row', backgroundColor: colors.surface},
  brandPane: {flex: 1, padding: spacing.gutter},
  content: {flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.gutter, padding: spacing.lg},
  main: {flexGrow: 1, justifyContent: 'center'},
  heading: {alignItems: 'center'},
  spacedHeading: {marginBottom: spacing.lg},
});
