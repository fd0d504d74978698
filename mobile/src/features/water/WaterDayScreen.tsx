import type { LocalDate } from '@cairnwell/core/time';
import { formatDrinkVolume } from '@cairnwell/core/units';
import { createQuickDrinkTime } from '@cairnwell/core/water';
import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useDrinks, useProfile, useToday } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  DayScreenLayout,
  LoadingIndicator,
  MenuRow,
  RowGroup,
} from '@/design';
import { FutureEntryRows, useEntryDay } from '@/features/common';
import { trackerNames } from '@/i18n/common';
import { waterText } from '@/i18n/water';
import { DayTotalCard } from './DayTotalCard';
import { DrinkList } from './DrinkList';
import { DrinkPresetsCard } from './presets/DrinkPresetsCard';
import { OwnPresetRows } from './presets/OwnPresetRows';
import { QuickDrinkButton } from './QuickDrinkButton';
import { WaterWeekCard } from './WaterWeekCard';

function WaterDay({ today }: { today: LocalDate }): ReactElement {
  const { waterGoalMl, volumeUnit } = useProfile();
  const initialDate = useEntryDay().earlierDate ?? today;
  const [date, setDate] = useState(initialDate);
  const { records, isLoading } = useDrinks({ startDate: date, endDate: date });
  const earlierDate = date < today ? date : undefined;
  return (
    <DayScreenLayout
      title={trackerNames.water}
      date={date}
      today={today}
      onDateChange={setDate}
      footer={
        <AdaptiveRow>
          <ActionButton
            label={waterText.customAmount}
            variant="outlined"
            onPress={() =>
              router.navigate({ pathname: '/water/entry', params: { date: earlierDate } })
            }
          />
          <QuickDrinkButton isMainAction earlierDate={earlierDate} />
        </AdaptiveRow>
      }
    >
      <FutureEntryRows entity="waterEntry" />
      {isLoading ? (
        <LoadingIndicator />
      ) : (
        <>
          <DayTotalCard drinks={records} date={date} />
          <DrinkPresetsCard
            resolveEntryTime={() => createQuickDrinkTime(earlierDate, Date.now())}
          />
          <WaterWeekCard selectedDate={date} today={today} />
          <DrinkList drinks={records} date={date} />
        </>
      )}
      <OwnPresetRows />
      <RowGroup>
        <MenuRow
          icon={Target}
          color="water"
          title={waterText.goal.title}
          value={formatDrinkVolume(waterGoalMl, volumeUnit)}
          onPress={() => router.navigate('/water/goal')}
        />
      </RowGroup>
    </DayScreenLayout>
  );
}

/** The key returns the selection to today when the date rolls over. */
export function WaterDayScreen(): ReactElement {
  const today = useToday();
  return <WaterDay key={today} today={today} />;
}
