import type { EntityName } from '@cairnwell/core/entities';
import type { TreatmentRecords } from '@cairnwell/core/medication';
import { buildRecordVersionExpression, getEntityTableName } from '../sync/entitySql';
import type { WriteScope } from '../sync/writeQueries';

function buildListExpression(entity: EntityName, orderColumn: string): string {
  return `array(
    select ${buildRecordVersionExpression(entity)} -> 'record' from ${getEntityTableName(entity)}
    where user_id = $1 order by ${orderColumn} desc limit $2)`;
}

const STATEMENT = {
  name: 'read_treatment_records',
  text: `select ${buildListExpression('medicationPlan', 'start_date')} as plans,
    ${buildListExpression('doseEntry', 'taken_at')} as doses,
    ${buildListExpression('supplyPack', 'created_at')} as packs`,
};

/** Reads the user's newest `maxRecordCount` records of each entity, or all of them. */
export async function readTreatmentRecords(
  { client, userId }: Omit<WriteScope, 'entity'>,
  maxRecordCount: number | null = null,
): Promise<TreatmentRecords> {
  const { rows } = await client.query<TreatmentRecords>({
    ...STATEMENT,
    values: [userId, maxRecordCount],
  });
  if (!rows[0]) throw new Error('treatment statement returned rowCount=0, expected 1');
  return rows[0];
}
