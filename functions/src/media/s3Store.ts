import { AwsClient } from 'aws4fetch';
import { LINK_LIFETIME } from '@domain/photo';
import type { MediaStore } from '@domain/ports';
import { SECOND } from '@domain/time';

export interface S3Settings {
  /** The bucket's own address, such as `https://media.example.com/danjang`. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Store({ bucketUrl, ...credentials }: S3Settings): MediaStore {
  // The phone's queue does the retrying.
  const client = new AwsClient({ ...credentials, service: 's3', retries: 0 });
  const addressOf = (key: string): string =>
    `${bucketUrl.replace(/\/+$/, '')}/${key.split('/').map(encodeURIComponent).join('/')}`;

  async function request(key: string, init: RequestInit): Promise<void> {
    const response = await client.fetch(addressOf(key), {
      ...init,
      signal: AbortSignal.timeout(30 * SECOND),
    });
    const answer = await response.text();
    const isGoneAlready =
      init.method === 'DELETE' && response.status === 404 && !answer.includes('NoSuchBucket');
    if (!response.ok && !isGoneAlready)
      throw new Error(`The media store answered ${init.method} with ${response.status}`);
  }

  return {
    async put(key, bytes, contentType) {
      await request(key, { method: 'PUT', body: bytes, headers: { 'Content-Type': contentType } });
      return key;
    },
    async urlFor(key) {
      const signed = await client.sign(`${addressOf(key)}?X-Amz-Expires=${LINK_LIFETIME / SECOND}`, {
        aws: { signQuery: true },
      });
      return signed.url;
    },
    remove: (key) => request(key, { method: 'DELETE' }),
  };
}
