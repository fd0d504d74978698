import type { MedicineForm } from '@cairnwell/core/entities';
import { formatCount, joinDetails } from './common';

const PACK_NAMES: Record<MedicineForm, string> = { injection: 'pen', tablet: 'pack' };

function formatPosition(doseNumber: number, doseCount: number): string {
  return `dose ${doseNumber} of ${doseCount}`;
}

export const supplyText = {
  formatPosition,
  formatTitle: (form: MedicineForm): string => `Your ${PACK_NAMES[form]}`,
  formatTrack: (form: MedicineForm): string => `Track your ${PACK_NAMES[form]}`,
  trackHint: 'See doses left and get a reminder to reorder',
  formatRemaining: (count: number): string =>
    count === 0 ? 'No doses left' : `${formatCount(count, 'dose')} left`,
  formatUsed: (usedCount: number, doseCount: number): string => `${usedCount} of ${doseCount} used`,
  formatOpened: (date: string, isOpen: boolean): string =>
    `${isOpen ? 'Opened' : 'Counting from'} ${date}`,
  formatUseBy: (date: string, isPast: boolean): string =>
    isPast ? `Past its use-by date, ${date}` : `Use by ${date}`,
  formatRunOut: (form: MedicineForm, date: string, usesSpares: boolean): string =>
    usesSpares
      ? `Counting spares, another ${PACK_NAMES[form]} is needed for ${date}`
      : `Next ${PACK_NAMES[form]} needed for ${date}`,
  formatReorderReminder: (date: string): string => `Reorder reminder on ${date}`,
  reorderDue: 'Time to reorder, if you haven’t already.',
  formatDiscreetUseByNotice: (date: string): string =>
    `A use-by date, ${date}, is before your next dose. Check the leaflet or ask your pharmacist.`,
  formatUseByNotice: (form: MedicineForm, date: string, dose: 'next' | 'current'): string =>
    `This ${PACK_NAMES[form]}’s use-by date, ${date}, is before ${dose === 'next' ? 'your next' : 'this'} dose. Check the leaflet or ask your pharmacist.`,
  formatDoseNumber: (form: MedicineForm, doseNumber: number, doseCount: number): string =>
    `${formatPosition(doseNumber, doseCount)} in this ${PACK_NAMES[form]}`,
  formatExpiry: (date: string, isPast: boolean): string =>
    `${isPast ? 'Expired' : 'Expires'} ${date}`,
  formatNoneOpen: (form: MedicineForm, medicine: string): string =>
    `No ${medicine} ${PACK_NAMES[form]} open`,
  formatWhich: (form: MedicineForm): string => `Which ${PACK_NAMES[form]}?`,
  formatNew: (form: MedicineForm): string => `A new ${PACK_NAMES[form]}`,
  untracked: 'Not from my stock',
  choose: 'Choose',
  formatUnassigned: (form: MedicineForm, date: string): string =>
    `Which ${PACK_NAMES[form]} was your dose on ${date} from?`,
  formatAdd: (form: MedicineForm): string => `Add a ${PACK_NAMES[form]}`,
  formatStartNext: (form: MedicineForm): string => `Start next ${PACK_NAMES[form]}`,
  formatStarted: (form: MedicineForm): string => `New ${PACK_NAMES[form]} started`,
  formatUnfinished: (form: MedicineForm, count: number): string =>
    `This ${PACK_NAMES[form]} has ${formatCount(count, 'dose')} left`,
  unfinishedMessage: 'Cairnwell will count your next doses from the new one instead.',
  formatEdit: (form: MedicineForm): string => `Edit ${PACK_NAMES[form]}`,
  formatSave: (form: MedicineForm): string => `Save ${PACK_NAMES[form]}`,
  saved: 'Stock saved',
  stop: 'Stop tracking stock',
  stopped: 'Stock is no longer tracked',
  remove: 'Remove from stock',
  removed: 'Removed from stock',
  stock: 'Stock',
  emptyStock: 'Nothing in stock',
  formatSpareCount: (form: MedicineForm, count: number): string =>
    count === 0 ? 'No spares' : formatCount(count, `unopened ${PACK_NAMES[form]}`),
  spend: 'Total spend',
  formatSpent: (price: string): string => `${price} spent`,
  formatSpendBasis: (form: MedicineForm, pricedCount: number, unpricedCount: number): string =>
    joinDetails(
      `For ${formatCount(pricedCount, PACK_NAMES[form])}`,
      unpricedCount > 0 && `${unpricedCount} more without a price`,
    ),
  status: 'Status',
  statuses: { open: 'Open', unopened: 'Unopened', finished: 'Finished' },
  formatSpareCountLabel: (form: MedicineForm): string => `How many ${PACK_NAMES[form]}s?`,
  purchase: 'From the box and receipt (optional)',
  expiryDate: 'Expiry date',
  pharmacy: 'Pharmacy',
  formatPriceLabel: (form: MedicineForm): string => `Price per ${PACK_NAMES[form]}`,
  purchaseDate: 'Bought on',
  doseCount: 'Doses when new',
  doseCountHints: {
    injection: 'As on the label. For single-use pens, count the pens in the box.',
    tablet: 'As on the label.',
  } satisfies Record<MedicineForm, string>,
  openedDate: 'Opened',
  openedDateHint: 'Doses logged on or after this date are counted.',
  formatEarlierDose: (form: MedicineForm, date: string): string =>
    `Was your dose on ${date} from this ${PACK_NAMES[form]}?`,
  countEarlierDose: 'Yes, count it',
  useByDate: 'Use by',
  useByDateHint: 'Optional. The leaflet says how long it keeps once opened.',
  reorder: 'Remind me to reorder',
  reorderHint: 'How long before your stock runs out, spares included.',
  formatLeadTime(dayCount: number | null): string {
    if (dayCount === null) return 'Off';
    return dayCount % 7 === 0 ? formatCount(dayCount / 7, 'week') : formatCount(dayCount, 'day');
  },
};
