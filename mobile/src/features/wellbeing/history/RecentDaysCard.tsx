import { addDays, formatRelativeDate, formatWeekday, type LocalDate } from '@cairnwell/core/time';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecords } from '@/data';
import {
  applyOpacity,
  CardHeader,
  createThemedStyles,
  PressTarget,
  radii,
  spaces,
  SurfaceCard,
  trackerIcons,
  Typography,
  useIsStackedLayout,
  useAppTheme,
} from '@/design';
import { formatRatings, wellbeingText as text } from '@/i18n/wellbeing';
import { openCheckin } from '../openCheckin';
import { RatingIcon } from '../RatingIcon';

export function RecentDaysCard({ today }: { today: LocalDate }): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  // Seven columns would be narrower than a thumb on a small screen.
  const dayCount = useIsStackedLayout() ? 5 : 7;
  const startDate = addDays(today, 1 - dayCount);
  const { records } = useRecords('wellbeingCheckin', { startDate, endDate: today });
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(startDate, index));
  return (
    <SurfaceCard role="group" aria-label={text.formatRecentTitle(dayCount)}>
      <CardHeader
        title={text.formatRecentTitle(dayCount)}
        icon={trackerIcons.wellbeing}
        color="wellbeing"
      />
      <View style={styles.days}>
        {dates.map((date) => {
          const checkin = records.find((record) => record.date === date);
          return (
            <View key={date} style={styles.day}>
              <PressTarget
                label={`${formatRelativeDate(date, today)}: ${checkin ? formatRatings(checkin) || text.checkedIn : text.noCheckin}`}
                onPress={() => openCheckin(date)}
                style={styles.target}
              >
                {checkin ? (
                  <View style={[styles.column, styles.filledColumn]}>
                    {(checkin.mood ?? checkin.energy) === null && (
                      <Check size={20} color={colors.wellbeing} />
                    )}
                    {checkin.mood !== null && (
                      <RatingIcon scale="mood" rating={checkin.mood} size={28} />
                    )}
                    {checkin.energy !== null && (
                      <RatingIcon scale="energy" rating={checkin.energy} size={26} />
                    )}
                  </View>
                ) : (
                  <View style={[styles.column, styles.emptyColumn]}>
                    <Plus size={20} color={colors.textSecondary} />
                  </View>
                )}
              </PressTarget>
              <Typography
                aria-hidden
                variant={date === today ? 'captionStrong' : 'caption'}
                numberOfLines={1}
              >
                {formatWeekday(date).slice(0, 3)}
              </Typography>
            </View>
          );
        })}
      </View>
      <Typography variant="caption">{text.recentHint}</Typography>
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  days: { flexDirection: 'row', marginHorizontal: -spaces.sm },
  day: { flex: 1, alignItems: 'center', gap: spaces.xs },
  target: { alignSelf: 'stretch', alignItems: 'center' },
  column: {
    width: 40,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.xs,
    borderRadius: radii.card,
  },
  filledColumn: { backgroundColor: applyOpacity(colors.wellbeing, 0.1) },
  emptyColumn: { borderWidth, borderStyle: 'dashed', borderColor: colors.outline },
}));
