import {
  ANDROID_MANIFEST_PATH,
  ANDROID_RESOURCES_PATH,
  ENTITLEMENTS_PATH,
  type NativeExpectations,
} from '../expectations';

export const APP_GROUP_ENTRY = '<string>group.uk.cairnwell.app</string>';

const WIDGET_NAMES = ['MedicationWidget', 'WaterWidget', 'WeightWidget'];
const EXTENSION_PATH = 'ios/ExpoWidgetsTarget';

export const widgetsExpectations: NativeExpectations = {
  bundledSources: {
    ios: ['src/adapters/widgets.ios.ts', 'src/widgets/iosWidgets.tsx'],
    android: ['src/adapters/widgets.android.ts', 'src/widgets/androidWidgets.tsx'],
  },
  iosEntitlements: ['com.apple.security.application-groups'],
  iosEmbeddedProducts: { Cairnwell: ['ExpoWidgetsTarget.appex'] },
  generatedFiles: {
    [ENTITLEMENTS_PATH]: [APP_GROUP_ENTRY],
    [`${EXTENSION_PATH}/ExpoWidgetsTarget.entitlements`]: [APP_GROUP_ENTRY],
    [`${EXTENSION_PATH}/index.swift`]: WIDGET_NAMES.map((name) => `${name}()`),
    [`${EXTENSION_PATH}/ExpoWidgetsLayoutRegistry.config.json`]: ['src/widgets/iosWidgets.tsx'],
    [ANDROID_MANIFEST_PATH]: WIDGET_NAMES.map((name) => `<receiver android:name=".widget.${name}"`),
    'android/app/src/main/assets/fonts/Manrope_400Regular.ttf': [],
    'android/app/src/main/assets/fonts/Manrope_700Bold.ttf': [],
    ...Object.fromEntries(
      WIDGET_NAMES.map((name) => [
        `${ANDROID_RESOURCES_PATH}/xml/widgetprovider_${name.toLowerCase()}.xml`,
        ['android:updatePeriodMillis="1800000"'],
      ]),
    ),
  },
};
