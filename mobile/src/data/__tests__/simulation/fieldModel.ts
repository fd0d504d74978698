// The expected result for entities that merge by field. Like `model.ts`, it imports no product code.
import assert from 'node:assert/strict';
import type { ModelRecord, ModelWrite } from './model';

/** The parts of each entity that merge independently, as functions that read them. */
const PART_READERS = {
  profile: [
    (record) => record.theme ?? 'system',
    (record) => record.kcalGoal ?? null,
    (record) => `${record.heightCm ?? null} cm ${record.goalWeightKg ?? null} kg`,
    (record) => record.enabledFeatures?.includes('water') ?? true,
    (record) => record.enabledFeatures?.includes('food') ?? true,
  ],
  wellbeingCheckin: [
    (record) => record.mood,
    (record) => record.symptoms?.includes('nausea') ?? false,
    (record) => record.symptoms?.includes('vomiting') ?? false,
    (record) => record.symptoms?.includes('other') ?? false,
  ],
};

export const isMergedByField = (entity: string) => entity in PART_READERS;

const listNoteLines = (record) => record?.note?.split('\n') ?? [];
const getLatestUpdatedAt = (writes) => Math.max(-1, ...writes.map((write) => write.updatedAt));

/** `history` holds the writes to one id. What preceded its last deletion may or may not survive. */
export function assertFieldsMerged(history: ModelWrite[], actual: ModelRecord | null) {
  const description = `server differs from model: ${JSON.stringify(actual)}`;
  const deletedAt = getLatestUpdatedAt(history.filter(({ fields }) => !fields));
  const editedAt = getLatestUpdatedAt(history.filter(({ fields }) => fields));
  if (editedAt !== deletedAt) assert.equal(actual !== null, editedAt > deletedAt, description);
  if (!actual) return;

  const edits = history.filter(({ updatedAt }) => updatedAt > deletedAt);
  for (const readPart of PART_READERS[history[0].entity]) {
    const changes = edits.filter((edit) => readPart(edit.fields) !== readPart(edit.previous ?? {}));
    if (changes.length === 0 && deletedAt >= 0) continue;
    const winners = changes.filter(({ updatedAt }) => updatedAt === getLatestUpdatedAt(changes));
    const expected = winners.length > 0 ? winners.map(({ fields }) => fields) : [{}];
    assert(expected.map(readPart).includes(readPart(actual)), `${description} in ${readPart}`);
  }

  // A note is lost only to an edit that was made while it was on screen.
  const lines = listNoteLines(actual);
  const noteEdits = history.filter(
    ({ fields, previous }) => fields?.note !== (previous?.note ?? null),
  );
  const replacedLines = noteEdits.flatMap(({ previous }) => listNoteLines(previous));
  for (const edit of noteEdits.filter((noteEdit) => edits.includes(noteEdit))) {
    for (const line of listNoteLines(edit.fields))
      assert([...lines, ...replacedLines].includes(line), `${description} lacks line=${line}`);
  }
  assert.equal(new Set(lines).size, lines.length, `${description} repeats a line`);
}
