import type { MealTarget } from '@cairnwell/core/food';
import { formatFullDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { DraftNotice } from '@/features/common';
import { foodText } from '@/i18n/food';

interface MealDraftNoticeProps {
  target: MealTarget;
  onDiscard: () => Promise<void>;
}

/** Names the meal and day to which a restored draft will be saved. */
export function MealDraftNotice({
  target: { meal, date },
  onDiscard,
}: MealDraftNoticeProps): ReactElement {
  const today = useToday();
  const earlierDay = date && date < today ? formatFullDate(date, today) : undefined;
  return <DraftNotice message={foodText.formatDraftKept(meal, earlierDay)} onDiscard={onDiscard} />;
}
