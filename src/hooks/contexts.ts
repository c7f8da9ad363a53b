import {createContext, use, type Context} from 'react';

import type {Services} from '../services/types';
import type {PosCart} from '../store/PosCart';
import type {Session} from '../sync/Session';
import type {SessionManager} from '../sync/SessionManager';

export const ServicesContext = createContext<Services | null>(null);
export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<Session | null>(null);
export const PosCartContext = createContext<PosCart | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${name} has no provider above this component.`);
  }
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function usePosCart(): PosCart {
  return useRequiredContext(PosCartContext, 'PosCartContext');
}
