import { XCODE_PROJECT_PATH, type NativeExpectations } from '../expectations';
import { APP_GROUP_ENTRY } from './widgets';

export const watchExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/watch.ts'] },
  iosEmbeddedProducts: {
    Cairnwell: ['CairnwellWatch.app'],
    CairnwellWatch: ['CairnwellComplication.appex'],
  },
  generatedFiles: {
    [XCODE_PROJECT_PATH]: [
      /PRODUCT_BUNDLE_IDENTIFIER = "?uk\.cairnwell\.app\.watchkitapp"?;/,
      /PRODUCT_BUNDLE_IDENTIFIER = "?uk\.cairnwell\.app\.watchkitapp\.complication"?;/,
      /INFOPLIST_KEY_WKCompanionAppBundleIdentifier = "?uk\.cairnwell\.app"?;/,
    ],
    'ios/.targets/CairnwellWatch/generated.entitlements': [
      APP_GROUP_ENTRY,
      'com.apple.developer.healthkit',
    ],
    'ios/.targets/CairnwellComplication/generated.entitlements': [APP_GROUP_ENTRY],
    'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json': ['"filename"'],
    'targets/watch/Info.plist': [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      /UIBackgroundModes<\/key>\s*<array>\s*<string>location</,
      /WKBackgroundModes<\/key>\s*<array>\s*<string>workout-processing</,
    ],
    'targets/watch-widget/Info.plist': ['com.apple.widgetkit-extension'],
  },
};
