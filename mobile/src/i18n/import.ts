import {
  MAX_IMPORT_BYTE_COUNT,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_ENTRY_COUNT,
  MAX_IMPORT_ROW_COUNT,
  type ColumnRole,
  type FileProblem,
} from '@cairnwell/core/csvImport';
import { formatNumber } from '@cairnwell/core/numbers';
import { formatCount } from './common';

const formatEntries = (count: number): string => formatCount(count, 'entry', 'entries');

export const importText = {
  title: 'Import history',
  rowTitle: 'Import history from CSV',
  /** `neutral` names no tracker, for a user who has turned Medication or Weight off. */
  scopes: {
    named: {
      rowSubtitle: 'Doses and weights from another app',
      pickMessage:
        'Add past doses and weights from another app, your scales or your own spreadsheet.',
      undoSubtitle: 'Your medication plan stays as it is.',
      resultMessage: 'They are in your charts now. Your medication plan has not changed.',
    },
    neutral: {
      rowSubtitle: 'Your records from another app',
      pickMessage: 'Add past records from another app or your own spreadsheet.',
      undoSubtitle: 'Your other entries stay as they are.',
      resultMessage: 'Each one shows in your charts while its tracker is turned on.',
    },
  },
  formatTrackerOff: (tracker: string): string =>
    `The ${tracker} tracker is turned off. This file’s entries for it are still imported, and show when you turn it on.`,
  formatStep: (stepNumber: number): string => `Step ${stepNumber} of 3`,
  pick: {
    title: 'Bring your history with you',
    exportStep: {
      title: 'Save it as a CSV file',
      subtitle: 'Look for Export in the other app, or Save As in your spreadsheet.',
    },
    reviewStep: {
      title: 'Check every row first',
      subtitle: 'Anything you have already logged is skipped.',
    },
    undoTitle: 'Undo it at any time',
    choose: 'Choose a file',
    chooseAnother: 'Choose another file',
  },
  mapping: {
    title: 'Check columns',
    columns: 'Columns',
    formatTableTitle: (tableNumber: number): string => `Columns, part ${tableNumber}`,
    formatColumnName: (columnNumber: number): string => `Column ${columnNumber}`,
    formatUnmapped: (names: readonly string[]): string =>
      `${names.length === 1 ? 'Column' : 'Columns'} not imported: ${names.join(', ')}`,
    symptoms: 'Symptoms',
    symptomsHint: 'Choose each column that is named after one symptom.',
    tooManyEntries: `These columns hold more than ${formatNumber(MAX_IMPORT_ENTRY_COUNT)} entries. Import fewer columns, or split the file.`,
    undecoded:
      'Some characters in this file can’t be read, such as ½, £ or an apostrophe. To keep them, save it again: in Excel, choose Save As, then CSV UTF-8.',
    notUsed: 'No column chosen',
    showAll: 'More kinds of column',
    continue: 'Review rows',
    missingRole: {
      date: 'Choose the column that holds the date.',
      value: 'Choose the column that holds the figures to import.',
    },
    unanswered: 'Answer each question to carry on.',
  },
  questions: {
    needsAnswer: 'Choose an answer.',
    formatDateOrder: (example: string): string => `Which date is ${example}?`,
    dateOrders: { dayFirst: 'Day first', monthFirst: 'Month first' },
    formatWeightUnit: (example: string): string => `Which unit is ${example} in?`,
    weightUnits: [
      { value: 'kg', label: 'Kilograms' },
      { value: 'lb', label: 'Pounds' },
      { value: 'stLb', label: 'Stones and pounds' },
      { value: 'st', label: 'Decimal stones' },
    ] as const,
    weightUnitHint: '15.5 is 15 st 5 lb in stones and pounds, and 15 st 7 lb in decimal stones.',
    formatWaistUnit: (example: string): string => `Which unit is the waist of ${example} in?`,
    waistUnits: [
      { value: 'cm', label: 'Centimetres' },
      { value: 'in', label: 'Inches' },
    ] as const,
    statuses: 'What do these mean?',
    formatStatusesHint: (columnNames: readonly string[]): string =>
      `They are under “${columnNames.join('” and “')}”. If that isn’t about taking the dose, choose Taken for each.`,
    formatStatusCell: (cell: string): string => (cell ? `“${cell}”` : 'Left blank'),
    statusMeanings: [
      { value: 'taken', label: 'Taken' },
      { value: 'skipped', label: 'Skipped' },
      { value: 'noDose', label: 'No dose' },
    ] as const,
    drugName: 'Which medicine are these doses of?',
    drugNameField: 'Medicine name',
    person: 'Whose entries are yours?',
    formatFirstYear: (example: string): string => `Which year is the first date, ${example}, in?`,
    medicines: 'Which medicines do you want to import?',
  },
  result: {
    formatTitle: (count: number): string => `${formatEntries(count)} imported`,
    syncLabel: 'Saving to your account',
    formatProgress: (savedCount: number, count: number): string =>
      `Saving to your account: ${formatNumber(savedCount)} of ${formatNumber(count)}`,
    synced: 'Saved to your account',
    waiting: 'Saved on this phone, and waiting to sync',
    openProgress: 'See your progress',
  },
  batches: {
    title: 'Past imports',
    subtitle: 'See or undo an import',
    empty: {
      title: 'No imports yet',
      message: 'Each file that you import is listed here, so that you can undo it.',
    },
    formatCounts: (importedCount: number, skippedCount: number): string =>
      `${formatNumber(importedCount)} imported · ${formatNumber(skippedCount)} left out`,
    undo: 'Undo import',
    formatUndo: (fileName: string): string => `Undo import of ${fileName}`,
    formatConfirmTitle: (count: number): string => `Remove ${formatEntries(count)}?`,
    formatConfirmMessage: (editedCount: number): string =>
      editedCount > 0
        ? `You have edited ${formatEntries(editedCount)} since this import. Edited entries are removed too, and your edits will be lost.`
        : 'Everything from this import is removed. To bring it back, import the file again.',
    undone: 'Import undone',
  },
};

export const columnRoleNames: Record<ColumnRole, string> = {
  date: 'Date',
  time: 'Time',
  type: 'Type of entry',
  value: 'Value',
  unit: 'Unit',
  weight: 'Weight',
  pounds: 'Pounds, beside stones',
  dose: 'Dose',
  drugName: 'Medicine name',
  status: 'Taken or skipped',
  weightUnit: 'Unit of the weight',
  weightDate: 'Date of the weight',
  weightTime: 'Time of the weight',
  doseTime: 'Time of the dose',
  scheduledDate: 'Scheduled date',
  scheduledTime: 'Scheduled time',
  month: 'Month',
  year: 'Year',
  tabletCount: 'Number of tablets',
  notes: 'Note on the dose',
  site: 'Injection site',
  bodyFat: 'Body fat',
  waist: 'Waist',
  person: 'Person',
  deleted: 'Marked as deleted',
};

export function describeFileProblem(problem: FileProblem): { title: string; message: string } {
  const splitAdvice = 'Export a shorter period, or split the file.';
  switch (problem.code) {
    case 'too_many_rows':
      return {
        title: `This file has ${formatCount(problem.rowCount, 'row')}`,
        message: `You can import up to ${formatNumber(MAX_IMPORT_ROW_COUNT)} at a time. ${splitAdvice}`,
      };
    case 'too_many_lines':
      return {
        title: `This file has more than ${formatCount(MAX_IMPORT_ROW_COUNT, 'row')}`,
        message: splitAdvice,
      };
    case 'too_many_columns':
      return {
        title: `This file has more than ${MAX_IMPORT_COLUMN_COUNT} columns`,
        message: 'Open it in a spreadsheet, delete the columns you don’t need, and save it as CSV.',
      };
    case 'no_delimiter':
      return {
        title: 'The columns can’t be told apart',
        message:
          'They need commas, semicolons or tabs between them, not spaces. Delete any title above the headings, or open the file in a spreadsheet and save it as CSV.',
      };
    case 'split_date':
      return {
        title: `A comma splits the date on line ${problem.lineNumber}`,
        message:
          'Commas also separate this file’s columns. Write the dates without one, as in 14 Mar 2026, or put them in double quotes.',
      };
    case 'stray_quote':
      return {
        title: `Line ${problem.lineNumber} has a stray quotation mark`,
        message: 'It hides where the columns end. Delete it, then choose the file again.',
      };
    case 'too_large':
      return {
        title: `This file is over ${MAX_IMPORT_BYTE_COUNT / 1024 ** 2} MB`,
        message: splitAdvice,
      };
    case 'archive':
      return {
        title: 'This is a zip file',
        message: 'Open it in your Files app to unzip it, then choose the CSV file inside.',
      };
    case 'spreadsheet':
      return {
        title: 'This is a spreadsheet file',
        message: 'Open it in Excel, Numbers or Sheets, save a copy as CSV, then choose that copy.',
      };
    case 'not_text':
      return {
        title: 'This file can’t be read as CSV',
        message: 'Export it again as CSV. In Excel, choose Save As, then CSV UTF-8.',
      };
    case 'no_rows':
      return {
        title: 'This file has no entries',
        message: 'Check that the export covers the dates you want, then try again.',
      };
    case 'unreadable':
      return {
        title: 'Couldn’t open that file',
        message: 'If it is in cloud storage, download it to your phone and try again.',
      };
  }
}
