import type { EntityName, Tracker } from '@cairnwell/core/entities';
import { summarizeActivity } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { formatWeightChange } from '@cairnwell/core/units';
import { summarizeWeekWeight, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { useIsTrackerEnabled, useProfile, useRecords, useToday } from '@/data';
import { createThemedStyles, MenuRow, spaces, SurfaceCard, useIsStackedLayout } from '@/design';
import { joinDetails, preventFigureBreaks } from '@/i18n/common';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useEndedWeeks } from './useReviewWeeks';

/** Launch has already read this far back, so the prompt never arrives late and moves the cards. */
const LOOKBACK_DAY_COUNT = 31;

function useHasEntries(tracker: Tracker, entity: EntityName, week: ReviewWeek): boolean {
  const isEnabled = useIsTrackerEnabled(tracker);
  return useRecords(entity, week).records.length > 0 && isEnabled;
}

/** Renders `children` if `week` has an entry of an enabled daily tracker. */
function EntryGate({
  week,
  children,
}: {
  week: ReviewWeek;
  children: ReactElement;
}): ReactElement | null {
  const results = [
    useHasEntries('water', 'waterEntry', week),
    useHasEntries('food', 'foodEntry', week),
    useHasEntries('movement', 'dailySteps', week),
    useHasEntries('wellbeing', 'symptomEntry', week),
    useHasEntries('wellbeing', 'wellbeingCheckin', week),
    useHasEntries('otherMedicines', 'medicineDose', week),
    useHasEntries('readings', 'vitalReading', week),
  ];
  return results.includes(true) ? children : null;
}

function WeekPrompt({
  week,
  previousWeek = week,
}: {
  week: ReviewWeek;
  previousWeek?: ReviewWeek;
}): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const today = useToday();
  const { weightUnit, discreetMode, hideTotalChange, enabledFeatures } = useProfile();
  const readings = useRecords('weightReading', { startDate: previousWeek.startDate }).records;
  const weight = enabledFeatures.includes('weight')
    ? summarizeWeekWeight(readings, [...new Set([previousWeek, week])], weightUnit)
    : undefined;
  const workouts = useRecords('workout', { startDate: previousWeek.startDate }).records;
  const workoutCount = enabledFeatures.includes('movement')
    ? summarizeActivity(workouts, week).entryCount
    : 0;
  const isChangeShown = !discreetMode && !hideTotalChange;
  const details = joinDetails(
    isChangeShown && weight?.change && formatWeightChange(weight.change.changeKg, weightUnit),
    workoutCount > 0 && text.formatWorkouts(workoutCount, 0),
  );
  const card = (
    <SurfaceCard style={styles.card}>
      <MenuRow
        icon={isStacked ? undefined : CalendarDays}
        title={text.ready}
        titleVariant="label"
        subtitle={preventFigureBreaks(details) || formatWeekDates(week, today)}
        onPress={() => router.navigate('/weeks/review')}
      />
    </SurfaceCard>
  );
  return weight || workoutCount > 0 ? card : <EntryGate week={week}>{card}</EntryGate>;
}

/** Home's link to the week that has just ended, until it has been opened. */
export function ReviewPrompt(): ReactElement | null {
  const { dismissedReviewDate } = useProfile();
  const weeks = useEndedWeeks(addDays(useToday(), -LOOKBACK_DAY_COUNT));
  const week = weeks?.at(-1);
  if (!week || (dismissedReviewDate ?? '') >= week.startDate) return null;
  return <WeekPrompt week={week} previousWeek={weeks?.at(-2)} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { width: '100%', paddingVertical: spaces.xs, backgroundColor: colors.accentContainer },
}));
