import { logoutEndpoint, type Account, type Credentials } from '@cairnwell/core/accounts';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@/services';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiError, isRequestError } from '../api/apiError';
import { LocalStore } from '../store/localStore';
import { recoverLostStore } from '../sync/recoverLostStore';
import { SyncEngine } from '../sync/syncEngine';
import { createTaskQueue } from '../taskQueue';
import { readCredentials, removeCredentials, writeCredentials } from './credentialStorage';
import {
  addRetainedAccount,
  listRetainedAccounts,
  removeRetainedAccount,
} from './retainedAccounts';

/** An account that has a token and has yet to pass the age gate or consent. */
export interface PendingSession extends Credentials {
  status: 'pending';
  api: ApiClient;
}

export interface ActiveSession extends Credentials {
  status: 'active';
  api: ApiClient;
  store: LocalStore;
  syncEngine: SyncEngine;
  /** The server refused the token. Logging continues and the outbox waits for the next sign-in. */
  isExpired: boolean;
}

export type SignOutReason = 'signedOut' | 'accountDeleted' | 'underAge';

export type Session =
  | { status: 'loading' }
  /** Device storage could not be opened. Nothing was discarded; `restoreSession` retries. */
  | { status: 'failed' }
  | { status: 'signedOut'; reason?: SignOutReason }
  | PendingSession
  | ActiveSession;

type SessionServices = Pick<
  AppServices,
  'openDatabase' | 'secureStorage' | 'network' | 'system' | 'crashReporter'
>;

/** Owns the stored token and the signed-in user's store. Transitions run one at a time. */
export class SessionManager {
  readonly state: StoreApi<Session> = createStore<Session>(() => ({ status: 'loading' }));
  /** For endpoints that need no token. */
  readonly publicApi: ApiClient;
  private readonly enqueueTask = createTaskQueue();

  constructor(private readonly services: SessionServices) {
    this.publicApi = createApiClient({ network: services.network });
  }

  /** Opens the stored session, without the network. */
  restoreSession(): Promise<void> {
    return this.enqueueTask(async () => {
      try {
        const credentials = await readCredentials(this.services.secureStorage);
        await this.replaceSession(
          credentials ? await this.openSession(credentials) : { status: 'signedOut' },
        );
      } catch (error) {
        this.reportError(error);
        await this.replaceSession({ status: 'failed' });
      }
    });
  }

  /** An expired user's database is kept when another user signs in, for that user's return. */
  signIn(credentials: Credentials): Promise<void> {
    return this.enqueueTask(async () => {
      const previous = this.state.getState();
      if (previous.status === 'active' && previous.account.id !== credentials.account.id)
        await addRetainedAccount(this.services.secureStorage, previous.account);
      await writeCredentials(this.services.secureStorage, credentials);
      await this.replaceSession(await this.openSession(credentials));
    });
  }

  /** Stores the account that the age gate or consent returned. */
  async updateAccount(account: Account): Promise<void> {
    const session = this.state.getState();
    if ('token' in session) await this.signIn({ token: session.token, account });
  }

  /** Erases this user's data from the device, then revokes the token if the server is reachable. */
  async signOut(): Promise<void> {
    const session = this.state.getState();
    await this.clearSession('signedOut');
    if (!('api' in session)) return;
    session.api.sendRequest(logoutEndpoint, {}).catch((error: unknown) => {
      // The device no longer holds the token, which expires on the server by itself.
      if (!isRequestError(error)) this.reportError(error);
    });
  }

  /** Erases the store before the token, so that an interruption leaves no data without an owner. */
  clearSession(reason: SignOutReason): Promise<void> {
    return this.enqueueTask(async () => {
      const session = this.state.getState();
      try {
        if (session.status === 'active') {
          await session.store.close();
          await session.store.options.database.clear();
        }
        await removeCredentials(this.services.secureStorage);
      } catch (error) {
        await this.replaceSession({ status: 'failed' });
        throw error;
      }
      await this.replaceSession({ status: 'signedOut', reason });
    });
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);

  private async replaceSession(session: Session): Promise<void> {
    const previous = this.state.getState();
    this.state.setState(session, true);
    if (previous.status !== 'active') return;
    previous.syncEngine.stop();
    if (session.status !== 'active' || session.store !== previous.store)
      await previous.store.close();
  }

  private async openSession({ token, account }: Credentials): Promise<Session> {
    const api = createApiClient({
      network: this.services.network,
      token,
      onUnauthorized: (error) => this.handleUnauthorized(token, error),
    });
    if (account.stage !== 'active') return { status: 'pending', token, account, api };
    const previous = this.state.getState();
    const store =
      previous.status === 'active' && previous.account.id === account.id
        ? previous.store
        : await this.openStore(account.id);
    return {
      status: 'active',
      token,
      account,
      api,
      store,
      syncEngine: new SyncEngine(store, api, () => this.recoverLostAccounts(account, store, api)),
      isExpired: false,
    };
  }

  private openStore(accountId: string): Promise<LocalStore> {
    return LocalStore.open({
      database: this.services.openDatabase(`cairnwell-user-${accountId}`),
      createId: () => this.services.system.createId(),
      getNow: () => Date.now(),
      reportError: this.reportError,
    });
  }

  /** An email is verified and unique, so another id that had it is the same user's former account. */
  private async recoverLostAccounts(
    account: Account,
    store: LocalStore,
    api: ApiClient,
  ): Promise<void> {
    const { secureStorage } = this.services;
    for (const { id, email } of await listRetainedAccounts(secureStorage)) {
      if (id !== account.id) {
        if (email === null || email !== account.email) continue;
        await recoverLostStore(await this.openStore(id), store, api);
      }
      await removeRetainedAccount(secureStorage, id);
    }
  }

  private handleUnauthorized(token: string, error: ApiError): void {
    const session = this.state.getState();
    if (!('token' in session) || session.token !== token) return;
    if (error.detail.code === 'account_deleted')
      this.clearSession('accountDeleted').catch(this.reportError);
    else if (session.status === 'pending') this.clearSession('signedOut').catch(this.reportError);
    else if (!session.isExpired) this.state.setState({ ...session, isExpired: true }, true);
  }
}
