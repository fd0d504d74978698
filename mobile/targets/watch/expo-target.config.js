// Add no PrivacyInfo.xcprivacy here: `pod install` adds the phone's to every application target.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'CairnwellWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  icon: '../../assets/watch-icon.png',
  frameworks: ['CoreLocation', 'HealthKit', 'UserNotifications', 'WatchConnectivity', 'WidgetKit'],
  entitlements: {
    'com.apple.developer.healthkit': true,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
