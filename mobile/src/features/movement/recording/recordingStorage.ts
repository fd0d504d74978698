import type { TrackPoint } from '@cairnwell/core/entities';
import type { Recording } from '@cairnwell/core/movement';
import { chunk } from 'es-toolkit/array/chunk';
import { readDatabaseValue } from '@/data';
import type { AppServices, KeyValueDatabase } from '@/services';

/** Holds only the owner's id, by which the location task finds the recording without a session. */
const INDEX_DATABASE_NAME = 'cairnwell-recording';
const OWNER_KEY = 'ownerId';
const HEADER_KEY = 'header';
/** A location update rewrites only the last chunks, so its cost does not grow with the route. */
const CHUNK_SIZE = 200;

type Storage = Pick<AppServices, 'openDatabase'>;
type RecordingHeader = Omit<Recording, 'points'> & { pointCount: number };

export interface OwnedRecording {
  ownerId: string;
  recording: Recording;
}

function openRecordingDatabase(storage: Storage, ownerId: string): KeyValueDatabase {
  return storage.openDatabase(`${INDEX_DATABASE_NAME}-${ownerId}`);
}

function getChunkKey(chunkIndex: number): string {
  return `points/${chunkIndex}`;
}

function readOwnerId(storage: Storage): Promise<string | null> {
  return readDatabaseValue(storage.openDatabase(INDEX_DATABASE_NAME), OWNER_KEY);
}

export async function readRecording(storage: Storage): Promise<OwnedRecording | null> {
  const ownerId = await readOwnerId(storage);
  if (!ownerId) return null;
  const database = openRecordingDatabase(storage, ownerId);
  const headerText = await readDatabaseValue(database, HEADER_KEY);
  if (!headerText) return null;
  // Only `writeRecording` writes these keys, atomically, so the key determines each value's type.
  const { pointCount, ...fields } = JSON.parse(headerText) as RecordingHeader;
  const keys = Array.from({ length: Math.ceil(pointCount / CHUNK_SIZE) }, (_, index) =>
    getChunkKey(index),
  );
  const chunks = await database.getMany(keys);
  const points = keys.flatMap((key) => JSON.parse(chunks[key] ?? '[]') as TrackPoint[]);
  return { ownerId, recording: { ...fields, points } };
}

/** `storedPoints` are the points on disk, or null before the first write. */
export async function writeRecording(
  storage: Storage,
  { ownerId, recording }: OwnedRecording,
  storedPoints: readonly TrackPoint[] | null,
): Promise<void> {
  if (storedPoints === null)
    await storage.openDatabase(INDEX_DATABASE_NAME).setMany({ [OWNER_KEY]: ownerId });
  const { points, ...fields } = recording;
  const header: RecordingHeader = { ...fields, pointCount: points.length };
  const entries: Record<string, string> = { [HEADER_KEY]: JSON.stringify(header) };
  // `appendFixes` may have replaced the last stored points. The others keep their identity.
  const unchangedCount =
    (storedPoints ?? []).findLastIndex((point, index) => point === points[index]) + 1;
  const firstChunkIndex = Math.floor(unchangedCount / CHUNK_SIZE);
  chunk(points.slice(firstChunkIndex * CHUNK_SIZE), CHUNK_SIZE).forEach((chunkPoints, index) => {
    entries[getChunkKey(firstChunkIndex + index)] = JSON.stringify(chunkPoints);
  });
  await openRecordingDatabase(storage, ownerId).setMany(entries);
}

export async function eraseRecording(storage: Storage): Promise<void> {
  const ownerId = await readOwnerId(storage);
  if (!ownerId) return;
  await openRecordingDatabase(storage, ownerId).clear();
  await storage.openDatabase(INDEX_DATABASE_NAME).clear();
}
