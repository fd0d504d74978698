import type { TrackerDefinition } from '@/features/common';
import { NextDoseCard, SimpleNextDoseCard } from './NextDoseCard';
import { medicationLog } from './medicationLog';

export const medicationTracker: TrackerDefinition = {
  tracker: 'medication',
  Card: NextDoseCard,
  cardWidth: 'full',
  SimpleCard: SimpleNextDoseCard,
  getLog: () => medicationLog,
};
