import {
  COACH_LINK_PATHS,
  TOPIC_TRACKERS,
  type DatedQuery,
  type RecordTopic,
} from '@cairnwell/core/coach';
import { resolvePeriod, type SummaryRange } from '@cairnwell/core/progress';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '@/data';
import { ActionButton, CardHeader, spaces, SurfaceCard, Typography, useAppTheme } from '@/design';
import { HistoryGate } from '@/features/common';
import { coachText, topicTitles } from '@/i18n/coach';
import { trackerNames } from '@/i18n/common';
import { FluidsAnswer, NutrientAnswer, StepsAnswer, WorkoutsAnswer } from './DailyAnswers';
import {
  DoseCountAnswer,
  InjectionSiteAnswer,
  LastDoseAnswer,
  NextDoseAnswer,
} from './DoseAnswers';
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
  calories: (range) => <NutrientAnswer range={range} nutrient="kcal" />,
  protein: (range) => <NutrientAnswer range={range} nutrient="proteinG" />,
  fibre: (range) => <NutrientAnswer range={range} nutrient="fibreG" />,
  fluids: (range) => <FluidsAnswer range={range} />,
  workouts: (range) => <WorkoutsAnswer range={range} />,
  steps: (range) => <StepsAnswer range={range} />,
  summary: (range) => <SummaryAnswer range={range} />,
};

/** Answers `query` from the store. The next and last dose are always current, never as of `askedOn`. */
export function RecordCard({
  query: { topic, period, askedOn },
}: {
  query: DatedQuery;
}): ReactElement {
  const { colors } = useAppTheme();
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
      <SurfaceCard role="article">
        <CardHeader
          title={topicTitles[topic]}
          icon={getTopicIcon(topic)}
          color={tracker ?? undefined}
          onPress={() => router.navigate(COACH_LINK_PATHS[tracker ?? 'progress'])}
        />
        {ANSWER_RENDERERS[topic](resolvePeriod(period, askedOn))}
        <View style={styles.provenance}>
          <Lock size={14} color={colors.textSecondary} />
          <Typography variant="caption">{text.provenance}</Typography>
        </View>
      </SurfaceCard>
    </HistoryGate>
  );
}

const styles = StyleSheet.create({
  provenance: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
});
