import type { Tracker } from '@cairnwell/core/entities';
import type { ComponentType } from 'react';
import { SimpleWaterCard, WaterCard } from '@/features/water';

export interface HomeCard {
  tracker: Tracker;
  width: 'full' | 'half';
  Card: ComponentType;
}

/** In display order, with at most one card per tracker. */
export const STANDARD_CARDS: readonly HomeCard[] = [
  { tracker: 'water', width: 'half', Card: WaterCard },
];

export const SIMPLE_CARDS: readonly HomeCard[] = [
  { tracker: 'water', width: 'full', Card: SimpleWaterCard },
];
