import { z } from 'zod';

const text = z.string().trim().min(1);

/** Public values that are built into the app. */
export const appSettings = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: text,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: text,
  EXPO_PUBLIC_FIREBASE_APP_ID: text,
});

/** What the native projects need besides. */
export const nativeSettings = appSettings.extend({
  APP_BUNDLE_ID: text.regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
  GOOGLE_SERVICES_FILE: text,
  APP_STORE_URL: z.url().optional(),
});

export function readSettings<T>(schema: z.ZodType<T>, values: Record<string, string | undefined>): T {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(values).filter(([, value]) => value?.trim())),
  );
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  throw new Error(`Missing or invalid settings: ${[...names].join(', ')}. See .env.example.`);
}

const redirectUri = text.regex(/^(?!http:)[a-z][a-z0-9+.-]*:/i);

const socialSettings = z
  .object({
    EXPO_PUBLIC_SOCIAL_NAME: text,
    EXPO_PUBLIC_SOCIAL_PROVIDER_ID: text,
    EXPO_PUBLIC_SOCIAL_ISSUER: z.url({ protocol: /^https$/ }),
    EXPO_PUBLIC_SOCIAL_SCOPES: text.default('openid email profile'),
    EXPO_PUBLIC_SOCIAL_CLIENT_ID: text,
    EXPO_PUBLIC_SOCIAL_REDIRECT_URI: redirectUri,
    EXPO_PUBLIC_SOCIAL_ANDROID_CLIENT_ID: text.optional(),
    EXPO_PUBLIC_SOCIAL_ANDROID_REDIRECT_URI: redirectUri.optional(),
  })
  .transform((given) => {
    const ios = {
      clientId: given.EXPO_PUBLIC_SOCIAL_CLIENT_ID,
      redirectUri: given.EXPO_PUBLIC_SOCIAL_REDIRECT_URI,
    };
    const android = {
      clientId: given.EXPO_PUBLIC_SOCIAL_ANDROID_CLIENT_ID ?? ios.clientId,
      redirectUri: given.EXPO_PUBLIC_SOCIAL_ANDROID_REDIRECT_URI ?? ios.redirectUri,
    };
    return {
      name: given.EXPO_PUBLIC_SOCIAL_NAME,
      providerId: given.EXPO_PUBLIC_SOCIAL_PROVIDER_ID,
      issuer: given.EXPO_PUBLIC_SOCIAL_ISSUER,
      scopes: [...new Set(['openid', ...given.EXPO_PUBLIC_SOCIAL_SCOPES.split(/[\s,]+/)])],
      clients: { ios, android },
    };
  });
export type SocialSettings = z.output<typeof socialSettings>;

/** Null for a build that sets none of them, and so has no social sign-in. */
export const readSocialSettings = (values: Record<string, string | undefined>): SocialSettings | null =>
  Object.keys(socialSettings.in.shape).some((name) => values[name]?.trim())
    ? readSettings(socialSettings, values)
    : null;
