import X from 'lucide-react-native/icons/x';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '@/i18n/common';
import { IconButton } from '../components/IconButton';
import { Typography } from '../components/Typography';
import { FormScrollView } from '../forms/FormScrollView';
import { createPressHandler } from '../taps/doubleTap';
import { createThemedStyles, useIsStackedLayout } from '../theme';
import { spaces } from '../tokens';
import { DraggableSheet } from './DraggableSheet';
import { OverlayHost } from './OverlayHost';
import { dismissEarlierToast } from './toast';
import { OverlayToastOutlet } from './ToastOutlet';

/** The header does not scroll, and a title can be a 120-character food or recipe name. */
const MAX_TITLE_LINE_COUNT = 3;

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal sheet that is open while mounted. Close, the scrim and a downward drag call `onClose`. */
export function BottomSheet({ title, onClose, footer, children }: BottomSheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isStacked = useIsStackedLayout();
  const [sheetHeight, setSheetHeight] = useState(0);
  useEffect(dismissEarlierToast, []);
  return (
    <OverlayHost label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.scrim}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={createPressHandler(onClose)}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.viewport}>
          <DraggableSheet onDragClose={onClose}>
            <View
              onLayout={({ nativeEvent }) => setSheetHeight(nativeEvent.layout.height)}
              style={[styles.sheet, { paddingBottom: insets.bottom }]}
            >
              <View style={styles.header}>
                <Typography
                  variant={isStacked ? 'label' : 'title'}
                  role="heading"
                  numberOfLines={MAX_TITLE_LINE_COUNT}
                >
                  {title}
                </Typography>
                <IconButton
                  label={commonText.close}
                  icon={X}
                  color="textSecondary"
                  onPress={onClose}
                />
              </View>
              <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </DraggableSheet>
          <View style={[styles.toastArea, { top: insets.top, bottom: sheetHeight }]}>
            <OverlayToastOutlet />
          </View>
        </View>
      </KeyboardAvoidingView>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(({ colors, borderWidth }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  viewport: { flex: 1, pointerEvents: 'box-none' },
  // The minimum keeps a toast on screen when the sheet fills it.
  toastArea: { position: 'absolute', left: 0, right: 0, minHeight: 88, pointerEvents: 'box-none' },
  sheet: { flexShrink: 1 },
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
