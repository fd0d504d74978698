import type { TrackPoint } from '@cairnwell/core/entities';
import { createRecording } from '@cairnwell/core/movement';
import { createMemoryServices } from '../../../../../../dev/fakes/createMemoryServices';
import { readRecording, writeRecording } from '../recordingStorage';

function createActiveRecording(points: TrackPoint[]) {
  return { ownerId: 'user', recording: { ...createRecording('id', 'walk', 0), points } };
}

function createPoints(count: number, latitude: number): TrackPoint[] {
  return Array.from({ length: count }, (_, index) => [latitude, 0, index]);
}

test.each([
  [1, 0, 1],
  [200, 199, 1],
  [200, 200, 1],
  [201, 200, 1],
  [203, 197, 1],
  [203, 197, 10],
])(
  'stores a route with storedCount=%d, unchangedCount=%d, addedCount=%d',
  async (storedCount, unchangedCount, addedCount) => {
    const services = createMemoryServices();
    const storedPoints = createPoints(storedCount, 51);
    await writeRecording(services, createActiveRecording(storedPoints), null);
    const active = createActiveRecording([
      ...storedPoints.slice(0, unchangedCount),
      ...createPoints(addedCount, 52),
    ]);
    await writeRecording(services, active, storedPoints);
    expect(await readRecording(services)).toEqual(active);
  },
);
