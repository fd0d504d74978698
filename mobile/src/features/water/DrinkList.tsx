import type { FoodEntry } from '@cairnwell/core/entities';
import { toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume, formatKcal } from '@cairnwell/core/units';
import type { Drink } from '@cairnwell/core/water';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useIsTrackerEnabled, useProfile } from '@/data';
import { MenuRow, RowGroup } from '@/design';
import { EntrySheet } from '@/features/food';
import { joinDetails } from '@/i18n/common';
import { waterText } from '@/i18n/water';

interface DrinkListProps {
  /** The drinks of `date`, in ascending time order. */
  drinks: readonly Drink[];
  date: LocalDate;
}

export function DrinkList({ drinks, date }: DrinkListProps): ReactElement {
  const { volumeUnit } = useProfile();
  const isFoodEnabled = useIsTrackerEnabled('food');
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);

  function describeDrink({ name, foodEntry, source }: Drink): string | undefined {
    const kcal = isFoodEnabled && foodEntry && formatKcal(foodEntry.kcal);
    return joinDetails(name, kcal, source === 'watch' && waterText.fromWatch) || undefined;
  }

  function editDrink({ id, foodEntry }: Drink): void {
    if (foodEntry) setEditedEntry(foodEntry);
    else router.navigate({ pathname: '/water/entry', params: { id, date } });
  }

  return (
    <>
      <RowGroup title={waterText.drinks}>
        {drinks.length === 0 && (
          <MenuRow title={waterText.empty.title} subtitle={waterText.empty.message} />
        )}
        {[...drinks].reverse().map((drink) => (
          <MenuRow
            key={drink.id}
            title={toLocalTime(drink.at, drink.utcOffsetMinutes)}
            subtitle={describeDrink(drink)}
            value={formatDrinkVolume(drink.ml, volumeUnit)}
            onPress={() => editDrink(drink)}
          />
        ))}
      </RowGroup>
      {editedEntry && <EntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />}
    </>
  );
}
