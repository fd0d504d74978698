import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radii, spaces, Typography } from '@/design';
import { EmergencyContacts } from '@/features/help';
import { coachText } from '@/i18n/coach';

/** The header never scrolls, so its growth is limited to leave room for the conversation. */
const MAX_FONT_SIZE_MULTIPLIER = 1.15;

export function SafetyHeader(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Typography
        variant="caption"
        color="text"
        isCentered
        maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER}
      >
        {coachText.disclaimer}
      </Typography>
      <EmergencyContacts maxFontSizeMultiplier={MAX_FONT_SIZE_MULTIPLIER} style={styles.contacts} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, containerBorder }) => ({
  header: {
    marginHorizontal: spaces.lg,
    marginVertical: spaces.xs,
    paddingHorizontal: spaces.xs,
    paddingTop: spaces.sm,
    borderRadius: radii.field,
    backgroundColor: colors.accentContainer,
    ...containerBorder,
  },
  // The 44 pt targets overlap the disclaimer's line spacing.
  contacts: { marginTop: -spaces.sm, marginBottom: -spaces.xs },
}));
