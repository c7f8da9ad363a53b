import {hasPermission, type Business, type Member, type Permission} from '@cratewell/domain';
import {memoize} from 'es-toolkit';
import {useCallback} from 'react';
import {useStore} from 'zustand';

import {Formatter} from '../format/Formatter';
import type {SyncState} from '../sync/syncState';
import {useSession} from './contexts';

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useSession().store, select);
}

export function useMember(): Member {
  return useSyncState(state => state.member);
}

/** Selects from the business document. It changes with every posting, so select the narrowest value. */
export function useBusiness<Value>(select: (business: Business) => Value): Value {
  const session = useSession();
  return useStore(session.store, () => select(session.business));
}

/** The warehouse that the member works in. The main screens show only once there is one. */
export function useWarehouseId(): string {
  return useSyncState(state => state.warehouseId ?? '');
}

export function useIsOffline(): boolean {
  return useSyncState(state => state.isOffline);
}

/** Returns the check of the member's permissions. The server makes the same check on every action. */
export function useAccess(): (permission: Permission) => boolean {
  const role = useSyncState(state => state.member.role);
  return useCallback(permission => hasPermission(role, permission), [role]);
}

const getFormatter = memoize((key: string) => new Formatter(...(key.split(' ') as [string, string])));

export function useFormat(): Formatter {
  return getFormatter(useBusiness(({currency, timeZone}) => `${currency} ${timeZone}`));
}
