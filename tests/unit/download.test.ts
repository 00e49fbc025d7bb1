import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { createFeedDownloader } from '@server/feeds/download';
import { serve } from '../support/http';

const TOO_MUCH = Buffer.alloc(5 * 1024 * 1024 + 1);

async function download(handler, options = {}) {
  const trustedOrigin = await serve(handler);
  return createFeedDownloader({ trustedOrigin, ...options })(`${trustedOrigin}/secret.ics`);
}

test('a download says who it is and follows redirects', async () => {
  const body = await download(({ url, headers }, response) =>
    url === '/moved'
      ? response.end(`예약 ${headers['user-agent']}`)
      : response.writeHead(302, { Location: '/moved' }).end(),
  );
  expect(body).toMatch(/^예약 Danjang\//);
});

test('a private address is never reached: by number, by name or by a redirect', async () => {
  const inside = vi.fn((_request, response) => response.end());
  const origin = await serve(inside);
  const refused = { reason: 'private_address' };
  for (const host of ['127.0.0.1', 'localhost', '2130706433']) {
    await expect(createFeedDownloader()(origin.replace('127.0.0.1', host))).rejects.toMatchObject(refused);
  }
  await expect(
    download((_request, response) => response.writeHead(302, { Location: origin }).end()),
  ).rejects.toMatchObject(refused);
  expect(inside).not.toHaveBeenCalled();
});

test.each([
  ['a 404', 'link_rejected', (response) => response.writeHead(404).end()],
  ['a 503', 'server_error', (response) => response.writeHead(503).end()],
  ['more than 5 MB', 'too_large', (response) => response.end(TOO_MUCH)],
  [
    'more than 5 MB once unpacked',
    'too_large',
    (response) => response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync(TOO_MUCH)),
  ],
  [
    'a body that breaks off',
    'cut_off',
    (response) => response.writeHead(200, { 'Content-Length': 99 }).write('BEGIN', () => response.destroy()),
  ],
  ['a dropped connection', 'unreachable', (response) => response.destroy()],
  [
    'a redirect loop',
    'unreachable',
    (response) => response.writeHead(302, { Location: '/secret.ics' }).end(),
  ],
])('%s fails as %s, without quoting the link', async (_name, reason, answer) => {
  const failure = await download((_request, response) => answer(response)).catch((error) => error);
  expect(failure.reason).toBe(reason);
  expect(`${failure.stack} ${failure.cause}`).not.toContain('secret');
});

test('the time limit covers a body that never ends', async () => {
  await expect(
    download((_request, response) => response.write('BEGIN'), { timeout: 200 }),
  ).rejects.toMatchObject({ reason: 'timed_out' });
});
