import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const LOCAL_NETWORK = {
  en: 'Weekboard syncs your plan with a server on this network.',
  es: 'Weekboard sincroniza tu plan con un servidor de esta red.',
};

const config: ExpoConfig = {
  name: 'Weekboard',
  slug: 'weekboard',
  scheme: 'weekboard',
  version,
  icon: './assets/icon.png',
  // On Android it takes expo-system-ui to hold the system's pickers to this.
  userInterfaceStyle: 'light',
  ios: {
    bundleIdentifier: 'app.weekboard',
    supportsTablet: true,
    // Without it, iOS lets the app reach no server in the site office.
    infoPlist: { NSLocalNetworkUsageDescription: LOCAL_NETWORK.en },
  },
  locales: { es: { ios: { NSLocalNetworkUsageDescription: LOCAL_NETWORK.es } } },
  android: {
    package: 'app.weekboard',
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#2e78b7' },
    // A backup restored to a second phone would give two devices one id and one queue.
    allowBackup: false,
  },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: '#f3f4f6' }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    // An app built against the iOS 27 SDK does not start without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Since Android 12, `allowBackup` does not stop a transfer from phone to phone. This plugin's rules leave our data out.
    ['expo-secure-store', { faceIDPermission: false }],
    ['./config/plugins/withStorageSize', { megabytes: 512 }],
  ],
};

export default config;
