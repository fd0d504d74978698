import type { Tracker } from '@cairnwell/core/entities';
import type { TrackerDefinition } from '@/features/common';
import { foodTracker } from '@/features/food';
import { medicationTracker } from '@/features/medication';
import { movementTracker } from '@/features/movement';
import { otherMedicinesTracker } from '@/features/otherMedicines';
import { readingsTracker } from '@/features/readings';
import { waterTracker } from '@/features/water';
import { weightTracker } from '@/features/weight';
import { wellbeingTracker } from '@/features/wellbeing';

/** In the order of Home's cards and the Log tab's tiles. */
const TRACKER_DEFINITIONS: readonly TrackerDefinition[] = [
  medicationTracker,
  waterTracker,
  weightTracker,
  foodTracker,
  otherMedicinesTracker,
  movementTracker,
  wellbeingTracker,
  readingsTracker,
];

export function listEnabledTrackers(enabledFeatures: readonly Tracker[]): TrackerDefinition[] {
  return TRACKER_DEFINITIONS.filter(({ tracker }) => enabledFeatures.includes(tracker));
}
