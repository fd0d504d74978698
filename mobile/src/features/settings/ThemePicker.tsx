import { THEME_PREFERENCES, type ThemePreference } from '@cairnwell/core/entities';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  PressTarget,
  radii,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { settingsText, themeNames } from '@/i18n/settings';
import { ThemeThumbnail } from './ThemeThumbnail';

interface ThemePickerProps {
  value: ThemePreference;
  onChange: (theme: ThemePreference) => unknown;
}

export function ThemePicker({ value, onChange }: ThemePickerProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  return (
    <View role="radiogroup" aria-label={settingsText.appearance.theme} style={styles.grid}>
      {THEME_PREFERENCES.map((theme) => (
        <PressTarget
          key={theme}
          role="radio"
          label={themeNames[theme]}
          aria-checked={theme === value}
          onPress={() => onChange(theme)}
          style={isStacked ? styles.fullWidthOption : styles.halfWidthOption}
        >
          <SurfaceCard style={[styles.card, theme === value && styles.selectedCard]}>
            <View style={styles.thumbnails}>
              {theme === 'system' && <ThemeThumbnail name="light" />}
              <ThemeThumbnail name={theme === 'system' ? 'dark' : theme} />
            </View>
            <View style={styles.caption}>
              <Typography variant="label">{themeNames[theme]}</Typography>
              {theme === value ? (
                <CircleCheck size={22} color={colors.accent} />
              ) : (
                <Circle size={22} color={colors.outline} />
              )}
            </View>
          </SurfaceCard>
        </PressTarget>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spaces.md },
  halfWidthOption: { flexGrow: 1, flexBasis: '40%' },
  fullWidthOption: { width: '100%' },
  card: { flexGrow: 1, gap: spaces.sm, padding: spaces.md },
  selectedCard: { boxShadow: `0 0 0 2px ${colors.accent}` },
  thumbnails: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spaces.xs,
  },
}));
