import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { vi } from 'vitest';
import { commitChanges } from '../../store/commitChanges';
import { selectPendingWriteCount, selectRejectedWrites } from '../../store/outbox';
import { readRecords } from '../../store/queries';
import { NOW } from '../support';
import {
  omitStoreMetadata,
  SimulatedDevice,
  StorageFullError,
  type PendingRequest,
} from './device';
import { assertFieldsMerged, isMergedByField } from './fieldModel';
import { listPermittedStates, SIMULATED_TABLE_NAMES, type ModelWrite } from './model';
import { DEVICE_COUNT } from './schedules';
import { USER_ACTIONS } from './userActions';

const MAX_SYNC_REQUEST_COUNT = 500;
const SERVER_ERROR_RESPONSE = {
  status: 503,
  json: async () => ({ error: { code: 'unavailable', message: 'Try again soon.' } }),
};

const sortById = (records) => [...records].sort((left, right) => (left.id < right.id ? -1 : 1));

/** Runs one schedule. Timers must be fake, so that only the schedule starts a sync. */
export class Simulation {
  private readonly devices = Array.from({ length: DEVICE_COUNT }, () => new SimulatedDevice());
  private readonly writes: (ModelWrite & { device: SimulatedDevice })[] = [];
  private readonly delayedRequests: PendingRequest[] = [];
  private restoreBackup: (() => Promise<void>) | undefined;

  constructor(private readonly backend) {}

  async runSteps(steps) {
    this.devices[0].isOutdated = true;
    for (const device of this.devices) {
      await device.restartProcess();
      await device.signIn(this.backend.initialCredentials);
    }
    for (const [stepIndex, step] of steps.entries()) {
      const device = this.devices[step.deviceIndex];
      vi.setSystemTime(NOW + stepIndex + device.clockOffsetMs);
      await this[step.type](device, { ...step, stepIndex });
      this.assertOwnWritesHold(device);
    }
    await this.recoverDevices();
    await this.upgradeDevice(this.devices[0]);
    await this.completeSync(this.devices[0]);
    await this.assertConvergence();
  }

  async commitAction(device: SimulatedDevice, step) {
    const versions = device.listStoredVersions();
    const records = sortById(versions.filter(({ record }) => record));
    const changes = USER_ACTIONS[step.action]({ ...step, records, isOutdated: device.isOutdated });
    const previousWriteCount = device.storedWriteCount;
    let outcome: 'killed' | 'confirmed' | Error = 'killed';
    commitChanges(device.session.store, changes).then(
      () => (outcome = 'confirmed'),
      (error) => (outcome = error),
    );
    await device.runUntilBlocked();
    if (outcome instanceof StorageFullError) return;
    if (outcome instanceof Error) throw outcome;
    if (outcome === 'killed' && device.storedWriteCount === previousWriteCount) return;

    for (const { type, entity, id, fields } of changes) {
      const previous = versions.find((version) => version.id === id);
      if (type === 'insert' && previous) continue;
      this.writes.push({
        device,
        entity,
        id,
        updatedAt: type === 'insert' ? 0 : Math.max(Date.now(), (previous?.updatedAt ?? 0) + 1),
        fields: type === 'delete' ? null : { ...previous?.record, ...fields },
        previous: previous?.record ?? null,
      });
    }
  }

  async completeSync(device: SimulatedDevice) {
    await device.startSync();
    for (let requestCount = 0; device.pendingRequests.length > 0; requestCount++) {
      assert(requestCount < MAX_SYNC_REQUEST_COUNT, 'the sync does not terminate');
      await this.transmitRequest(device, { fault: 'none', requestIndex: 0 });
    }
  }

  async transmitRequest(device: SimulatedDevice, { fault, requestIndex }) {
    if (device.pendingRequests.length === 0) await device.startSync();
    const request = device.pendingRequests[requestIndex % device.pendingRequests.length];
    if (!request) return;
    if (['none', 'heldReply', 'lostReply', 'repeatedRequest'].includes(fault))
      request.response ??= await this.backend.handleRequest(request);
    if (fault === 'heldReply') return;
    if (fault === 'repeatedRequest' || fault === 'delayedRequest')
      this.delayedRequests.push(request);

    device.pendingRequests = device.pendingRequests.filter((other) => other !== request);
    if (fault === 'none' || fault === 'repeatedRequest') request.resolve(request.response);
    else if (fault === 'serverError') request.resolve(SERVER_ERROR_RESPONSE);
    else request.reject(new TypeError('Network request timed out'));
    await device.runUntilBlocked();
  }

  async deliverDelayedRequest() {
    const request = this.delayedRequests.pop();
    if (request) await this.backend.handleRequest(request);
  }

  setOffline(device: SimulatedDevice, { isEnabled }) {
    device.isOffline = isEnabled;
  }

  setStorageFull(device: SimulatedDevice, { isEnabled }) {
    device.isStorageFull = isEnabled;
  }

  scheduleKill(device: SimulatedDevice, { writeCount, isAfterWrite }) {
    device.scheduledKill = { writeCount, isAfterWrite };
  }

  async restartDevice(device: SimulatedDevice) {
    this.delayedRequests.push(...device.pendingRequests.filter(({ response }) => !response));
    await device.restartProcess();
  }

  async upgradeDevice(device: SimulatedDevice) {
    if (!device.isOutdated) return;
    this.delayedRequests.push(...device.pendingRequests.filter(({ response }) => !response));
    await device.upgradeApp();
  }

  skewClock(device: SimulatedDevice, { offsetMs }) {
    device.clockOffsetMs = offsetMs;
  }

  async expireToken(device: SimulatedDevice) {
    await this.backend.expireToken(device.session.token);
  }

  async signIn(device: SimulatedDevice) {
    await device.signIn(await this.backend.createCredentials());
    await device.startSync();
  }

  /** The first call takes the backup, and each later one restores it. */
  async backUpOrRestore() {
    if (this.restoreBackup) await this.restoreBackup();
    else this.restoreBackup = await this.backend.createBackup();
  }

  /** At no time does a device hold an id twice, or a version older than one that it wrote. */
  private assertOwnWritesHold(device: SimulatedDevice) {
    const versions = device.listStoredVersions();
    const versionsById = new Map(versions.map((version) => [version.id, version]));
    assert.equal(versionsById.size, versions.length, 'an id is stored twice');
    for (const write of this.writes.filter((candidate) => candidate.device === device)) {
      const stored = versionsById.get(write.id);
      assert(stored, `id=${write.id} is lost`);
      const isDeletionFinal = !isMergedByField(write.entity);
      if (isDeletionFinal && (!stored.record || stored.record.status === 'undone')) continue;
      assert(write.fields || !isDeletionFinal, `id=${write.id} is resurrected`);
      assert(stored.updatedAt >= write.updatedAt, `id=${write.id} is reverted`);
    }
  }

  /** Ends all faults. Every device then pushes, and pulls after the last push. */
  private async recoverDevices() {
    for (const device of this.devices) {
      Object.assign(device, { isOffline: false, isStorageFull: false, scheduledKill: null });
      await this.completeSync(device);
      if (!device.session.isExpired) continue;
      await device.signIn(await this.backend.createCredentials());
      await this.completeSync(device);
    }
    while (this.delayedRequests.length > 0) await this.deliverDelayedRequest();
    for (const device of this.devices.slice(0, -1)) await this.completeSync(device);
  }

  private async assertConvergence() {
    const serverRecords = sortById(await this.backend.listRecords(this.devices[0].session.token));
    for (const id of new Set([...this.writes, ...serverRecords].map((item) => item.id))) {
      const actual = serverRecords.find((record) => record.id === id) ?? null;
      const history = this.writes.filter((write) => write.id === id);
      if (isMergedByField(history[0]?.entity)) {
        assertFieldsMerged(history, actual);
        continue;
      }
      const expected = listPermittedStates(this.writes, id);
      if (!expected.some((state) => isDeepStrictEqual(state, actual)))
        assert.fail(`server differs from model: ${JSON.stringify({ id, actual, expected })}`);
    }
    for (const { session, reportedErrors } of this.devices) {
      const records = await Promise.all(
        Object.keys(SIMULATED_TABLE_NAMES).map((entity) =>
          readRecords(session.store, entity, { includeFuture: true }),
        ),
      );
      assert.deepEqual(sortById(records.flat().map(omitStoreMetadata)), serverRecords);
      assert.equal(selectPendingWriteCount(session.store.state.getState()), 0);
      assert.deepEqual(selectRejectedWrites(session.store.state.getState()), []);
      assert.ifError(reportedErrors.find((error) => !(error instanceof StorageFullError)));
    }
  }
}
