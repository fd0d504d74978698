import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../theme';
import { spaces } from '../tokens';
import { OverlayHost } from './OverlayHost';
import { OverlayToastOutlet } from './ToastOutlet';

interface FullScreenOverlayProps {
  label: string;
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** Covers the window in the `header` colour while mounted, with `children` centred. */
export function FullScreenOverlay({
  label,
  onClose,
  footer,
  children,
}: FullScreenOverlayProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <OverlayHost label={label} onRequestClose={onClose}>
      <StatusBar style="light" />
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView contentContainerStyle={styles.scrollContent}>
          <View style={styles.content}>
            {children}
            <OverlayToastOutlet />
          </View>
          <View style={styles.footer}>{footer}</View>
        </ScrollView>
      </View>
    </OverlayHost>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.header },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spaces.lg,
    padding: spaces.xl,
  },
  footer: { gap: spaces.sm, padding: spaces.lg },
}));
