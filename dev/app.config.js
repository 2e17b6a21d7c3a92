const { expo } = require('../app.json');

// Native projects are built from the repository root, so plugins and locales are not needed.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
  plugins: [],
  locales: {},
  experiments: {},
};
