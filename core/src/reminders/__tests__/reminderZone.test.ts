import { afterEach, expect, it, vi } from 'vitest';
import { updateReminderZone } from '..';

const WINTER = Date.parse('2027-03-08T09:00Z');
const SUMMER = Date.parse('2027-04-08T09:00Z');

afterEach(() => vi.unstubAllEnvs());

it('returns the same object while the offset is unchanged', () => {
  const zone = updateReminderZone(undefined, WINTER);
  expect(updateReminderZone(zone, WINTER + 1)).toBe(zone);
});

it.each(['Europe/Paris', 'Atlantic/Reykjavik'])(
  'detects travel to %s, but not the start of summer time',
  (timeZone) => {
    const summerZone = updateReminderZone(updateReminderZone(undefined, WINTER), SUMMER);
    expect(summerZone.changedAt).toBe(0);
    vi.stubEnv('TZ', timeZone);
    const destinationZone = updateReminderZone(summerZone, SUMMER + 1);
    expect(updateReminderZone(destinationZone, SUMMER + 2).changedAt).toBe(SUMMER + 1);
  },
);
