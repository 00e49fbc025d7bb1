import { z } from 'zod';

const text = z.string().trim().min(1);
const httpsUrl = z.url({ protocol: /^https$/ });

/** Written by the build into the deployed folder's `.env`. */
export const serverSettings = z.object({
  APP_BUNDLE_ID: text,
  PUSH_GATEWAY_URL: httpsUrl,
  MEDIA_BUCKET_URL: httpsUrl,
  MEDIA_REGION: text,
  MEDIA_ACCESS_KEY_ID: text,
});
