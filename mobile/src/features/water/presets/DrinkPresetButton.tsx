import { createMealEntries } from '@cairnwell/core/food';
import { createEntryTime, type LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import {
  createBackdatedDrinkTime,
  createDrinkFields,
  type DrinkPresetFields,
} from '@cairnwell/core/water';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createRecord, useIsTrackerEnabled, useProfile } from '@/data';
import { useSaveChanges } from '@/features/common';
import { waterText } from '@/i18n/water';
import { createWaterRecord } from '../createWaterRecord';
import { formatAddedMessage } from '../formatting';
import { DrinkTile } from './DrinkTile';

interface DrinkPresetButtonProps {
  preset: DrinkPresetFields;
  icon: LucideIcon;
  earlierDate: LocalDate | undefined;
}

/** Logs one record: a food entry if `preset` has food value and Food is enabled, otherwise water. */
export function DrinkPresetButton({
  preset,
  icon,
  earlierDate,
}: DrinkPresetButtonProps): ReactElement {
  const { name, ml, item } = preset;
  const { volumeUnit } = useProfile();
  const isFoodEnabled = useIsTrackerEnabled('food');
  const saveChanges = useSaveChanges();
  const amount = formatDrinkVolume(ml, volumeUnit);

  function addDrink(): Promise<boolean> {
    const now = Date.now();
    const entryTime = earlierDate ? createBackdatedDrinkTime(earlierDate) : createEntryTime(now);
    const drink = { ...createDrinkFields(ml, entryTime), name };
    const changes =
      item && isFoodEnabled
        ? createMealEntries([item], { meal: 'snack', date: earlierDate }, now).map((fields) =>
            createRecord('foodEntry', fields),
          )
        : [createWaterRecord(drink)];
    return saveChanges(changes, { message: formatAddedMessage(drink, volumeUnit) });
  }

  return (
    <DrinkTile
      label={waterText.formatAdd(`${name}, ${amount}`)}
      icon={icon}
      title={name}
      subtitle={amount}
      onPress={addDrink}
    />
  );
}
