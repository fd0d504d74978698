import { PROFILE_ID, TRACKERS } from '@cairnwell/core/entities';
import { DAY_MS } from '@cairnwell/core/time';
import { xor } from 'es-toolkit/array/xor';
import { createSampleRecord } from '../../../../../server/src/__tests__/sampleRecords';
import { createWaterFields, createWeightFields, NOW } from '../support';
import type { StoredVersion } from './device';

interface ActionContext {
  /** Unique within a schedule, so that each write has distinct content. */
  stepIndex: number;
  targetIndex: number;
  monthIndex: number;
  /** The device's records, without tombstones. */
  records: StoredVersion[];
  /** The device cannot use the names that `olderSchema.ts` lists. */
  isOutdated: boolean;
}

const SHARED_ID_COUNT = 2;

/** Ids are deterministic, so that a seed replays exactly. */
function formatId(group: number, index: number) {
  return `${index % 4}000000${group}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

const getMonthTimestamp = (monthIndex: number) => NOW - monthIndex * 31 * DAY_MS;

function selectTarget({ records, targetIndex }: ActionContext, ...entities: string[]) {
  const candidates = records.filter(({ entity }) => entities.includes(entity));
  return candidates.length === 0 ? [] : [candidates[targetIndex % candidates.length]];
}

/** Saves a form that opened on the device's record. `getFields` receives that record. */
function saveForm({ records }: ActionContext, entity: string, id: string, getFields) {
  const record = records.find((version) => version.id === id)?.record;
  return [{ type: 'edit', entity, id, initialFields: record ?? {}, fields: getFields(record) }];
}

function saveCheckinForm(context: ActionContext, getFields) {
  const index = context.targetIndex % SHARED_ID_COUNT;
  const requiredFields = { date: ['2027-06-10', '2027-01-10'][index], mood: 3, energy: 3 };
  return saveForm(context, 'wellbeingCheckin', formatId(2, index), (record) => ({
    ...(!record && requiredFields),
    ...getFields(record),
  }));
}

/** Each action returns the `RecordChange` list of one commit; it is empty without a target. */
export const USER_ACTIONS = {
  logWater: ({ stepIndex, monthIndex, isOutdated }: ActionContext) => [
    {
      type: 'create',
      entity: 'waterEntry',
      id: formatId(0, stepIndex),
      fields: {
        ...createWaterFields(100 + stepIndex, getMonthTimestamp(monthIndex)),
        source: isOutdated ? 'app' : 'watch',
      },
    },
  ],

  editEntry(context: ActionContext) {
    const timestamp = getMonthTimestamp(context.monthIndex);
    return selectTarget(context, 'waterEntry', 'weightReading').map(({ entity, id }) => ({
      type: 'patch',
      entity,
      id,
      fields:
        entity === 'waterEntry'
          ? { ml: 100 + context.stepIndex, at: timestamp }
          : { correctedValue: 100 + context.stepIndex, measuredAt: timestamp },
    }));
  },

  deleteEntry: (context: ActionContext) =>
    selectTarget(context, 'waterEntry', 'weightReading', 'wellbeingCheckin').map(
      ({ entity, id }) => ({ type: 'delete', entity, id }),
    ),

  importSample({ targetIndex }: ActionContext) {
    const index = targetIndex % SHARED_ID_COUNT;
    const fields = createWeightFields(90, { measuredAt: getMonthTimestamp(4 * index) });
    return [{ type: 'insert', entity: 'weightReading', id: formatId(1, index), fields }];
  },

  writeNote: (context: ActionContext) =>
    saveCheckinForm(context, () => ({ note: `step ${context.stepIndex}` })),

  rateMood: (context: ActionContext) =>
    saveCheckinForm(context, () => ({ mood: context.monthIndex + 1 })),

  toggleSymptom(context: ActionContext) {
    const symptom = context.isOutdated || context.monthIndex === 0 ? 'nausea' : 'vomiting';
    return saveCheckinForm(context, (record) => ({
      symptoms: xor(record?.symptoms ?? [], [symptom]),
    }));
  },

  editProfile(context: ActionContext) {
    const { stepIndex, targetIndex, monthIndex, isOutdated } = context;
    return saveForm(context, 'profile', PROFILE_ID, (record) => {
      const edits = [
        { theme: ['light', 'dark'][monthIndex % 2] },
        { heightCm: 140 + stepIndex },
        { goalWeightKg: 80 + stepIndex },
        { enabledFeatures: xor(record?.enabledFeatures ?? TRACKERS, ['water']) },
        { enabledFeatures: xor(record?.enabledFeatures ?? TRACKERS, ['food']) },
        isOutdated ? { theme: 'system' } : { kcalGoal: 1500 + stepIndex },
      ];
      return edits[targetIndex];
    });
  },

  createFood({ stepIndex, isOutdated }: ActionContext) {
    const fields = createSampleRecord('customFood');
    return isOutdated
      ? []
      : [{ type: 'create', entity: 'customFood', id: formatId(7, stepIndex), fields }];
  },

  importBatch({ stepIndex, monthIndex }: ActionContext) {
    const importBatchId = formatId(3, stepIndex);
    const counts = { rowsImported: 2, rowsSkipped: 0 };
    const fields = { fileName: 'a.csv', createdAt: NOW, ...counts, status: 'active' };
    return [
      { type: 'create', entity: 'importBatch', id: importBatchId, fields },
      ...[0, 1].map((rowIndex) => ({
        type: 'create',
        entity: 'weightReading',
        id: formatId(4 + rowIndex, stepIndex),
        fields: createWeightFields(80, {
          importBatchId,
          measuredAt: getMonthTimestamp(monthIndex + rowIndex),
        }),
      })),
    ];
  },

  undoBatch: (context: ActionContext) =>
    selectTarget(context, 'importBatch')
      .filter(({ record }) => record.status === 'active')
      .map(({ entity, id }) => ({ type: 'patch', entity, id, fields: { status: 'undone' } })),

  /** Deleting a reading and undoing that leaves a copy under a new id, in the same batch. */
  recreateReading: (context: ActionContext) =>
    selectTarget(context, 'weightReading').flatMap(({ entity, id, record }) => [
      { type: 'delete', entity, id },
      { type: 'create', entity, id: formatId(6, context.stepIndex), fields: record },
    ]),
};
