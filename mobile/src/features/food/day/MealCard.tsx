import type { FoodEntry, Meal } from '@cairnwell/core/entities';
import { listRepeatableEntries, sumKcal, toMealItem, type MealTarget } from '@cairnwell/core/food';
import { formatKcal } from '@cairnwell/core/units';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  CardHeader,
  IconButton,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { foodText, mealNames } from '@/i18n/food';
import { MealItemRows } from '../MealItemRows';
import { SavedMealSheet } from '../library/SavedMealSheet';
import { RepeatMealRow } from './RepeatMealRow';

const MEAL_ICONS: Record<Meal, LucideIcon> = {
  breakfast: Sunrise,
  lunch: Sun,
  dinner: Moon,
  snack: Apple,
};

interface MealCardProps {
  target: MealTarget;
  entries: readonly FoodEntry[];
  /** The entries of the same meal on the day before. */
  previousEntries: readonly FoodEntry[];
  onEditEntry: (entry: FoodEntry) => void;
}

export function MealCard({
  target,
  entries,
  previousEntries,
  onEditEntry,
}: MealCardProps): ReactElement {
  const isStacked = useIsStackedLayout();
  const [isSavingMeal, setIsSavingMeal] = useState(false);
  const { meal, date } = target;
  const hasEntries = entries.length > 0;
  const repeatableEntries = listRepeatableEntries(entries, previousEntries);
  const total = hasEntries && (
    <Typography variant="caption">{formatKcal(sumKcal(entries))}</Typography>
  );
  return (
    <SurfaceCard role="group" aria-label={mealNames[meal]} style={styles.card}>
      <CardHeader
        title={mealNames[meal]}
        icon={MEAL_ICONS[meal]}
        color="food"
        trailing={
          <View style={styles.actions}>
            {!isStacked && total}
            {hasEntries && (
              <IconButton
                label={foodText.day.formatSaveMeal(meal)}
                icon={Bookmark}
                color="textSecondary"
                onPress={() => setIsSavingMeal(true)}
              />
            )}
            <IconButton
              label={foodText.day.formatAddTo(meal)}
              icon={Plus}
              onPress={() => router.navigate({ pathname: '/food/search', params: { meal, date } })}
            />
          </View>
        }
      />
      {isStacked && total}
      <MealItemRows items={entries} onPress={(entry) => onEditEntry(entry)} />
      {repeatableEntries.length > 0 && (
        <RepeatMealRow key={date} target={target} previousEntries={repeatableEntries} />
      )}
      {isSavingMeal && (
        <SavedMealSheet
          savedMeal={{ name: '', items: entries.map(toMealItem) }}
          onClose={() => setIsSavingMeal(false)}
        />
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spaces.md },
  // The negative margin aligns the last icon, not its 44 pt target, with the card's content.
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -spaces.md },
});
