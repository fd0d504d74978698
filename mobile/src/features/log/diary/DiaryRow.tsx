import { toLocalTime } from '@cairnwell/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  createThemedStyles,
  IconBadge,
  PressTarget,
  spaces,
  Typography,
  useAppTheme,
  useIsStackedLayout,
} from '@/design';
import { joinDetails, joinLabelParts, preventFigureBreaks } from '@/i18n/common';
import type { DatedEntry } from './useDiaryEntries';

export function DiaryRow({ entry }: { entry: DatedEntry }): ReactElement {
  const { time, icon, tracker, title, details, href } = entry;
  const styles = useStyles();
  const { colors } = useAppTheme();
  const isStacked = useIsStackedLayout();
  const timeText = time && toLocalTime(time.timestamp, time.utcOffsetMinutes);
  const caption = preventFigureBreaks(joinDetails(isStacked && timeText, details));
  return (
    <PressTarget
      label={joinLabelParts(timeText, title, details)}
      onPress={() => router.navigate(href)}
      style={styles.row}
    >
      {!isStacked && (
        <Typography variant="caption" style={styles.time}>
          {timeText}
        </Typography>
      )}
      <IconBadge icon={icon} color={tracker} />
      <View style={styles.text}>
        <Typography>{title}</Typography>
        {caption ? <Typography variant="caption">{caption}</Typography> : null}
      </View>
      <ChevronRight size={18} color={colors.textSecondary} />
    </PressTarget>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.md,
    minHeight: 60,
    paddingVertical: spaces.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  time: { minWidth: 38 * textScale, flexShrink: 0, fontVariant: ['tabular-nums'] },
  text: { flex: 1 },
}));
