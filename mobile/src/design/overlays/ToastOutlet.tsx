import X from 'lucide-react-native/icons/x';
import { useId, useLayoutEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { create } from 'zustand';
import { commonText } from '@/i18n/common';
import { IconButton } from '../components/IconButton';
import { PressTarget } from '../components/PressTarget';
import { Typography } from '../components/Typography';
import { createPressHandler } from '../taps/doubleTap';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { MIN_TARGET_SIZE, radii, spaces, textVariants } from '../tokens';
import { dismissToast, useToastStore } from './toast';

/**
 * The bottom padding of scrolling content: a two-line toast and a gap above it. It is constant, so
 * that nothing moves under a finger when a toast closes.
 */
export const TOAST_CLEARANCE =
  spaces.lg + 2 * (textVariants.body.lineHeight + spaces.sm + spaces.xs) + spaces.xs;

/** The mounted `OverlayToastOutlet` elements, with the topmost last. */
const useOutletStore = create<{ outletIds: readonly string[] }>(() => ({ outletIds: [] }));

/** A screen's outlet. It is empty while an overlay has one. */
export function ToastOutlet(): ReactElement | null {
  return useOutletStore(({ outletIds }) => outletIds.length === 0) ? <ToastView /> : null;
}

/** An overlay's outlet. It is empty while a later overlay has one. */
export function OverlayToastOutlet(): ReactElement | null {
  const outletId = useId();
  useLayoutEffect(() => {
    useOutletStore.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () =>
      useOutletStore.setState(({ outletIds }) => ({
        outletIds: outletIds.filter((id) => id !== outletId),
      }));
  }, [outletId]);
  return useOutletStore(({ outletIds }) => outletIds.at(-1) === outletId) ? <ToastView /> : null;
}

/**
 * Draws the current toast at the bottom of its parent. A stacked layout puts it at the top, because
 * there it is tall enough to cover the button under the user's thumb.
 */
function ToastView(): ReactElement | null {
  const styles = useStyles();
  const isStacked = useIsStackedLayout();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;
  const { message, action } = toast;

  function handleAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View role="status" style={[styles.toast, isStacked ? styles.top : styles.bottom]}>
      {/* A tap aimed at a covered control uncovers it. Screen readers use the Dismiss button. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={createPressHandler(dismissToast)}
        style={[styles.message, (!isStacked || !action) && styles.inlineMessage]}
      >
        <Typography color="onInverseSurface">{message}</Typography>
      </Pressable>
      <View style={styles.actions}>
        {action && (
          <PressTarget label={action.label} onPress={handleAction} style={styles.action}>
            <Typography variant="label" color="inverseAccent">
              {action.label}
            </Typography>
          </PressTarget>
        )}
        <IconButton
          label={commonText.dismiss}
          icon={X}
          color="onInverseSurface"
          onPress={dismissToast}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, textScale }) => ({
  toast: {
    position: 'absolute',
    left: spaces.lg,
    right: spaces.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spaces.xs,
    paddingLeft: spaces.lg,
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
  },
  top: { top: spaces.xs },
  bottom: { bottom: spaces.lg },
  message: { flexGrow: 1, maxWidth: '100%', paddingVertical: spaces.sm },
  inlineMessage: { flexBasis: 140 * textScale },
  actions: { flexDirection: 'row' },
  action: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spaces.md },
}));
