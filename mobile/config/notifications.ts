import type { ExpoConfig } from 'expo/config';
import { palettes } from '../src/design/palettes';

export const notificationsConfig: Partial<ExpoConfig> = {
  plugins: [
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: palettes.light.accent },
    ],
  ],
};
