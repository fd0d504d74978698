import {
  calculateWorkoutTotals,
  getWorkoutDate,
  mergeOverlappingWorkouts,
} from '@cairnwell/core/movement';
import { isDateInRange } from '@cairnwell/core/progress';
import { addDays } from '@cairnwell/core/time';
import { calculateRemainingMl } from '@cairnwell/core/water';
import { summarizeWeekSymptoms, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { listDaySymptoms } from '@cairnwell/core/wellbeing';
import { getDoseDate } from '@cairnwell/core/medication';
import Activity from 'lucide-react-native/icons/activity';
import type { ReactElement } from 'react';
import { useProfile, useRecords } from '@/data';
import { LoadingIndicator, RowGroup } from '@/design';
import {
  describeSummary,
  partitionMetrics,
  useDailyMetrics,
  type DailyMetric,
} from '@/features/progress';
import { joinDetails } from '@/i18n/common';
import { progressText } from '@/i18n/progress';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatSymptomName, severityNames } from '@/i18n/wellbeing';
import { FigureRow } from './FigureRow';
import { MetricRow } from './MetricRow';
import { createEmptyRow, useMedicineAndReadingRows } from './summaryRows';

interface WeekFiguresCardProps {
  week: ReviewWeek;
  previousWeek: ReviewWeek | undefined;
}

interface RowText {
  title: string;
  subtitle: string;
}

function useSymptomRows(week: ReviewWeek): RowText[] {
  const checkins = useRecords('wellbeingCheckin', week);
  const entries = useRecords('symptomEntry', week);
  const customSymptoms = useRecords('customSymptom').records;
  const { enabledFeatures } = useProfile();
  const doseDates = useRecords('doseEntry', week)
    .records.filter(({ status }) => status === 'taken')
    .map(getDoseDate);
  if (!enabledFeatures.includes('wellbeing') || checkins.isLoading || entries.isLoading) return [];
  const isDoseWeek = enabledFeatures.includes('medication') && doseDates.join() === week.startDate;
  const symptoms = summarizeWeekSymptoms(
    listDaySymptoms(checkins.records, entries.records),
    isDoseWeek ? week.startDate : undefined,
  );
  if (symptoms.length === 0)
    return [{ title: text.noSymptoms, subtitle: text.formatCheckins(checkins.records.length) }];
  return symptoms.map((symptom) => ({
    title: text.formatSymptom(formatSymptomName(symptom, customSymptoms), symptom.dayCount),
    subtitle: joinDetails(
      symptom.severities.map((severity) => severityNames[severity]).join(', '),
      symptom.dayOffsets.length > 0 && text.formatDayOffsets(symptom.dayOffsets),
    ),
  }));
}

export function WeekFiguresCard({ week, previousWeek }: WeekFiguresCardProps): ReactElement {
  const { volumeUnit } = useProfile();
  const metrics = useDailyMetrics({ ...week, startDate: (previousWeek ?? week).startDate });
  const workouts = useRecords('workout', {
    startDate: addDays(week.startDate, -1),
    endDate: addDays(week.endDate, 1),
  }).records;
  const symptomRows = useSymptomRows(week);
  const medicineAndReadingRows = useMedicineAndReadingRows(week);
  if (!metrics || !medicineAndReadingRows) return <LoadingIndicator />;
  const { loggedMetrics, emptyTrackers } = partitionMetrics(metrics, week);

  function describeMetric({ name, figure, formatValue, ...metric }: DailyMetric): RowText {
    const summary = metric.summarizeRange(week);
    const dayCount = summary.days.length;
    if (summary.total === null)
      return {
        title: progressText.weekly.titles[name],
        subtitle: describeSummary(summary, figure, formatValue),
      };
    const previous = previousWeek && metric.summarizeRange(previousWeek);
    const previousValue = previous?.[figure] ?? null;
    const comparison =
      previous &&
      previousValue !== null &&
      text.formatPrevious(formatValue(previousValue), previous.isPartial);
    if (name === 'activity') {
      const { workoutCount, strengthCount } = calculateWorkoutTotals(
        mergeOverlappingWorkouts(workouts).filter((workout) =>
          isDateInRange(getWorkoutDate(workout), week),
        ),
      );
      return {
        title: text.formatWorkouts(workoutCount, strengthCount),
        subtitle: joinDetails(
          text.formatActiveTime(formatValue(summary.total), dayCount),
          comparison,
        ),
      };
    }
    const suffix = name === 'protein' || name === 'fibre' ? ` ${text.nutrients[name]}` : '';
    const goalDayCount =
      name === 'fluids'
        ? summary.days.filter(
            ({ date, value }) =>
              calculateRemainingMl(value ?? 0, metric.findGoal(date) ?? 0, volumeUnit) === 0,
          ).length
        : 0;
    const goalDays = goalDayCount > 0 && text.formatGoalDays(goalDayCount);
    return {
      title: describeSummary(summary, figure, (value) => formatValue(value) + suffix),
      subtitle: joinDetails(progressText.weekly.formatLoggedDays(dayCount), goalDays, comparison),
    };
  }

  return (
    <RowGroup>
      {loggedMetrics.map((metric) => (
        <MetricRow key={metric.name} metric={metric} week={week} {...describeMetric(metric)} />
      ))}
      {symptomRows.map((row, index) => (
        <FigureRow key={index} {...row} tracker="wellbeing" icon={Activity} />
      ))}
      {[...medicineAndReadingRows, ...emptyTrackers.map(createEmptyRow)].map((row, index) => (
        <FigureRow key={index} {...row} />
      ))}
    </RowGroup>
  );
}
