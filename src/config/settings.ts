import { z } from 'zod';

const text = z.string().trim().min(1);

/** Public values that are built into the app. */
export const appSettings = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: text,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: text,
  EXPO_PUBLIC_FIREBASE_APP_ID: text,
  EXPO_PUBLIC_SOCIAL_NAME: text,
  EXPO_PUBLIC_SOCIAL_PROVIDER_ID: text,
  EXPO_PUBLIC_SOCIAL_ISSUER: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_SOCIAL_CLIENT_ID: text,
  EXPO_PUBLIC_SOCIAL_REDIRECT_URI: text.regex(/^[a-z][a-z0-9+.-]*:/i),
});

/** What the native projects need besides. */
export const nativeSettings = appSettings.extend({
  APP_BUNDLE_ID: text.regex(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
  GOOGLE_SERVICES_FILE: text,
});

export function readSettings<T>(schema: z.ZodType<T>, values: Record<string, string | undefined>): T {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map(({ path }) => String(path[0])));
  throw new Error(`Missing or invalid settings: ${[...names].join(', ')}. See .env.example.`);
}
