import type { ExpoConfig } from 'expo/config';

const organization = process.env.SENTRY_ORG;
const project = process.env.SENTRY_PROJECT;

// The plugin only uploads source maps and symbols, and that build step fails without an account.
// The SDK itself is autolinked and reports whenever EXPO_PUBLIC_SENTRY_DSN is set.
export const crashReportingConfig: Partial<ExpoConfig> = {
  plugins:
    organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [],
};
