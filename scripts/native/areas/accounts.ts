import { ANDROID_MANIFEST_PATH, ENTITLEMENTS_PATH, type NativeExpectations } from '../expectations';

export const accountsExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/authBrowser.ts', 'src/adapters/fileSharing.ts'] },
  iosEntitlements: ['com.apple.developer.associated-domains'],
  generatedFiles: {
    [ENTITLEMENTS_PATH]: ['applinks:api.example.com', 'webcredentials:api.example.com'],
    [ANDROID_MANIFEST_PATH]: [
      'android:autoVerify="true"',
      'android:host="api.example.com" android:path="/auth/return"',
      'android:targetActivity=".PrivacyPolicyActivity"',
    ],
    'android/app/src/main/java/uk/cairnwell/app/PrivacyPolicyActivity.kt': [
      'https://api.example.com/legal/privacy',
    ],
  },
};
