import { describe } from 'vitest';
import { testLayout } from './support';

describe.each([
  '14/03/2026',
  '14-3-26',
  '14.03.2026',
  '14. 3. 2026',
  '3/14/2026',
  '2026/3/14',
  '2026-Mar-14',
  '14-Mar-26',
  '14MAR2026',
  'March 14th, 2026',
  'Saturday, 14 March 2026',
  'Sat. 14 Mar. 2026',
  '14/03/2026 (Sat)',
  'w/c 14/03/26',
])('the date %s', (date) => {
  testLayout('is 14 March', ['Date;Kg', `${date};90`], ['2026-03-14 90 kg']);
});

describe.each([
  '15st4lb',
  '15 ST 4 LBS',
  '15st. 4lb.',
  '15 stone, 4 pounds',
  '15s 4',
  "15'4",
  '15:04',
  '15st 4 (after lunch)',
])('the weight %s', (weight) => {
  testLayout(
    'is 15 st 4 lb',
    ['Date;Weight (st)', `14/03/2026;${weight}`],
    ['2026-03-14 97.07 kg'],
  );
});

describe.each(['Skipped', 'MISSED', 'not taken', 'Didn’t take', 'No', 'N', 'false', '0', 'Forgot'])(
  'the status %s',
  (status) => {
    testLayout(
      'is skipped',
      ['Date;Jab;Status', `14/03/2026;Wegovy 1mg;${status}`],
      ['2026-03-14 Wegovy 1 mg skipped'],
    );
  },
);
