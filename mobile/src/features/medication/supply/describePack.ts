import type { SupplyPack } from '@cairnwell/core/entities';
import { formatMedicine } from '@cairnwell/core/medication';
import { formatPrice, type StockItem } from '@cairnwell/core/supply';
import { formatDayAndMonth, type LocalDate } from '@cairnwell/core/time';
import { joinDetails } from '@/i18n/common';
import { supplyText as text } from '@/i18n/supply';

export function formatPackName({ drugName, doseMg }: SupplyPack): string {
  return doseMg === null ? drugName : formatMedicine({ drugName, doseMg });
}

/** Returns "Opened 1 March · Use by 31 March". */
export function formatPackDates(
  { openedDate, useByDate, expiryDate }: SupplyPack,
  today: LocalDate,
): string {
  return joinDetails(
    openedDate && text.formatOpened(formatDayAndMonth(openedDate, today), openedDate <= today),
    useByDate && text.formatUseBy(formatDayAndMonth(useByDate, today), useByDate < today),
    expiryDate && text.formatExpiry(formatDayAndMonth(expiryDate, today), expiryDate < today),
  );
}

/** One line each for the pack's state, its dates and its purchase. */
export function describeStockItem(
  { pack, status, remainingCount }: StockItem,
  today: LocalDate,
): string {
  const state = status === 'open' ? text.formatRemaining(remainingCount) : text.statuses[status];
  return [
    joinDetails(state, formatPackDates({ ...pack, useByDate: null, expiryDate: null }, today)),
    status !== 'finished' && formatPackDates({ ...pack, openedDate: null }, today),
    joinDetails(pack.pharmacy, pack.pricePence !== null && formatPrice(pack.pricePence)),
  ]
    .filter(Boolean)
    .join('\n');
}
