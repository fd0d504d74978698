import { completeRecording, createWorkoutFields, type Recording } from '@cairnwell/core/movement';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { insertRecord, useActiveSession } from '@/data';
import {
  ActionButton,
  IconButton,
  navigateBack,
  NoticeBanner,
  requestConfirmation,
  ScreenLayout,
} from '@/design';
import { useSaveChanges } from '@/features/common';
import { exportDueWorkouts, queueWorkoutExport } from '@/features/health';
import { movementText, recordingText, workoutNames } from '@/i18n/movement';
import { useServices } from '@/services';
import { confirmWorkout } from '../entry/confirmWorkout';
import { RouteMapCard } from '../RouteMapCard';
import { useDistanceUnit } from '../useDistanceUnit';
import { LocationNotice } from './LocationNotice';
import { RecordingReadout } from './RecordingReadout';
import { useRecorderCommand } from './useRecorder';

export function ActiveRecordingView({ recording }: { recording: Recording }): ReactElement {
  const session = useActiveSession();
  const services = useServices();
  const unit = useDistanceUnit();
  const runCommand = useRecorderCommand();
  const saveOnce = useSaveChanges({ once: true });
  const { id, type, points, wasInterrupted } = recording;
  const isPaused = recording.pausedAt !== null;

  async function finishWorkout(): Promise<void> {
    const workout = completeRecording(recording, Date.now());
    const fields = createWorkoutFields(workout, recording.utcOffsetMinutes);
    if (!(await confirmWorkout(fields, unit))) return;
    // The recording's id makes this idempotent if the app ends before the recording is cleared.
    const changes = [insertRecord('workout', id, fields)];
    if (workout.route.length > 0)
      changes.push(insertRecord('workoutRoute', id, { points: [...workout.route] }));
    if (
      !(await saveOnce(changes, {
        message: movementText.formatSaved(workoutNames[type]),
        canUndo: false,
      }))
    )
      return;
    router.replace({ pathname: '/movement/workout', params: { id } });
    await queueWorkoutExport(session.store, id, workout.pauses).catch(
      session.store.options.reportError,
    );
    await runCommand((recorder) => recorder.clearWorkout());
    await exportDueWorkouts(session, services);
  }

  async function discardWorkout(): Promise<void> {
    if (!(await requestConfirmation({ ...recordingText.discard, isDestructive: true }))) return;
    navigateBack();
    await runCommand((recorder) => recorder.clearWorkout());
  }

  // Resume takes the position of Pause, so that a double tap cannot finish the workout.
  const footer = (
    <>
      {isPaused && (
        <ActionButton label={recordingText.finish} variant="outlined" onPress={finishWorkout} />
      )}
      <ActionButton
        label={isPaused ? recordingText.resume : recordingText.pause}
        icon={isPaused ? Play : Pause}
        onPress={() =>
          runCommand((recorder) => (isPaused ? recorder.resumeWorkout() : recorder.pauseWorkout()))
        }
      />
    </>
  );
  return (
    <ScreenLayout
      title={workoutNames[type]}
      footer={footer}
      headerIconButton={
        isPaused && (
          <IconButton
            label={recordingText.discardWorkout}
            icon={Trash}
            color="error"
            onPress={discardWorkout}
          />
        )
      }
    >
      {wasInterrupted && (
        <NoticeBanner
          message={recordingText.interrupted}
          action={{
            label: recordingText.cancelInterruption,
            onPress: () => runCommand((recorder) => recorder.cancelInterruption()),
          }}
        />
      )}
      <RecordingReadout recording={recording} />
      <LocationNotice />
      {isPaused && points.length > 1 && <RouteMapCard points={points} />}
    </ScreenLayout>
  );
}
