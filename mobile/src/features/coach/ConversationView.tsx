import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ActionButton, RowGroup, spaces } from '@/design';
import { QueryStatus } from '@/features/common';
import { ImportHistoryRow } from '@/features/import';
import { coachText } from '@/i18n/coach';
import { CoachGreeting } from './CoachGreeting';
import { ConsentCard } from './ConsentCard';
import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';
import { RecordCard } from './records/RecordCard';
import { ReportSheet } from './ReportSheet';
import { SendFailureCard, UrgentHelpPrompt } from './SendFailureCard';
import { IdeaSuggestions, RecordSuggestions } from './SuggestedQuestions';
import type { Conversation } from './useConversation';
import type { QuestionDraft } from './useQuestionDraft';

/** A card that is still reading its records is too short to scroll to, so the scroll is repeated. */
const SCROLL_TARGET_TIMEOUT_MS = 1000;

interface ConversationViewProps {
  conversation: Conversation;
  draft: QuestionDraft;
  hasConsent: boolean;
}

export function ConversationView({
  conversation: { query, items, answerLocally },
  draft: { pendingText, failure, sendQuestion },
  hasConsent,
}: ConversationViewProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [reportedReplyId, setReportedReplyId] = useState<string | null>(null);
  const isIdle = hasConsent && !pendingText && !failure;
  const isEmpty = items.length === 0 && !pendingText;
  const showsWelcome = isEmpty && isIdle && query.data !== undefined;

  const scrollTarget = useRef({ y: 0, expiresAt: 0 });
  function scrollToTarget(): void {
    const { y, expiresAt } = scrollTarget.current;
    if (Date.now() < expiresAt) scrollView.current?.scrollTo({ y, animated: false });
  }

  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    const y = nativeEvent.layout.y - spaces.sm;
    scrollTarget.current = { y, expiresAt: Date.now() + SCROLL_TARGET_TIMEOUT_MS };
    scrollToTarget();
  }

  const scrolledItemId = useRef<string>(undefined);
  const latestItemId = items.at(-1)?.question.id;
  function scrollToLatestItem(event: LayoutChangeEvent): void {
    if (scrolledItemId.current !== latestItemId) scrollToItem(event);
    scrolledItemId.current = latestItemId;
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onContentSizeChange={scrollToTarget}
      >
        {hasConsent && query.hasNextPage && (
          <ActionButton
            variant="plain"
            size="compact"
            label={coachText.showEarlier}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {hasConsent && query.isFetchNextPageError && <QueryStatus query={query} />}
        {items.flatMap((item) => {
          const { id, text } = item.question;
          // A moved view reports no layout in a browser, so the latest item mounts again.
          const key = `${id}:${id === latestItemId}`;
          const onLayout = id === latestItemId ? scrollToLatestItem : undefined;
          // A reply is shown from its start, because an urgent one leads with whom to call.
          const isLocal = 'localQuery' in item;
          return [
            <View key={`${key}:question`} onLayout={isLocal ? onLayout : undefined}>
              <QuestionBubble text={text} />
            </View>,
            <View key={key} onLayout={isLocal ? undefined : onLayout} style={styles.reply}>
              {isLocal ? (
                <RecordCard query={item.localQuery} />
              ) : (
                <ReplyBubble exchange={item} onReport={setReportedReplyId} />
              )}
            </View>,
          ];
        })}
        {pendingText ? (
          <View onLayout={scrollToItem} style={styles.pendingExchange}>
            <QuestionBubble text={pendingText} />
            <PendingReplyBubble />
          </View>
        ) : null}
        {hasConsent && failure && (
          <View onLayout={scrollToItem}>
            <SendFailureCard error={failure.error} onRetry={failure.retryQuestion} />
          </View>
        )}
        {isIdle && !query.isFetchNextPageError && (
          <QueryStatus query={query}>
            <UrgentHelpPrompt />
          </QueryStatus>
        )}
        {showsWelcome && <CoachGreeting {...coachText.welcome} />}
        {!pendingText && <RecordSuggestions isCompact={!isEmpty} onSelect={answerLocally} />}
        {showsWelcome && <IdeaSuggestions onSelect={sendQuestion} />}
        {!hasConsent && <ConsentCard />}
        {isEmpty && (
          <RowGroup>
            <ImportHistoryRow />
          </RowGroup>
        )}
      </ScrollView>
      {reportedReplyId && (
        <ReportSheet replyId={reportedReplyId} onClose={() => setReportedReplyId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spaces.md,
    paddingHorizontal: spaces.lg,
    paddingTop: spaces.sm,
    paddingBottom: spaces.lg,
  },
  reply: { marginRight: spaces.lg },
  pendingExchange: { gap: spaces.md },
});
