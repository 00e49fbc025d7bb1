import { AuthRequest, exchangeCodeAsync, fetchDiscoveryAsync } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { withinPatience } from '@/api/firestore';
import type { SocialSignIn } from '@/config/services';
import type { SocialSettings } from '@/config/settings';

/** OpenID Connect's code flow with PKCE, in the system browser. */
export function createOpenIdSignIn(
  { name, providerId, issuer, scopes, clients }: SocialSettings,
  platform: keyof SocialSettings['clients'],
): SocialSignIn {
  const { clientId, redirectUri } = clients[platform];
  return {
    name,
    providerId,
    async requestIdToken() {
      const discovery = await withinPatience(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
      const rawNonce = randomUUID();
      const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes,
        extraParams: { nonce },
      });

      const result = await request.promptAsync(discovery, {
        preferUniversalLinks: redirectUri.startsWith('https:'),
      });
      if (result.type === 'error' && result.params.error !== 'access_denied')
        throw new Error('The provider refused the request');
      if (result.type !== 'success') return null;

      const { idToken } = await withinPatience(
        exchangeCodeAsync(
          {
            clientId,
            redirectUri,
            code: result.params.code ?? '',
            extraParams: { code_verifier: request.codeVerifier ?? '' },
          },
          discovery,
        ),
      );
      if (!idToken) throw new Error('The provider returned no ID token');
      return { idToken, rawNonce };
    },
  };
}
