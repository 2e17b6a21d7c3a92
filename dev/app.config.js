const { expo } = require('../app.json');

// Native projects are built from the repository root, so the plugins are not needed here.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: '../assets/icon.png',
  android: { package: expo.android.package },
  web: { output: 'single', favicon: '../assets/icon.png' },
  plugins: [],
  experiments: {},
};
