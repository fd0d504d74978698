import { getDoseDate } from '@cairnwell/core/medication';
import type { RecordVersion } from '@cairnwell/core/sync';
import { addDays, toLocalDate } from '@cairnwell/core/time';
import { createVersion, type SeedContext } from './context';
import { listTakenDoses } from './takenDoses';

const IN_USE_DAY_COUNT = 30;
const REVIEW_LEAD_DAY_COUNT = 12;
const QUESTIONS = ['Can I move my dose day before a holiday?', 'When are my next blood tests?'];

/** A four-dose pen whose third dose is due today, a spare, and a review with its questions. */
export function generateSupply(context: SeedContext): RecordVersion[] {
  const firstDose = listTakenDoses(context).find(({ packId }) => packId !== null);
  if (!firstDose?.packId) return [];
  const { drugName, doseMg, packId, takenAt } = firstDose;
  const openedDate = getDoseDate(firstDose);
  const times = { updatedAt: takenAt, createdAt: takenAt };
  const pack = {
    ...times,
    drugName,
    doseMg,
    doseCount: 4,
    expiryDate: addDays(openedDate, 400),
    purchaseDate: addDays(openedDate, -3),
    pharmacy: 'Fellside Pharmacy',
    pricePence: 18_900,
    reorderLeadDays: 7,
  };
  return [
    createVersion('supplyPack', {
      ...pack,
      id: packId,
      openedDate,
      useByDate: addDays(openedDate, IN_USE_DAY_COUNT),
    }),
    createVersion('supplyPack', {
      ...pack,
      id: context.createId(),
      openedDate: null,
      useByDate: null,
    }),
    createVersion('appointment', {
      ...times,
      id: context.createId(),
      date: addDays(toLocalDate(context.now), REVIEW_LEAD_DAY_COUNT),
      time: '14:30',
      clinician: 'Nurse Okafor',
    }),
    ...QUESTIONS.map((text) =>
      createVersion('reviewQuestion', { ...times, id: context.createId(), text }),
    ),
  ];
}
