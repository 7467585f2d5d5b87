const { colours, images } = require('../look');

/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'watch',
  name: 'SoakWatch',
  displayName: config.name,
  bundleIdentifier: '.watchkitapp',
  deploymentTarget: '10.0',
  frameworks: ['WatchConnectivity'],
  icon: '../../assets/icon.png',
  colors: colours(({ dark }) => dark),
  images,
});
