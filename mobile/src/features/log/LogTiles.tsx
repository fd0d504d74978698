import { formatFullDate, type LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  applyOpacity,
  PressTarget,
  spaces,
  SurfaceCard,
  Typography,
  useAppTheme,
  useIsStackedLayout,
} from '@/design';
import { logText } from '@/i18n/log';
import type { EnabledLog } from './trackerLogs';

const MAX_COLUMN_COUNT = 4;
const MAX_STACKED_COLUMN_COUNT = 2;

interface LogTilesProps {
  logs: readonly EnabledLog[];
  date: LocalDate;
  today: LocalDate;
}

export function LogTiles({ logs, date, today }: LogTilesProps): ReactElement {
  const { colors } = useAppTheme();
  const maxColumnCount = useIsStackedLayout() ? MAX_STACKED_COLUMN_COUNT : MAX_COLUMN_COUNT;
  const tiles = logs.flatMap((log) =>
    log.tiles.map((tile) => ({ ...tile, tint: colors[log.tracker] })),
  );
  // The fewest columns that need no further row, so that the last row is as full as possible.
  const columnCount = Math.ceil(tiles.length / Math.ceil(tiles.length / maxColumnCount));
  const earlierDate = date < today ? date : undefined;
  return (
    <View role="group" aria-label={logText.tilesLabel} style={styles.grid}>
      {tiles.map(({ title, icon: Icon, tint, getHref }) => (
        <PressTarget
          key={title}
          label={logText.formatTileLabel(title, earlierDate && formatFullDate(earlierDate, today))}
          onPress={() => router.navigate(getHref(earlierDate))}
          style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}
        >
          <SurfaceCard style={styles.tile}>
            <View style={[styles.badge, { backgroundColor: applyOpacity(tint, 0.13) }]}>
              <Icon size={22} color={tint} />
            </View>
            <Typography variant="captionStrong" color="text" isCentered>
              {title}
            </Typography>
          </SurfaceCard>
        </PressTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spaces.xs },
  cell: { padding: spaces.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spaces.md,
    paddingHorizontal: 2,
    borderRadius: 20,
  },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});
