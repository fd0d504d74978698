import {
  addDays,
  formatCompactDate,
  formatRelativeDate,
  toLocalDate,
  toTimestamp,
  type LocalDate,
} from '@cairnwell/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { commonText } from '@/i18n/common';
import { PickerTarget } from '../forms/PickerTarget';
import { createThemedStyles } from '../theme';
import { MIN_TARGET_SIZE, radii } from '../tokens';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

interface DayNavigatorProps {
  date: LocalDate;
  today: LocalDate;
  /** Abbreviates the date, for a narrow space. */
  isCompact?: boolean;
  onChange: (date: LocalDate) => void;
}

/** Steps through days up to `today`; its label opens the date picker. */
export function DayNavigator({
  date,
  today,
  isCompact,
  onChange,
}: DayNavigatorProps): ReactElement {
  const styles = useStyles();
  const dateText = (isCompact ? formatCompactDate : formatRelativeDate)(date, today);
  return (
    <View style={styles.container}>
      <IconButton
        label={commonText.previousDay}
        icon={ChevronLeft}
        isRepeatable
        onPress={() => onChange(addDays(date, -1))}
      />
      <PickerTarget
        label={commonText.chooseDay}
        valueText={dateText}
        mode="date"
        getTimestamp={() => toTimestamp(date, '12:00')}
        maximumDate={today}
        onChange={(timestamp) => onChange(toLocalDate(Math.min(timestamp, toTimestamp(today))))}
        style={styles.date}
      >
        <Typography variant="label" color="accent" isCentered>
          {dateText}
        </Typography>
      </PickerTarget>
      <IconButton
        label={commonText.nextDay}
        icon={ChevronRight}
        isRepeatable
        isDisabled={date >= today}
        onPress={() => onChange(addDays(date, 1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  date: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
