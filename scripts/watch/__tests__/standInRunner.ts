import { findMedicineOnDate } from '@cairnwell/core/companion';
import { getElapsedSec } from '@cairnwell/core/movement';
import { toLocalDate } from '@cairnwell/core/time';
import { vi } from 'vitest';
import { companionText } from '@/i18n/companion';
import { createMemoryStateStorage } from '../../../dev/fakes/stateStorage';
import { createWatchDevice } from '../../../dev/fakes/watch/watchDevice';
import { createWatchRecorder } from '../../../dev/fakes/watch/watchRecorder';
import {
  findNearbyDoseTime,
  findUndoTarget,
  sumWaterMl,
} from '../../../dev/fakes/watch/watchState';
import { describeDose, describeUndo } from '../../../dev/fakes/watch/watchText';

function launchWatch(storage) {
  const device = createWatchDevice(storage, vi.fn());
  const recorder = createWatchRecorder(storage, device, {
    requestPermissions: vi.fn(),
    listNewFixes: () => [],
    saveWorkout: async () => false,
  });
  recorder.recoverWorkout();
  return { device, recorder };
}

function describeWorkout({ recording, endedAt }, now) {
  if (!recording) return undefined;
  const pauseStatus = recording.wasInterrupted ? 'interrupted' : 'paused';
  const openStatus = recording.pausedAt === null ? 'running' : pauseStatus;
  return { status: endedAt ? 'ended' : openStatus, activeSec: getElapsedSec(recording, now) };
}

function readResult({ device, recorder }, now) {
  const state = device.state.getState();
  const { value, detail } = describeDose(state, now) ?? { value: companionText.setUp };
  const medicine =
    state.snapshot?.medication && findMedicineOnDate(state.snapshot, toLocalDate(now));
  const undoTarget = findUndoTarget(state, now);
  return {
    waterMl: sumWaterMl(state, now),
    dose: [value, detail].filter(Boolean),
    medicineLabel: medicine?.medicineLabel ?? '',
    hasNearbyDose: findNearbyDoseTime(state, now) !== undefined,
    undoLabel: undoTarget ? describeUndo(state, undoTarget) : '',
    workout: describeWorkout(recorder.state.getState(), now),
    outbox: state.outbox,
  };
}

/** Returns the stand-in's state after each of `steps`. */
export async function runStandInSteps(steps) {
  const storage = createMemoryStateStorage();
  let watch = launchWatch(storage);
  const actions = {
    wait: () => undefined,
    receiveSnapshot: ({ json }) => watch.device.receiveSnapshot(json),
    addWater: () => watch.device.addWater(),
    logDose: () => watch.device.logDose(),
    undo: () => watch.device.undoLastEntry(),
    relaunch: () => (watch = launchWatch(storage)),
    startWorkout: ({ type }) => watch.recorder.startWorkout(type),
    addFixes: ({ fixes }) => watch.recorder.addFixes(fixes),
    pause: () => watch.recorder.setPaused(true),
    resume: () => watch.recorder.setPaused(false),
    endWorkout: () => watch.recorder.endWorkout(),
    saveWorkout: () => watch.recorder.saveWorkout(),
  };
  const getNow = vi.spyOn(Date, 'now');
  const createId = vi.spyOn(crypto, 'randomUUID');
  try {
    const results = [];
    for (const step of steps) {
      getNow.mockReturnValue(step.now);
      createId.mockReturnValue(step.id);
      await actions[step.action](step);
      results.push(readResult(watch, step.now));
    }
    return results;
  } finally {
    getNow.mockRestore();
    createId.mockRestore();
  }
}
