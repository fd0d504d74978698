import type { ExpoConfig } from 'expo/config';

export const cameraConfig: Partial<ExpoConfig> = {
  plugins: [
    [
      'expo-camera',
      // `microphonePermission: false` would delete the description that speech recognition needs.
      {
        cameraPermission:
          'Cairnwell reads the barcode on a pack, so that you can log it without typing. No picture is kept.',
        recordAudioAndroid: false,
      },
    ],
  ],
};
