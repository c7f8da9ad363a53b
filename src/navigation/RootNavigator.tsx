import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect, useState, type ReactElement} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'zustand';

import {SessionContext, useSessionManager} from '../hooks/contexts';
import {createQueryClient, watchTopics} from '../hooks/queryClient';
import {useAssignedWarehouses} from '../hooks/useLookups';
import {useSyncState} from '../hooks/useSessionState';
import {FirstSyncScreen} from '../screens/auth/FirstSyncScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {WarehousePickerScreen} from '../screens/auth/WarehousePickerScreen';
import {dismissOverlays} from '../store/overlays';
import type {Session} from '../sync/Session';
import {MainNavigator} from './MainNavigator';

function WarehouseGate(): ReactElement | null {
  const warehouses = useAssignedWarehouses();
  const warehouseId = useSyncState(state => state.warehouseId);
  if (!warehouses) {
    return null;
  }
  return warehouses.some(({id}) => id === warehouseId) ? (
    <MainNavigator />
  ) : (
    <WarehousePickerScreen warehouses={warehouses} />
  );
}

function FirstSyncGate(): ReactElement {
  return useSyncState(state => state.hasSyncedOnce) ? <WarehouseGate /> : <FirstSyncScreen />;
}

/** Holds one session's query results, so that none outlives the member or the role that read it. */
function SessionScope({session}: {session: Session | null}): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => () => queryClient.clear(), [queryClient]);
  useEffect(() => (session ? watchTopics(session, queryClient) : undefined), [session, queryClient]);
  useEffect(() => {
    // Timers and connections are suspended in the background.
    const subscription = AppState.addEventListener('change', state => state === 'active' && session?.retrySync());
    return () => subscription.remove();
  }, [session]);

  return (
    <QueryClientProvider client={queryClient}>
      <SessionContext value={session}>{session ? <FirstSyncGate /> : <SignInScreen />}</SessionContext>
    </QueryClientProvider>
  );
}

export function RootNavigator(): ReactElement {
  const {store} = useSessionManager();
  const currentSession = useStore(store, state => state.session);
  const [session, setSession] = useState(currentSession);
  useEffect(() => {
    if (currentSession !== session) {
      void dismissOverlays().then(() => setSession(store.getState().session));
    }
  }, [currentSession, session, store]);
  return <SessionScope key={session && `${session.member.userId}/${session.member.role}`} session={session} />;
}
