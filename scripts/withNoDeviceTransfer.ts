import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';

const NAME = 'data_extraction_rules';

const EVERYTHING = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');

/** From Android 12, `allowBackup: false` does not stop a transfer to a new phone, which would copy door codes and the login. */
export const withNoDeviceTransfer: ConfigPlugin = (config) => {
  const named = withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      `@xml/${NAME}`;
    return mod;
  });
  return withDangerousMod(named, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(
        join(folder, `${NAME}.xml`),
        `<data-extraction-rules><cloud-backup>${EVERYTHING}</cloud-backup><device-transfer>${EVERYTHING}</device-transfer></data-extraction-rules>`,
      );
      return mod;
    },
  ]);
};
