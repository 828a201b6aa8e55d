const NAVY = '#0B1B32';
const permissionTexts = require('./src/i18n/native/id.json').ios;

module.exports = {
  name: 'Lontar',
  slug: 'lontar',
  scheme: 'lontar',
  version: require('./package.json').version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  locales: {
    id: './src/i18n/native/id.json',
    en: './src/i18n/native/en.json',
  },
  ios: {
    bundleIdentifier: 'id.lontar.app',
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false },
    },
  },
  android: {
    package: 'id.lontar.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/adaptive-icon.png',
      backgroundColor: NAVY,
    },
    // Declared by dependencies for features that Lontar does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          // react-native-pdf and React Native both ship this library.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['id', 'en'] }],
    [
      'expo-secure-store',
      { configureAndroidBackup: false, faceIDPermission: false },
    ],
    [
      'expo-splash-screen',
      {
        image: './src/assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: NAVY,
      },
    ],
  ],
};
