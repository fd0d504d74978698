import { RATING_SCORES, type RecipeRating } from '@cairnwell/core/recipes';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import {
  createThemedStyles,
  FieldFrame,
  MIN_TARGET_SIZE,
  PressTarget,
  radii,
  spaces,
  Typography,
  useAppTheme,
} from '@/design';
import { formatDifficulty, recipesText } from '@/i18n/recipes';

interface ScoreFieldProps {
  control: Control<RecipeRating>;
  name: keyof RecipeRating;
}

/** Five radio buttons: stars that fill up to the chosen one, or numbered difficulties. */
export function ScoreField({ control, name }: ScoreFieldProps): ReactElement {
  const text = recipesText.rating;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const isStars = name === 'stars';
  const difficultyHint = value ? formatDifficulty(value) : text.difficultyHint;
  return (
    <FieldFrame
      ref={ref}
      label={text[name]}
      hint={isStars ? undefined : difficultyHint}
      error={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label={text[name]} style={styles.row}>
        {RATING_SCORES.map((score) => (
          <PressTarget
            key={score}
            role="radio"
            label={isStars ? text.formatStars(score) : text.formatDifficultyLabel(score)}
            aria-checked={score === value}
            onPress={() => onChange(score)}
            style={[
              styles.option,
              !isStars && (score === value ? styles.selectedPill : styles.pill),
            ]}
          >
            {isStars ? (
              <Star
                size={34}
                strokeWidth={1.5}
                color={score <= value ? colors.food : colors.outline}
                fill={score <= value ? colors.food : 'none'}
              />
            ) : (
              <Typography variant="label" color={score === value ? 'onAccent' : 'text'}>
                {score}
              </Typography>
            )}
          </PressTarget>
        ))}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  row: { flexDirection: 'row', gap: spaces.xs },
  option: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  pill: { backgroundColor: colors.background, ...containerBorder },
  selectedPill: { backgroundColor: colors.accent },
}));
