import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { chooseFile, chooseOption } from '../steps';

const CSV_LINES = [
  'Date,Medicine,Dose,Weight',
  '2026-02-01,Wegovy,0.25,238',
  '2026-02-08,Wegovy,0.25,236.5',
  '2026-02-15,,,23',
];

// prettier-ignore
export const IMPORT_GROUPS: readonly ScreenGroup[] = [
  { name: 'import', account: NEW_ACCOUNT, states: [
    { name: 'import', path: '/import' },
    { name: 'import-unreadable', steps: [chooseFile('export.zip', ['PK\x03\x04\0\0'])], expectedText: 'zip file' },
    { name: 'import-columns', steps: [chooseFile('history.csv', CSV_LINES), chooseOption('Pounds')] },
    { name: 'import-review', steps: ['Review rows'] },
    { name: 'import-result', steps: [/^Import \d+ entries/], expectedText: 'Saved to your account' },
    { name: 'import-batches', path: '/import/batches' },
  ] },
];
