import {
  createApiClient,
  type AccessTokenSource,
  type ApiClient,
  type HttpOptions,
} from '../http/apiClient';
import {
  getAccount,
  signOut,
  type Account,
  type SignInResult,
} from '../http/generated';
import type { Keychain } from '../platform/keychain';
import { readJson, type KeyValueStorage } from '../platform/storage';
import { Observable } from '../state/Observable';
import { TokenManager } from './TokenManager';

export const CONSOLIDATED_STORE_ID = 'all';

const SESSION_KEY = 'session:v1';

interface StoredSession {
  account: Account;
  /** A store id, `CONSOLIDATED_STORE_ID`, or null until the user picks one. */
  storeId: string | null;
}

export interface Session extends StoredSession {
  client: ApiClient;
  tokens: AccessTokenSource;
  /** False if the user signed in since the app was launched. */
  isRestored: boolean;
}

export type AuthState =
  | { status: 'restoring' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; session: Session };

/** Owns who is signed in and which store is selected. */
export class Authenticator {
  readonly state = new Observable<AuthState>({ status: 'restoring' });
  readonly publicClient: ApiClient;

  constructor(
    readonly httpOptions: HttpOptions,
    private readonly storage: KeyValueStorage,
    private readonly keychain: Keychain,
  ) {
    this.publicClient = createApiClient(httpOptions);
  }

  /** Needs no connection. */
  async restoreSession(): Promise<void> {
    const [stored, refreshToken] = await Promise.all([
      // An unreadable entry, as after a restore to another phone, asks for a new sign-in.
      readJson<StoredSession>(this.storage, SESSION_KEY).catch(() => null),
      this.keychain.getRefreshToken().catch(() => null),
    ]);
    if (stored && refreshToken) {
      this.openSession(stored, refreshToken);
    } else {
      this.state.setValue({ status: 'signedOut', wasRevoked: false });
    }
  }

  async startSession(result: SignInResult): Promise<void> {
    const stored = { account: result.user, storeId: null };
    await this.storage.setItem(SESSION_KEY, JSON.stringify(stored));
    await this.keychain.setRefreshToken(result.refreshToken);
    this.openSession(stored, result.refreshToken, result.accessToken);
  }

  async selectStore(storeId: string): Promise<void> {
    await this.updateSession({ storeId });
  }

  /** Picks up a changed role or store list. */
  async refreshAccount(): Promise<void> {
    const client = this.getSession()?.client;
    if (!client) {
      return;
    }
    const { data: account } = await getAccount({ client });
    const session = this.getSession();
    if (
      session?.client === client &&
      JSON.stringify(account) !== JSON.stringify(session.account)
    ) {
      const storeId = isSelectable(account, session.storeId)
        ? session.storeId
        : null;
      await this.updateSession({ account, storeId });
    }
  }

  /** Works offline. The server then keeps the device listed until it is revoked or expires. */
  async signOut(): Promise<void> {
    const session = this.getSession();
    if (session) {
      signOut({ client: session.client }).catch(() => {});
      await this.closeSession(false);
    }
  }

  private getSession(): Session | null {
    const state = this.state.getValue();
    return state.status === 'signedIn' ? state.session : null;
  }

  private openSession(
    stored: StoredSession,
    refreshToken: string,
    accessToken?: string,
  ): void {
    // A refresh can finish after its session has ended, and must then change nothing.
    const isCurrent = (): boolean => this.getSession()?.tokens === tokens;
    const tokens = new TokenManager({
      publicClient: this.publicClient,
      refreshToken,
      accessToken,
      onRotate: async token =>
        isCurrent() ? this.keychain.setRefreshToken(token) : undefined,
      onRevoke: () => isCurrent() && this.closeSession(true),
    });
    const client = createApiClient(this.httpOptions, tokens);
    const session = {
      ...stored,
      client,
      tokens,
      isRestored: accessToken === undefined,
    };
    this.state.setValue({ status: 'signedIn', session });
  }

  private async updateSession(changes: Partial<StoredSession>): Promise<void> {
    const current = this.getSession();
    if (current) {
      const session = { ...current, ...changes };
      this.state.setValue({ status: 'signedIn', session });
      const stored: StoredSession = {
        account: session.account,
        storeId: session.storeId,
      };
      await this.storage.setItem(SESSION_KEY, JSON.stringify(stored));
    }
  }

  private async closeSession(wasRevoked: boolean): Promise<void> {
    this.state.setValue({ status: 'signedOut', wasRevoked });
    // A session is restored only from both entries, so removing either one ends it.
    await Promise.allSettled([
      this.keychain.clearRefreshToken(),
      this.storage.removeMany([SESSION_KEY]),
    ]);
  }
}

function isSelectable(account: Account, storeId: string | null): boolean {
  return storeId === CONSOLIDATED_STORE_ID
    ? account.permissions.includes('stores.consolidate')
    : account.stores.some(store => store.id === storeId);
}
