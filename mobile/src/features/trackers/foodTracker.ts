import type { TrackerDefinition } from '@/features/common';
import { FoodCard } from '@/features/food';
import { foodLog } from './foodLog';

export const foodTracker: TrackerDefinition = {
  tracker: 'food',
  Card: FoodCard,
  cardWidth: 'full',
  getLog: () => foodLog,
};
