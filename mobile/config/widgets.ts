import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { WIDGET_CATALOGUE } from '../src/widgets/widgetCatalogue';
import { baseConfig } from './base';

/** Android's minimum. It bounds how late a widget rolls over while the app is closed. */
const ANDROID_UPDATE_PERIOD_MS = 30 * 60 * 1000;

const widgets = Object.values(WIDGET_CATALOGUE);

const iosOptions = {
  bundleIdentifier: `${baseConfig.ios?.bundleIdentifier}.widgets`,
  groupIdentifier: `group.${baseConfig.ios?.bundleIdentifier}`,
  widgets: widgets.map(({ name, title, description }) => ({
    name,
    displayName: title,
    description,
    ios: { supportedFamilies: ['systemSmall'], initialLayout: './src/widgets/iosWidgets.tsx' },
  })),
};

const androidWidgets: WithAndroidWidgetsParams['widgets'] = widgets.map(
  ({ name, title, description }) => ({
    name,
    label: title,
    description,
    minWidth: '110dp',
    minHeight: '110dp',
    targetCellWidth: 2,
    targetCellHeight: 2,
    resizeMode: 'horizontal|vertical',
    updatePeriodMillis: ANDROID_UPDATE_PERIOD_MS,
  }),
);

const androidFonts = [
  require.resolve('@expo-google-fonts/manrope/400Regular/Manrope_400Regular.ttf'),
  require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
];

export const widgetsConfig: Partial<ExpoConfig> = {
  ios: {
    privacyManifests: {
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          // The reason code for defaults that are shared within an App Group.
          NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
        },
      ],
    },
  },
  plugins: [
    ['expo-widgets', iosOptions],
    ['react-native-android-widget', { widgets: androidWidgets, fonts: androidFonts }],
  ],
};
