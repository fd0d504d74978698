import type { MealItem } from '@cairnwell/core/entities';
import type { EntryTime } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { createDrinkFields, type DrinkPresetFields } from '@cairnwell/core/water';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { createRecord, useIsTrackerEnabled, useProfile, type RecordChange } from '@/data';
import { useSaveChanges } from '@/features/common';
import { waterText } from '@/i18n/water';
import { createWaterRecord } from '../createWaterRecord';
import { formatAddedMessage } from '../formatting';
import { DrinkTile } from './DrinkTile';

export interface PresetLoggingProps {
  /** Returns the time of the drink, or undefined to log nothing. */
  resolveEntryTime: () => EntryTime | Promise<EntryTime | undefined>;
  onLogged?: () => void;
}

interface DrinkPresetButtonProps extends PresetLoggingProps {
  preset: DrinkPresetFields;
  icon: LucideIcon;
}

function createFoodDrinkRecord(
  item: MealItem,
  { timestamp: at, utcOffsetMinutes }: EntryTime,
): RecordChange {
  return createRecord('foodEntry', {
    ...item,
    meal: 'snack',
    at,
    utcOffsetMinutes,
    viaVoice: false,
    createdAt: Date.now(),
  });
}

/** Logs one record: a food entry if `preset` has food value and Food is enabled, otherwise water. */
export function DrinkPresetButton({
  preset,
  icon,
  resolveEntryTime,
  onLogged,
}: DrinkPresetButtonProps): ReactElement {
  const { name, ml, item } = preset;
  const { volumeUnit } = useProfile();
  const isFoodEnabled = useIsTrackerEnabled('food');
  const saveChanges = useSaveChanges({ onSaved: onLogged });
  const amount = formatDrinkVolume(ml, volumeUnit);

  async function addDrink(): Promise<void> {
    const entryTime = await resolveEntryTime();
    if (!entryTime) return;
    const drink = { ...createDrinkFields(ml, entryTime), name };
    const change =
      item && isFoodEnabled ? createFoodDrinkRecord(item, entryTime) : createWaterRecord(drink);
    await saveChanges([change], { message: formatAddedMessage(drink, volumeUnit) });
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
