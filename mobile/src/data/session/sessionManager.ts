import type { Account, Credentials } from '@cairnwell/core/accounts';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices, KeyValueDatabase } from '@/services';
import { createApiClient, type ApiClient } from '../api/apiClient';
import { ApiError, isRequestError } from '../api/apiError';
import { LocalStore } from '../store/localStore';
import { recoverLostStore } from '../sync/recoverLostStore';
import { SyncEngine } from '../sync/syncEngine';
import { readCredentials, removeCredentials, writeCredentials } from './credentialStorage';
import { addDeletedAccountId } from './deletedAccounts';
import { addPendingRevocation, sendPendingRevocations } from './pendingRevocations';
import {
  addRetainedAccount,
  isAccountDeleted,
  isSameUser,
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
  private readonly enqueueTask = pLimit(1);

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

  /** Resolves when the transitions requested so far have ended. */
  waitForTransitions(): Promise<void> {
    return this.enqueueTask(() => undefined);
  }

  /** An expired user's database is kept when another user signs in, for that user's return. */
  signIn(credentials: Credentials): Promise<void> {
    return this.enqueueTask(() => this.adoptCredentials(credentials));
  }

  /** Stores the account that the age gate or consent returned, unless its session has ended. */
  updateAccount(account: Account): Promise<void> {
    return this.enqueueTask(async () => {
      const session = this.state.getState();
      if ('token' in session && session.account.id === account.id)
        await this.adoptCredentials({ token: session.token, account });
    });
  }

  /** Erases this user's data from the device. The token is revoked once the server is reachable. */
  async signOut(): Promise<void> {
    const session = this.state.getState();
    if ('token' in session)
      await addPendingRevocation(this.services.secureStorage, session.token).catch(
        this.reportError,
      );
    await this.clearSession('signedOut');
    void this.revokePendingTokens();
  }

  /** For a token that is not the session's. It does not wait for the server. */
  async revokeToken(token: string): Promise<void> {
    await addPendingRevocation(this.services.secureStorage, token);
    void this.revokePendingTokens();
  }

  revokePendingTokens(): Promise<void> {
    return sendPendingRevocations(this.services).catch(this.reportDefect);
  }

  /** Erases the store of each retained account that has been deleted. It needs no session. */
  async eraseDeletedAccounts(): Promise<void> {
    try {
      for (const credentials of await listRetainedAccounts(this.services.secureStorage))
        await this.eraseIfDeleted(credentials);
    } catch (error) {
      this.reportDefect(error);
    }
  }

  clearSession(reason: SignOutReason): Promise<void> {
    return this.enqueueTask(() => this.eraseSession(reason));
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);

  private readonly reportDefect = (error: unknown): void => {
    if (!isRequestError(error)) this.reportError(error);
  };

  private async adoptCredentials(credentials: Credentials): Promise<void> {
    const previous = this.state.getState();
    const { id, stage } = credentials.account;
    // A database restore can return an active account to a pending stage, which closes its store.
    if (previous.status === 'active' && (previous.account.id !== id || stage !== 'active'))
      await addRetainedAccount(this.services.secureStorage, previous);
    await writeCredentials(this.services.secureStorage, credentials);
    await this.replaceSession(await this.openSession(credentials));
  }

  /** Erases the store before the token, so that an interruption leaves no data without an owner. */
  private async eraseSession(reason: SignOutReason): Promise<void> {
    const session = this.state.getState();
    try {
      if (session.status === 'active') {
        await session.store.close();
        await session.store.options.database.clear();
      }
      if (reason === 'accountDeleted' && 'account' in session)
        await addDeletedAccountId(this.services, session.account.id).catch(this.reportError);
      await removeCredentials(this.services.secureStorage);
    } catch (error) {
      await this.replaceSession({ status: 'failed' });
      throw error;
    }
    await this.replaceSession({ status: 'signedOut', reason });
  }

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
      syncEngine: new SyncEngine(store, api, () =>
        this.reconcileRetainedAccounts(account, store, api),
      ),
      isExpired: false,
    };
  }

  private openDatabase(accountId: string): KeyValueDatabase {
    return this.services.openDatabase(`cairnwell-user-${accountId}`);
  }

  private openStore(accountId: string): Promise<LocalStore> {
    return LocalStore.open({
      database: this.openDatabase(accountId),
      createId: () => this.services.system.createId(),
      getNow: () => Date.now(),
      reportError: this.reportError,
    });
  }

  private async eraseIfDeleted({ token, account }: Credentials): Promise<boolean> {
    const { network, secureStorage } = this.services;
    if (!(await isAccountDeleted(createApiClient({ network, token })))) return false;
    await this.enqueueTask(async () => {
      await this.openDatabase(account.id).clear();
      await addDeletedAccountId(this.services, account.id);
      await removeRetainedAccount(secureStorage, account.id);
    });
    return true;
  }

  /** Erases the store of each deleted account, and recovers a former account of this user. */
  private async reconcileRetainedAccounts(
    account: Account,
    store: LocalStore,
    api: ApiClient,
  ): Promise<void> {
    const { secureStorage } = this.services;
    for (const retained of await listRetainedAccounts(secureStorage)) {
      const { id } = retained.account;
      if (id !== account.id) {
        if ((await this.eraseIfDeleted(retained)) || !isSameUser(retained.account, account))
          continue;
        await recoverLostStore(await this.openStore(id), store, api);
      }
      await removeRetainedAccount(secureStorage, id);
    }
  }

  /** `token` is compared inside the queue, because a sign-in ahead of this task replaces it. */
  private handleUnauthorized(token: string, error: ApiError): void {
    this.enqueueTask(async () => {
      const session = this.state.getState();
      if (!('token' in session) || session.token !== token) return;
      if (error.detail.code === 'account_deleted') await this.eraseSession('accountDeleted');
      else if (session.status === 'pending') await this.eraseSession('signedOut');
      else if (!session.isExpired) this.state.setState({ ...session, isExpired: true }, true);
    }).catch(this.reportError);
  }
}
