import { isOwnSource } from '@cairnwell/core/health';
import { formatStopwatch, getWorkoutDurationSec } from '@cairnwell/core/movement';
import { roundTo } from '@cairnwell/core/numbers';
import { MINUTE_MS } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  createDemoRoute,
  FITNESS_SOURCE,
  MONITOR_SOURCE,
  SCALE_SOURCE,
} from '../../../demoHealthData';
import type { SectionProps } from './sectionProps';

const SCALE_READINGS = [
  { kind: 'weight', value: 88 },
  { kind: 'bodyFat', value: 33 },
  { kind: 'leanMass', value: 58.5 },
] as const;
const VITAL_READINGS = [
  { kind: 'bloodPressure', value: 126, diastolicMmHg: 81 },
  { kind: 'glucose', value: 6.111, glucoseTiming: 'beforeMeal' },
] as const;
const WALK = { durationMs: 35 * MINUTE_MS, distanceM: 3000, steps: 3900, activeKcal: 160 };

export function HealthStoreSection({
  services: { healthStore, system },
}: SectionProps): ReactElement {
  const { samples, routes, activityTotals } = useStore(healthStore.state);
  const savedWorkout = samples.findLast(({ source }) => isOwnSource(source));

  function addVitalReadings(): void {
    healthStore.addSamples(
      VITAL_READINGS.map((values) => ({
        ...MONITOR_SOURCE,
        ...values,
        externalId: system.createId(),
        measuredAt: Date.now(),
      })),
    );
  }

  function addScaleReadings(): void {
    healthStore.addSamples(
      SCALE_READINGS.map(({ kind, value }) => ({
        ...SCALE_SOURCE,
        externalId: system.createId(),
        kind,
        value: roundTo(value + Math.random() / 2, 1),
        measuredAt: Date.now(),
      })),
    );
  }

  function addWalk(): void {
    const externalId = system.createId();
    const end = Date.now();
    const interval = { start: end - WALK.durationMs, end };
    healthStore.setRoute(
      externalId,
      createDemoRoute(interval, WALK.distanceM, 200, samples.length),
    );
    healthStore.addSamples([
      {
        ...FITNESS_SOURCE,
        ...interval,
        externalId,
        kind: 'workout',
        type: 'walk',
        pausedSec: 0,
        distanceM: WALK.distanceM,
      },
    ]);
    healthStore.state.setState({
      activityTotals: {
        steps: (activityTotals.steps ?? 0) + WALK.steps,
        activeKcal: (activityTotals.activeKcal ?? 0) + WALK.activeKcal,
      },
    });
  }

  return (
    <>
      <div className="row">
        <button onClick={addScaleReadings}>Add scale readings</button>
        <button onClick={addVitalReadings}>Add blood pressure and glucose</button>
        <button onClick={addWalk}>Add a walk</button>
      </div>
      <p>Samples in the store: {samples.length}. The app imports them once it has access.</p>
      {savedWorkout?.kind === 'workout' && (
        <p>
          Last saved by Cairnwell: {savedWorkout.type},{' '}
          {formatStopwatch(getWorkoutDurationSec(savedWorkout))},{' '}
          {routes[savedWorkout.externalId]?.length ?? 0} route points.
        </p>
      )}
    </>
  );
}
