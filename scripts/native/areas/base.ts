import {
  ANDROID_MANIFEST_PATH,
  INFO_PLIST_PATH,
  XCODE_PROJECT_PATH,
  type NativeExpectations,
} from '../expectations';

export const baseExpectations: NativeExpectations = {
  bundledSources: {
    shared: [
      'index.ts',
      'src/app/_layout.tsx',
      'src/adapters/crashReporter.ts',
      'src/adapters/createDeviceServices.ts',
      'src/adapters/DeviceDateTimePicker.tsx',
      'src/adapters/network.ts',
      'src/adapters/system.ts',
    ],
  },
  androidPermissions: ['android.permission.INTERNET', 'android.permission.VIBRATE'],
  // Added by expo-dev-client, whose build phase removes it from release builds.
  iosUsageDescriptions: ['NSLocalNetworkUsageDescription'],
  generatedFiles: {
    'android/app/build.gradle': [/applicationId\W+uk\.cairnwell\.app['"]/],
    'android/gradle.properties': ['android.minSdkVersion=26', 'hermesEnabled=true'],
    [ANDROID_MANIFEST_PATH]: ['android:scheme="cairnwell"'],
    [INFO_PLIST_PATH]: ['<string>Cairnwell</string>', '<string>cairnwell</string>'],
    [XCODE_PROJECT_PATH]: [/PRODUCT_BUNDLE_IDENTIFIER = "?uk\.cairnwell\.app"?;/],
  },
};
