import { formatCount } from './common';

export const timelineText = {
  weightAndDoses: 'Weight and doses',
  doses: 'Doses',
  skippedDose: 'Skipped dose',
  formatMedicines: (medicines: string): string => `Shaded: ${medicines}`,
  formatLaterMedicine: (drugName: string, date: string): string => `then ${drugName} from ${date}`,
  formatTakenCount: (count: number): string => `${formatCount(count, 'dose')} taken`,
  formatSkippedCount: (count: number): string => `${count === 0 ? 'None' : count} skipped`,
};
