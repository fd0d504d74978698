import { randomUUID } from 'node:crypto';
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { omit } from 'es-toolkit/object/omit';
import { SessionManager, type ActiveSession } from '../../session/sessionManager';
import type { ModelRecord } from './model';
import { obscureNewerNames, restoreNewerNames } from './olderSchema';

export class StorageFullError extends Error {}

export interface PendingRequest {
  url: string;
  init: RequestInit;
  /** Present once the server has handled the request. */
  response?: Response;
  resolve(response: Response): void;
  reject(error: Error): void;
}

export interface StoredVersion {
  entity: string;
  id: string;
  updatedAt: number;
  record: ModelRecord | null;
}

export const omitStoreMetadata = (item) => omit(item, ['fieldStamps', 'unknownValues']);

/** The real session, store and engine, on storage and a network that the schedule controls. */
export class SimulatedDevice {
  readonly reportedErrors: unknown[] = [];
  pendingRequests: PendingRequest[] = [];
  clockOffsetMs = 0;
  isOffline = false;
  isOutdated = false;
  isStorageFull = false;
  scheduledKill: { writeCount: number; isAfterWrite: boolean } | null = null;
  storedWriteCount = 0;
  private readonly values = new Map<string, string>();
  private readonly secureValues = new Map<string, string>();
  private isKilled = false;
  private manager: SessionManager;

  get session(): ActiveSession {
    return this.manager.state.getState() as ActiveSession;
  }

  /** Abandons the running process, whose open requests and storage calls never settle. */
  async restartProcess() {
    this.isKilled = false;
    this.pendingRequests = [];
    const { values, secureValues } = this;
    this.manager = new SessionManager({
      openDatabase: () => ({
        getAllKeys: async () => [...values.keys()],
        getMany: async (keys) => Object.fromEntries(keys.map((key) => [key, values.get(key)])),
        setMany: (entries) =>
          this.isStorageFull
            ? Promise.reject(new StorageFullError())
            : this.writeStorage(() =>
                Object.entries(entries).forEach(([key, value]) => values.set(key, value)),
              ),
        removeMany: (keys) => this.writeStorage(() => keys.forEach((key) => values.delete(key))),
      }),
      secureStorage: {
        getItem: async (key) => secureValues.get(key) ?? null,
        setItem: async (key, value) => void secureValues.set(key, value),
      },
      network: {
        apiUrl: 'https://api.cairnwell.test',
        fetch: (url, init) =>
          new Promise((resolve, reject) => {
            if (this.isOffline) reject(new TypeError('Network request failed'));
            else this.pendingRequests.push(this.translateRequest({ url, init, resolve, reject }));
          }),
      },
      system: { createId: randomUUID },
      crashReporter: { reportError: (error) => this.reportedErrors.push(error) },
    });
    await this.manager.restoreSession();
  }

  /** Installs the current release over the outdated one, keeping its storage. */
  async upgradeApp() {
    this.isOutdated = false;
    for (const [key, text] of this.values) this.values.set(key, restoreNewerNames(text));
    this.values.set('recordSchemaVersion', '[{"value":1}]');
    Object.assign(this, { isStorageFull: false, scheduledKill: null });
    await this.restartProcess();
  }

  signIn(credentials) {
    return this.manager.signIn(credentials);
  }

  /** Runs the process until it waits for the network, and restarts it if it was killed. */
  async runUntilBlocked() {
    await flushMicrotasks();
    if (this.isKilled) await this.restartProcess();
  }

  async startSync() {
    void this.session.syncEngine.requestSync();
    await this.runUntilBlocked();
  }

  /** Reads storage directly, so that an observation loads no month into the store. */
  listStoredVersions(): StoredVersion[] {
    return [...this.values].flatMap(([key, text]) => {
      const [section, entity] = key.split('/');
      if (section !== 'records' && section !== 'tombstones') return [];
      return JSON.parse(restoreNewerNames(text)).map((item) => ({
        entity,
        id: item.id,
        updatedAt: item.updatedAt,
        record:
          section === 'records' ? { ...omitStoreMetadata(item), ...item.unknownValues } : null,
      }));
    });
  }

  private translateRequest(request: PendingRequest): PendingRequest {
    if (!this.isOutdated) return request;
    const { init, resolve } = request;
    return {
      ...request,
      init: { ...init, body: init.body && restoreNewerNames(init.body) },
      resolve: ({ status, json }) =>
        resolve({
          status,
          json: async () => JSON.parse(obscureNewerNames(JSON.stringify(await json()))),
        }),
    };
  }

  private async writeStorage(applyWrite: () => void) {
    const kill = this.scheduledKill;
    this.isKilled = kill !== null && kill.writeCount-- === 0;
    if (!this.isKilled || kill.isAfterWrite) {
      applyWrite();
      this.storedWriteCount += 1;
    }
    if (!this.isKilled) return;
    this.scheduledKill = null;
    await new Promise(() => undefined);
  }
}
