import { DAY_MS } from '@cairnwell/core/time';
import { createWaterFields, createWeightFields, NOW } from '../support';
import type { StoredVersion } from './device';

interface ActionContext {
  /** Unique within a schedule, so that each write has distinct content. */
  stepIndex: number;
  targetIndex: number;
  monthIndex: number;
  /** The device's records, without tombstones. */
  records: StoredVersion[];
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

/** Each action returns the `RecordChange` list of one commit; it is empty without a target. */
export const USER_ACTIONS = {
  logWater: ({ stepIndex, monthIndex }: ActionContext) => [
    {
      type: 'create',
      entity: 'waterEntry',
      id: formatId(0, stepIndex),
      fields: createWaterFields(100 + stepIndex, getMonthTimestamp(monthIndex)),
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

  saveCheckin({ stepIndex, targetIndex }: ActionContext) {
    const index = targetIndex % SHARED_ID_COUNT;
    const date = ['2027-06-10', '2027-01-10'][index];
    const fields = { date, mood: 3, energy: 3, symptoms: [], note: `step ${stepIndex}` };
    return [{ type: 'put', entity: 'wellbeingCheckin', id: formatId(2, index), fields }];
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
