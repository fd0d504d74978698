import { MEALS, type FoodEntry } from '@cairnwell/core/entities';
import { addDays, type LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayRecords, useToday } from '@/data';
import {
  DayNavigator,
  LoadingIndicator,
  MenuRow,
  RowGroup,
  ScreenLayout,
  useIsStackedLayout,
} from '@/design';
import { trackerNames } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { AddFoodButtons } from '../AddFoodButtons';
import { DayTotalsCard } from './DayTotalsCard';
import { EntrySheet } from './EntrySheet';
import { MealCard } from './MealCard';

export function FoodDayScreen(): ReactElement {
  const today = useToday();
  const isStacked = useIsStackedLayout();
  const [selection, setSelection] = useState<{ date: LocalDate; selectedOn: LocalDate }>();
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);
  // A selection lapses when the date rolls over, so that new entries go to the new day.
  const date = selection?.selectedOn === today ? selection.date : today;
  const earlierDate = date < today ? date : undefined;
  const { records: entries, isLoading } = useDayRecords('foodEntry', date);
  const previousEntries = useDayRecords('foodEntry', addDays(date, -1)).records;
  return (
    <ScreenLayout
      title={trackerNames.food}
      headerTrailing={
        <View style={isStacked ? styles.stackedNavigator : styles.navigator}>
          <DayNavigator
            isCompact
            date={date}
            today={today}
            onChange={(nextDate) => setSelection({ date: nextDate, selectedOn: today })}
          />
        </View>
      }
      footer={<AddFoodButtons isMainAction earlierDate={earlierDate} />}
    >
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <>
          <DayTotalsCard entries={entries} />
          {MEALS.map((meal) => (
            <MealCard
              key={meal}
              target={{ meal, date: earlierDate }}
              entries={entries.filter((entry) => entry.meal === meal)}
              previousEntries={previousEntries.filter((entry) => entry.meal === meal)}
              onEditEntry={setEditedEntry}
            />
          ))}
        </>
      )}
      <RowGroup>
        <MenuRow
          icon={ChefHat}
          color="food"
          title={foodText.recipes}
          onPress={() => router.navigate('/recipes')}
        />
        <MenuRow
          icon={Bookmark}
          color="food"
          title={foodText.library.title}
          onPress={() => router.navigate('/food/library')}
        />
        <MenuRow
          icon={Target}
          color="food"
          title={foodText.goals.title}
          onPress={() => router.navigate('/food/goals')}
        />
      </RowGroup>
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // A width that does not depend on the date keeps the arrows under the thumb.
  navigator: { width: '58%' },
  stackedNavigator: { width: '100%' },
});
