import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, spaces, SurfaceCard, Typography, WrapRow } from '@/design';
import { speakText } from '@/i18n/speak';

interface ExcludedPhraseCardProps {
  phraseText: string;
  onInclude: () => void;
}

/** Shows words that will not be saved, because the user removed them or the parser excluded them. */
export function ExcludedPhraseCard({
  phraseText,
  onInclude,
}: ExcludedPhraseCardProps): ReactElement {
  const text = speakText.review;
  const quotedText = text.quotePhrase(phraseText);
  return (
    <SurfaceCard role="group" aria-label={quotedText} style={styles.card}>
      <WrapRow style={styles.row}>
        <View style={styles.text}>
          <Typography variant="caption">{quotedText}</Typography>
          <Typography variant="label" color="textSecondary">
            {text.excluded}
          </Typography>
        </View>
        <ActionButton
          label={text.include}
          accessibilityLabel={text.formatInclude(phraseText)}
          icon={Plus}
          variant="plain"
          size="compact"
          onPress={onInclude}
        />
      </WrapRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spaces.md },
  row: { alignItems: 'center', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
});
