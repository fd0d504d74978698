import { expect, it } from 'vitest';
import {
  averageRating,
  countSymptomDays,
  createSymptomFormSchema,
  createSymptomNameSchema,
  getSymptomKey,
  listDaySymptoms,
  listSymptomChoices,
} from '..';

function createEntry(dateTime, symptom, severity, customSymptomId = null) {
  return {
    at: Date.parse(`${dateTime}+01:00`),
    utcOffsetMinutes: 60,
    symptom,
    severity,
    customSymptomId,
  };
}

const ENTRIES = [
  createEntry('2027-06-02T00:30', 'nausea', 'severe'),
  createEntry('2027-06-02T09:00', 'nausea', 'mild'),
  createEntry('2027-06-02T10:00', 'other', 'mild', 'cramp'),
  createEntry('2027-06-02T11:00', 'other', null, 'hiccups'),
  createEntry('2027-06-02T12:00', 'nausea', 'mild'),
];
const CHECKINS = [
  { date: '2027-06-01', symptoms: ['nausea'], mood: 2, appetite: null },
  { date: '2027-06-02', symptoms: ['nausea', 'other'], mood: null, appetite: null },
];

it('counts a symptom once on its own date, whichever source has it', () => {
  const daySymptoms = listDaySymptoms(CHECKINS, ENTRIES);
  expect(daySymptoms.map((day) => [day.date, getSymptomKey(day), day.severities])).toEqual([
    ['2027-06-01', 'nausea', []],
    ['2027-06-02', 'nausea', ['severe', 'mild']],
    ['2027-06-02', 'cramp', ['mild']],
    ['2027-06-02', 'hiccups', []],
    ['2027-06-02', 'other', []],
  ]);
  expect(countSymptomDays(daySymptoms)[0]).toEqual({
    symptom: 'nausea',
    customSymptomId: null,
    dayCount: 2,
    lastDate: '2027-06-02',
  });
});

it('averages only the answers that were given', () => {
  expect(averageRating(CHECKINS, 'mood')).toEqual({ average: 2, checkinCount: 1 });
  expect(averageRating(CHECKINS, 'appetite')).toBeNull();
});

it('offers recent symptoms first and no retired one', () => {
  const customSymptoms = [
    { id: 'dryMouth', isRetired: false },
    { id: 'cramp', isRetired: false },
    { id: 'hiccups', isRetired: true },
  ];
  const keys = listSymptomChoices(ENTRIES, customSymptoms, []).map(getSymptomKey);
  expect(keys.slice(0, 4)).toEqual(['nausea', 'cramp', 'dryMouth', 'constipation']);
  expect(keys).not.toContain('hiccups');
});

it.each([
  [['wellbeing', 'medication'], true],
  [['wellbeing'], false],
])('with trackers %j, offering an injection-site reaction is %s', (trackers, expected) => {
  const keys = listSymptomChoices([], [], trackers).map(getSymptomKey);
  expect(keys.includes('injectionSiteReaction')).toBe(expected);
});

it.each([
  ['2027-06-01T12:00Z', false],
  ['2027-06-02T08:15Z', true],
])('a date-only entry that is moved to %s has hasTime=%s', (dateTime, hasTime) => {
  const storedEntry = { at: Date.parse('2027-06-02T12:00Z'), utcOffsetMinutes: 0, hasTime: false };
  const fields = createSymptomFormSchema(() => storedEntry.at, storedEntry).parse({
    choice: { symptom: 'burping', customSymptomId: null },
    severity: null,
    entryTime: { timestamp: Date.parse(dateTime), utcOffsetMinutes: 0 },
    note: ' ',
  });
  expect(fields).toMatchObject({ symptom: 'burping', hasTime, note: null });
});

it('refuses a name that is in use, whatever its case', () => {
  const { error } = createSymptomNameSchema(['Nausea']).safeParse({ name: ' nausea ' });
  expect(error.issues[0].message).toBe('You already have a symptom with this name.');
});
