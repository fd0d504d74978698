import type { MealItem } from '@cairnwell/core/entities';
import { createMealEntries, type MealTarget } from '@cairnwell/core/food';
import { formatDayAndMonth, toLocalDate } from '@cairnwell/core/time';
import { createRecord } from '@/data';
import type { useSaveChanges } from '@/features/common';
import { foodText } from '@/i18n/food';
import { formatItemNames } from './formatting';

/** Stores `items` through `saveChanges` in one atomic commit, and offers Undo. */
export function logMealItems(
  saveChanges: ReturnType<typeof useSaveChanges>,
  items: readonly MealItem[],
  target: MealTarget,
  { viaVoice }: { viaVoice?: boolean } = {},
): Promise<boolean> {
  const now = Date.now();
  const today = toLocalDate(now);
  const message = foodText.formatLogged(
    items.length === 1 ? formatItemNames(items) : foodText.formatFoodCount(items.length),
    target.meal,
    target.date && target.date < today ? formatDayAndMonth(target.date, today) : undefined,
  );
  const entries = createMealEntries(items, target, now, viaVoice);
  return saveChanges(
    entries.map((fields) => createRecord('foodEntry', fields)),
    { message },
  );
}
