import { calculateWorkoutTotals } from '@cairnwell/core/movement';
import { getWeekStart } from '@cairnwell/core/time';
import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile, useToday } from '@/data';
import {
  AdaptiveRow,
  CardHeader,
  MenuRow,
  ProgressBar,
  RowGroup,
  spaces,
  SurfaceCard,
} from '@/design';
import { targetText } from '@/i18n/movement';
import { Statistic } from '../Statistic';
import { useWorkouts } from '../useWorkouts';

interface TargetProgressProps {
  label: string;
  value: number;
  target: number;
}

function TargetProgress({ label, value, target }: TargetProgressProps): ReactElement {
  return (
    <View style={styles.progress}>
      <Statistic label={label} value={targetText.formatProgress(value, target)} />
      <ProgressBar label={label} fraction={value / target} color="movement" />
    </View>
  );
}

export function TargetCard({ onEdit }: { onEdit: () => void }): ReactElement {
  const today = useToday();
  const { weeklyExerciseMinutes, weeklyStrengthSessions } = useProfile();
  const { durationSec, strengthCount } = calculateWorkoutTotals(
    useWorkouts(getWeekStart(today), today),
  );
  if (weeklyExerciseMinutes === null && weeklyStrengthSessions === null) {
    return (
      <RowGroup>
        <MenuRow
          icon={Target}
          color="movement"
          title={targetText.set}
          subtitle={targetText.setHint}
          onPress={onEdit}
        />
      </RowGroup>
    );
  }
  return (
    <SurfaceCard>
      <CardHeader icon={Target} color="movement" title={targetText.title} onPress={onEdit} />
      <AdaptiveRow>
        {weeklyExerciseMinutes !== null && (
          <TargetProgress
            label={targetText.minutes}
            value={Math.round(durationSec / 60)}
            target={weeklyExerciseMinutes}
          />
        )}
        {weeklyStrengthSessions !== null && (
          <TargetProgress
            label={targetText.strength}
            value={strengthCount}
            target={weeklyStrengthSessions}
          />
        )}
      </AdaptiveRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ progress: { gap: spaces.sm } });
