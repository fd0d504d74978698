import { getDoseDate } from '@cairnwell/core/medication';
import { addDays, formatDayAndMonth, toLocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRecords, useToday } from '@/data';
import { createThemedStyles, radii, spaces, Typography } from '@/design';
import { useDoseSchedule } from '@/features/medication';
import { coachText } from '@/i18n/coach';
import { joinLabelParts } from '@/i18n/common';

const text = coachText.records.strip;
const RADIUS_DAY_COUNT = 7;

/** The week on either side of today: a disc for each taken dose, and a ring for the next. */
export function DoseStrip(): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const startDate = addDays(today, -RADIUS_DAY_COUNT);
  const doses = useRecords('doseEntry', { startDate }).records;
  const { schedule } = useDoseSchedule();
  const days = Array.from({ length: 2 * RADIUS_DAY_COUNT + 1 }, (_, index) => {
    const date = addDays(startDate, index);
    const isTaken = doses.some((dose) => dose.status === 'taken' && getDoseDate(dose) === date);
    const isPlanned = schedule !== undefined && toLocalDate(schedule.dueAt) === date;
    return { date, mark: isTaken ? 'taken' : isPlanned && 'planned' } as const;
  });
  const summary = joinLabelParts(
    ...days.map(({ date, mark }) => mark && `${text[mark]} ${formatDayAndMonth(date, today)}`),
  );
  if (!summary) return null;
  return (
    <View accessible role="img" aria-label={summary} style={styles.strip}>
      <View style={styles.row}>
        {days.map(({ date, mark }) => (
          <View key={date} style={[styles.day, date === today && styles.today]}>
            <View style={mark ? [styles.dose, mark === 'taken' && styles.taken] : styles.dot} />
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {(['left', 'center', 'right'] as const).map((textAlign, index) => (
          <Typography key={textAlign} variant="caption" style={[styles.label, { textAlign }]}>
            {text.axisLabels[index]}
          </Typography>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  strip: { gap: spaces.xs },
  row: { flexDirection: 'row' },
  day: { flex: 1, height: 28, alignItems: 'center', justifyContent: 'center' },
  today: { borderRadius: radii.pill, backgroundColor: colors.accentContainer, ...containerBorder },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  dose: {
    width: 14,
    height: 14,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
  },
  taken: { backgroundColor: colors.accent },
  label: { flex: 1 },
}));
