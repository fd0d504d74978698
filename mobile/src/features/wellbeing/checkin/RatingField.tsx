import { CHECKIN_RATINGS, type CheckinScale } from '@cairnwell/core/wellbeing';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import {
  createThemedStyles,
  FieldFrame,
  PressTarget,
  radii,
  spaces,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { joinDetails } from '@/i18n/common';
import { formatRating, scaleNames, wellbeingText } from '@/i18n/wellbeing';
import { useServices } from '@/services';
import { RatingIcon } from '../RatingIcon';
import type { CheckinFormControl } from './useCheckinForm';

interface RatingFieldProps {
  control: CheckinFormControl;
  scale: CheckinScale;
  hint?: string;
}

/** Five options in one row. Where their names would not fit, the hint names the ends or the choice. */
export function RatingField({ control, scale, hint }: RatingFieldProps): ReactElement {
  const styles = useStyles();
  const { system } = useServices();
  const isStacked = useIsStackedLayout();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: scale });

  function selectRating(rating: number): void {
    system.playHaptic('selection');
    // Every question is optional, so a second tap withdraws the answer.
    onChange(rating === value ? null : rating);
  }

  const scaleHint =
    value === null
      ? wellbeingText.formatScaleEnds(
          formatRating(scale, 1),
          formatRating(scale, CHECKIN_RATINGS.length),
        )
      : formatRating(scale, value);
  return (
    <FieldFrame
      label={scaleNames[scale]}
      hint={joinDetails(isStacked && scaleHint, hint)}
      error={error?.message}
    >
      <View role="radiogroup" aria-label={scaleNames[scale]} style={styles.options}>
        {CHECKIN_RATINGS.map((rating) => {
          const name = formatRating(scale, rating);
          const isSelected = rating === value;
          return (
            <PressTarget
              key={rating}
              role="radio"
              label={wellbeingText.formatRatingLabel(name, rating)}
              aria-checked={isSelected}
              onPress={() => selectRating(rating)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <RatingIcon
                scale={scale}
                rating={rating}
                size={32}
                color={isSelected ? 'onAccent' : 'wellbeing'}
              />
              <Typography
                variant="captionStrong"
                color={isSelected ? 'onAccent' : 'text'}
                isCentered
              >
                {isStacked ? rating : name}
              </Typography>
            </PressTarget>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  options: { flexDirection: 'row', gap: spaces.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spaces.xs,
    paddingVertical: spaces.sm,
    borderRadius: radii.field,
    backgroundColor: colors.background,
    ...containerBorder,
  },
  selectedOption: { backgroundColor: colors.accent },
}));
