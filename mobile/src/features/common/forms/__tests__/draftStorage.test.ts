import type { SaveChanges } from '../../records/useSaveChanges';
import { createDraftStorage } from '../draftStorage';

function createTestStorage() {
  const writtenValues: unknown[] = [];
  const saveChanges: SaveChanges = async (_changes, options) => {
    writtenValues.push(options?.deviceValues?.draft);
    return true;
  };
  return { writtenValues, storage: createDraftStorage<string>('draft', saveChanges) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('writes the first value at once, and the latest after the interval or a flush', () => {
  const { storage, writtenValues } = createTestStorage();
  for (const value of ['a', 'ab', 'abc']) storage.storeDraft(value);
  expect(writtenValues).toEqual(['a']);
  jest.advanceTimersByTime(400);
  storage.storeDraft('abcd');
  expect(writtenValues).toEqual(['a', 'abc']);
  storage.flushDraft();
  expect(writtenValues).toEqual(['a', 'abc', 'abcd']);
});

test('drops a delayed value when the draft is deleted', async () => {
  const { storage, writtenValues } = createTestStorage();
  storage.storeDraft('a');
  storage.storeDraft('ab');
  await storage.deleteDraft();
  jest.runAllTimers();
  expect(writtenValues).toEqual(['a', undefined]);
});

test('passes the deletion to one commit, and writes nothing during or after it', async () => {
  const { storage, writtenValues } = createTestStorage();
  const commit = jest.fn().mockResolvedValue(true);
  storage.storeDraft('a');
  storage.storeDraft('ab');
  const results = Promise.all([storage.closeDraft(commit), storage.closeDraft(commit)]);
  jest.runAllTimers();
  storage.storeDraft('abc');
  expect(await results).toEqual([true, false]);
  storage.storeDraft('abcd');
  storage.flushDraft();
  expect(commit.mock.calls).toStrictEqual([[{ deviceValues: { draft: undefined } }]]);
  expect(writtenValues).toEqual(['a']);
});

test('resumes writing after a failed commit', async () => {
  const { storage, writtenValues } = createTestStorage();
  storage.storeDraft('a');
  storage.storeDraft('ab');
  expect(await storage.closeDraft(async () => false)).toBe(false);
  storage.storeDraft('abc');
  expect(writtenValues).toEqual(['a', 'ab', 'abc']);
});
