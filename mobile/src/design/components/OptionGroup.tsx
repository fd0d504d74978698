import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { MIN_TARGET_SIZE, radii, spaces } from '../tokens';
import { Chip, WrapRow } from './Chip';
import { PressTarget } from './PressTarget';
import { Typography } from './Typography';

export interface OptionGroupProps<Value> {
  /** The group's accessible name. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => unknown;
  /** `segments` suits two to four short labels, and wraps inside its track in a stacked layout. */
  appearance?: 'chips' | 'segments';
}

/** A choice of one option. */
export function OptionGroup<Value>({
  label,
  options,
  value,
  onChange,
  appearance = 'chips',
}: OptionGroupProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  if (appearance === 'chips') {
    return (
      <WrapRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </WrapRow>
    );
  }
  const isDense = options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isStacked && styles.wrappingTrack]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressTarget
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isDense || isStacked ? styles.fitted : styles.equal,
              isStacked && !isDense && styles.padded,
              isSelected && styles.selected,
            ]}
          >
            <Typography
              variant={isDense ? 'captionStrong' : 'label'}
              color={isSelected ? 'onAccent' : 'textSecondary'}
              isCentered
            >
              {option.label}
            </Typography>
          </PressTarget>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrappingTrack: { flexWrap: 'wrap', borderRadius: radii.card },
  segment: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spaces.xs,
    borderRadius: radii.pill,
  },
  equal: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
  padded: { paddingHorizontal: spaces.md },
  selected: { backgroundColor: colors.accent },
}));
