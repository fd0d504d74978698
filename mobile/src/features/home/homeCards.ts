import type { Tracker } from '@cairnwell/core/entities';
import type { ComponentType } from 'react';
import { FoodCard } from '@/features/food';
import { NextDoseCard, SimpleNextDoseCard } from '@/features/medication';
import { MovementCard } from '@/features/movement';
import { SimpleWaterCard, WaterCard } from '@/features/water';
import { SimpleWeightCard, WeightCard } from '@/features/weight';
import { WellbeingCard } from '@/features/wellbeing';

export interface HomeCard {
  tracker: Tracker;
  width: 'full' | 'half';
  Card: ComponentType;
}

/** In display order, with at most one card per tracker. */
export const STANDARD_CARDS: readonly HomeCard[] = [
  { tracker: 'medication', width: 'full', Card: NextDoseCard },
  { tracker: 'water', width: 'half', Card: WaterCard },
  { tracker: 'weight', width: 'half', Card: WeightCard },
  { tracker: 'food', width: 'full', Card: FoodCard },
  { tracker: 'movement', width: 'half', Card: MovementCard },
  { tracker: 'wellbeing', width: 'half', Card: WellbeingCard },
];

export const SIMPLE_CARDS: readonly HomeCard[] = [
  { tracker: 'medication', width: 'full', Card: SimpleNextDoseCard },
  { tracker: 'water', width: 'full', Card: SimpleWaterCard },
  { tracker: 'weight', width: 'full', Card: SimpleWeightCard },
];
