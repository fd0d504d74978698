import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveSession } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  OptionGroup,
  ScreenLayout,
  StatusMessage,
  SurfaceCard,
} from '@/design';
import { movementText, recordingText } from '@/i18n/movement';
import { WORKOUT_TYPE_OPTIONS, workoutIcons } from '../workoutTypes';
import { ActiveRecordingView } from './ActiveRecordingView';
import { LocationNotice } from './LocationNotice';
import { useRecorderCommand, useRecorderState, useRecording } from './useRecorder';

function RecordingSetup(): ReactElement {
  const { account } = useActiveSession();
  const runCommand = useRecorderCommand();
  const [type, setType] = useState<RecordedWorkoutKind>('walk');
  return (
    <ScreenLayout
      title={movementText.recordWorkout}
      footer={
        <ActionButton
          label={recordingText.formatStart(type)}
          onPress={() => runCommand((recorder) => recorder.startWorkout(account.id, type))}
        />
      }
    >
      <OptionGroup
        appearance="segments"
        label={movementText.entry.type}
        options={WORKOUT_TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      <LocationNotice />
      <SurfaceCard style={styles.card}>
        <StatusMessage icon={workoutIcons[type]} color="movement" {...recordingText.ready} />
      </SurfaceCard>
    </ScreenLayout>
  );
}

/** Leaving this screen does not stop the recording. */
export function RecordingScreen(): ReactElement {
  const isLoaded = useRecorderState((state) => state.isLoaded);
  const recording = useRecording((activeRecording) => activeRecording);
  if (recording) return <ActiveRecordingView recording={recording} />;
  if (isLoaded) return <RecordingSetup />;
  return (
    <ScreenLayout title={movementText.recordWorkout}>
      <LoadingIndicator />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
