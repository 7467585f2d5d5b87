const { colours, images } = require('../look');

const APP_GROUPS = 'com.apple.security.application-groups';

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  name: 'SoakWidget',
  displayName: config.name,
  bundleIdentifier: '.widget',
  // Widgets have buttons from iOS 17.
  deploymentTarget: '17.0',
  entitlements: { [APP_GROUPS]: config.ios.entitlements[APP_GROUPS] },
  colors: colours((lightAndDark) => lightAndDark),
  images,
});
