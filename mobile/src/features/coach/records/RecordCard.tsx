import {
  COACH_LINK_PATHS,
  getTopicScreen,
  TOPIC_TRACKERS,
  type DatedQuery,
  type RecordTopic,
} from '@cairnwell/core/coach';
import { resolvePeriod, type SummaryRange } from '@cairnwell/core/progress';
import { findSummaryWeek, listComparedWeeks } from '@cairnwell/core/weeklyReview';
import { router, type Href } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import {
  ActionButton,
  CardHeader,
  LoadingIndicator,
  spaces,
  SurfaceCard,
  Typography,
  useAppTheme,
} from '@/design';
import { HistoryGate } from '@/features/common';
import { useWeekNumbers, useWeeksToDate } from '@/features/weeklyReview';
import { coachText, topicTitles } from '@/i18n/coach';
import { trackerNames } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { AppointmentAnswer } from './AppointmentAnswer';
import { FluidsAnswer, NutrientAnswer, StepsAnswer, WorkoutsAnswer } from './DailyAnswers';
import {
  DoseCountAnswer,
  InjectionSiteAnswer,
  LastDoseAnswer,
  NextDoseAnswer,
} from './DoseAnswers';
import { OtherMedicinesAnswer } from './OtherMedicinesAnswer';
import { ReadingAnswer } from './ReadingAnswer';
import { StockAnswer } from './StockAnswer';
import { SummaryAnswer } from './SummaryAnswer';
import { getTopicIcon, isTopicEnabled } from './topics';
import { WeightAnswer } from './WeightAnswer';

const text = coachText.records;

const ANSWER_RENDERERS: Record<RecordTopic, (range: SummaryRange) => ReactElement> = {
  weightChange: (range) => <WeightAnswer range={range} />,
  latestWeight: ({ endDate }) => <WeightAnswer range={{ endDate }} showsLatest />,
  nextDose: () => <NextDoseAnswer />,
  lastDose: () => <LastDoseAnswer />,
  injectionSite: () => <InjectionSiteAnswer />,
  doseCount: (range) => <DoseCountAnswer range={range} />,
  stock: () => <StockAnswer />,
  appointments: () => <AppointmentAnswer />,
  otherMedicines: (range) => <OtherMedicinesAnswer range={range} />,
  bloodPressure: (range) => <ReadingAnswer kind="bloodPressure" range={range} />,
  glucose: (range) => <ReadingAnswer kind="glucose" range={range} />,
  hba1c: (range) => <ReadingAnswer kind="hba1c" range={range} />,
  calories: (range) => <NutrientAnswer range={range} nutrient="kcal" />,
  protein: (range) => <NutrientAnswer range={range} nutrient="proteinG" />,
  fibre: (range) => <NutrientAnswer range={range} nutrient="fibreG" />,
  fluids: (range) => <FluidsAnswer range={range} />,
  workouts: (range) => <WorkoutsAnswer range={range} />,
  steps: (range) => <StepsAnswer range={range} />,
  summary: (range) => <SummaryAnswer range={range} />,
};

interface AnswerCardProps {
  topic: RecordTopic;
  title?: string;
  href?: Href;
  children: ReactElement;
}

function AnswerCard({ topic, title, href, children }: AnswerCardProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <SurfaceCard role="article">
      <CardHeader
        title={title ?? topicTitles[topic]}
        icon={getTopicIcon(topic)}
        color={TOPIC_TRACKERS[topic] ?? undefined}
        onPress={() => router.navigate(href ?? COACH_LINK_PATHS[getTopicScreen(topic)])}
      />
      {children}
      <View style={styles.provenance}>
        <Lock size={14} color={colors.textSecondary} />
        <Typography variant="caption">{text.provenance}</Typography>
      </View>
    </SurfaceCard>
  );
}

interface WeekCardProps extends DatedQuery {
  period: 'thisWeek' | 'lastWeek';
}

/** "This week" and "last week" are the weekly review's weeks. */
function WeekCard({ topic, period, askedOn }: WeekCardProps): ReactElement {
  const weeks = useWeeksToDate();
  const getWeekNumber = useWeekNumbers();
  if (!weeks) {
    return (
      <AnswerCard topic={topic}>
        <LoadingIndicator />
      </AnswerCard>
    );
  }
  const startDates = weeks.map(({ startDate }) => startDate);
  if (topic !== 'summary') {
    const range = resolvePeriod(period, askedOn, startDates);
    return <AnswerCard topic={topic}>{ANSWER_RENDERERS[topic](range)}</AnswerCard>;
  }
  const week = findSummaryWeek(weeks, period, askedOn);
  const title = weeklyReviewText.formatTitle(getWeekNumber(week));
  const hasReview = startDates.slice(0, -1).includes(week.startDate);
  return (
    <AnswerCard
      topic={topic}
      title={week.endDate === askedOn ? text.formatCurrentWeek(title) : title}
      href={hasReview ? { pathname: '/weeks/review', params: { date: week.startDate } } : undefined}
    >
      <SummaryAnswer range={week} comparedWeeks={listComparedWeeks(weeks, week)} />
    </AnswerCard>
  );
}

/**
 * Answers `query` from the store. The next and last dose, stock and the next appointment are always
 * current, never as of `askedOn`.
 */
export function RecordCard({ query }: { query: DatedQuery }): ReactElement {
  const { topic, period, askedOn } = query;
  const { enabledFeatures } = useProfile();
  const tracker = TOPIC_TRACKERS[topic];
  if (!isTopicEnabled(topic, enabledFeatures)) {
    return (
      <SurfaceCard role="article">
        <Typography>
          {tracker ? text.formatTrackerOff(trackerNames[tracker]) : text.noSummary}
        </Typography>
        <ActionButton
          variant="tonal"
          size="compact"
          label={text.chooseTrackers}
          onPress={() => router.navigate('/settings/trackers')}
        />
      </SurfaceCard>
    );
  }
  return (
    <HistoryGate>
      {period === 'thisWeek' || period === 'lastWeek' ? (
        <WeekCard {...query} period={period} />
      ) : (
        <AnswerCard topic={topic}>
          {ANSWER_RENDERERS[topic](resolvePeriod(period, askedOn))}
        </AnswerCard>
      )}
    </HistoryGate>
  );
}

const styles = StyleSheet.create({
  provenance: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
});
