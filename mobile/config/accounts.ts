import { APP_IDENTIFIER, AUTH_RETURN_PATH } from '@cairnwell/core/appLinks';
import type { ExpoConfig } from 'expo/config';

/** Links the app to the server at `apiUrl`, for sign-in and the privacy policy. */
export function createAccountsConfig(apiUrl: string | undefined): Partial<ExpoConfig> {
  if (!apiUrl) return {};
  const { protocol, hostname } = new URL(apiUrl);
  const plugins: ExpoConfig['plugins'] = [
    [
      './plugins/withPrivacyPolicyActivity.ts',
      { packageName: APP_IDENTIFIER, policyUrl: `${apiUrl}/legal/privacy` },
    ],
  ];
  // Neither platform verifies a link to a plain HTTP development server.
  if (protocol !== 'https:') return { plugins };
  return {
    plugins,
    ios: { associatedDomains: [`applinks:${hostname}`, `webcredentials:${hostname}`] },
    android: {
      intentFilters: [
        {
          action: 'VIEW',
          autoVerify: true,
          category: ['BROWSABLE', 'DEFAULT'],
          data: { scheme: 'https', host: hostname, path: AUTH_RETURN_PATH },
        },
      ],
    },
  };
}
