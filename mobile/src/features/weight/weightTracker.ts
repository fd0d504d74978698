import type { TrackerDefinition } from '@/features/common';
import { WeightCard, SimpleWeightCard } from './WeightCard';
import { weightLog } from './weightLog';

export const weightTracker: TrackerDefinition = {
  tracker: 'weight',
  Card: WeightCard,
  cardWidth: 'half',
  SimpleCard: SimpleWeightCard,
  getLog: () => weightLog,
};
