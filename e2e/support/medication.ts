import type { EntityFields, MedicationPlan } from '@cairnwell/core/entities';
import { buildDoseFields } from '@cairnwell/core/medication';
import { createEntryTime } from '@cairnwell/core/time';
import type { Locator, Page } from '@playwright/test';
import { choosePickerValue } from './device';

export const WEEKLY_PLAN: MedicationPlan = {
  id: '6f1c2f0e-5b1d-4c55-9a53-0d7f3f6f7a01',
  updatedAt: 1,
  createdAt: 1,
  drugName: 'Mounjaro',
  doseMg: 7.5,
  form: 'injection',
  intervalDays: 7,
  startDate: '2027-02-01',
  doseTime: '09:00',
  remindersOn: true,
  active: true,
  endDate: null,
  endReason: null,
  precedingDoseAt: null,
  splitFromPlanId: null,
};

/** Returns a taken dose of `WEEKLY_PLAN` at the London time `dateTime`. */
export function buildDose(
  dateTime: string,
  overrides: Partial<EntityFields<'doseEntry'>> = {},
): EntityFields<'doseEntry'> {
  const entryTime = createEntryTime(new Date(dateTime).getTime());
  // The server proposes the links that a new dose omits.
  const { plannedDate, packId, ...fields } = buildDoseFields(
    { plans: [], doses: [], packs: [] },
    { ...WEEKLY_PLAN, entryTime },
    entryTime.timestamp,
  );
  return { ...fields, planId: WEEKLY_PLAN.id, ...overrides };
}

/** The next dose is on Monday 8 March 2027 at 09:00. */
export const WEEKLY_PLAN_RECORDS = {
  medicationPlan: [WEEKLY_PLAN],
  doseEntry: [buildDose('2027-03-01T09:00', { injectionSite: 'stomachLeft' })],
};

export function getNextDoseCard(page: Page): Locator {
  return page.getByRole('group', { name: /^(Next dose|Dose)$/ });
}

export async function fillPickerField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${label}, `) }).click();
  await choosePickerValue(page, value);
}
