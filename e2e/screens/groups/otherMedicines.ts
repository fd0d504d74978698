import { chooseOption, fillField, openTab, pressFirstButton } from '../steps';
import type { ScreenGroup } from '../screenState';

const DEMO_ACCOUNT = { dayCount: 182, hasAllTrackers: true };

export const OTHER_MEDICINE_GROUPS: readonly ScreenGroup[] = [
  {
    name: 'other-medicines',
    account: DEMO_ACCOUNT,
    states: [
      { name: 'log-every-tracker', steps: [openTab('Log')] },
      { name: 'medicines', path: '/medicines' },
      { name: 'medicine-dose', steps: ['Metformin 500 mg, 18:30'] },
      { name: 'medicine-details', steps: ['Back', /^Metformin 500 mg, Every day/] },
      { name: 'medicine-change', steps: ['Change', 'Add a time'] },
      { name: 'medicine-stop', steps: ['Save', 'Stop this medicine'] },
      { name: 'readings-blood-pressure', path: '/readings' },
      { name: 'readings-hba1c', steps: [chooseOption('HbA1c')] },
      { name: 'readings-glucose', steps: [chooseOption('Glucose')] },
      { name: 'reading-edit', steps: [pressFirstButton(/mmol\/L, Yesterday/)] },
    ],
  },
  {
    name: 'other-medicines-empty',
    account: { profile: { enabledFeatures: ['otherMedicines', 'readings'] } },
    states: [
      { name: 'home-optional-trackers-empty' },
      { name: 'medicines-empty', path: '/medicines' },
      { name: 'medicine-add-invalid', steps: ['Add a medicine', 'Save'] },
      { name: 'medicine-dose-missing', path: '/medicines/entry?id=missing' },
      { name: 'readings-empty', path: '/readings' },
      {
        name: 'reading-invalid',
        steps: [
          'Add a reading',
          fillField('Top (systolic)', '80'),
          fillField('Bottom (diastolic)', '120'),
          'Save blood pressure',
        ],
      },
    ],
  },
  ...Object.entries({
    standard: {},
    simple: { simpleHome: true },
    discreet: { discreetMode: true },
  }).map(([variant, profile]): ScreenGroup => ({
    name: `other-medicines-home-${variant}`,
    account: {
      ...DEMO_ACCOUNT,
      dayCount: 7,
      profile: { ...profile, enabledFeatures: ['otherMedicines', 'readings'] },
    },
    states: [{ name: `home-optional-trackers-${variant}` }],
  })),
];
