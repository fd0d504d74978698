import { formatDayAndMonth, formatFullDate, toLocalTime } from '@cairnwell/core/time';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useIsHistoryComplete, useNow, useProfile, useToday } from '@/data';
import { CairnMark, createPressHandler, Typography, useIsStackedLayout } from '@/design';
import { SyncNotice } from '@/features/sync';
import { ProgressCairn, useIsProgressShown, useProgressHeadline } from '@/features/weight';
import { joinDetails } from '@/i18n/common';
import { homeText } from '@/i18n/home';
import { useStatusLineStyle } from './useStatusLineStyle';
import { useTreatmentWeek } from './useTreatmentWeek';

function DateLine({ weekNumber }: { weekNumber: number | null }): ReactElement {
  const today = useToday();
  const isShortened = useIsStackedLayout() && weekNumber !== null;
  return (
    <Typography variant="caption" color="onHeader" numberOfLines={1}>
      {joinDetails(
        (isShortened ? formatDayAndMonth : formatFullDate)(today, today),
        weekNumber !== null && homeText.formatWeek(weekNumber),
      )}
    </Typography>
  );
}

function TreatmentDateLine(): ReactElement {
  return <DateLine weekNumber={useTreatmentWeek()} />;
}

function HeaderRow({ cairn, children }: { cairn: ReactNode; children: ReactNode }): ReactElement {
  const statusLineStyle = useStatusLineStyle();
  const isStacked = useIsStackedLayout();
  const dateLine = useIsHistoryComplete() ? <TreatmentDateLine /> : <DateLine weekNumber={null} />;
  return (
    <>
      <View style={styles.text}>
        <View style={statusLineStyle}>
          <SyncNotice color="onHeader" fallback={dateLine} />
        </View>
        {children}
      </View>
      {!isStacked && cairn}
    </>
  );
}

function GreetingRow(): ReactElement {
  const { displayName } = useProfile();
  const hour = parseInt(toLocalTime(useNow()), 10);
  return (
    <HeaderRow cairn={<CairnMark size={52} color="onHeader" />}>
      <Typography role="heading" variant={displayName ? 'title' : 'display'} color="onHeader">
        {homeText.formatGreeting(hour, displayName)}
      </Typography>
    </HeaderRow>
  );
}

/** The tap is a shortcut: assistive technology reaches the same screen from Weight. */
function ProgressRow(): ReactElement {
  const headline = useProgressHeadline();
  const isStacked = useIsStackedLayout();
  if (!headline) return <GreetingRow />;
  const { title, detail, milestones } = headline;
  return (
    <HeaderRow cairn={<ProgressCairn milestones={milestones} size={68} color="onHeader" />}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={createPressHandler(() => router.navigate('/weight/total'))}
        style={({ pressed }) => pressed && styles.pressed}
      >
        <Typography role="heading" variant={isStacked ? 'title' : 'display'} color="onHeader">
          {title}
        </Typography>
        <Typography variant="caption" color="onHeader">
          {detail}
        </Typography>
      </Pressable>
    </HeaderRow>
  );
}

/** The total change and the cairn or, where there is none to show, a greeting. */
export function HeaderContent(): ReactElement {
  const isProgressShown = useIsProgressShown();
  return useIsHistoryComplete() && isProgressShown ? <ProgressRow /> : <GreetingRow />;
}

const styles = StyleSheet.create({ text: { flex: 1 }, pressed: { opacity: 0.72 } });
