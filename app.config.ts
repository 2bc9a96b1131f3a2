import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

// A development build has its own identity, so that it installs beside the released app.
const isDevelopment = process.env.APP_VARIANT === 'development';
const identifier = isDevelopment ? 'com.modbusinspector.app.dev' : 'com.modbusinspector.app';

/** The stores want a whole number that rises with each release: 1.2.3 gives 1002003. */
function buildNumberOf(release: string): number {
  const parts = /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(release);
  if (!parts) throw new Error(`The version ${release} is not three numbers below 1000.`);
  return parts.slice(1).reduce((sum, part) => sum * 1000 + Number(part), 0);
}

const config: ExpoConfig = {
  name: isDevelopment ? 'Modbus Inspector Dev' : 'Modbus Inspector',
  slug: 'modbus-inspector',
  scheme: isDevelopment ? 'modbus-inspector-dev' : 'modbus-inspector',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: identifier,
    buildNumber: String(buildNumberOf(version)),
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        'Modbus Inspector connects to inverters, meters and other Modbus devices on your network.',
    },
  },
  android: {
    package: identifier,
    versionCode: buildNumberOf(version),
    // Saved devices and the write log stay on the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#1450D5',
    },
    // Android grants the local network to an app that targets API 36 and does not ask for it.
    permissions: [
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.VIBRATE',
    ],
    // Expo's template and the libraries ask for these; nothing in the app uses them.
    blockedPermissions: [
      'android.permission.CHANGE_NETWORK_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    // Loaded on demand, each screen of the preview would wait 300 ms behind React's Suspense.
    ['expo-router', { asyncRoutes: false }],
    'expo-sqlite',
    // With the system's own scrim, the bar would not take the style that the app gives it.
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 200,
        backgroundColor: '#F0F2F5',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#111111' },
      },
    ],
    [
      'expo-build-properties',
      {
        android: {
          // React Native's own rules keep every native module whole, the socket module included.
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
      },
    ],
  ],
  experiments: { typedRoutes: false, reactCompiler: true },
  extra: { feedbackRecipient: process.env.FEEDBACK_EMAIL?.trim() || undefined },
};

export default config;
