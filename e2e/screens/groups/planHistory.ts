import { resumeApp } from '../../support';
import { DEMO_ACCOUNT } from '../accounts';
import type { ScreenGroup } from '../screenState';
import { chooseOption, waitForSheetToClose } from '../steps';

// prettier-ignore
export const PLAN_HISTORY_GROUPS: readonly ScreenGroup[] = [
  { name: 'plan-history', account: DEMO_ACCOUNT, states: [
    { name: 'plan-history', path: '/medication/history' },
    { name: 'plan-correction', steps: [/^Mounjaro 5 mg/] },
    { name: 'plan-new-medicine', path: '/medication/plan', steps: [chooseOption('Ozempic'), chooseOption('1 mg'), 'Save plan'], expectedText: 'Choose the date that your prescriber gave you.' },
    { name: 'stock', path: '/medication/stock' },
    { name: 'stock-new', steps: ['Add a pen'] },
    { name: 'dose-pen', path: '/medication/dose', steps: [/^Which pen/] },
    { name: 'reviews', path: '/medication/reviews' },
    { name: 'review-editor', steps: ['Add an appointment'] },
    { name: 'review-question', path: '/medication/reviews', steps: [/^When are my/] },
    { name: 'review-question-asked', path: '/medication/reviews', steps: [(page) => page.getByRole('checkbox', { name: /^Asked: When are my/ }).click()], expectedText: 'Questions you’ve asked' },
    { name: 'summary-provider', path: '/summary', steps: [chooseOption('Changing provider')] },
    { name: 'home-dose-taken', path: '/', steps: ['Log dose', 'Save dose'], expectedText: 'Taken today' },
    { name: 'plan-stop', path: '/medication', steps: ['Pause or finish'] },
    { name: 'medication-pausing', steps: ['Pause treatment', waitForSheetToClose], expectedText: 'Keep my plan going' },
    { name: 'medication-paused', steps: [(page) => page.clock.setSystemTime('2027-03-13T09:00'), resumeApp], expectedText: 'Finish treatment' },
  ] },
];
