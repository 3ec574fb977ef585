import { createContext } from 'react';
import type { Account, Permission, StoreRead } from '../http/generated';
import { useRequiredContext } from '../state/useRequiredContext';
import {
  CONSOLIDATED_STORE_ID,
  type Authenticator,
  type Session,
} from './Authenticator';

export const AuthenticatorContext = createContext<Authenticator | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAuthenticator(): Authenticator {
  return useRequiredContext(AuthenticatorContext, 'AuthenticatorContext');
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useAccount(): Account {
  return useSession().account;
}

export function usePermission(permission: Permission): boolean {
  return useAccount().permissions.includes(permission);
}

export interface StoreSelection {
  /** The value of the `X-Store-Id` header. */
  storeId: string;
  /** Undefined in the consolidated view. */
  store: StoreRead | undefined;
  isConsolidated: boolean;
}

/** For the screens after the store picker. */
export function useStoreSelection(): StoreSelection {
  const { account, storeId } = useSession();
  if (storeId === null) {
    throw new Error(
      'useStoreSelection was called before a store was selected.',
    );
  }
  return {
    storeId,
    store: account.stores.find(store => store.id === storeId),
    isConsolidated: storeId === CONSOLIDATED_STORE_ID,
  };
}
