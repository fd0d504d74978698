import type { TrackerDefinition } from '@/features/common';
import { FoodCard } from './FoodCard';
import { foodLog } from './foodLog';

export const foodTracker: TrackerDefinition = {
  tracker: 'food',
  Card: FoodCard,
  cardWidth: 'full',
  getLog: () => foodLog,
};
