import { INFO_PLIST_PATH, type NativeExpectations } from '../expectations';

export const cameraExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/barcodeScanner.tsx'] },
  androidPermissions: ['android.permission.CAMERA'],
  iosUsageDescriptions: ['NSCameraUsageDescription'],
  // The plugin's default microphone description must not replace that of speech recognition.
  generatedFiles: {
    [INFO_PLIST_PATH]: ['reads the barcode on a pack', 'listens while you describe a meal'],
  },
};
