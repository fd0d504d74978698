import { entityRegistry, getRecordDate } from '@cairnwell/core/entities';
import { expect, it } from 'vitest';
import { generateSeedVersions } from '../seed';

const NOW = Date.parse('2027-01-07T11:00:00Z');

it.each([7, 182, 730])(
  'generates valid, unique, repeatable records for dayCount=%d',
  (dayCount) => {
    const versions = generateSeedVersions(dayCount, NOW, true);
    const invalidVersions = versions.filter(
      ({ entity, record }) => !entityRegistry[entity].getSchema().safeParse(record).success,
    );
    expect(invalidVersions).toEqual([]);
    expect(new Set(versions.map(({ entity, id }) => entity + id)).size).toBe(versions.length);
    expect(generateSeedVersions(dayCount, NOW, true)).toEqual(versions);
  },
);

it.each(['00:05', '08:20', '23:55'])('generates no future entry at %s', (time) => {
  const now = Date.parse(`2027-01-07T${time}:00Z`);
  const futureVersions = generateSeedVersions(30, now, true).filter(
    ({ entity, record, updatedAt }) => {
      if (updatedAt > now) return true;
      if (entity === 'wellbeingCheckin' || entity === 'dailySteps')
        return getRecordDate(entity, record) > '2027-01-07';
      return entityRegistry[entity].getTimestamp?.(record) > now;
    },
  );
  expect(futureVersions).toEqual([]);
});

it('generates six months of treatment with the next dose due today', () => {
  const records = generateSeedVersions(182, NOW).map(({ entity, record }) => ({
    entity,
    ...record,
  }));
  const doses = records.filter(({ entity }) => entity === 'doseEntry');
  const weights = records.filter(({ kind, source }) => kind === 'weight' && source === 'app');
  expect([...new Set(doses.map((dose) => dose.doseMg))]).toEqual([2.5, 5, 7.5]);
  expect(doses.filter((dose) => dose.status === 'skipped')).toHaveLength(1);
  expect(getRecordDate('doseEntry', doses.at(-1))).toBe('2026-12-31');
  expect([weights[0].value, weights.at(-1).value]).toEqual([
    expect.closeTo(107.05),
    expect.closeTo(88.45),
  ]);
});

it('generates only the profile for dayCount=0', () => {
  expect(generateSeedVersions(0, NOW).map(({ entity }) => entity)).toEqual(['profile']);
});
