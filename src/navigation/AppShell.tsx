import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {ThemeProvider} from 'react-native-paper';

import {ConfirmationHost} from '../components/ConfirmationHost';
import {ErrorBoundary} from '../components/ErrorBoundary';
import {KeyboardArea} from '../components/Screen';
import {paperTheme} from '../constants/libraryThemes';
import {ServicesContext, SessionManagerContext} from '../hooks/contexts';
import type {Services} from '../services/types';
import type {SessionManager} from '../sync/SessionManager';
import {RootNavigator} from './RootNavigator';

/** The whole interface, once fonts and storage are ready. */
export function AppShell({services, manager}: {services: Services; manager: SessionManager}): ReactElement {
  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={manager}>
        <ThemeProvider theme={paperTheme}>
          <StatusBar barStyle="light-content" />
          <ErrorBoundary>
            <KeyboardArea>
              <RootNavigator />
            </KeyboardArea>
            <ConfirmationHost />
          </ErrorBoundary>
        </ThemeProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}
