import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import {
  appendFixes,
  cancelInterruption,
  createRecording,
  pauseRecording,
  recoverRecording,
  resumeRecording,
  type LocationFix,
  type Recording,
} from '@cairnwell/core/movement';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AppServices } from '@/services';
import {
  eraseRecording,
  readRecording,
  writeRecording,
  type OwnedRecording,
} from './recordingStorage';

const HEARTBEAT_INTERVAL_MS = 30_000;

type RecorderServices = Pick<AppServices, 'openDatabase' | 'location' | 'system' | 'crashReporter'>;

export interface RecorderState {
  isLoaded: boolean;
  active: OwnedRecording | null;
  /** Location is refused or failed to start, so only time is recorded. */
  isLocationDenied: boolean;
}

/** Owns the workout in progress. It needs no session or user store. Operations run one at a time. */
export class WorkoutRecorder {
  readonly state: StoreApi<RecorderState> = createStore<RecorderState>(() => ({
    isLoaded: false,
    active: null,
    isLocationDenied: false,
  }));
  private readonly enqueueTask = pLimit(1);
  private storedPoints: Recording['points'] | null = null;

  constructor(private readonly services: RecorderServices) {}

  /** Loads a recording that outlived the app, and matches location updates to it. Foreground only. */
  restoreWorkout(): Promise<void> {
    return this.runExclusively(() => this.reconcileUpdates());
  }

  async startWorkout(ownerId: string, type: RecordedWorkoutKind): Promise<void> {
    await this.services.location.requestPermission();
    await this.runExclusively(async () => {
      if (this.state.getState().active) return;
      const recording = createRecording(this.services.system.createId(), type, Date.now());
      await this.storeRecording({ ownerId, recording }).finally(() => this.reconcileUpdates());
    });
  }

  pauseWorkout(): Promise<void> {
    return this.applyTransition(pauseRecording);
  }

  resumeWorkout(): Promise<void> {
    return this.applyTransition(resumeRecording);
  }

  cancelInterruption(): Promise<void> {
    return this.applyTransition(cancelInterruption);
  }

  /** Records that the process is running, so that recovery keeps the time without a signal. */
  startHeartbeat(): () => void {
    const timer = setInterval(() => {
      this.runExclusively(async () => {
        const { active } = this.state.getState();
        if (active?.recording.pausedAt !== null) return;
        await this.storeRecording({
          ...active,
          recording: { ...active.recording, heartbeatAt: Date.now() },
        });
      }).catch(this.reportError);
    }, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  /** Never rejects. After a failed write the fixes stay in memory, and the next write stores them. */
  addFixes(fixes: readonly LocationFix[]): Promise<void> {
    return this.runExclusively(async () => {
      const { active } = this.state.getState();
      if (active)
        await this.storeRecording({ ...active, recording: appendFixes(active.recording, fixes) });
      if (active?.recording.pausedAt !== null) await this.services.location.stopUpdates();
    }).catch(this.reportError);
  }

  clearWorkout(): Promise<void> {
    return this.runExclusively(async () => {
      await eraseRecording(this.services);
      this.storedPoints = null;
      this.state.setState({ active: null });
      await this.services.location.stopUpdates();
    });
  }

  private readonly reportError = (error: unknown): void =>
    this.services.crashReporter.reportError(error);

  private applyTransition(
    transition: (recording: Recording, now: number) => Recording,
  ): Promise<void> {
    const now = Date.now();
    return this.runExclusively(async () => {
      const { active } = this.state.getState();
      if (!active) return;
      await this.storeRecording({
        ...active,
        recording: transition(active.recording, now),
      }).finally(() => this.reconcileUpdates());
    });
  }

  private runExclusively(task: () => Promise<void>): Promise<void> {
    return this.enqueueTask(async () => {
      if (!this.state.getState().isLoaded) {
        // An unreadable recording must not prevent the next one.
        await this.loadRecording().catch(this.reportError);
        this.state.setState({ isLoaded: true });
      }
      await task();
    });
  }

  private async loadRecording(): Promise<void> {
    const stored = await readRecording(this.services);
    if (!stored) return;
    this.storedPoints = stored.recording.points;
    this.state.setState({
      active: { ...stored, recording: recoverRecording(stored.recording, Date.now()) },
    });
  }

  private async storeRecording(active: OwnedRecording): Promise<void> {
    this.state.setState({ active });
    await writeRecording(this.services, active, this.storedPoints);
    this.storedPoints = active.recording.points;
  }

  private async reconcileUpdates(): Promise<void> {
    const { location } = this.services;
    const isRunning = this.state.getState().active?.recording.pausedAt === null;
    try {
      const permission = await location.getPermission();
      await (isRunning && permission === 'granted'
        ? location.startUpdates()
        : location.stopUpdates());
      this.state.setState({
        isLocationDenied: isRunning ? permission !== 'granted' : permission === 'denied',
      });
    } catch (error) {
      this.reportError(error);
      this.state.setState({ isLocationDenied: true });
    }
  }
}

const recorders = new WeakMap<RecorderServices, WorkoutRecorder>();

/** Returns the one recorder that the screens and the location task share. */
export function getWorkoutRecorder(services: RecorderServices): WorkoutRecorder {
  const recorder = recorders.get(services) ?? new WorkoutRecorder(services);
  recorders.set(services, recorder);
  return recorder;
}
