import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  IconBadge,
  PressTarget,
  spaces,
  SurfaceCard,
  trackerIcons,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import type { LogOption } from './logOptions';
import { useLastLoggedText } from './useLastLoggedText';

export function LogOptionCard({ option }: { option: LogOption }): ReactElement {
  const { tracker, title, href, Shortcut } = option;
  const { colors } = useAppTheme();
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
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.md, padding: spaces.lg },
  text: { flex: 1 },
  shortcut: { paddingHorizontal: spaces.lg, paddingBottom: spaces.lg },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  inlineRow: { flex: 1, paddingRight: spaces.xs },
  inlineShortcut: { minWidth: 108, marginRight: spaces.md },
});
