import { formatWeekday } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '@/data';
import { createThemedStyles, spaces, Typography } from '@/design';
import { SyncNotice } from '@/features/sync';
import { HeaderContent } from './HeaderContent';
import { useStatusLineStyle } from './useStatusLineStyle';

const FADE_HEIGHT = 330;
/** Covers the area that a pull to refresh reveals on iOS. */
const OVERSCROLL_HEIGHT = 600;

export function HomeHeader(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.backdrop} />
      <View style={styles.fade} />
      <HeaderContent />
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
    simpleHeader: { paddingHorizontal: spaces.xs, paddingTop: spaces.md },
  };
});
