import { calculateSupply, findMissedUseByDate } from '@cairnwell/core/supply';
import { formatDayAndMonth } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { NoticeBanner } from '@/design';
import { supplyText } from '@/i18n/supply';
import { useDoseSchedule } from '../useDoseSchedule';
import { usePack } from './usePack';

/** Shows only while the current pack's use-by date falls before the next dose. */
export function ExpiryNotice(): ReactElement | null {
  const today = useToday();
  const { schedule } = useDoseSchedule();
  const packState = usePack(schedule?.plan.drugName ?? '');
  if (!schedule || !packState || packState.isLoading) return null;
  const supply = calculateSupply(packState.pack, packState.doses, schedule);
  const date = findMissedUseByDate(supply, schedule, today);
  if (!date) return null;
  const dateText = formatDayAndMonth(date, today);
  return (
    <NoticeBanner message={supplyText.formatUseByNotice(schedule.plan.form, dateText, 'next')} />
  );
}
