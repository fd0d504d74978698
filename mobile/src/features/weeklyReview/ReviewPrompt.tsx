import { summarizeActivity } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import { summarizeWeekWeight, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useProfile, useRecords, useToday } from '@/data';
import { createThemedStyles, MenuRow, spaces, SurfaceCard } from '@/design';
import { joinDetails } from '@/i18n/common';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useWeekNumbers, useWeeksFrom } from './useReviewWeeks';

/** Launch has already read this far back, so the prompt never arrives late and moves the cards. */
const LOOKBACK_DAY_COUNT = 31;

/** Renders `children` if anything was eaten, drunk or felt in `week`. */
function EntryGate({
  week,
  children,
}: {
  week: ReviewWeek;
  children: ReactElement;
}): ReactElement | null {
  const results = [
    useRecords('waterEntry', week),
    useRecords('foodEntry', week),
    useRecords('symptomEntry', week),
    useRecords('wellbeingCheckin', week),
  ];
  return results.some(({ records }) => records.length > 0) ? children : null;
}

function WeekPrompt({
  week,
  previousWeek = week,
}: {
  week: ReviewWeek;
  previousWeek?: ReviewWeek;
}): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const { weightUnit, discreetMode, hideTotalChange, enabledFeatures } = useProfile();
  const getWeekNumber = useWeekNumbers();
  const readings = useRecords('weightReading', { startDate: previousWeek.startDate }).records;
  const weight = summarizeWeekWeight(readings, [...new Set([previousWeek, week])], weightUnit);
  const workoutCount = summarizeActivity(
    useRecords('workout', { startDate: previousWeek.startDate }).records,
    week,
  ).entryCount;
  const isChangeShown = enabledFeatures.includes('weight') && !discreetMode && !hideTotalChange;
  const details = joinDetails(
    isChangeShown && weight?.change && formatWeightChange(weight.change.changeKg, weightUnit),
    enabledFeatures.includes('movement') &&
      workoutCount > 0 &&
      text.formatWorkouts(workoutCount, 0),
  );
  const card = (
    <SurfaceCard style={styles.card}>
      <MenuRow
        icon={CalendarDays}
        title={text.formatReady(discreetMode ? null : getWeekNumber(week))}
        titleVariant="label"
        subtitle={details || formatWeekDates(week, today)}
        onPress={() => router.navigate('/weeks/review')}
      />
    </SurfaceCard>
  );
  return weight || workoutCount > 0 ? card : <EntryGate week={week}>{card}</EntryGate>;
}

/** Home's link to the week that has just ended, until it has been opened. */
export function ReviewPrompt(): ReactElement | null {
  const { dismissedReviewDate } = useProfile();
  const weeks = useWeeksFrom(addDays(useToday(), -LOOKBACK_DAY_COUNT));
  const week = weeks?.at(-1);
  if (!week || (dismissedReviewDate ?? '') >= week.startDate) return null;
  return <WeekPrompt week={week} previousWeek={weeks?.at(-2)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { width: '100%', paddingVertical: spaces.xs, backgroundColor: colors.accentContainer },
}));
