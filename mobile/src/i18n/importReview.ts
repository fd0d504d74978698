import type { ImportRow, ReviewReason, RowProblem } from '@cairnwell/core/csvImport';
import { MAX_DOSE_MG, MEASUREMENT_RANGES } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatCount, joinDetails } from './common';

export type ReviewCounts = Record<'selected' | 'skipped' | 'undecided' | 'problem', number>;

const ENTRY_NOUNS: Record<ImportRow['type'], string> = {
  dose: 'dose',
  weight: 'weight',
  bodyFat: 'body fat reading',
  waist: 'waist measurement',
  symptom: 'symptom',
};

const REASONS: Record<ReviewReason, string> = {
  note: 'A note on this line may say otherwise.',
  status: 'The file doesn’t make clear whether this dose was taken.',
  stones: 'A spreadsheet shortens .10 to .1, so this could be 10 lb rather than 1 lb.',
  strength: 'This is outside the strengths that this medicine comes in.',
  interval: 'This is unusually close to another dose of this medicine.',
  jump: 'This is a big jump from your other weights.',
  date: 'This date doesn’t fit with the ones around it.',
};

export const importReviewText = {
  title: 'Review',
  formatSelected(rows: readonly ImportRow[]): string {
    const parts = Object.entries(ENTRY_NOUNS).flatMap(([type, noun]) => {
      const count = rows.filter((row) => row.type === type).length;
      return count > 0 ? formatCount(count, noun).replace(' ', '\u00A0') : [];
    });
    const lastPart = parts.pop() ?? 'Nothing to import';
    return parts.length > 0 ? `${parts.join(', ')} and ${lastPart}` : lastPart;
  },
  formatCounts: ({ selected, skipped, undecided, problem }: ReviewCounts): string =>
    joinDetails(
      `${formatNumber(selected)} new`,
      `${formatNumber(skipped)} skipped`,
      undecided > 0 ? `${formatNumber(undecided)} to check` : '',
      problem > 0 ? formatCount(problem, 'problem') : '',
    ),
  undecidedHint: 'A row to check is left out until you decide.',
  acceptAll: 'Accept the rest as shown',
  problemHint: 'A row with a problem is left out unless you correct it.',
  formatUnusedNotes: (count: number): string =>
    `${formatCount(count, 'note')} left out. A note is kept only with a dose.`,
  formatUnread: (count: number): string =>
    `${formatCount(count, 'other line')} left out, listed at the end.`,
  unreadLine: 'Nothing imported from this line',
  filterLabel: 'Show',
  filters: [
    { value: 'all', label: 'All' },
    { value: 'check', label: 'To check' },
    { value: 'new', label: 'New' },
    { value: 'matched', label: 'Matches' },
  ] as const,
  formatSource: (lineNumber: number, cells: readonly string[]): string =>
    `Line ${lineNumber}: ${joinDetails(...cells)}`,
  matches: { existing: 'Already logged', repeat: 'Repeated in this file' },
  reasons: REASONS,
  decisions: { taken: 'Taken', skipped: 'Skipped', include: 'Import', exclude: 'Leave out' },
  formatNotTaken: (medicine: string): string => `${medicine}, not taken`,
  correction: {
    formatTitle: (lineNumber: number): string => `Correct line ${lineNumber}`,
    formatOpen: (type: ImportRow['type'], lineNumber: number): string =>
      `Correct the ${ENTRY_NOUNS[type]} on line ${lineNumber}`,
    corrected: 'Corrected',
    drugName: 'Medicine name',
    doseMg: 'Dose',
    status: 'Taken or skipped',
    submit: 'Use this',
  },
  empty: {
    title: 'No entries found',
    message: 'Go back and check which columns hold them.',
  },
  formatConfirm: (count: number): string => `Import ${formatCount(count, 'entry', 'entries')}`,
};

export function describeRowProblem({ field, code }: RowProblem): string {
  const { weight, bodyFat, waist } = MEASUREMENT_RANGES;
  if (code === 'before_birth') return 'The date is before you were born';
  if (code === 'future_date') return 'The date is in the future';
  if (code === 'weight_out_of_range')
    return `The weight is outside ${weight.min} to ${weight.max} kg`;
  if (code === 'unknown_unit')
    return field === 'dose' ? 'The dose is not in mg' : 'The unit is not kg, lb or st';
  return {
    date: 'The date or time can’t be read',
    weight: 'The weight can’t be read',
    bodyFat: `Body fat needs a number from ${bodyFat.min} to ${bodyFat.max}%`,
    waist: `A waist needs a number from ${waist.min} to ${waist.max} cm`,
    dose: `The dose needs one amount, above 0 and up to ${MAX_DOSE_MG} mg`,
    drugName: 'The medicine name can’t be saved',
  }[field];
}
