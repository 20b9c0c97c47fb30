const { version } = require('../package.json');

// Only what Metro and Expo Go read. A native build takes its configuration from ../app.config.ts.
module.exports = {
  name: 'Keelbook',
  slug: 'keelbook',
  version,
  userInterfaceStyle: 'automatic',
  platforms: ['android', 'ios', 'web'],
};
