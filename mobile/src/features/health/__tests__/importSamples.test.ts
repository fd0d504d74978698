import { readRecords, selectDeviceValue } from '@/data';
import { LocalStore } from '@/data/store/localStore';
import { createMemoryServices } from '../../../../../dev/fakes/createMemoryServices';
import { importSamples, SKIPPED_COUNTS_KEY } from '../importSamples';

const ORIGIN = { source: 'com.scales', sourceLabel: 'Scales', measuredAt: Date.now() };

test('a repeated backfill stores and counts each sample once', async () => {
  const { openDatabase, system, healthStore } = createMemoryServices();
  const store = await LocalStore.open({
    database: openDatabase('user'),
    createId: () => system.createId(),
    getNow: Date.now,
    reportError: jest.fn(),
  });
  const samples = [
    { ...ORIGIN, externalId: 'a', kind: 'weight', value: 4 },
    { ...ORIGIN, externalId: 'b', kind: 'weight', value: 88 },
  ];
  const readSamples = jest
    .fn()
    .mockResolvedValueOnce({
      samples: [{ ...samples[0], kind: 'leanMass', value: 0 }],
      cursor: '1',
    })
    .mockResolvedValueOnce({ samples, cursor: '2' })
    .mockResolvedValueOnce({ samples, cursor: '3', isRestart: true });
  for (const kind of ['leanMass', 'weight', 'weight'] as const)
    await importSamples(store, { ...healthStore, readSamples }, kind);

  expect(await readRecords(store, 'weightReading')).toMatchObject([{ value: 88 }]);
  expect(selectDeviceValue(store.state.getState(), SKIPPED_COUNTS_KEY)).toEqual({
    leanMass: 1,
    weight: 1,
  });
});
