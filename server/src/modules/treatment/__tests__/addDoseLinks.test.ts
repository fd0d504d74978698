import { expect, it } from 'vitest';
import { createTestServer } from '../../../__tests__/harness';
import { createSampleRecord } from '../../../__tests__/sampleRecords';

const server = await createTestServer();

function createUnlinkedDose(dateTime, fields) {
  const takenAt = Date.parse(dateTime);
  const medicine = { drugName: 'Mounjaro', doseMg: 2.5 };
  const dose = createSampleRecord('doseEntry', { ...medicine, takenAt, createdAt: takenAt });
  return { ...dose, plannedDate: undefined, packId: undefined, ...fields };
}

it('proposes the pack and the planned date that a new dose omits, and keeps an explicit null', async () => {
  const user = await server.createActiveUser();
  const pack = createSampleRecord('supplyPack', { openedDate: '2027-04-05', doseCount: 1 });
  await user.pushRecords('medicationPlan', [createSampleRecord('medicationPlan')]);
  await user.pushRecords('supplyPack', [pack]);
  const results = await user.pushRecords('doseEntry', [
    createUnlinkedDose('2027-04-05T09:00', { status: 'taken', packId: null }),
    createUnlinkedDose('2027-04-12T09:00', { status: 'taken' }),
    createUnlinkedDose('2027-04-19T09:00', { status: 'taken' }),
    createUnlinkedDose('2027-04-28T09:00', { status: 'skipped' }),
  ]);
  expect(results.map(({ stored }) => [stored.record.packId, stored.record.plannedDate])).toEqual([
    [null, null],
    [pack.id, null],
    [null, null],
    [null, '2027-04-26'],
  ]);
});
