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
    useByDate && text.formatUseBy(formatDayAndMonth(useByDate, today)),
    expiryDate && text.formatExpiry(formatDayAndMonth(expiryDate, today), expiryDate < today),
  );
}

export function describeStockItem(
  { pack, status, remainingCount }: StockItem,
  today: LocalDate,
): string {
  return joinDetails(
    status === 'open' ? text.formatRemaining(remainingCount) : text.statuses[status],
    formatPackDates(
      status === 'finished' ? { ...pack, useByDate: null, expiryDate: null } : pack,
      today,
    ),
    pack.pharmacy,
    pack.pricePence !== null && formatPrice(pack.pricePence),
  );
}
