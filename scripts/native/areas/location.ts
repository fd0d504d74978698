import { INFO_PLIST_PATH, type NativeExpectations } from '../expectations';

export const locationExpectations: NativeExpectations = {
  bundledSources: { shared: ['src/adapters/location.ts', 'src/adapters/GoogleRouteMap.tsx'] },
  androidPermissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.POST_NOTIFICATIONS',
  ],
  iosUsageDescriptions: ['NSLocationWhenInUseUsageDescription'],
  generatedFiles: { [INFO_PLIST_PATH]: ['UIBackgroundModes', '<string>location</string>'] },
};
