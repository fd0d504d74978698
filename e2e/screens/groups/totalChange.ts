import { createReading } from '../../support/weight';
import type { ScreenGroup } from '../screenState';

const MAINTENANCE_RANGE = { minKg: 86.6363, maxKg: 90.265, startDate: '2027-01-11' };

// prettier-ignore
export const TOTAL_CHANGE_GROUPS: readonly ScreenGroup[] = [
  { name: 'milestone', account: { dayCount: 180, records: { weightReading: [createReading('2027-03-08', 86.6363)] } }, states: [
    { name: 'new-stone', expectedText: /on your cairn/ },
    { name: 'home-new-stone', steps: ['Continue'] },
    { name: 'total-change', path: '/weight/total' },
    { name: 'bmi', path: '/weight?kind=bmi' },
  ] },
  { name: 'goal-reached', account: { records: { weightReading: [createReading('2026-03-02', 114.3054), createReading('2027-03-08', 76.2)] } }, states: [
    { name: 'goal-reached', expectedText: 'Choose a maintenance range' },
    { name: 'maintenance-invalid', steps: ['Choose a maintenance range', 'Save range'] },
  ] },
  { name: 'maintenance', account: { dayCount: 180, profile: { maintenanceRange: MAINTENANCE_RANGE } }, states: [
    { name: 'home-maintenance', expectedText: /in range/ },
    { name: 'weight-maintenance', path: '/weight' },
    { name: 'maintenance-range', path: '/weight/maintenance' },
  ] },
];
