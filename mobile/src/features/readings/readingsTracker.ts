import type { TrackerDefinition } from '@/features/common';
import { ReadingsCard, SimpleReadingsCard } from './ReadingsCard';
import { readingsLog } from './readingsLog';

export const readingsTracker: TrackerDefinition = {
  tracker: 'readings',
  Card: ReadingsCard,
  cardWidth: 'full',
  SimpleCard: SimpleReadingsCard,
  getLog: () => readingsLog,
};
