import type { ExpoConfig } from 'expo/config';

// The plugin turns each directory of targets/ into an Xcode target.
export const watchConfig: Partial<ExpoConfig> = {
  ios: { appleTeamId: process.env.APPLE_TEAM_ID || undefined },
  plugins: ['@bacons/apple-targets'],
};
