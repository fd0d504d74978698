import { formatFullDate, formatWeekday, toLocalDate, toLocalTime } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useNow, useToday } from '@/data';
import {
  CairnMark,
  createThemedStyles,
  getFontStyle,
  spaces,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { SyncNotice } from '@/features/sync';
import { homeText } from '@/i18n/home';

const FADE_HEIGHT = 330;
/** Covers the area that a pull to refresh reveals on iOS. */
const OVERSCROLL_HEIGHT = 600;

/** The line's height is fixed, so that a sync notice never moves the cards. */
function useStatusLineStyle(): ViewStyle {
  const { lineHeight } = getFontStyle(useAppTheme(), 'caption');
  const { fontScale } = useWindowDimensions();
  return { height: Math.ceil(lineHeight * fontScale), justifyContent: 'center', zIndex: 1 };
}

export function HomeHeader({ displayName }: { displayName: string | null }): ReactElement {
  const styles = useStyles();
  const statusLineStyle = useStatusLineStyle();
  const isStacked = useIsStackedLayout();
  const now = useNow();
  const today = toLocalDate(now);
  const dateLine = (
    <Typography variant="caption" color="onHeader" numberOfLines={1}>
      {formatFullDate(today, today)}
    </Typography>
  );
  return (
    <View style={styles.header}>
      <View style={styles.backdrop} />
      <View style={styles.fade} />
      <View style={styles.text}>
        <View style={statusLineStyle}>
          <SyncNotice color="onHeader" fallback={dateLine} />
        </View>
        <Typography role="heading" variant={displayName ? 'title' : 'display'} color="onHeader">
          {homeText.formatGreeting(parseInt(toLocalTime(now), 10), displayName)}
        </Typography>
      </View>
      {!isStacked && <CairnMark size={52} color="onHeader" />}
    </View>
  );
}

export function SimpleHomeHeader(): ReactElement {
  const styles = useStyles();
  const statusLineStyle = useStatusLineStyle();
  const today = useToday();
  return (
    <View style={styles.simpleHeader}>
      <View style={statusLineStyle}>
        <SyncNotice color="text" />
      </View>
      <Typography role="heading" variant="display">
        {formatWeekday(today)}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(({ name, colors }) => {
  const isHighContrast = name === 'highContrast';
  const layer = {
    position: 'absolute',
    left: -spaces.lg,
    right: -spaces.lg,
    zIndex: -1,
    pointerEvents: 'none',
  } as const;
  return {
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spaces.md,
      paddingHorizontal: spaces.xs,
      paddingTop: spaces.lg,
      paddingBottom: isHighContrast ? spaces.lg : 0,
    },
    backdrop: { ...layer, top: -OVERSCROLL_HEIGHT, bottom: -1, backgroundColor: colors.header },
    fade: isHighContrast
      ? layer
      : {
          ...layer,
          bottom: -FADE_HEIGHT,
          height: FADE_HEIGHT,
          backgroundImage: `linear-gradient(to bottom, ${colors.header} 10%, ${colors.background} 100%)`,
        },
    text: { flex: 1 },
    simpleHeader: { paddingHorizontal: spaces.xs, paddingTop: spaces.md },
  };
});
