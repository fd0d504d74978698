import type { TrackerDefinition } from '@/features/common';
import { WellbeingCard } from './WellbeingCard';
import { wellbeingLog } from './wellbeingLog';

export const wellbeingTracker: TrackerDefinition = {
  tracker: 'wellbeing',
  Card: WellbeingCard,
  cardWidth: 'half',
  getLog: () => wellbeingLog,
};
