import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createFeedDownloader } from './feeds/download';
import { createS3Store } from './media/s3Store';
import { createGatewaySender } from './notices/gateway';
import type { Services } from './services';
import type { serverSettings } from './settings';

const setting = (name: keyof typeof serverSettings.shape): ReturnType<typeof defineString> =>
  defineString(name);

const bundleId = setting('APP_BUNDLE_ID');
const gatewayUrl = setting('PUSH_GATEWAY_URL');
const bucketUrl = setting('MEDIA_BUCKET_URL');
const mediaRegion = setting('MEDIA_REGION');
const accessKeyId = setting('MEDIA_ACCESS_KEY_ID');
const gatewayToken = defineSecret('PUSH_GATEWAY_TOKEN');
const secretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');
const encryptionKey = defineSecret('SETTLEMENT_KEY');

setGlobalOptions({ secrets: [gatewayToken, secretAccessKey, encryptionKey] });

function createServices(): Services {
  const app = initializeApp();
  const gateway = {
    url: gatewayUrl.value(),
    token: gatewayToken.value().trim(),
    bundleId: bundleId.value(),
    clock: Date,
  };
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock: Date,
    push: createGatewaySender(gateway),
    media: createS3Store({
      bucketUrl: bucketUrl.value(),
      region: mediaRegion.value(),
      accessKeyId: accessKeyId.value(),
      secretAccessKey: secretAccessKey.value().trim(),
    }),
    downloadFeed: createFeedDownloader(),
    encryptionKey: Buffer.from(encryptionKey.value(), 'base64'),
  };
}

let services: Services | undefined;

module.exports = createFunctions(() => (services ??= createServices()));
