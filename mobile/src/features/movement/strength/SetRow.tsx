import { parseDraftSet, type DraftSet } from '@cairnwell/core/strength';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  FieldFrame,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  spaces,
  TextField,
  Typography,
  useAppTheme,
  useIsStackedLayout,
} from '@/design';
import { joinLabelParts } from '@/i18n/common';
import { strengthText } from '@/i18n/strength';

interface SetRowProps {
  exerciseName: string;
  setNumber: number;
  set: DraftSet;
  onChange: (set: DraftSet) => void;
}

/** Each control of a row has its column in its own name. */
export function SetColumnHeadings(): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View aria-hidden style={styles.row}>
      {!isStacked && (
        <Typography variant="caption" style={styles.number}>
          {strengthText.set}
        </Typography>
      )}
      <Typography variant="caption" style={styles.field}>
        {strengthText.repetitions}
      </Typography>
      <Typography variant="caption" style={styles.field}>
        {strengthText.load}
      </Typography>
      <View style={styles.checkboxColumn} />
    </View>
  );
}

export function SetRow({ exerciseName, setNumber, set, onChange }: SetRowProps): ReactElement {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const [isValidated, setIsValidated] = useState(set.isDone);
  const result = parseDraftSet(set);
  const invalidField = isValidated && typeof result === 'string' ? result : undefined;
  const label = strengthText.formatSetLabel(exerciseName, setNumber);

  function toggleDone(): void {
    setIsValidated(true);
    if (set.isDone || typeof result !== 'string') onChange({ ...set, isDone: !set.isDone });
  }

  return (
    <FieldFrame error={invalidField && strengthText.setErrors[invalidField]}>
      <View style={styles.row}>
        {!isStacked && (
          <Typography variant="label" color="textSecondary" style={styles.number}>
            {setNumber}
          </Typography>
        )}
        {(['repetitions', 'load'] as const).map((field) => (
          <View key={field} style={styles.field}>
            <TextField
              label={joinLabelParts(strengthText[field], label)}
              isLabelHidden
              inputMode={field === 'load' ? 'decimal' : 'numeric'}
              placeholder={field === 'load' ? strengthText.bodyWeight : undefined}
              selectTextOnFocus
              maxLength={8}
              isInvalid={invalidField === field}
              value={set[field]}
              onChangeText={(value) => onChange({ ...set, [field]: value })}
            />
          </View>
        ))}
        <PressTarget
          role="checkbox"
          aria-checked={set.isDone}
          label={joinLabelParts(strengthText.done, label)}
          onPress={toggleDone}
          style={[styles.checkboxColumn, styles.checkbox, set.isDone && styles.checked]}
        >
          <Check size={22} color={set.isDone ? colors.onAccent : colors.outline} />
        </PressTarget>
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
  number: { width: spaces.xxl },
  field: { flex: 1 },
  checkboxColumn: { width: MIN_TARGET_SIZE },
  checkbox: {
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
