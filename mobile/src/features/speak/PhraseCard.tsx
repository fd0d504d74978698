import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldFrame, IconButton, spaces, SurfaceCard, Typography, WrapRow } from '@/design';
import { foodText } from '@/i18n/food';

interface PhraseCardProps {
  title: string;
  details?: string;
  quotedText?: string;
  notice?: ReactNode;
  error?: string;
  onRemove: () => void;
  /** The card's buttons. */
  children: ReactNode;
}

export function PhraseCard({
  title,
  details,
  quotedText,
  notice,
  error,
  onRemove,
  children,
}: PhraseCardProps): ReactElement {
  return (
    <SurfaceCard role="group" aria-label={title} style={styles.card}>
      <View style={styles.header}>
        <View style={styles.text}>
          <FieldFrame error={error}>
            <View>
              {quotedText ? <Typography variant="caption">{quotedText}</Typography> : null}
              <Typography variant="label">{title}</Typography>
              {details ? <Typography variant="caption">{details}</Typography> : null}
            </View>
          </FieldFrame>
        </View>
        <IconButton
          label={foodText.formatRemove(title)}
          icon={X}
          color="textSecondary"
          onPress={onRemove}
        />
      </View>
      {notice}
      <WrapRow style={styles.actions}>{children}</WrapRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spaces.sm, paddingVertical: spaces.md },
  header: { flexDirection: 'row', marginRight: -spaces.sm },
  text: { flex: 1, justifyContent: 'center' },
  actions: { justifyContent: 'space-between' },
});
