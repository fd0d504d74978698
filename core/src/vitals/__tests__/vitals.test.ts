import { describe, expect, it } from 'vitest';
import {
  convertGlucoseToMmolPerL,
  correctVital,
  createVitalFormSchema,
  createVitalFormValues,
  formatVital,
  summarizeVitals,
} from '..';
import type { VitalReading } from '../../entities';

const NOW = Date.parse('2027-03-10T12:00Z');
const importedReading: VitalReading = {
  id: 'reading',
  updatedAt: 0,
  kind: 'glucose',
  value: 6.111,
  diastolicMmHg: null,
  pulseBpm: null,
  glucoseTiming: null,
  measuredAt: NOW - 1000,
  utcOffsetMinutes: 0,
  note: null,
  original: null,
  source: 'com.example.meter',
  sourceLabel: 'Meter',
  externalId: '1',
};

function parseForm(values: object, reading?: VitalReading) {
  return createVitalFormSchema(() => NOW, reading).safeParse({
    ...createVitalFormValues('bloodPressure', null, reading),
    ...values,
  });
}

describe('the reading form', () => {
  it.each([
    [{ systolic: '80', diastolic: '120' }, 'diastolic', 'top number is always the higher'],
    [{ systolic: '90', diastolic: '90' }, 'diastolic', 'top number is always the higher'],
    [{ systolic: '1280', diastolic: '82' }, 'systolic', '40 to 300'],
    [{ systolic: '128' }, 'diastolic', '20 to 200'],
    [{ systolic: '128', diastolic: '82', pulse: '7' }, 'pulse', '20 to 250'],
    [{ kind: 'glucose', glucose: '110' }, 'glucose', 'not in mg/dL'],
    [{ kind: 'hba1c', hba1c: '6.5' }, 'hba1c', 'not as a percentage'],
  ])('refuses %j with a reason', (values, field, reason) => {
    expect(parseForm(values).error?.issues).toMatchObject([
      { path: [field], message: expect.stringContaining(reason) },
    ]);
  });

  it('stores only the fields of the chosen kind', () => {
    const values = { systolic: '128', diastolic: '82', glucose: '6,4', glucoseTiming: 'fasting' };
    expect([parseForm(values).data, parseForm({ ...values, kind: 'glucose' }).data]).toMatchObject([
      { value: 128, diastolicMmHg: 82, pulseBpm: null, glucoseTiming: null, measuredAt: NOW },
      { value: 6.4, diastolicMmHg: null, glucoseTiming: 'fasting' },
    ]);
  });
});

describe('correctVital', () => {
  const applyEdit = (reading: VitalReading, values: object) => ({
    ...reading,
    ...correctVital(reading, parseForm(values, reading).data),
  });

  it('does not treat a note as a correction', () => {
    const reading = applyEdit(importedReading, { note: 'After a walk' });
    expect(reading).toMatchObject({ value: 6.111, original: null });
  });

  it('keeps the value of the source through several corrections', () => {
    const reading = applyEdit(applyEdit(importedReading, { glucose: '7' }), { glucose: '8' });
    expect(reading).toMatchObject({ value: 8, original: { value: 6.111 } });
  });
});

it.each([
  ['glucose', convertGlucoseToMmolPerL(110), null, '6.1 mmol/L'],
  ['glucose', 6.111, null, '6.1 mmol/L'],
  ['glucose', 6, null, '6.0 mmol/L'],
  ['bloodPressure', 127.6, 82, '128/82 mmHg'],
  ['hba1c', 48, null, '48 mmol/mol'],
] as const)('formats %s %d', (kind, value, diastolicMmHg, expected) => {
  expect(formatVital(kind, { value, diastolicMmHg })).toBe(expected);
});

it('summarises systolic and diastolic pressure separately', () => {
  const readings = [
    { ...importedReading, value: 140, diastolicMmHg: 78 },
    { ...importedReading, value: 120, diastolicMmHg: 90 },
  ];
  expect(summarizeVitals(readings)).toMatchObject({
    count: 2,
    average: { value: 130, diastolicMmHg: 84 },
    lowest: { value: 120, diastolicMmHg: 78 },
    highest: { value: 140, diastolicMmHg: 90 },
  });
});
