import { NEW_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { chooseFile, chooseOption } from '../steps';

const CSV_LINES = [
  'Date,Medicine,Dose,Weight',
  '2026-02-01,Wegovy,0.25,238',
  '2026-02-08,Wegovy,0.25,236.5',
  '2026-02-15,,,23',
];

const DOUBTFUL_LINES = [
  'Date,Jab,Done,Site,Weight (st),Body fat,Nausea,Cost,Notes',
  '2026-11-02,Mounjaro 5mg,yes,Left thigh,15.9,38.2,Mild,£149,',
  '2026-11-09,Mounjaro 5mg,x,,15.7,,,,missed - pen delivery late',
  '2026-11-16,Mounjaro 75mg,x,Right arm,holiday,,,,',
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
    { name: 'import-statuses', path: '/import', steps: [chooseFile('jabs.csv', DOUBTFUL_LINES), chooseOption('Stones and pounds')] },
    { name: 'import-symptom-columns', steps: [/^Symptoms/] },
    { name: 'import-checks', steps: ['Done', (page) => page.getByRole('radio', { name: 'Taken' }).last().click(), 'Review rows'], expectedText: '2 to check' },
    { name: 'import-correction', steps: ['Correct the dose on line 3'] },
  ] },
];
