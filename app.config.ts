import type { ConfigContext, ExpoConfig } from 'expo/config';
import 'tsx/cjs';
import { withNoDeviceTransfer } from './scripts/withNoDeviceTransfer';
import { nativeSettings, readSettings, readSocialSettings } from './src/config/settings';

/** Adds the operator's settings to app.json. */
export default function configure({ config }: ConfigContext): Partial<ExpoConfig> {
  const settings = readSettings(nativeSettings, process.env);
  const social = readSocialSettings(process.env);
  const [ios, android] = [social?.clients.ios, social?.clients.android].map(
    (client) => client && new URL(client.redirectUri),
  );
  // A web address leads back to the app through its site's association files. Any other is a scheme of the app's.
  const isWeb = (redirect: URL | undefined): redirect is URL => redirect?.protocol === 'https:';
  const schemes = [ios, android]
    .map((redirect) => redirect?.protocol.slice(0, -1) ?? 'https')
    .filter((scheme) => scheme !== 'https');

  return withNoDeviceTransfer({
    ...(config as ExpoConfig),
    platforms: ['ios', 'android'],
    scheme: [...new Set(['danjang', ...schemes])],
    ios: {
      ...config.ios,
      bundleIdentifier: settings.APP_BUNDLE_ID,
      appStoreUrl: settings.APP_STORE_URL,
      associatedDomains: isWeb(ios) ? [`applinks:${ios.host}`, `webcredentials:${ios.host}`] : undefined,
    },
    android: {
      ...config.android,
      package: settings.APP_BUNDLE_ID,
      playStoreUrl: `https://play.google.com/store/apps/details?id=${settings.APP_BUNDLE_ID}`,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
      intentFilters: isWeb(android)
        ? [
            {
              action: 'VIEW',
              autoVerify: true,
              category: ['BROWSABLE', 'DEFAULT'],
              data: { scheme: 'https', host: android.host, path: android.pathname },
            },
          ]
        : undefined,
    },
  });
}
