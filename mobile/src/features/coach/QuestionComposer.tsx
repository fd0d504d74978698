import { coachMessageTextSchema } from '@cairnwell/core/coach';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  createThemedStyles,
  getFontStyle,
  PressTarget,
  radii,
  spaces,
  TextField,
  useAppTheme,
} from '@/design';
import { coachText } from '@/i18n/coach';
import type { QuestionDraft } from './useQuestionDraft';

const SEND_BUTTON_SIZE = 52;
const MAX_INPUT_HEIGHT = 96;

export function QuestionComposer({ draft }: { draft: QuestionDraft }): ReactElement {
  const styles = useStyles();
  const theme = useAppTheme();
  const { fontScale } = useWindowDimensions();
  // A multiline input does not always shrink when its text is cleared.
  const singleLineHeight = getFontStyle(theme, 'body').lineHeight * fontScale + 2 * spaces.md;
  const [contentHeight, setContentHeight] = useState(0);
  const text = draft.text.trim() === draft.pendingText ? '' : draft.text;
  const { data: validText, error } = coachMessageTextSchema.safeParse(text);
  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          label={coachText.composer.label}
          isLabelHidden
          placeholder={coachText.composer.placeholder}
          multiline
          value={text}
          onChangeText={draft.setText}
          readOnly={draft.pendingText !== null}
          error={text.trim() ? error?.issues[0]?.message : undefined}
          style={[
            styles.input,
            text
              ? { minHeight: Math.min(contentHeight, MAX_INPUT_HEIGHT) }
              : { height: singleLineHeight },
          ]}
          onContentSizeChange={({ nativeEvent }) =>
            setContentHeight(nativeEvent.contentSize.height)
          }
        />
      </View>
      <PressTarget
        label={coachText.composer.send}
        disabled={draft.isPending || !validText}
        onPress={() => validText && draft.sendQuestion(validText)}
        style={styles.sendButton}
      >
        <ArrowUp size={24} color={theme.colors.onAccent} />
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spaces.sm },
  field: { flex: 1 },
  input: { minHeight: 0, maxHeight: MAX_INPUT_HEIGHT },
  sendButton: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: theme.colors.accent,
  },
}));
