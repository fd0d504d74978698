import type { ExpoConfig } from 'expo/config';

export const speechConfig: Partial<ExpoConfig> = {
  plugins: [
    [
      'expo-speech-recognition',
      {
        microphonePermission:
          'Cairnwell listens while you describe a meal, so that you can log it without typing.',
        speechRecognitionPermission:
          'Cairnwell turns your description of a meal into text that you check before saving.',
      },
    ],
  ],
};
