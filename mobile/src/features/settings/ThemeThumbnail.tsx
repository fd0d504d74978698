import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createTheme, radii, spaces, type AppTheme } from '@/design';

/** A miniature card in the theme `name`, whichever theme is active. */
export function ThemeThumbnail({ name }: Pick<AppTheme, 'name'>): ReactElement {
  const { colors, borderWidth } = createTheme(name, 1);
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View
        style={[
          styles.card,
          { borderWidth, borderColor: colors.border, backgroundColor: colors.surface },
        ]}
      >
        <View style={[styles.textLine, { backgroundColor: colors.text }]} />
        <View style={[styles.button, { backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: spaces.md },
  card: {
    height: 52,
    justifyContent: 'space-between',
    padding: spaces.sm,
    borderRadius: radii.badge,
  },
  textLine: { width: '60%', height: 6, borderRadius: radii.pill },
  button: { height: 16, borderRadius: radii.pill },
});
