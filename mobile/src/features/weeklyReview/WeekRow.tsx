import { isDateInRange } from '@cairnwell/core/progress';
import { formatBodyWeight } from '@cairnwell/core/units';
import { summarizeWeekWeight, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import { MenuRow, Typography } from '@/design';
import { joinDetails, joinLabelParts, preventFigureBreaks } from '@/i18n/common';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';

interface WeekRowProps {
  week: ReviewWeek;
  weekNumber: number | null;
}

/** A link to a week's review, with its average weight and its win. */
export function WeekRow({ week, weekNumber }: WeekRowProps): ReactElement {
  const title = formatWeekDates(week, useToday());
  const { weightUnit, enabledFeatures } = useProfile();
  const { records: readings, isLoading } = useRecords('weightReading', week);
  const weight =
    enabledFeatures.includes('weight') &&
    !isLoading &&
    summarizeWeekWeight(readings, [week], weightUnit);
  const win = useRecords('weeklyNote').records.find(
    (note) => note.text && isDateInRange(note.date, week),
  )?.text;
  const subtitle = joinDetails(
    weekNumber !== null && text.formatTitle(weekNumber),
    weight && text.formatAverage(formatBodyWeight(weight.averageKg, weightUnit)),
  );
  return (
    <MenuRow
      title={title}
      titleVariant="label"
      subtitle={preventFigureBreaks(subtitle)}
      accessibilityLabel={joinLabelParts(title, subtitle, win)}
      onPress={() =>
        router.navigate({ pathname: '/weeks/review', params: { date: week.startDate } })
      }
    >
      {win ? (
        <Typography variant="caption" color="accent" numberOfLines={2}>
          {win}
        </Typography>
      ) : null}
    </MenuRow>
  );
}
