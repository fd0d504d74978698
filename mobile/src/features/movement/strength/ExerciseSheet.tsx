import { deriveRecordId, MAX_NAME_LENGTH } from '@cairnwell/core/entities';
import type { ExerciseSession, StrengthExercise } from '@cairnwell/core/strength';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { putRecord, useRecords } from '@/data';
import { BottomSheet, Chip, MenuRow, SearchField, Typography, WrapRow } from '@/design';
import { useSaveChanges } from '@/features/common';
import { exerciseNames, strengthText } from '@/i18n/strength';

interface ExerciseSheetProps {
  history: ReadonlyMap<string, readonly ExerciseSession[]>;
  excludedIds: readonly string[];
  /** Receives the exercise with the sets of its latest session. */
  onSelect: (exercise: StrengthExercise) => void;
  onClose: () => void;
}

export function ExerciseSheet({
  history,
  excludedIds,
  onSelect,
  onClose,
}: ExerciseSheetProps): ReactElement {
  const { records: customExercises } = useRecords('customExercise');
  const saveOnce = useSaveChanges({ once: true });
  const [query, setQuery] = useState('');
  const typedName = query.trim().replace(/\s+/g, ' ');
  const searchText = typedName.toLowerCase();
  const matches = [
    ...customExercises.filter(({ isRetired }) => !isRetired),
    ...Object.entries(exerciseNames).map(([id, name]) => ({ id, name })),
  ].filter(({ name }) => name.toLowerCase().includes(searchText));
  const options = matches
    .filter(({ id }) => !excludedIds.includes(id))
    .sort((first, second) => Number(history.has(second.id)) - Number(history.has(first.id)));
  const canCreate =
    typedName !== '' && !matches.some(({ name }) => name.toLowerCase() === searchText);

  function selectExercise(exerciseId: string, name: string): void {
    onSelect({ exerciseId, name, sets: history.get(exerciseId)?.at(-1)?.sets ?? [] });
  }

  async function createExercise(): Promise<void> {
    // The derived id gives one history to a name that is added on two devices, or added again.
    const id = deriveRecordId('customExercise', searchText);
    if (await saveOnce([putRecord('customExercise', id, { name: typedName })]))
      selectExercise(id, typedName);
  }

  return (
    <BottomSheet title={strengthText.addExercise} onClose={onClose}>
      <SearchField
        label={strengthText.searchExercises}
        maxLength={MAX_NAME_LENGTH}
        value={query}
        onChangeText={setQuery}
        onClear={() => setQuery('')}
      />
      {options.length > 0 && (
        <WrapRow>
          {options.map(({ id, name }) => (
            <Chip key={id} label={name} onPress={() => selectExercise(id, name)} />
          ))}
        </WrapRow>
      )}
      {canCreate && (
        <MenuRow
          icon={Plus}
          color="movement"
          title={strengthText.formatCreateExercise(typedName)}
          subtitle={strengthText.createExerciseHint}
          onPress={createExercise}
        />
      )}
      {!canCreate && typedName !== '' && options.length === 0 && (
        <Typography variant="caption">{strengthText.alreadyAdded}</Typography>
      )}
    </BottomSheet>
  );
}
