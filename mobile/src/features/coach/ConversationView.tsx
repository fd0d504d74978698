import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { ActionButton, spaces } from '@/design';
import { QueryStatus } from '@/features/common';
import { coachText } from '@/i18n/coach';
import { ImportHistoryCard } from './ImportHistoryCard';
import { PendingReplyBubble, QuestionBubble, ReplyBubble } from './MessageBubbles';
import { ReportSheet } from './ReportSheet';
import { SendFailureCard, UrgentHelpPrompt } from './SendFailureCard';
import { SuggestedQuestions } from './SuggestedQuestions';
import type { Conversation } from './useConversation';
import type { QuestionDraft } from './useQuestionDraft';

interface ConversationViewProps {
  conversation: Conversation;
  draft: QuestionDraft;
}

export function ConversationView({
  conversation: { query, exchanges },
  draft: { pendingText, failure, sendQuestion },
}: ConversationViewProps): ReactElement {
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [reportedReplyId, setReportedReplyId] = useState<string | null>(null);
  const isIdle = !pendingText && !failure;

  // The newest item is shown from its start, because an urgent reply leads with whom to call.
  function scrollToItem({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({ y: nativeEvent.layout.y - spaces.sm, animated: false });
  }

  const scrolledReplyId = useRef<string | null>(null);
  const latestReplyId = exchanges.at(-1)?.reply.id;
  function handleReplyLayout(replyId: string, event: LayoutChangeEvent): void {
    if (replyId !== latestReplyId || replyId === scrolledReplyId.current) return;
    scrolledReplyId.current = replyId;
    scrollToItem(event);
  }

  return (
    <>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {query.hasNextPage && (
          <ActionButton
            variant="plain"
            size="compact"
            label={coachText.showEarlier}
            isBusy={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        )}
        {query.isFetchNextPageError && <QueryStatus query={query} />}
        {exchanges.flatMap(({ question, reply }) => [
          <QuestionBubble key={question.id} text={question.text} />,
          <View key={reply.id} onLayout={(event) => handleReplyLayout(reply.id, event)}>
            <ReplyBubble reply={reply} onReport={setReportedReplyId} />
          </View>,
        ])}
        {isIdle && !query.isFetchNextPageError && (
          <QueryStatus query={query}>
            <UrgentHelpPrompt />
          </QueryStatus>
        )}
        {pendingText ? (
          <View onLayout={scrollToItem} style={styles.pendingExchange}>
            <QuestionBubble text={pendingText} />
            <PendingReplyBubble />
          </View>
        ) : null}
        {failure && (
          <View onLayout={scrollToItem}>
            <SendFailureCard error={failure.error} onRetry={failure.retryQuestion} />
          </View>
        )}
        {exchanges.length === 0 && !pendingText && (
          <>
            {isIdle && query.data && <SuggestedQuestions onSelect={sendQuestion} />}
            <ImportHistoryCard />
          </>
        )}
      </ScrollView>
      {reportedReplyId && (
        <ReportSheet replyId={reportedReplyId} onClose={() => setReportedReplyId(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spaces.md, paddingHorizontal: spaces.lg, paddingVertical: spaces.sm },
  pendingExchange: { gap: spaces.md },
});
