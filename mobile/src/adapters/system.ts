import { randomUUID } from 'expo-crypto';
import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { getLocales } from 'expo-localization';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';
import type { CrashReporter, SystemService } from '@/services';

/** `HapticFeedbackConstants.CONFIRM` exists from Android 11. */
const MIN_CONFIRM_HAPTIC_API_LEVEL = 30;

function getDefaultUnits(): ReturnType<SystemService['getDefaultUnits']> {
  const [{ measurementSystem, regionCode }] = getLocales();
  const usesStones = measurementSystem ? measurementSystem === 'uk' : regionCode === 'GB';
  // The app's fluid ounce is imperial, so it is no default for the US system.
  return { weightUnit: usesStones ? 'stLb' : 'kg', volumeUnit: 'ml' };
}

function performHaptic(kind: Parameters<SystemService['playHaptic']>[0]): Promise<void> {
  if (Platform.OS !== 'android') {
    return kind === 'success'
      ? notificationAsync(NotificationFeedbackType.Success)
      : selectionAsync();
  }
  // Unlike the vibrator, view feedback follows the user's touch feedback setting.
  const isConfirmation = kind === 'success' && Platform.Version >= MIN_CONFIRM_HAPTIC_API_LEVEL;
  return performAndroidHapticsAsync(
    isConfirmation ? AndroidHaptics.Confirm : AndroidHaptics.Clock_Tick,
  );
}

export function createSystemService(crashReporter: CrashReporter): SystemService {
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  return {
    createId: () => randomUUID().toLowerCase(),
    getDefaultUnits,
    openAppSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    playHaptic(kind) {
      performHaptic(kind).catch(reportError);
    },
    setAppearance(colorScheme, backgroundColor) {
      Appearance.setColorScheme(colorScheme);
      setBackgroundColorAsync(backgroundColor).catch(reportError);
    },
  };
}
