import type { ExpoConfig } from 'expo/config';

import { version } from '../package.json';

const APPLICATION_ID = 'ee.vooluvaht.dev';

export default {
  name: 'Vooluvaht (dev)',
  slug: 'vooluvaht-dev',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID },
  web: { output: 'single', favicon: require.resolve('../assets/icon.png') },
  experiments: { reactCompiler: true },
} satisfies ExpoConfig;
