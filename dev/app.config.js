const {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  ios,
  android,
  plugins,
} = require('../app.config');

const isSharedPlugin = ([pluginName]) => pluginName !== 'expo-splash-screen';

// A development build reaches the dev server in cleartext; Android's debug manifest already allows it.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['android', 'ios', 'web'],
  icon: '../src/assets/icon.png',
  ios: { bundleIdentifier: `${ios.bundleIdentifier}.dev` },
  android: { package: `${android.package}.dev` },
  plugins: plugins.filter(isSharedPlugin),
};
