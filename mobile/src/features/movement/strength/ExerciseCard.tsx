import {
  MAX_SET_COUNT,
  type DraftExercise,
  type DraftSet,
  type StrengthSet,
} from '@cairnwell/core/strength';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import {
  ActionButton,
  AdaptiveRow,
  CardHeader,
  IconButton,
  requestConfirmation,
  SurfaceCard,
  Typography,
} from '@/design';
import { commonText, joinLabelParts } from '@/i18n/common';
import { formatSets, strengthText } from '@/i18n/strength';
import { workoutIcons } from '../workoutTypes';
import { SetColumnHeadings, SetRow } from './SetRow';

interface ExerciseCardProps {
  exercise: DraftExercise;
  previousSets: readonly StrengthSet[] | undefined;
  onChange: (sets: DraftSet[]) => void;
  onRemove: () => void;
}

export function ExerciseCard({
  exercise: { name, sets },
  previousSets,
  onChange,
  onRemove,
}: ExerciseCardProps): ReactElement {
  const removeLabel = strengthText.formatRemoveExercise(name);

  async function removeExercise(): Promise<void> {
    const isConfirmed =
      !sets.some(({ isDone }) => isDone) ||
      (await requestConfirmation({
        title: `${removeLabel}?`,
        message: strengthText.removeExerciseMessage,
        confirmLabel: commonText.remove,
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  return (
    <SurfaceCard>
      <CardHeader
        icon={workoutIcons.strength}
        color="movement"
        title={name}
        trailing={
          <IconButton label={removeLabel} icon={X} color="textSecondary" onPress={removeExercise} />
        }
      />
      {previousSets && (
        <Typography variant="caption">
          {strengthText.formatLastTime(formatSets(previousSets))}
        </Typography>
      )}
      <SetColumnHeadings />
      {sets.map((set, index) => (
        <SetRow
          key={index}
          exerciseName={name}
          setNumber={index + 1}
          set={set}
          onChange={(changedSet) =>
            onChange(sets.map((other) => (other === set ? changedSet : other)))
          }
        />
      ))}
      <AdaptiveRow>
        <ActionButton
          label={strengthText.addSet}
          accessibilityLabel={joinLabelParts(strengthText.addSet, name)}
          icon={Plus}
          variant="tonal"
          size="compact"
          isDisabled={sets.length >= MAX_SET_COUNT}
          onPress={() =>
            onChange([...sets, ...sets.slice(-1).map((set) => ({ ...set, isDone: false }))])
          }
        />
        <ActionButton
          label={strengthText.removeSet}
          accessibilityLabel={joinLabelParts(strengthText.removeSet, name)}
          variant="plain"
          size="compact"
          isDisabled={sets.length === 1}
          onPress={() => onChange(sets.slice(0, -1))}
        />
      </AdaptiveRow>
    </SurfaceCard>
  );
}
