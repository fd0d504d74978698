import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { commonText } from '@/i18n/common';
import { ActionButton } from '../components/ActionButton';
import { SurfaceCard } from '../components/SurfaceCard';
import { Typography } from '../components/Typography';
import { createThemedStyles } from '../theme';
import { spaces } from '../tokens';
import { confirmationStore, settleConfirmation } from './confirmation';
import { OverlayHost } from './OverlayHost';

/** Draws the dialog of `requestConfirmation`. */
export function ConfirmationOutlet(): ReactElement | null {
  const styles = useStyles();
  const request = useStore(confirmationStore, (state) => state.request);
  if (!request) return null;
  return (
    <OverlayHost label={request.title} onRequestClose={() => settleConfirmation(false)}>
      <ScrollView
        style={styles.scrim}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <SurfaceCard style={styles.dialog}>
          <Typography variant="title" role="heading">
            {request.title}
          </Typography>
          {request.message ? (
            <Typography color="textSecondary">{request.message}</Typography>
          ) : null}
          <View style={styles.actions}>
            <ActionButton
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'filled'}
              onPress={() => settleConfirmation(true)}
            />
            <ActionButton
              label={request.cancelLabel ?? commonText.cancel}
              variant="tonal"
              onPress={() => settleConfirmation(false)}
            />
          </View>
        </SurfaceCard>
      </ScrollView>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spaces.lg,
    paddingVertical: 2 * spaces.xxl,
  },
  dialog: { width: '100%', maxWidth: 350, padding: spaces.xl },
  actions: { gap: spaces.sm, marginTop: spaces.sm },
}));
