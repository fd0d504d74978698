import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useIsFocused } from 'expo-router';
import { use, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  ActionButton,
  applyOpacity,
  createTheme,
  IconButton,
  IsConcealedContext,
  palettes,
  radii,
  ScreenLayout,
  spaces,
  ThemeContext,
  Typography,
  useAppTheme,
} from '@/design';
import { scanText } from '@/i18n/scan';
import { useServices, type ScannerViewProps } from '@/services';

interface ViewfinderProps extends Omit<ScannerViewProps, 'isTorchOn'> {
  hint: string;
  onTypeNumber: () => void;
  /** Replaces the hint. */
  progress: ReactNode;
}

/** The camera's screen, which is dark in every theme. */
export function Viewfinder({
  hint,
  onTypeNumber,
  progress,
  ...scannerProps
}: ViewfinderProps): ReactElement {
  const { ScannerView } = useServices().barcodeScanner;
  const { textScale } = useAppTheme();
  const theme = useMemo(() => ({ ...createTheme('dark', 1), textScale }), [textScale]);
  const isFocused = useIsFocused();
  const isConcealed = use(IsConcealedContext);
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <ThemeContext value={theme}>
      <ScreenLayout
        title={scanText.title}
        isScrollable={false}
        headerTrailing={
          <ActionButton
            label={scanText.typeIt}
            variant="tonal"
            size="compact"
            onPress={onTypeNumber}
          />
        }
      >
        <View style={styles.camera}>
          {isFocused && !isConcealed && <ScannerView {...scannerProps} isTorchOn={isTorchOn} />}
          <View style={styles.overlay}>
            <View style={styles.frame} />
            {progress || (
              <>
                <View style={styles.hint}>
                  <Typography isCentered aria-live="polite">
                    {hint}
                  </Typography>
                </View>
                <IconButton
                  label={isTorchOn ? scanText.torchOff : scanText.torchOn}
                  icon={isTorchOn ? FlashlightOff : Flashlight}
                  isTonal
                  onPress={() => setIsTorchOn(!isTorchOn)}
                />
              </>
            )}
          </View>
        </View>
      </ScreenLayout>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, backgroundColor: palettes.dark.border },
  overlay: {
    flex: 1,
    alignItems: 'center',
    gap: spaces.lg,
    padding: spaces.lg,
    paddingTop: spaces.xxl,
  },
  frame: {
    flexShrink: 1,
    width: 280,
    height: 150,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: palettes.dark.accent,
  },
  hint: {
    paddingVertical: spaces.sm,
    paddingHorizontal: spaces.lg,
    borderRadius: radii.card,
    backgroundColor: applyOpacity(palettes.dark.background, 0.8),
  },
});
