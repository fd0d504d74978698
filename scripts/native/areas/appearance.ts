import { ANDROID_RESOURCES_PATH, type NativeExpectations } from '../expectations';

const IOS_ASSETS_PATH = 'ios/Cairnwell/Images.xcassets';

export const appearanceExpectations: NativeExpectations = {
  generatedFiles: {
    [`${ANDROID_RESOURCES_PATH}/mipmap-anydpi-v26/ic_launcher.xml`]: ['<foreground', '<monochrome'],
    [`${ANDROID_RESOURCES_PATH}/values-night/colors.xml`]: ['splashscreen_background'],
    [`${IOS_ASSETS_PATH}/AppIcon.appiconset/Contents.json`]: ['"filename"'],
    [`${IOS_ASSETS_PATH}/SplashScreenLogo.imageset/Contents.json`]: ['"dark"'],
  },
};
