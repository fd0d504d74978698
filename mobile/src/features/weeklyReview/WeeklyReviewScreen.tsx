import { isDateInRange } from '@cairnwell/core/progress';
import { listComparedWeeks, type ReviewWeek } from '@cairnwell/core/weeklyReview';
import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { useProfile, useToday } from '@/data';
import { createThemedStyles, IconButton, radii, ScreenLayout, Typography } from '@/design';
import { useUpdateProfile } from '@/features/common';
import { weeklyReviewText as text } from '@/i18n/weeklyReview';
import { formatWeekDates } from './formatWeekDates';
import { useEndedWeeks, useWeekNumbers } from './useReviewWeeks';
import { WeekFiguresCard } from './WeekFiguresCard';
import { NoWeeksMessage } from './WeekListScreen';
import { WeekWeightCard } from './WeekWeightCard';
import { WinCard } from './WinCard';

/** Shows the week that holds the `date` parameter, or else the latest. */
export function WeeklyReviewScreen(): ReactElement {
  const styles = useStyles();
  const { date = '' } = useLocalSearchParams<{ date?: string }>();
  const today = useToday();
  const { enabledFeatures, dismissedReviewDate } = useProfile();
  const updateProfile = useUpdateProfile();
  const getWeekNumber = useWeekNumbers();
  const weeks = useEndedWeeks();
  const week = weeks?.find((candidate) => isDateInRange(date, candidate)) ?? weeks?.at(-1);

  const unreadDate = week && week.endDate > (dismissedReviewDate ?? '') ? week.endDate : null;
  const dismissPrompt = useEffectEvent(() => updateProfile({ dismissedReviewDate: unreadDate }));
  useEffect(() => {
    if (unreadDate) void dismissPrompt();
  }, [unreadDate]);

  if (!weeks || !week) {
    return (
      <ScreenLayout title={text.title}>
        <NoWeeksMessage isLoading={!weeks} />
      </ScreenLayout>
    );
  }
  const index = weeks.indexOf(week);
  const [previousWeek, nextWeek] = [weeks[index - 1], weeks[index + 1]];
  const openWeek = (target: ReviewWeek | undefined): void =>
    router.setParams({ date: target?.startDate });
  return (
    <ScreenLayout title={text.formatTitle(getWeekNumber(week))}>
      <View style={styles.navigator}>
        <IconButton
          label={text.previousWeek}
          icon={ChevronLeft}
          color="accent"
          isDisabled={!previousWeek}
          isRepeatable
          onPress={() => openWeek(previousWeek)}
        />
        <Typography variant="label" color="accent" isCentered style={styles.dates}>
          {formatWeekDates(week, today)}
        </Typography>
        <IconButton
          label={text.nextWeek}
          icon={ChevronRight}
          color="accent"
          isDisabled={!nextWeek}
          isRepeatable
          onPress={() => openWeek(nextWeek)}
        />
      </View>
      <Fragment key={week.startDate}>
        {enabledFeatures.includes('weight') && (
          <WeekWeightCard weeks={listComparedWeeks(weeks, week)} />
        )}
        <WeekFiguresCard week={week} previousWeek={previousWeek} />
        <WinCard week={week} />
      </Fragment>
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  navigator: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  dates: { flex: 1 },
}));
