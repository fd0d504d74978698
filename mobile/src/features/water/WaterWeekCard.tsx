import { findGoalOnDate } from '@cairnwell/core/goals';
import { summarizeFluids } from '@cairnwell/core/progress';
import {
  addDays,
  countDaysBetween,
  formatDayAndMonth,
  formatWeekday,
  type LocalDate,
} from '@cairnwell/core/time';
import { convertMlToVolume, formatDrinkVolume } from '@cairnwell/core/units';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDrinks, useProfile, useRecords } from '@/data';
import { CardHeader, SurfaceCard, Typography, useIsStackedLayout } from '@/design';
import { SelectableColumns } from '@/design/charts';
import { joinDetails } from '@/i18n/common';
import { progressText } from '@/i18n/progress';
import { waterText } from '@/i18n/water';

const DAY_COUNT = 7;
const text = waterText.week;

interface WaterWeekCardProps {
  selectedDate: LocalDate;
  today: LocalDate;
}

/** Shows the seven-day period, counted back from `today`, that contains `selectedDate`. */
export function WaterWeekCard({ selectedDate, today }: WaterWeekCardProps): ReactElement {
  const profile = useProfile();
  const { volumeUnit } = profile;
  const isStacked = useIsStackedLayout();
  const goalChanges = useRecords('goalChange').records;
  const endDate = addDays(selectedDate, countDaysBetween(selectedDate, today) % DAY_COUNT);
  const range = { startDate: addDays(endDate, 1 - DAY_COUNT), endDate };
  const { days, average } = summarizeFluids(useDrinks(range).records, range, volumeUnit);
  const columns = Array.from({ length: DAY_COUNT }, (_, index) => {
    const date = addDays(range.startDate, index);
    const totalMl = days.find((day) => day.date === date)?.value;
    const goalMl = findGoalOnDate(profile, goalChanges, 'waterGoalMl', date) ?? profile.waterGoalMl;
    return {
      label: formatWeekday(date).slice(0, isStacked ? 1 : 3),
      value: totalMl ? convertMlToVolume(totalMl, volumeUnit) : null,
      goal: convertMlToVolume(goalMl, volumeUnit),
      figure: totalMl ? formatDrinkVolume(totalMl, volumeUnit) : progressText.weekly.notLogged,
      period: joinDetails(
        formatWeekday(date),
        progressText.weekly.formatGoal(formatDrinkVolume(goalMl, volumeUnit)),
      ),
    };
  });
  const title =
    endDate === today ? text.title : text.formatEarlierTitle(formatDayAndMonth(endDate, today));
  return (
    <SurfaceCard>
      <View>
        <CardHeader title={title} />
        <Typography variant="caption">
          {average
            ? text.formatAverage(formatDrinkVolume(average, volumeUnit), days.length)
            : text.empty}
        </Typography>
      </View>
      {average !== null && (
        <SelectableColumns key={endDate} label={title} color="water" columns={columns} />
      )}
    </SurfaceCard>
  );
}
