import type { TrackerDefinition } from '@/features/common';
import { OtherMedicinesCard, SimpleOtherMedicinesCard } from './OtherMedicinesCard';
import { otherMedicinesLog } from './otherMedicinesLog';

export const otherMedicinesTracker: TrackerDefinition = {
  tracker: 'otherMedicines',
  Card: OtherMedicinesCard,
  cardWidth: 'full',
  SimpleCard: SimpleOtherMedicinesCard,
  getLog: () => otherMedicinesLog,
};
