import type {ReactElement, ReactNode} from 'react';
import {ScrollView, StatusBar, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {AppText} from '../../components/AppText';
import {Logo} from '../../components/Logo';
import {Screen} from '../../components/Screen';
import {Column} from '../../components/Stack';
import {spacing} from '../../constants/theme';

interface AuthLayoutProps {
  title: string;
  message: string;
  isBrandTitle?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** The centred column of the screens that come before the tabs. */
export function AuthLayout({title, message, isBrandTitle = false, footer, children}: AuthLayoutProps): ReactElement {
  const {top} = useSafeAreaInsets();
  return (
    <Screen background="surface">
      <StatusBar barStyle="dark-content" />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingTop: top + spacing.lg}]}>
        <Column gap="gutter" style={styles.main}>
          <Column gap="xs" style={styles.heading}>
            <Logo size={72} />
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
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, width: '100%', maxWidth: 440, alignSelf: 'center', gap: spacing.gutter, padding: spacing.lg},
  main: {flexGrow: 1, justifyContent: 'center'},
  heading: {alignItems: 'center', marginBottom: spacing.lg},
});
