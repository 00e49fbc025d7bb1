import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { isOlder, RELEASE } from '@domain/release';
import { readSocialSettings } from '@/config/settings';
import { EXPO_ENV } from '../../scripts/expo';

const example = parseEnv(readFileSync('.env.example', 'utf8'));

test('the native projects have what the stores and the phones need', () => {
  const env = {
    ...process.env,
    ...EXPO_ENV,
    ...example,
    EXPO_PUBLIC_SOCIAL_REDIRECT_URI: 'com.example.ios:/back',
    EXPO_PUBLIC_SOCIAL_ANDROID_REDIRECT_URI: 'https://app.example/back',
  };
  const config = JSON.parse(
    execFileSync(
      process.execPath,
      ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
      { env },
    ),
  );
  const { ios, android } = config._internal.modResults;

  expect(config.scheme).toEqual(['danjang', 'com.example.ios']);
  expect(ios.infoPlist.UIApplicationSceneManifest).toBeDefined();
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons).toContain('NSMotionUsageDescription');
  expect(Object.keys(JSON.parse(readFileSync('assets/locales/ko.json', 'utf8')).ios)).toEqual(
    expect.arrayContaining(reasons),
  );

  const [application] = android.manifest.manifest.application;
  expect(application.$).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  expect(JSON.stringify(application.activity)).toContain('"android:host":"app.example"');
  expect(isOlder(config.version, RELEASE.oldestApp)).toBe(false);
});

test('social sign-in is left out with none of its settings, and a half of them is named', () => {
  expect(readSocialSettings({ EXPO_PUBLIC_SOCIAL_NAME: '' })).toBeNull();
  expect(() => readSocialSettings({ ...example, EXPO_PUBLIC_SOCIAL_ISSUER: '' })).toThrow(
    'EXPO_PUBLIC_SOCIAL_ISSUER',
  );
});
