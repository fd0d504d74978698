import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconBadge,
  PressTarget,
  spacing,
  SurfaceCard,
  trackerIcons,
  Typography,
  useIsStackedLayout,
  useTheme,
} from '@/design';
import type { LogOption } from './logOptions';
import { useLastLoggedText } from './useLastLoggedText';

export function LogOptionCard({ option }: { option: LogOption }): ReactElement {
  const { tracker, title, href, Shortcut } = option;
  const { colors } = useTheme();
  const isShortcutInline = !useIsStackedLayout() && Shortcut !== undefined;
  const lastLoggedText = useLastLoggedText(option);
  return (
    <SurfaceCard style={[styles.card, isShortcutInline && styles.inlineCard]}>
      <PressTarget
        label={`${title}, ${lastLoggedText}`}
        onPress={() => router.navigate(href)}
        style={[styles.row, isShortcutInline && styles.inlineRow]}
      >
        <IconBadge icon={trackerIcons[tracker]} color={tracker} />
        <View style={styles.text}>
          <Typography variant="label">{title}</Typography>
          <Typography variant="caption">{lastLoggedText}</Typography>
        </View>
        {!isShortcutInline && <ChevronRight size={18} color={colors.textSecondary} />}
      </PressTarget>
      {Shortcut && (
        <View style={isShortcutInline ? styles.inlineShortcut : styles.shortcut}>
          <Shortcut />
        </View>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  text: { flex: 1 },
  shortcut: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineRow: { flex: 1, paddingRight: spacing.xs },
  inlineShortcut: { minWidth: 108, marginRight: spacing.md },
});
