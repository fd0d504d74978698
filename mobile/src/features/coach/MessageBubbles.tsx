import {
  datedQuerySchema,
  isEscalation,
  type CoachExchange,
  type ReplyKind,
} from '@cairnwell/core/coach';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  createThemedStyles,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  spaces,
  SurfaceCard,
  Typography,
  useAppTheme,
} from '@/design';
import { coachText } from '@/i18n/coach';
import { RecordCard } from './records/RecordCard';
import { RefusalContent } from './RefusalContent';
import { ReplyMarkdown } from './ReplyMarkdown';

const REFUSAL_KINDS: readonly ReplyKind[] = ['dosing', 'medical', 'replaced'];

export function QuestionBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().question}>
      <Typography color="onAccent" selectable>
        {text}
      </Typography>
    </View>
  );
}

export function PendingReplyBubble(): ReactElement {
  const styles = useStyles();
  return (
    <SurfaceCard role="status" style={styles.pendingReply}>
      <ActivityIndicator color={useAppTheme().colors.accent} aria-hidden />
      <Typography color="textSecondary">{coachText.thinking}</Typography>
    </SurfaceCard>
  );
}

interface ReplyBubbleProps {
  exchange: CoachExchange;
  onReport: (replyId: string) => void;
}

export function ReplyBubble({ exchange, onReport }: ReplyBubbleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { reply } = exchange;
  const { data: recordQuery } = datedQuerySchema.safeParse(reply.recordQuery);
  if (recordQuery) return <RecordCard query={recordQuery} />;
  const reportContent = (
    <>
      <Flag size={14} color={colors.textSecondary} />
      <Typography variant="caption">
        {reply.isReported ? coachText.report.reported : coachText.report.title}
      </Typography>
    </>
  );
  return (
    <View role="article">
      <SurfaceCard style={isEscalation(reply.kind) && styles.escalation}>
        {REFUSAL_KINDS.includes(reply.kind) ? (
          <RefusalContent exchange={exchange} />
        ) : (
          <ReplyMarkdown text={reply.text} />
        )}
      </SurfaceCard>
      {reply.isReported && <View style={styles.report}>{reportContent}</View>}
      {!reply.isReported && !exchange.isUnstored && (
        <PressTarget
          label={coachText.report.title}
          onPress={() => onReport(reply.id)}
          style={styles.report}
        >
          {reportContent}
        </PressTarget>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: spaces.lg,
    paddingVertical: spaces.md,
    borderRadius: radii.card,
    borderBottomRightRadius: spaces.sm,
    backgroundColor: colors.accent,
  },
  pendingReply: { flexDirection: 'row', alignSelf: 'flex-start', alignItems: 'center' },
  escalation: { borderWidth: 2, borderColor: colors.accent },
  report: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: spaces.xs,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spaces.lg,
  },
}));
