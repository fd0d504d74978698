import { describe, expect, test } from 'vitest';
import {
  calculateTrend,
  createCorrection,
  revertCorrection,
  createManualReading,
  createMeasurementInput,
  formatMeasurement,
  getAmountRange,
  getDisplayUnit,
  listStrengthPeriods,
  parseMeasurementInput,
} from '..';
import {
  MEASUREMENT_KINDS,
  PROFILE_ID,
  WEIGHT_UNITS,
  weightReadingSchema,
  type DoseEntry,
  type MeasurementKind,
} from '../../entities';
import { createEntryTime, DAY_MS, toTimestamp } from '../../time';

function createEntry(date: string, value: number) {
  return { value, entryTime: createEntryTime(toTimestamp(date, '00:30')) };
}

function createReading(date: string, value: number, kind: MeasurementKind = 'weight') {
  return { id: PROFILE_ID, updatedAt: 0, ...createManualReading(kind, createEntry(date, value)) };
}

describe('createCorrection', () => {
  const reading = createReading('2027-03-01', 90.72);

  test('sets the corrected value only', () => {
    expect(createCorrection(reading, createEntry('2027-03-01', 89), 'kg')).toEqual({
      correctedValue: 89,
    });
  });

  test('ignores the rounding of an untouched field', () => {
    expect(createCorrection(reading, createEntry('2027-03-01', 90.7), 'kg')).toEqual({});
  });

  test('clears a correction when the original is typed again', () => {
    expect(
      createCorrection({ ...reading, correctedValue: 89 }, createEntry('2027-03-01', 90.7), 'kg'),
    ).toEqual({ correctedValue: null });
  });

  test('restores the first time after two moves', () => {
    const moved = ['2027-02-01', '2027-02-02'].reduce(
      (current, date) => ({
        ...current,
        ...createCorrection(current, createEntry(date, 90.72), 'kg'),
      }),
      reading,
    );
    expect(revertCorrection(moved)).toMatchObject({
      measuredAt: Date.parse('2027-03-01T00:30Z'),
      originalMeasuredAt: null,
    });
  });

  test('moves a manual reading, but not an imported one', () => {
    const entry = createEntry('2027-02-01', 90.72);
    expect(createCorrection(reading, entry, 'kg')).toEqual({
      measuredAt: Date.parse('2027-02-01T00:30Z'),
      originalMeasuredAt: Date.parse('2027-03-01T00:30Z'),
      utcOffsetMinutes: 0,
    });
    expect(createCorrection({ ...reading, source: 'import' }, entry, 'kg')).toEqual({});
  });
});

test.each([
  ['waist', 91.44, 'stLb', '36 in'],
  ['waist', 91.44, 'kg', '91.4 cm'],
  ['leanMass', 45.36, 'stLb', '100 lb'],
  ['bodyFat', 34.52, 'stLb', '34.5%'],
  ['bmi', 29.44, 'kg', '29.4'],
] as const)('formats %s %d for %s as %s', (kind, value, unit, expected) => {
  expect(formatMeasurement(kind, value, unit)).toBe(expected);
});

test.each(MEASUREMENT_KINDS)('both ends of the %s ruler can be stored, in both units', (kind) => {
  for (const unit of WEIGHT_UNITS) {
    for (const amount of Object.values(getAmountRange(kind, unit))) {
      const input = createMeasurementInput(
        kind,
        getDisplayUnit(kind, unit).convertToStoredValue(amount),
        unit,
      );
      const value = parseMeasurementInput(kind, input, unit) ?? NaN;
      expect(
        weightReadingSchema.safeParse({
          ...createReading('2027-03-01', value, kind),
          originalMeasuredAt: null,
        }).error,
      ).toBeUndefined();
    }
  }
});

describe('calculateTrend', () => {
  const createPoints = (values: number[]) =>
    values.map((value, index) => ({ timestamp: index * DAY_MS, value }));

  test('follows a steady change to both ends, without lag', () => {
    const trend = calculateTrend(
      createPoints(Array.from({ length: 201 }, (_, index) => 110 - index / 10)),
    );
    expect(trend[0]?.value).toBeCloseTo(110);
    expect(trend.at(-1)).toEqual({ timestamp: 200 * DAY_MS, value: expect.closeTo(90) });
    expect(trend.length).toBeLessThan(100);
  });

  test('damps a one-day spike', () => {
    const trend = calculateTrend(
      createPoints(Array.from({ length: 31 }, (_, index) => (index === 15 ? 92 : 90))),
    );
    expect(Math.max(...trend.map(({ value }) => value))).toBeLessThan(90.3);
  });

  test.each([[[90, 89]], [[90, 89, 88]]])('orders the reversed points %j', (values) => {
    expect(calculateTrend(createPoints(values).reverse())).toEqual(
      createPoints(values.map((value) => expect.closeTo(value))),
    );
  });

  test('is empty for a single point', () => {
    expect(calculateTrend(createPoints([90]))).toEqual([]);
  });
});

test('strength periods split on strength, medicine and a long break, but not on a skip', () => {
  const createDose = (day: number, doseMg: number, fields: Partial<DoseEntry> = {}): DoseEntry => ({
    id: PROFILE_ID,
    updatedAt: 0,
    createdAt: 0,
    planId: null,
    drugName: 'Mounjaro',
    doseMg,
    takenAt: day * DAY_MS,
    utcOffsetMinutes: 0,
    hasTime: true,
    status: 'taken',
    skipReason: null,
    injectionSite: null,
    source: 'app',
    importBatchId: null,
    ...fields,
  });
  const periods = listStrengthPeriods(
    [
      createDose(0, 2.5),
      createDose(7, 5, { status: 'skipped' }),
      createDose(14, 2.5),
      createDose(21, 5),
      createDose(112, 5),
      createDose(119, 5, { drugName: 'Wegovy' }),
    ],
    [],
  );
  expect(periods.map(({ doseMg, start, end }) => [doseMg, start / DAY_MS, end / DAY_MS])).toEqual([
    [2.5, 0, 21],
    [5, 21, 35],
    [5, 112, 119],
    [5, 119, 133],
  ]);
});
