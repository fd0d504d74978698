import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/i18n/common';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { FormScrollView } from '../forms/FormScrollView';
import { createPressHandler } from '../taps/doubleTap';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { radii, spaces } from '../tokens';
import { ConfirmationOutlet } from './ConfirmationOutlet';
import { OverlayHost } from './OverlayHost';
import { ToastOutlet } from './ToastOutlet';

/** The header does not scroll, and a title can be a 120-character food or recipe name. */
const MAX_TITLE_LINE_COUNT = 3;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet that is open while mounted. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  return (
    <OverlayHost animationType="fade" label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={createPressHandler(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.toastArea}>
          <ToastOutlet />
        </View>
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <Typography
              variant={isStacked ? 'label' : 'title'}
              role="heading"
              numberOfLines={MAX_TITLE_LINE_COUNT}
            >
              {title}
            </Typography>
            <IconButton label={commonText.close} icon={X} color="textSecondary" onPress={onClose} />
          </View>
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
      <ConfirmationOutlet />
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  toastArea: { flexGrow: 1, minHeight: spaces.xl, pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spaces.md,
    paddingLeft: spaces.lg,
  },
  content: { gap: spaces.lg, paddingHorizontal: spaces.lg, paddingBottom: spaces.lg },
  footer: {
    gap: spaces.sm,
    padding: spaces.lg,
    paddingTop: spaces.md,
    borderTopWidth: borderWidth,
    borderColor: colors.border,
  },
}));
