import type { DoseSchedule } from '@cairnwell/core/medication';
import { calculateSupply } from '@cairnwell/core/supply';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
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
  requestConfirmation,
  spaces,
  SurfaceCard,
  Typography,
} from '@/design';
import { NotificationAccessNotice } from '@/features/reminders';
import { joinDetails } from '@/i18n/common';
import { supplyText as text } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';
import { DoseMeter } from './DoseMeter';
import { ExpiryNotice } from './ExpiryNotice';
import type { PackState } from './usePack';

interface SupplyCardProps {
  packState: PackState;
  schedule: DoseSchedule;
}

export function SupplyCard({ packState, schedule }: SupplyCardProps): ReactElement {
  const today = useToday();
  const { pack, doses, startNextPack } = packState;
  const { form, remindersOn } = schedule.plan;
  const { remainingCount, isExceeded, runOutDate, reorderDate } = calculateSupply(
    pack,
    doses,
    schedule,
  );
  const isReorderPending = reorderDate !== null && reorderDate > today;
  const formatDate = (date: LocalDate): string => formatDayAndMonth(date, today);
  const details = [
    text.formatUsed(pack.doseCount - remainingCount, pack.doseCount),
    pack.openedDate && text.formatOpened(formatDate(pack.openedDate), pack.openedDate <= today),
    pack.useByDate && text.formatUseBy(formatDate(pack.useByDate)),
  ];

  async function confirmNextPack(): Promise<void> {
    const isConfirmed =
      remainingCount === 0 ||
      (await requestConfirmation({
        title: text.formatUnfinished(form, remainingCount),
        message: text.unfinishedMessage,
        confirmLabel: text.formatStartNext(form),
      }));
    if (isConfirmed) await startNextPack(form);
  }

  return (
    <SurfaceCard role="group" aria-label={text.formatTitle(form)}>
      <CardHeader title={text.formatTitle(form)} icon={Package} color="medication" />
      <View style={styles.summary}>
        <Typography variant="title">{text.formatRemaining(remainingCount)}</Typography>
        <DoseMeter doseCount={pack.doseCount} remainingCount={remainingCount} />
        <Typography variant="caption">{joinDetails(...details)}</Typography>
      </View>
      {!isExceeded && runOutDate >= today && (
        <View>
          <Typography>{text.formatRunOut(form, formatDate(runOutDate))}</Typography>
          {isReorderPending && (
            <Typography variant="caption">
              {text.formatReorderReminder(formatDate(reorderDate))}
            </Typography>
          )}
        </View>
      )}
      {reorderDate !== null && !isReorderPending && (
        <NoticeBanner icon={Bell} message={text.reorderDue} />
      )}
      <ExpiryNotice />
      {/* With dose reminders on, the plan card shows this notice. */}
      {isReorderPending && !remindersOn && <NotificationAccessNotice />}
      <AdaptiveRow>
        <ActionButton
          label={text.formatEdit(form)}
          variant="tonal"
          size="compact"
          onPress={openPackEditor}
        />
        <ActionButton
          label={text.formatStartNext(form)}
          variant={remainingCount === 0 ? 'filled' : 'outlined'}
          size="compact"
          onPress={confirmNextPack}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ summary: { gap: spaces.sm } });
