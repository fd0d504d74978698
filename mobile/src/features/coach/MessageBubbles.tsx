import { isEscalation, type CoachExchange } from '@cairnwell/core/coach';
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
import { ReplyMarkdown } from './ReplyMarkdown';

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
    <SurfaceCard role="status" style={[styles.reply, styles.pendingReply]}>
      <ActivityIndicator color={useAppTheme().colors.accent} aria-hidden />
      <Typography color="textSecondary">{coachText.thinking}</Typography>
    </SurfaceCard>
  );
}

interface ReplyBubbleProps {
  reply: CoachExchange['reply'];
  onReport: (replyId: string) => void;
}

export function ReplyBubble({ reply, onReport }: ReplyBubbleProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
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
      <SurfaceCard style={[styles.reply, isEscalation(reply.kind) && styles.escalation]}>
        <ReplyMarkdown text={reply.text} />
      </SurfaceCard>
      {reply.isReported ? (
        <View style={styles.report}>{reportContent}</View>
      ) : (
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
  reply: { borderTopLeftRadius: spaces.sm },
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
