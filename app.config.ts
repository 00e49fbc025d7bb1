import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { nativeSettings, readSettings } from './src/config/settings';

/** Adds the operator's settings to app.json. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = readSettings(nativeSettings, process.env);
  const redirectScheme = settings.EXPO_PUBLIC_SOCIAL_REDIRECT_URI.replace(/:.*/, '');
  return {
    ...config,
    platforms: ['ios', 'android'],
    scheme: [...new Set(['danjang', redirectScheme])],
    ios: { ...config.ios, bundleIdentifier: settings.APP_BUNDLE_ID },
    android: {
      ...config.android,
      package: settings.APP_BUNDLE_ID,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    },
  };
}
