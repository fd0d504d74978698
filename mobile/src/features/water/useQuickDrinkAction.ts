import type { LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { createDrinkFields, createQuickDrinkTime, QUICK_DRINK_ML } from '@cairnwell/core/water';
import { useProfile } from '@/data';
import type { LabelledAction } from '@/design';
import { useSaveChanges } from '@/features/common';
import { waterText } from '@/i18n/water';
import { createWaterRecord } from './createWaterRecord';
import { formatAddedMessage } from './formatting';

/** Logs `QUICK_DRINK_ML` at the time of the tap, or on `earlierDate` when it is given. */
export function useQuickDrinkAction(earlierDate?: LocalDate): LabelledAction {
  const { volumeUnit } = useProfile();
  const saveChanges = useSaveChanges();

  function addDrink(): Promise<boolean> {
    const entryTime = createQuickDrinkTime(earlierDate, Date.now());
    const fields = createDrinkFields(QUICK_DRINK_ML, entryTime);
    return saveChanges([createWaterRecord(fields)], {
      message: formatAddedMessage(fields, volumeUnit),
    });
  }

  return {
    label: waterText.formatAdd(formatDrinkVolume(QUICK_DRINK_ML, volumeUnit)),
    onPress: addDrink,
  };
}
