import { MEALS, type FoodEntry } from '@cairnwell/core/entities';
import { addDays } from '@cairnwell/core/time';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useDayRecords, useToday } from '@/data';
import { DayScreenLayout, LoadingIndicator, MenuRow, RowGroup } from '@/design';
import { FutureEntryRows, useEntryDay } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { foodText } from '@/i18n/food';
import { AddFoodButtons } from '../AddFoodButtons';
import { DayTotalsCard } from './DayTotalsCard';
import { EntrySheet } from './EntrySheet';
import { MealCard } from './MealCard';

export function FoodDayScreen(): ReactElement {
  const today = useToday();
  const initialDate = useEntryDay().earlierDate ?? today;
  const [selection, setSelection] = useState({ date: initialDate, selectedOn: today });
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);
  // A selection lapses when the date rolls over, so that new entries go to the new day.
  const date = selection.selectedOn === today ? selection.date : today;
  const earlierDate = date < today ? date : undefined;
  const { records: entries, isLoading } = useDayRecords('foodEntry', date);
  const previousEntries = useDayRecords('foodEntry', addDays(date, -1)).records;
  return (
    <DayScreenLayout
      title={trackerNames.food}
      date={date}
      today={today}
      onDateChange={(nextDate) => setSelection({ date: nextDate, selectedOn: today })}
      footer={<AddFoodButtons isMainAction earlierDate={earlierDate} />}
    >
      <FutureEntryRows entity="foodEntry" />
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <>
          <DayTotalsCard entries={entries} date={date} />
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
          icon={CookingPot}
          color="food"
          title={foodText.ownRecipes}
          onPress={() => router.navigate('/recipes/own')}
        />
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
    </DayScreenLayout>
  );
}
