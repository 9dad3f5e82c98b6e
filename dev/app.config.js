const { expo } = require('../app.json');

// Native settings have no effect on a development bundle, so only these are copied.
const { name, slug, version, scheme, orientation, userInterfaceStyle } = expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  extra: { router: { sitemap: false } },
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: expo.ios.supportsTablet },
  web: { lang: 'nl', output: 'single' },
};
