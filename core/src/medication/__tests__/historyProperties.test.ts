import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  buildDoseFields,
  calculateSchedule,
  changePlan,
  countPackDoses,
  findDoubleDoseIds,
  findPlanOnDate,
  getCountedDate,
  getDoseDate,
  getScheduleStatus,
  listCountedDoses,
  listUnloggedDoses,
  stopTreatment,
} from '..';
import { createSnapshot } from '../../companion/__tests__/fixtures';
import { DEFAULT_PROFILE } from '../../entities';
import { calculateReminders } from '../../reminders';
import { addDays, createEntryTime, toTimestamp } from '../../time';
import { applyPlanWrites, createPack, createPlan } from './fixtures';

const stepArbitrary = fc.record({
  type: fc.constantFrom('taken', 'taken', 'taken', 'skipped', 'change', 'change', 'stop', 'pack'),
  elapsedDayCount: fc.nat(9),
  leadDayCount: fc.constantFrom(0, 0, 3, 10),
  settings: fc.record({
    drugName: fc.constantFrom('Mounjaro', 'Mounjaro', 'Wegovy'),
    doseMg: fc.constantFrom(2.5, 5),
    intervalDays: fc.constantFrom(1, 7, 7, 10, 14),
  }),
});

function applyStep(records, { type, leadDayCount, settings }, today, now) {
  const { plans, doses, packs } = records;
  const startDate = addDays(today, leadDayCount);
  if (type === 'pack')
    return {
      ...records,
      packs: [
        ...packs,
        createPack({ ...settings, id: `pack-${now}`, openedDate: today, createdAt: now }),
      ],
    };
  if (type === 'stop')
    return { ...records, plans: applyPlanWrites(plans, stopTreatment(plans, startDate, 'paused')) };
  if (type === 'change')
    return {
      ...records,
      plans: applyPlanWrites(plans, changePlan(plans, createPlan({ ...settings, startDate }), now)),
    };
  const plan = findPlanOnDate(plans, today);
  if (!plan) return records;
  const fields = buildDoseFields(
    records,
    { ...plan, status: type, entryTime: createEntryTime(now) },
    now,
  );
  return { ...records, doses: [...doses, { ...fields, id: `dose-${now}` }] };
}

function describePast({ plans, doses }, today) {
  const pastDoses = doses.filter(
    (dose) => getDoseDate(dose) < today && getCountedDate(dose) < today,
  );
  return {
    plans: Array.from({ length: 30 }, (_, index) => {
      const plan = findPlanOnDate(plans, addDays(today, -1 - index));
      return plan && [plan.drugName, plan.doseMg, plan.intervalDays];
    }),
    doubleDoseIds: findDoubleDoseIds(plans, pastDoses),
    countedDoses: listCountedDoses(plans, pastDoses),
    unloggedDates: listUnloggedDoses(plans, doses, toTimestamp(today)).map(({ date }) => date),
  };
}

function expectSurfacesToAgree({ plans, doses, packs }, today, now) {
  const schedule = calculateSchedule(plans, doses, today);
  const reminderTimes = calculateReminders(
    { profile: DEFAULT_PROFILE, habitSettings: [], doseSchedule: schedule },
    now,
  )
    .filter(({ topic }) => topic === 'dose')
    .map(({ trigger }) => trigger.timestamp);
  const widgetTimes = createSnapshot({ plans, doses, now }).medication?.times;
  expect(widgetTimes?.dueAt).toBe(schedule?.dueAt);
  expect(widgetTimes?.reminderTimes[0]).toBe(reminderTimes[0]);
  if (schedule?.dueAt > now) expect(reminderTimes[0]).toBe(schedule.dueAt);
  if (schedule && getScheduleStatus(schedule, now) === 'overdue')
    expect(listUnloggedDoses(plans, doses, now).map(({ timestamp }) => timestamp)).toContain(
      schedule.dueAt,
    );
  expect(packs.filter((pack) => countPackDoses(pack, doses) > pack.doseCount)).toEqual([]);
}

it('a change from today alters nothing earlier, and Home, reminders, widget and summary agree', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, { maxLength: 20, size: 'max' }), (steps) => {
      let records = { plans: [createPlan()], doses: [], packs: [] };
      let today = '2027-03-01';
      steps.forEach((step, index) => {
        today = addDays(today, step.elapsedDayCount);
        const now = toTimestamp(today, '12:00') + index;
        const nextRecords = applyStep(records, step, today, now);
        if (nextRecords.plans !== records.plans)
          expect(describePast(nextRecords, today)).toEqual(describePast(records, today));
        records = nextRecords;
        expectSurfacesToAgree(records, today, now);
      });
    }),
    { numRuns: 150 },
  );
});
