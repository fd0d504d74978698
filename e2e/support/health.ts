import type { MeasurementKind } from '@cairnwell/core/entities';
import type { ExerciseSample, HealthSample, MeasurementSample } from '@cairnwell/core/health';
import { MINUTE_MS, toTimestamp } from '@cairnwell/core/time';
import { expect, type Page } from '@playwright/test';
import { FITNESS_SOURCE, SCALE_SOURCE } from '../../dev/demoHealthData';
import { waitForLaunch } from './pendingWork';

const SAMPLE_DATE = '2027-03-08';

export function createScaleSample(
  externalId: string,
  kind: MeasurementKind,
  value: number,
): MeasurementSample {
  return {
    ...SCALE_SOURCE,
    externalId,
    kind,
    value,
    measuredAt: toTimestamp(SAMPLE_DATE, '07:30'),
  };
}

export function createWalkSample(externalId: string, time: string): ExerciseSample {
  const start = toTimestamp(SAMPLE_DATE, time);
  return {
    ...FITNESS_SOURCE,
    externalId,
    kind: 'workout',
    type: 'walk',
    start,
    end: start + 30 * MINUTE_MS,
    pausedSec: 0,
    distanceM: 2500,
  };
}

export function addHealthSamples(page: Page, samples: HealthSample[]): Promise<void> {
  return page.evaluate((items) => window.cairnwellPreview.healthStore.addSamples(items), samples);
}

export function setHealthPermission(page: Page, status: 'granted' | 'denied'): Promise<void> {
  return page.evaluate(
    (value) => window.cairnwellPreview.permissions.setStatus('health', value),
    status,
  );
}

/** Opens Connected sources and waits for one whole import. */
export async function runHealthImport(page: Page): Promise<void> {
  await page.goto('/sources');
  await waitForLaunch(page);
  await page.getByRole('button', { name: 'Import now' }).click();
  await expect(page.getByText('Everything is up to date')).toBeVisible();
}
