import { RECORDED_WORKOUT_TYPES, type RecordedWorkoutKind } from '@cairnwell/core/entities';
import { formatDistance, formatStopwatch, getElapsedSec } from '@cairnwell/core/movement';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { workoutNames } from '@/i18n/movement';
import type { WatchPageProps } from './pageProps';

function WorkoutSetup({ watch, openPage }: WatchPageProps): ReactElement {
  const [selectedType, setSelectedType] = useState<RecordedWorkoutKind>('walk');

  function startWorkout(): void {
    watch.recorder.startWorkout(selectedType);
    openPage('glance');
  }

  return (
    <>
      <h3>Workout</h3>
      <select
        aria-label="Type"
        value={selectedType}
        onChange={(event) =>
          setSelectedType(RECORDED_WORKOUT_TYPES[event.target.selectedIndex] ?? 'walk')
        }
      >
        {RECORDED_WORKOUT_TYPES.map((type) => (
          <option key={type} value={type}>
            {workoutNames[type]}
          </option>
        ))}
      </select>
      <button className="primary" onClick={startWorkout}>
        Start
      </button>
      <button onClick={() => openPage('glance')}>Back</button>
    </>
  );
}

export function WorkoutPage(props: WatchPageProps): ReactElement {
  const { recorder } = props.watch;
  const { recording, endedAt } = useStore(recorder.state);
  if (!recording) return <WorkoutSetup {...props} />;
  const now = endedAt ?? props.now;
  const isPaused = recording.pausedAt !== null && !endedAt;
  const distanceM = recorder.getDistanceM(recording, now);
  return (
    <>
      <h3>{isPaused ? 'Paused' : workoutNames[recording.type]}</h3>
      <strong role="timer">{formatStopwatch(getElapsedSec(recording, now))}</strong>
      {distanceM !== null && <p>{formatDistance(distanceM, props.state.snapshot.distanceUnit)}</p>}
      {endedAt ? (
        <>
          <button className="primary" onClick={() => void recorder.saveWorkout()}>
            Save
          </button>
          <button onClick={() => recorder.discardWorkout()}>Discard</button>
        </>
      ) : (
        <>
          <button className="primary" onClick={() => recorder.setPaused(!isPaused)}>
            {isPaused ? 'Resume' : 'Pause'}
          </button>
          <button onClick={() => recorder.endWorkout()}>End</button>
        </>
      )}
    </>
  );
}
