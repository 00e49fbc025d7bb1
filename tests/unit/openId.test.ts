import { createHash } from 'node:crypto';
import { Provider } from 'oidc-provider';
import { expect, test, vi } from 'vitest';
import { createOpenIdSignIn } from '@/features/session/openId';
import { serve } from '../support/http';

const Platform = vi.hoisted(() => ({ OS: 'ios', select: (choices) => choices.default }));
const browser = vi.hoisted(() => ({ cancels: false }));

vi.mock('expo-crypto', async () => {
  const crypto = await import('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    digestStringAsync: async (algorithm, text, options) =>
      crypto
        .createHash(algorithm)
        .update(text)
        .digest(options?.encoding ?? 'hex'),
  };
});

// The system browser: it follows redirects with cookies, and its user signs in and consents.
vi.mock('expo-web-browser', () => ({
  async openAuthSessionAsync(start, redirectUri) {
    const cookies = new Map();
    let [url, body] = [start, undefined];
    while (!url.startsWith(redirectUri)) {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        body,
        redirect: 'manual',
        headers: { cookie: [...cookies.values()].join('; ') },
      });
      for (const cookie of response.headers.getSetCookie())
        cookies.set(cookie.split('=')[0], cookie.split(';')[0]);
      if (response.status >= 400) throw new Error(await response.text());
      const prompt = /name="prompt" value="(\w+)"/.exec(await response.text())?.[1];
      body =
        prompt && !browser.cancels
          ? new URLSearchParams({ prompt, login: 'minji', password: 'any' })
          : undefined;
      if (!body) url = prompt ? `${url}/abort` : new URL(response.headers.get('location'), url).href;
    }
    return { type: 'success', url };
  },
}));
vi.mock('expo-modules-core', () => ({ Platform, CodedError: Error }));
vi.mock('expo-application', () => ({}));
vi.mock('react-native', () => ({ Platform }));
vi.stubGlobal('__DEV__', false);
vi.mock('expo-linking', () => ({}));
vi.mock('expo-constants', () => ({ default: {} }));

const clients = {
  ios: { clientId: 'for-ios', redirectUri: 'com.example.ios:/signed-in' },
  android: { clientId: 'for-android', redirectUri: 'https://app.example/signed-in' },
};

async function signInOn(platform) {
  let provider;
  const issuer = `${await serve((...request) => provider.callback()(...request))}/`;
  provider = new Provider(issuer, {
    clients: Object.values(clients).map(({ clientId, redirectUri }) => ({
      client_id: clientId,
      redirect_uris: [redirectUri],
      application_type: 'native',
      token_endpoint_auth_method: 'none',
    })),
    claims: { account_email: ['email'] },
    conformIdTokenClaims: false,
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, email: `${sub}@example.com` }),
    }),
  });
  return {
    issuer,
    result: await createOpenIdSignIn(
      { issuer, clients, scopes: ['openid', 'account_email'] },
      platform,
    ).requestIdToken(),
  };
}

test.each(['ios', 'android'])(
  'on %s a real provider gives an ID token for that client, the scopes and the nonce',
  async (platform) => {
    const { issuer, result } = await signInOn(platform);
    expect(JSON.parse(Buffer.from(result.idToken.split('.')[1], 'base64url'))).toMatchObject({
      iss: issuer,
      aud: clients[platform].clientId,
      email: 'minji@example.com',
      nonce: createHash('sha256').update(result.rawNonce).digest('hex'),
    });
  },
);

test('backing out at the provider is no error', async () => {
  browser.cancels = true;
  expect((await signInOn('ios')).result).toBeNull();
});
