import type { TrackerDefinition } from '@/features/common';
import { MovementCard } from './MovementCard';
import { movementLog } from './movementLog';

export const movementTracker: TrackerDefinition = {
  tracker: 'movement',
  Card: MovementCard,
  cardWidth: 'half',
  getLog: () => movementLog,
};
