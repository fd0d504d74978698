import { randomUUID } from 'node:crypto';
import type { EntityFields } from '@cairnwell/core/entities';
import { getScheduledDoseId } from '@cairnwell/core/otherMedicines';
import { getCheckinId } from '@cairnwell/core/wellbeing';
import { expect, extendTimeouts, test } from './support';
import { pressButton } from './support/accountSteps';
import { fillPickerField } from './support/medication';

const medicineId = randomUUID();
const FUTURE_DOSE: EntityFields<'medicineDose'> & { id: string } = {
  id: getScheduledDoseId(medicineId, '2028-03-08', '08:00'),
  medicineId,
  name: 'Metformin',
  amount: 500,
  unit: 'mg',
  scheduledDate: '2028-03-08',
  scheduledTime: '08:00',
  status: 'taken',
  at: Date.parse('2028-03-08T08:00Z'),
  utcOffsetMinutes: 0,
  note: null,
};

function createCheckin(date: string, note: string) {
  return { id: getCheckinId(date), date, mood: 3, energy: 3, symptoms: [], note };
}

test(
  'a future check-in and scheduled dose move to their day, and replace nothing',
  { tag: '@record-safety' },
  async ({ page, openApp }) => {
    const wellbeingCheckin = [
      createCheckin('2027-03-08', 'Rested'),
      createCheckin('2028-03-07', 'Tired'),
    ];
    const account = await openApp({
      path: '/wellbeing',
      profile: { enabledFeatures: ['wellbeing', 'otherMedicines'] },
      records: { wellbeingCheckin, medicineDose: [FUTURE_DOSE] },
    });
    const flaggedRow = page.getByRole('button', { name: /Dated in the future/ });
    await flaggedRow.click();
    await pressButton(page, 'Save new date');
    await expect(page.getByRole('dialog')).toContainText('already logged this for that day');
    await fillPickerField(page, 'Date', '2027-03-07');
    await pressButton(page, 'Save new date');
    await expect
      .poll(() => account.listRecords('wellbeingCheckin'))
      .toMatchObject([createCheckin('2027-03-08', 'Rested'), createCheckin('2027-03-07', 'Tired')]);

    await extendTimeouts(page);
    await page.goto('/medicines');
    await flaggedRow.click();
    await pressButton(page, 'Save new date');
    await expect
      .poll(() => account.listRecords('medicineDose'))
      .toMatchObject([
        { id: getScheduledDoseId(medicineId, '2027-03-08', '08:00'), scheduledDate: '2027-03-08' },
      ]);
    await pressButton(page, 'Undo');
    await expect.poll(() => account.listRecords('medicineDose')).toMatchObject([FUTURE_DOSE]);
  },
);
