import { Readable } from 'node:stream';
import {
  exportEndpoints,
  formatDoseRows,
  formatWeightRows,
  HISTORY_CSV_HEADER,
} from '@cairnwell/core/dataExport';
import { doseEntrySchema, weightReadingSchema } from '@cairnwell/core/entities';
import { HOUR_MS } from '@cairnwell/core/time';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from '../../dependencies';
import { createRateLimiter } from '../../http/rateLimiter';
import { registerEndpoint } from '../../http/registerEndpoint';
import { readRecordPages } from './pageReaders';
import { exportSections } from './sections';

const EXPORT_FORMAT_VERSION = 1;
const MAX_HOURLY_EXPORT_COUNT = 20;

async function* generateJson(
  { database, getNow }: AppDependencies,
  userId: string,
): AsyncGenerator<string> {
  yield `{"formatVersion":${EXPORT_FORMAT_VERSION},"exportedAt":${getNow()}`;
  for (const [name, readPages] of Object.entries(exportSections)) {
    yield `,\n"${name}":[`;
    let separator = '\n';
    for await (const rows of readPages(database, userId)) {
      if (rows.length === 0) continue;
      yield separator + rows.map((row) => JSON.stringify(row)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

async function* generateCsv({ database }: AppDependencies, userId: string): AsyncGenerator<string> {
  yield HISTORY_CSV_HEADER;
  for await (const records of readRecordPages(database, userId, 'doseEntry'))
    yield formatDoseRows(doseEntrySchema.array().parse(records));
  for await (const records of readRecordPages(database, userId, 'weightReading'))
    yield formatWeightRows(weightReadingSchema.array().parse(records));
}

export function registerExportRoutes(app: FastifyInstance, dependencies: AppDependencies): void {
  const limiter = createRateLimiter(dependencies, {
    name: 'exportByUser',
    limit: MAX_HOURLY_EXPORT_COUNT,
    windowMs: HOUR_MS,
    reason: 'You have made a lot of exports.',
  });
  const routes = [
    [exportEndpoints.json, generateJson],
    [exportEndpoints.csv, generateCsv],
  ] as const;
  for (const [endpoint, generateChunks] of routes) {
    // A failure after the first chunk destroys the connection, so a partial file is never accepted.
    registerEndpoint(app, endpoint, async ({ session }) => {
      await limiter.consumeAttempt(session.userId);
      return Readable.from(generateChunks(dependencies, session.userId), { objectMode: false });
    });
  }
}
