// This directory must be processed after `watch`, or the plugin embeds it in the phone app.
/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch-widget',
  name: 'CairnwellComplication',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp.complication',
  deploymentTarget: '10.0',
  colors: { $accent: '#5EEAD4', $widgetBackground: '#132322' },
  entitlements: {
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  },
});
