import { resumeApp } from '../../support';
import { DEMO_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { chooseOption, pressFirstButton, setPermission } from '../steps';

// prettier-ignore
export const TREATMENT_GROUPS: readonly ScreenGroup[] = [
  { name: 'treatment', account: DEMO_ACCOUNT, states: [
    { name: 'home', path: '/', steps: [setPermission('health', 'granted')], expectedText: /[\d,]+ steps/ },
    { name: 'medication', path: '/medication' },
    { name: 'supply', steps: ['Edit pen'] },
    { name: 'plan', path: '/medication/plan' },
    { name: 'dose', path: '/medication/dose', steps: [chooseOption('Thigh, left')] },
    { name: 'dose-details', steps: [/^Change/] },
    { name: 'dose-skip', path: '/medication/dose', steps: ['I skipped this dose'] },
    { name: 'weight', path: '/weight' },
    { name: 'weight-correction', steps: [pressFirstButton(/^13 st 13 lb/)] },
    { name: 'weight-entry', path: '/weight/entry' },
    { name: 'sources', path: '/sources' },
    { name: 'wellbeing', path: '/wellbeing' },
    { name: 'check-in', path: '/wellbeing/check-in' },
    { name: 'how-you-felt', path: '/how-you-felt' },
    { name: 'summary', path: '/summary' },
    { name: 'log', path: '/log' },
    { name: 'progress', path: '/progress', expectedText: 'Week by week' },
    { name: 'home-overdue', path: '/', steps: [(page) => page.clock.setSystemTime('2027-03-13T09:00'), resumeApp], expectedText: /not logged|overdue/i },
  ] },
];
