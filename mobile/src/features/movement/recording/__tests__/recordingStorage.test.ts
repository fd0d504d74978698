import type { TrackPoint } from '@cairnwell/core/entities';
import { createRecording } from '@cairnwell/core/movement';
import { createMemoryServices } from '../../../../../../dev/fakes/createMemoryServices';
import { readRecording, writeRecording } from '../recordingStorage';

test.each([1, 200, 201])('stores a replaced last point at pointCount=%d', async (pointCount) => {
  const services = createMemoryServices();
  const points = Array.from({ length: pointCount }, (_, index): TrackPoint => [51, 0, index]);
  const active = { ownerId: 'user', recording: { ...createRecording('id', 'walk', 0), points } };
  await writeRecording(services, active, null);
  points[pointCount - 1] = [52, 0, pointCount];
  await writeRecording(services, active, pointCount);
  expect(await readRecording(services)).toEqual(active);
});
