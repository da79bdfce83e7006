import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const config: ExpoConfig = {
  name: 'Weekboard',
  slug: 'weekboard',
  scheme: 'weekboard',
  version,
  userInterfaceStyle: 'light',
  ios: { bundleIdentifier: 'app.weekboard', supportsTablet: true },
  android: { package: 'app.weekboard' },
  web: { output: 'single' },
  experiments: { baseUrl: '/app' },
};

export default config;
