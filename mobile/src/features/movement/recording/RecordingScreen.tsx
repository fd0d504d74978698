import type { RecordedWorkoutKind } from '@cairnwell/core/entities';
import { router } from 'expo-router';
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
import { strengthText } from '@/i18n/strength';
import { WORKOUT_TYPE_OPTIONS, workoutIcons } from '../workoutTypes';
import { ActiveRecordingView } from './ActiveRecordingView';
import { LocationNotice } from './LocationNotice';
import { useRecorderCommand, useRecorderState, useRecording } from './useRecorder';

function RecordingSetup(): ReactElement {
  const { account } = useActiveSession();
  const runCommand = useRecorderCommand();
  const [type, setType] = useState<RecordedWorkoutKind | 'strength'>('walk');
  const isStrength = type === 'strength';

  async function startWorkout(): Promise<void> {
    if (type === 'strength') router.replace('/movement/strength');
    else await runCommand((recorder) => recorder.startWorkout(account.id, type));
  }

  return (
    <ScreenLayout
      title={movementText.recordWorkout}
      footer={
        <>
          <ActionButton
            label={movementText.addByHand}
            variant="plain"
            onPress={() => router.replace('/movement/entry')}
          />
          <ActionButton
            label={isStrength ? strengthText.start : recordingText.formatStart(type)}
            onPress={startWorkout}
          />
        </>
      }
    >
      <OptionGroup
        appearance="segments"
        label={movementText.entry.type}
        options={WORKOUT_TYPE_OPTIONS}
        value={type}
        onChange={setType}
      />
      {!isStrength && <LocationNotice />}
      <SurfaceCard style={styles.card}>
        <StatusMessage
          icon={workoutIcons[type]}
          color="movement"
          {...(isStrength ? strengthText : recordingText).ready}
        />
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
