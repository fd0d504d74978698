export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

/** What one area of the app requires of the production bundles and the native projects. */
export interface NativeExpectations {
  /** Paths under mobile/ that a platform's bundle must contain. */
  bundledSources?: Partial<Record<Platform | 'shared', string[]>>;
  /** The app's manifest must request these, and none that no area lists. */
  androidPermissions?: string[];
  /** Info.plist must have these `...UsageDescription` keys, and none that no area lists. */
  iosUsageDescriptions?: string[];
  /** The app target must have these entitlements, and none that no area lists. */
  iosEntitlements?: string[];
  /** Each named Xcode target must embed these products, and none that no area lists. */
  iosEmbeddedProducts?: Record<string, string[]>;
  /** Text that each generated file must contain, by path under mobile/. `[]` asserts existence. */
  generatedFiles?: Record<string, (string | RegExp)[]>;
}

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const ANDROID_RESOURCES_PATH = 'android/app/src/main/res';
export const INFO_PLIST_PATH = 'ios/Cairnwell/Info.plist';
export const ENTITLEMENTS_PATH = 'ios/Cairnwell/Cairnwell.entitlements';
export const XCODE_PROJECT_PATH = 'ios/Cairnwell.xcodeproj/project.pbxproj';
