import { localDateSchema, type WaterEntry } from '@cairnwell/core/entities';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useDayRecords, useToday } from '@/data';
import {
  LoadingIndicator,
  navigateBack,
  ScreenLayout,
  StatusMessage,
  trackerIcons,
} from '@/design';
import { commonText } from '@/i18n/common';
import { waterText } from '@/i18n/water';
import { DrinkForm } from './DrinkForm';

/** With `id`, edits that drink of `date`. Without it, adds a drink to `date`, or now. */
export function DrinkEntryScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string; date?: string }>();
  const today = useToday();
  const date = localDateSchema.safeParse(params.date).data;
  const { records, isLoading } = useDayRecords('waterEntry', date ?? today);
  // Kept once found: saving can move or remove the stored entry while this screen is closing.
  const [entry, setEntry] = useState<WaterEntry>();
  const storedEntry = records.find(({ id }) => id === params.id);
  if (storedEntry && !entry) setEntry(storedEntry);

  if (entry || !params.id)
    return (
      <DrinkForm
        entry={entry}
        earlierDate={date && date < today ? date : undefined}
        today={today}
      />
    );
  return (
    <ScreenLayout title={waterText.entry.editTitle}>
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <StatusMessage
          icon={trackerIcons.water}
          color="water"
          {...waterText.entry.missing}
          action={{ label: commonText.close, onPress: navigateBack }}
        />
      )}
    </ScreenLayout>
  );
}
