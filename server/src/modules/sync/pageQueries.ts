import { ENTITY_NAMES, type EntityName } from '@cairnwell/core/entities';
import type { RecordVersion } from '@cairnwell/core/sync';
import type { Database } from '../../db/database';
import {
  buildByteCountExpression,
  buildRecordVersionExpression,
  buildVersionExpression,
  defineEntityStatement,
  getEntityTableName,
  type Statement,
} from './entitySql';

/** A page ends with the row that takes its JSON documents, such as routes, past this size. */
const MAX_PAGE_DOCUMENT_BYTES = 1024 * 1024;

interface PageSource {
  tableName: string;
  versionExpression: string;
  byteCountExpression: string;
}

interface VersionPage {
  versions: RecordVersion[];
  lastRevision: number;
  hasMore: boolean;
}

const TOMBSTONE_SOURCE: PageSource = {
  tableName: 'tombstones',
  versionExpression: buildVersionExpression('entity'),
  byteCountExpression: '0',
};

function getEntitySource(entity: EntityName): PageSource {
  return {
    tableName: getEntityTableName(entity),
    versionExpression: buildRecordVersionExpression(entity),
    byteCountExpression: buildByteCountExpression(entity),
  };
}

/**
 * One statement, hence one snapshot of all `sources`. It finds the page's last revision first, so
 * that JSON is built only for the rows that are returned.
 */
function buildPageSql(sources: readonly PageSource[]): string {
  const candidateQueries = sources.map(
    ({ tableName, byteCountExpression }) => `(
      select revision, ${byteCountExpression} as byte_count from ${tableName}
      where user_id = $1 and revision > $2 order by revision limit $3 + 1)`,
  );
  const versionQueries = sources.map(
    ({ tableName, versionExpression }) => `
      select revision, ${versionExpression} as version from ${tableName}
      where user_id = $1 and revision > $2 and revision <= last_revision`,
  );
  return `
    with candidates as (
      select * from (${candidateQueries.join(' union all ')}) as revisions
      order by revision limit $3 + 1
    ), offsets as (
      select revision, row_number() over (order by revision) as row_count,
        sum(byte_count) over (order by revision) - byte_count as byte_offset
      from candidates
    ), bounds as (
      select coalesce(max(revision), $2) as last_revision from offsets
      where row_count <= $3 and byte_offset < ${MAX_PAGE_DOCUMENT_BYTES}
    )
    select json_build_object(
      'lastRevision', last_revision,
      'hasMore', exists(select from candidates where revision > last_revision),
      'versions', array(
        select version from (${versionQueries.join(' union all ')}) as versions order by revision)
    ) as page
    from bounds`;
}

const CHANGE_PAGE_STATEMENT: Statement = {
  name: 'read_change_page',
  text: buildPageSql([...ENTITY_NAMES.map(getEntitySource), TOMBSTONE_SOURCE]),
};

const getRecordPageStatement = defineEntityStatement('read_record_page', (entity) =>
  buildPageSql([getEntitySource(entity)]),
);

/** Reads the records of `entity`, or without it every record and tombstone, in revision order. */
export async function readVersionPage(
  database: Database,
  query: { userId: string; afterRevision: number; limit: number; entity?: EntityName },
): Promise<VersionPage> {
  const { rows } = await database.$client.query<{ page: VersionPage }>({
    ...(query.entity ? getRecordPageStatement(query.entity) : CHANGE_PAGE_STATEMENT),
    values: [query.userId, query.afterRevision, query.limit],
  });
  if (!rows[0]) throw new Error('page statement returned rowCount=0, expected 1');
  return rows[0].page;
}
