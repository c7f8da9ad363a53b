import {Roboto_400Regular} from '@expo-google-fonts/roboto/400Regular';
import {Roboto_500Medium} from '@expo-google-fonts/roboto/500Medium';
import {Roboto_700Bold} from '@expo-google-fonts/roboto/700Bold';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import {noop} from 'es-toolkit';
import {useFonts} from 'expo-font';
import {useEffect, useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';

import {EmptyState} from './components/EmptyState';
import {states} from './constants/strings/common';
import {colors} from './constants/theme';
import {AppShell} from './navigation/AppShell';
import type {Services} from './services/types';
import {SessionManager, type CreateBackend} from './sync/SessionManager';

const FONT_FILES = {Roboto_400Regular, Roboto_500Medium, Roboto_700Bold, MaterialDesignIcons: iconFont};

/** Android remounts the app when the font size or language changes, and a database opens only after it has closed. */
let previousShutdown: Promise<void> = Promise.resolve();

interface AppProps {
  services: Services;
  /** May throw; its message is then shown to whoever set up the build. */
  createBackend: CreateBackend;
}

export function App({services, createBackend}: AppProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const [startResult, setStartResult] = useState<SessionManager | Error | null>(null);

  useEffect(() => {
    const started = previousShutdown.then(() => SessionManager.start(services, createBackend));
    started.then(setStartResult, (error: unknown) =>
      setStartResult(error instanceof Error ? error : new Error(String(error))),
    );
    return () => {
      previousShutdown = started.then(manager => manager.stop()).catch(noop);
    };
  }, [services, createBackend]);

  const isReady = areFontsLoaded || fontError !== null;
  return (
    <SafeAreaProvider
      initialMetrics={initialWindowMetrics}
      style={isReady && startResult ? styles.page : styles.splash}>
      {isReady && startResult instanceof SessionManager && <AppShell services={services} manager={startResult} />}
      {isReady && startResult instanceof Error && (
        <EmptyState
          icon="alert-circle-outline"
          tone="error"
          title={states.startFailedTitle}
          message={startResult.message}
        />
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  splash: {backgroundColor: colors.primary},
  page: {backgroundColor: colors.page},
});
