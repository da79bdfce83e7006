import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Weekboard',
  slug: 'weekboard',
  scheme: 'weekboard',
  version,
  icon: './assets/icon.png',
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.weekboard', supportsTablet: true },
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
    ['./config/plugins/withStorageSize', { megabytes: 512 }],
  ],
};

export default config;
