import type { NativeExpectations } from '../expectations';

// Prebuild applies the expo-location plugin whenever the package is installed.
export const locationExpectations: NativeExpectations = {
  androidPermissions: [
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
  ],
  iosUsageDescriptions: [
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ],
};
