import { randomBytes, randomUUID } from 'node:crypto';
import express from 'express';
import { describe, expect, test } from 'vitest';
import { createS3Store } from '@server/media/s3Store';
import { createMemoryStore, mediaRoutes } from '../../dev/standIns/memoryStore';
import { serve } from '../support/http';

const s3 = {
  bucketUrl: process.env.TEST_S3_BUCKET_URL,
  region: 'us-east-1',
  accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
  secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
};

function keepsTheContract(createStore) {
  test('stores, replaces, links to and removes a file', async () => {
    const store = await createStore();
    const [name, bytes] = [`photos/${randomUUID()} 거실+.jpg`, randomBytes(300_000)];
    await store.put(name, randomBytes(10), 'image/jpeg');
    const key = await store.put(name, bytes, 'image/jpeg');
    const link = await store.urlFor(key);

    const response = await fetch(link);
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);

    await store.remove(key);
    await store.remove(key);
    expect((await fetch(link)).status).toBe(404);
  });
}

describe('the store in memory', () => {
  keepsTheContract(async () => {
    const app = express();
    const store = createMemoryStore(await serve(app));
    app.use(mediaRoutes(store));
    return store;
  });
});

describe.runIf(s3.bucketUrl)('an S3-compatible store', () => {
  keepsTheContract(() => createS3Store(s3));

  test('gives a file only to a signed link, which lasts 15 minutes', async () => {
    const store = createS3Store(s3);
    const link = new URL(await store.urlFor(await store.put(randomUUID(), randomBytes(10), 'image/jpeg')));
    expect(link.searchParams.get('X-Amz-Expires')).toBe('900');
    expect((await fetch(link.origin + link.pathname)).status).toBe(403);
  });

  test('reports an upload that was refused', async () => {
    const store = createS3Store({ ...s3, secretAccessKey: 'wrong' });
    await expect(store.put(randomUUID(), randomBytes(10), 'image/jpeg')).rejects.toThrow('403');
  });
});

test.each([
  ['NoSuchKey', true],
  ['NoSuchBucket', false],
])('a removal answered with 404 %s succeeds: %s', async (code, succeeds) => {
  const bucketUrl = await serve((_request, response) => response.writeHead(404).end(`<Code>${code}</Code>`));
  const removal = createS3Store({
    bucketUrl,
    region: 'any',
    accessKeyId: 'id',
    secretAccessKey: 'secret',
  }).remove('gone');
  expect(
    await removal.then(
      () => true,
      () => false,
    ),
  ).toBe(succeeds);
});
