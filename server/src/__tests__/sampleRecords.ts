import { randomUUID } from 'node:crypto';
import { DEFAULT_PROFILE, type EntityFields, type EntityName } from '@cairnwell/core/entities';

const at = Date.parse('2027-06-09T23:30:00.123Z');
const provenance = { source: 'com.example.scale', sourceLabel: 'Scale', externalId: 'A-1' };
const mealItem = {
  foodRef: 'custom:1',
  name: 'Crème "brûlée" \\ 🍮',
  grams: 37.5,
  portionLabel: '1 pot',
  kcal: 0.1 + 0.2,
  proteinG: 0,
  fibreG: null,
  carbohydrateG: 1e-7,
  fatG: 12.25,
  isEstimate: false,
};

const SAMPLE_FIELDS: { [Name in EntityName]: EntityFields<Name> } = {
  profile: { ...DEFAULT_PROFILE, displayName: 'Siân', heightCm: 170.2, coachConsentAt: at },
  medicationPlan: {
    drugName: 'Mounjaro®',
    doseMg: 2.5,
    form: 'injection',
    intervalDays: 7,
    startDate: '2027-03-28',
    doseTime: '01:30',
    remindersOn: true,
    active: true,
    createdAt: at,
  },
  importBatch: {
    fileName: 'history.csv',
    createdAt: at,
    rowsImported: 8,
    rowsSkipped: 2,
    status: 'active',
  },
  doseEntry: {
    drugName: 'Wegovy',
    doseMg: 0.25,
    planId: randomUUID(),
    takenAt: at,
    utcOffsetMinutes: 60,
    hasTime: true,
    status: 'skipped',
    skipReason: "O'Neill said so; --",
    injectionSite: 'armLeft',
    source: 'watch',
    importBatchId: null,
    createdAt: at,
  },
  supplyPack: {
    drugName: 'Mounjaro',
    doseCount: 4,
    openedDate: '2027-10-31',
    useByDate: null,
    reorderLeadDays: 0,
    createdAt: at,
  },
  weightReading: {
    ...provenance,
    kind: 'weight',
    value: 88.9042,
    correctedValue: 88.45,
    unit: 'kg',
    measuredAt: at,
    utcOffsetMinutes: -210,
    hasTime: false,
    isEstimate: false,
    importBatchId: null,
  },
  sourceSetting: {
    source: 'com.example.scale',
    sourceLabel: null,
    kind: 'bodyFat',
    importEnabled: false,
  },
  waterEntry: { ml: 250, at, utcOffsetMinutes: 60, source: 'app' },
  foodEntry: { ...mealItem, meal: 'snack', at, utcOffsetMinutes: 0, viaVoice: true },
  customFood: {
    name: 'null',
    servingGrams: 30,
    kcalPer100g: 362.5,
    proteinPer100g: 12,
    fibrePer100g: null,
    carbohydratePer100g: 69,
    fatPer100g: 0,
  },
  savedMeal: { name: 'Usual breakfast', items: [mealItem, { ...mealItem, grams: null }] },
  workout: {
    ...provenance,
    type: 'walk',
    start: at,
    end: at + 1_800_000,
    utcOffsetMinutes: 60,
    pausedSec: 120,
    distanceM: 2400.5,
    savedToHealth: true,
  },
  workoutRoute: { points: [[54.4542301, -3.2116002, at]] },
  wellbeingCheckin: {
    date: '2027-06-10',
    mood: 4,
    energy: 1,
    symptoms: ['nausea', 'other'],
    note: 'First line\nsecond line',
  },
  reminderSetting: { kind: 'water', enabled: true, times: ['09:00', '21:45'], weekdays: [1, 7] },
};

/** Returns a valid record with a new id (the profile's is fixed), unless `fields` breaks it. */
export function createSampleRecord(entity: EntityName, fields: object = {}) {
  return { id: randomUUID(), ...SAMPLE_FIELDS[entity], updatedAt: 1000, ...fields };
}
