import type { EntityName } from '@cairnwell/core/entities';
import type { TreatmentRecords } from '@cairnwell/core/medication';
import { buildRecordVersionExpression, getEntityTableName } from '../sync/entitySql';
import type { WriteScope } from '../sync/writeQueries';

function buildListExpression(entity: EntityName, orderColumn: string, limitSql: string): string {
  return `array(
    select ${buildRecordVersionExpression(entity)} -> 'record' from ${getEntityTableName(entity)}
    where user_id = $1 order by ${orderColumn} desc limit ${limitSql})`;
}

const STATEMENT = {
  name: 'read_treatment_records',
  text: `select ${buildListExpression('medicationPlan', 'start_date', '$2')} as plans,
    ${buildListExpression('doseEntry', 'taken_at', '$3')} as doses,
    ${buildListExpression('supplyPack', 'created_at', '$4')} as packs`,
};

/** Reads the user's newest records of each entity, up to `maxCounts`, or all of them. */
export async function readTreatmentRecords(
  { client, userId }: Omit<WriteScope, 'entity'>,
  maxCounts?: Record<keyof TreatmentRecords, number>,
): Promise<TreatmentRecords> {
  const { rows } = await client.query<TreatmentRecords>({
    ...STATEMENT,
    values: [userId, maxCounts?.plans, maxCounts?.doses, maxCounts?.packs],
  });
  if (!rows[0]) throw new Error('treatment statement returned rowCount=0, expected 1');
  return rows[0];
}
