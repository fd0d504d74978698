import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  CairnMark,
  createThemedStyles,
  radii,
  spaces,
  Typography,
  useIsStackedLayout,
} from '@/design';
import { remindersText } from '@/i18n/reminders';
import type { NotificationText } from '@/services';

export function NotificationPreview({ title, body }: NotificationText): ReactElement {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  return (
    <View role="group" aria-label={remindersText.preview} style={styles.notification}>
      {!isStacked && <CairnMark size={28} />}
      <View style={styles.text}>
        <Typography variant="captionStrong">{title}</Typography>
        <Typography variant="caption">{body}</Typography>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spaces.md,
    marginTop: spaces.xs,
    marginBottom: spaces.md,
    padding: spaces.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
    ...containerBorder,
  },
  text: { flex: 1 },
}));
