import { TOPIC_TRACKERS } from '@cairnwell/core/coach';
import { findCurrentPlan } from '@cairnwell/core/medication';
import Sprout from 'lucide-react-native/icons/sprout';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useProfile, useRecords, useToday } from '@/data';
import {
  ActionButton,
  Chip,
  MenuRow,
  RowGroup,
  SectionTitle,
  spaces,
  trackerIcons,
} from '@/design';
import { coachText, recordQuestions, suggestedQuestions, type RecordQuestion } from '@/i18n/coach';
import { getTopicIcon, isTopicEnabled } from './records/topics';

/** More rows than this would push the consent and the everyday ideas out of sight. */
const COLLAPSED_ROW_COUNT = 5;

interface RecordSuggestionsProps {
  /** One line of chips, for the end of a conversation. */
  isCompact: boolean;
  onSelect: (question: RecordQuestion) => void;
}

export function RecordSuggestions({
  isCompact,
  onSelect,
}: RecordSuggestionsProps): ReactElement | null {
  const { enabledFeatures } = useProfile();
  const plan = findCurrentPlan(useRecords('medicationPlan').records, useToday());
  const maxChipWidth = useWindowDimensions().width - 3 * spaces.lg;
  const [isExpanded, setIsExpanded] = useState(false);
  const questions = recordQuestions.filter(
    ({ topic }) =>
      isTopicEnabled(topic, enabledFeatures) &&
      (topic !== 'injectionSite' || plan?.form !== 'tablet'),
  );
  if (questions.length === 0) return null;
  if (isCompact) {
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.chips}
      >
        {questions.map((question) => (
          <View key={question.text} style={{ maxWidth: maxChipWidth }}>
            <Chip label={question.text} onPress={() => onSelect(question)} />
          </View>
        ))}
      </ScrollView>
    );
  }
  const isCollapsed = !isExpanded && questions.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <>
      <SectionTitle>{coachText.suggestions.records}</SectionTitle>
      <RowGroup>
        {questions.slice(0, isCollapsed ? COLLAPSED_ROW_COUNT : undefined).map((question) => (
          <MenuRow
            key={question.text}
            icon={getTopicIcon(question.topic)}
            color={TOPIC_TRACKERS[question.topic] ?? undefined}
            title={question.text}
            onPress={() => onSelect(question)}
          />
        ))}
        {isCollapsed && (
          <ActionButton
            variant="plain"
            label={coachText.suggestions.more}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </RowGroup>
    </>
  );
}

export function IdeaSuggestions({
  onSelect,
}: {
  onSelect: (text: string) => unknown;
}): ReactElement {
  const { enabledFeatures } = useProfile();
  return (
    <>
      <SectionTitle>{coachText.suggestions.ideas}</SectionTitle>
      <RowGroup>
        {suggestedQuestions
          .filter(({ tracker }) => !tracker || enabledFeatures.includes(tracker))
          .map(({ text, tracker }) => (
            <MenuRow
              key={text}
              icon={tracker ? trackerIcons[tracker] : Sprout}
              color={tracker}
              title={text}
              onPress={() => onSelect(text)}
            />
          ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -spaces.lg },
  chips: { alignItems: 'center', gap: spaces.sm, paddingHorizontal: spaces.lg },
});
