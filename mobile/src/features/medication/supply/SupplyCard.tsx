import { formatMedicine, getDoseDate, type DoseSchedule } from '@cairnwell/core/medication';
import { findOpenItem, findShortfall, type StockItem } from '@cairnwell/core/supply';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/data';
import {
  ActionButton,
  AdaptiveRow,
  CardHeader,
  NoticeBanner,
  spaces,
  SurfaceCard,
  Typography,
} from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { joinDetails } from '@/i18n/common';
import { supplyText as text } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';
import { formatPackDates } from './describePack';
import { DoseMeter } from './DoseMeter';
import { ExpiryNotice } from './ExpiryNotice';
import { useStartNextPack } from './useStartNextPack';

interface SupplyCardProps {
  stock: readonly StockItem[];
  schedule: DoseSchedule;
}

/** The doses left in the open pack, and when the stock runs out. */
export function SupplyStatus({ stock, schedule }: SupplyCardProps): ReactElement {
  const today = useToday();
  const { plan, lastTakenDose } = schedule;
  const { form, remindersOn } = plan;
  const item = findOpenItem(stock, plan, today);
  const shortfall = findShortfall(stock, schedule, today);
  const reorderDate = shortfall?.reorderDate;
  const isReorderPending = reorderDate && reorderDate > today;
  const formatDate = (date: LocalDate): string => formatDayAndMonth(date, today);
  const hasOtherStock = !item && stock.some(({ status }) => status !== 'finished');
  // The dose form asks which pack a dose came from, but the watch cannot.
  const unassignedDose =
    lastTakenDose?.source === 'watch' && !lastTakenDose.packId && !item && lastTakenDose;

  return (
    <>
      <View style={styles.summary}>
        <Typography variant="title">
          {hasOtherStock
            ? text.formatNoneOpen(form, formatMedicine(plan))
            : text.formatRemaining(item?.remainingCount ?? 0)}
        </Typography>
        {item && <DoseMeter doseCount={item.pack.doseCount} remainingCount={item.remainingCount} />}
        {item && (
          <Typography variant="caption">
            {joinDetails(
              text.formatUsed(item.pack.doseCount - item.remainingCount, item.pack.doseCount),
              formatPackDates({ ...item.pack, expiryDate: null }, today),
            )}
          </Typography>
        )}
      </View>
      {shortfall && shortfall.date >= today && (
        <View>
          <Typography>
            {text.formatRunOut(
              shortfall.plan.form,
              formatDate(shortfall.date),
              shortfall.usesSpares,
            )}
          </Typography>
          <Typography variant="caption">
            {joinDetails(
              formatMedicine(shortfall.plan),
              isReorderPending && text.formatReorderReminder(formatDate(reorderDate)),
            )}
          </Typography>
        </View>
      )}
      {unassignedDose && (
        <NoticeBanner
          message={text.formatUnassigned(form, formatDate(getDoseDate(unassignedDose)))}
          action={{
            label: text.choose,
            onPress: () =>
              router.navigate({ pathname: '/medication/dose', params: { id: unassignedDose.id } }),
          }}
        />
      )}
      {reorderDate && !isReorderPending && <NoticeBanner icon={Bell} message={text.reorderDue} />}
      <ExpiryNotice />
      {/* With dose reminders on, the plan card shows this notice. */}
      {isReorderPending && !remindersOn && <NotificationAccessNotice />}
    </>
  );
}

export function SupplyCard({ stock, schedule }: SupplyCardProps): ReactElement {
  const { plan } = schedule;
  const { form } = plan;
  const item = findOpenItem(stock, plan, useToday());
  const startNextPack = useStartNextPack(stock, plan);
  return (
    <SurfaceCard role="group" aria-label={text.formatTitle(form)}>
      <CardHeader title={text.formatTitle(form)} icon={Package} color="medication" />
      <SupplyStatus stock={stock} schedule={schedule} />
      <AdaptiveRow>
        {item && (
          <ActionButton
            label={text.formatEdit(form)}
            variant="tonal"
            size="compact"
            onPress={() => openPackEditor(item.pack.id)}
          />
        )}
        <ActionButton
          label={text.formatStartNext(form)}
          variant={item ? 'outlined' : 'filled'}
          size="compact"
          onPress={startNextPack}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: spaces.sm } });
