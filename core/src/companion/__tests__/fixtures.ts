import { DEFAULT_PROFILE } from '../../entities';
import { createManualReading } from '../../measurements';
import { buildDoseFields } from '../../medication';
import { createPlan } from '../../medication/__tests__/fixtures';
import { createEntryTime } from '../../time';
import { createDrinkFields } from '../../water';
import { buildSnapshot, type SnapshotSource } from '../buildSnapshot';

export const ACCOUNT_ID = '11111111-1111-4111-8111-111111111111';
export const NOW = Date.parse('2027-03-08T11:00');
export const HEADER = { installationId: ACCOUNT_ID, revision: 1, generatedAt: NOW };

export const PLAN = createPlan({
  id: '22222222-2222-4222-8222-222222222222',
  doseMg: 7.5,
  doseTime: '20:00',
});

const addIdentity = <Fields>(fields: Fields) => ({
  ...fields,
  id: crypto.randomUUID(),
  updatedAt: 1,
});
const parseEntryTime = (time: string) => createEntryTime(Date.parse(time));

export const createDose = (time: string, fields = {}) =>
  addIdentity({
    ...buildDoseFields(
      { plans: [PLAN], doses: [], packs: [] },
      { ...PLAN, entryTime: parseEntryTime(time) },
      1,
    ),
    ...fields,
  });
export const createDrink = (time: string, ml: number) =>
  addIdentity(createDrinkFields(ml, parseEntryTime(time)));
const createReading = (time: string, value: number) =>
  addIdentity(createManualReading('weight', { value, entryTime: parseEntryTime(time) }));

export function createSnapshot({
  profile = {},
  now = NOW,
  ...source
}: Partial<Omit<SnapshotSource, 'profile'>> & { profile?: object; now?: number } = {}) {
  return buildSnapshot(
    { ...HEADER, generatedAt: now },
    {
      accountId: ACCOUNT_ID,
      profile: { ...DEFAULT_PROFILE, ...profile },
      plans: [PLAN],
      doses: [createDose('2027-03-01T20:00')],
      drinks: [createDrink('2027-03-07T22:00', 300), createDrink('2027-03-08T09:00', 1250)],
      readings: [
        createReading('2027-02-10T07:30', 88.4507),
        createReading('2027-03-08T07:30', 86.6363),
      ],
      activity: { date: '2027-03-08', steps: 4180, activeKcal: 212 },
      acknowledgedEventIds: [],
      ...source,
    },
  );
}
