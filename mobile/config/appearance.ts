import type { ExpoConfig } from 'expo/config';
import { palettes } from '../src/design/palettes';

const { light, dark } = palettes;

export const appearanceConfig: Partial<ExpoConfig> = {
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: light.accent,
  icon: './assets/icon.png',
  android: {
    adaptiveIcon: {
      backgroundColor: light.header,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: light.background,
        dark: { image: './assets/splash-dark.png', backgroundColor: dark.background },
      },
    ],
  ],
};
