import type { TrackerDefinition } from '@/features/common';
import { WaterCard, SimpleWaterCard } from './WaterCard';
import { waterLog } from './waterLog';

export const waterTracker: TrackerDefinition = {
  tracker: 'water',
  Card: WaterCard,
  cardWidth: 'half',
  SimpleCard: SimpleWaterCard,
  getLog: () => waterLog,
};
