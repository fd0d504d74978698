import { findMissedUseByDate } from '@cairnwell/core/supply';
import { formatDayAndMonth } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useProfile, useToday } from '@/data';
import { NoticeBanner } from '@/design';
import { supplyText } from '@/i18n/supply';
import { useDoseSchedule } from '../useDoseSchedule';
import { useStock } from './useStock';

/** Shows only while the open pack's use-by date falls before the next dose. */
export function ExpiryNotice(): ReactElement | null {
  const today = useToday();
  const { discreetMode } = useProfile();
  const { schedule } = useDoseSchedule();
  const { stock, isLoading } = useStock();
  const date = schedule && !isLoading && findMissedUseByDate(stock, schedule, today);
  if (!date) return null;
  const dateText = formatDayAndMonth(date, today);
  if (discreetMode)
    return <NoticeBanner message={supplyText.formatDiscreetUseByNotice(dateText)} />;
  return (
    <NoticeBanner message={supplyText.formatUseByNotice(schedule.plan.form, dateText, 'next')} />
  );
}
