import { expect, it } from 'vitest';
import {
  appendFixes,
  completeRecording,
  createRecording,
  pauseRecording,
  resumeRecording,
} from '..';

const START = Date.parse('2027-03-08T10:00:00Z');
const getTime = (seconds: number) => START + seconds * 1000;

function createFix(seconds: number, northM: number, accuracyM = 5) {
  return { latitude: 51 + northM / 111_195, longitude: 0, timestamp: getTime(seconds), accuracyM };
}

/** Covers 840 m in 600 s. */
function createWalkFixes(startSec: number, startM: number) {
  return Array.from({ length: 121 }, (_, index) =>
    createFix(startSec + index * 5, startM + index * 7),
  );
}

const initialRecording = appendFixes(createRecording('id', 'walk', START), createWalkFixes(0, 0));

it.each([
  ['with a signal', [createFix(720, 840), createFix(840, 840)], false],
  ['without a signal', [], true],
])('measures a walk with four minutes %s before a pause', (_, fixes, isDistancePartial) => {
  const paused = pauseRecording(appendFixes(initialRecording, fixes), getTime(840));
  const resumed = appendFixes(resumeRecording(paused, getTime(1200)), createWalkFixes(1200, 840));
  expect(completeRecording(resumed, getTime(1800))).toMatchObject({
    distanceM: 1680,
    isDistancePartial,
  });
});

it('removes every point of a wrong position that drifts', () => {
  const outliers = [2340, 2350, 2330, 2385, 2340].map((northM, index) =>
    createFix(1200 + index * 10, northM, 40),
  );
  const recording = appendFixes(initialRecording, [...outliers, ...createWalkFixes(1250, 840)]);
  const workout = completeRecording(recording, getTime(1850));
  expect(workout).toMatchObject({ distanceM: 1680, isDistancePartial: false });
  expect(Math.max(...workout.route.map(([latitude]) => latitude))).toBe(51.015109);
});

it('keeps the points after a loss of signal when outliers follow them', () => {
  const fixes = createWalkFixes(800, 1120).map((fix, index) =>
    index >= 10 && index < 15 ? { ...fix, latitude: 51.05, accuracyM: 40 } : fix,
  );
  const { distanceM, route } = completeRecording(
    appendFixes(initialRecording, fixes),
    getTime(1400),
  );
  expect([distanceM, route.length]).toEqual([1960, 237]);
});
