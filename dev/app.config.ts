import type { ExpoConfig } from 'expo/config';
import { expo } from '../app.json';

const config: ExpoConfig = {
  name: expo.name,
  slug: expo.slug,

  scheme: expo.scheme,
  platforms: ['web', 'ios', 'android'],
  userInterfaceStyle: 'automatic',
  web: { favicon: require.resolve('../assets/icon.png') },
};

export default config;
