import {
  addDays,
  countDaysBetween,
  formatDayAndMonth,
  formatWeekday,
  type LocalDate,
} from '@cairnwell/core/time';
import { formatDrinkVolume, formatVolumeAmount } from '@cairnwell/core/units';
import {
  calculateRemainingMl,
  calculateWaterAverage,
  listDailyWaterTotals,
  type DailyWaterTotal,
} from '@cairnwell/core/water';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDrinks, useProfile } from '@/data';
import {
  CardHeader,
  createThemedStyles,
  radii,
  spaces,
  SurfaceCard,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { waterText } from '@/i18n/water';
import { useWaterGoalMl } from './useWaterGoalMl';

const DAY_COUNT = 7;
const BAR_HEIGHT = 56;

/** The bar's full height is the goal of that day. */
function DayBar({
  date,
  totalMl,
  isSelected,
}: DailyWaterTotal & { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { volumeUnit } = useProfile();
  const goalMl = useWaterGoalMl(date);
  const isGoalReached = calculateRemainingMl(totalMl, goalMl, volumeUnit) === 0;
  const isStacked = useIsStackedLayout();
  const variant = isSelected ? 'captionStrong' : 'caption';
  return (
    <View style={styles.day}>
      {!isStacked && (
        <Typography variant={variant}>
          {totalMl > 0 ? formatVolumeAmount(totalMl, volumeUnit) : '–'}
        </Typography>
      )}
      <View style={styles.track}>
        <View style={[styles.fill, { height: BAR_HEIGHT * Math.min(totalMl / goalMl, 1) }]}>
          {isGoalReached && <Check size={14} strokeWidth={3} color={colors.surface} />}
        </View>
      </View>
      <Typography variant={variant}>{formatWeekday(date).slice(0, isStacked ? 1 : 3)}</Typography>
      {isSelected && <View style={styles.selectionMark} />}
    </View>
  );
}

interface WaterWeekCardProps {
  selectedDate: LocalDate;
  today: LocalDate;
}

/** Shows the seven-day period, counted back from `today`, that contains `selectedDate`. */
export function WaterWeekCard({ selectedDate, today }: WaterWeekCardProps): ReactElement {
  const styles = useStyles();
  const { volumeUnit } = useProfile();
  const endDate = addDays(selectedDate, countDaysBetween(selectedDate, today) % DAY_COUNT);
  const startDate = addDays(endDate, 1 - DAY_COUNT);
  const { records } = useDrinks({ startDate, endDate });
  const totals = listDailyWaterTotals(records, startDate, DAY_COUNT, volumeUnit);
  const average = calculateWaterAverage(totals);
  const summary = totals
    .map(({ date, totalMl }) => `${formatWeekday(date)} ${formatDrinkVolume(totalMl, volumeUnit)}`)
    .join(', ');
  return (
    <SurfaceCard>
      <View>
        <CardHeader
          title={
            endDate === today
              ? waterText.week.title
              : waterText.week.formatEarlierTitle(formatDayAndMonth(endDate, today))
          }
        />
        <Typography variant="caption">
          {average
            ? waterText.week.formatAverage(
                formatDrinkVolume(average.averageMl, volumeUnit),
                average.loggedDayCount,
              )
            : waterText.week.empty}
        </Typography>
      </View>
      <View accessible role="img" aria-label={summary} style={styles.chart}>
        {totals.map((total) => (
          <DayBar key={total.date} {...total} isSelected={total.date === selectedDate} />
        ))}
      </View>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', marginHorizontal: -spaces.xs },
  day: { flex: 1, alignItems: 'center', gap: spaces.xs },
  track: {
    width: 26,
    height: BAR_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: spaces.sm,
    backgroundColor: colors.track,
  },
  fill: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.water },
  selectionMark: {
    width: 18,
    height: 3,
    marginTop: -2,
    borderRadius: radii.pill,
    backgroundColor: colors.water,
  },
}));
