import type { WaterEntry } from '@cairnwell/core/entities';
import { toLocalTime, type LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, RowGroup } from '@/design';
import { waterText } from '@/i18n/water';

interface DrinkListProps {
  /** The entries of `date`, in ascending time order. */
  entries: readonly WaterEntry[];
  date: LocalDate;
}

export function DrinkList({ entries, date }: DrinkListProps): ReactElement {
  const { volumeUnit } = useProfile();
  return (
    <RowGroup title={waterText.drinks}>
      {entries.length === 0 && (
        <MenuRow title={waterText.empty.title} subtitle={waterText.empty.message} />
      )}
      {[...entries].reverse().map(({ id, ml, at, utcOffsetMinutes, source }) => (
        <MenuRow
          key={id}
          title={toLocalTime(at, utcOffsetMinutes)}
          subtitle={source === 'watch' ? waterText.fromWatch : undefined}
          value={formatDrinkVolume(ml, volumeUnit)}
          onPress={() => router.navigate({ pathname: '/water/entry', params: { id, date } })}
        />
      ))}
    </RowGroup>
  );
}
