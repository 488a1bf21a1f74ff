import type { IdentityProof, Provider } from '@margenfox/contract';
import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
} from 'jose';
import type { IdentityIssuers } from '../../server/src/access/identityTokens.ts';
import { newSecret, sha256 } from '../../server/src/access/secrets.ts';
import type { Clock } from '../../server/src/time.ts';

const AUDIENCE = 'com.margenfox.app';
const LIFETIME_SECONDS = 600;

/** Stands in for Apple and Google. The server checks its tokens as it does theirs. */
export interface LocalIssuer {
  issuers: IdentityIssuers;
  issue(
    provider: Provider,
    email: string,
    claims?: JWTPayload,
  ): Promise<IdentityProof>;
}

export async function createLocalIssuer(clock: Clock): Promise<LocalIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keys = createLocalJWKSet({ keys: [await exportJWK(publicKey)] });
  return {
    issuers: {
      apple: { issuer: ['local-apple'], audience: [AUDIENCE], keys },
      google: { issuer: ['local-google'], audience: [AUDIENCE], keys },
    },
    async issue(provider, email, claims) {
      const nonce = newSecret();
      const token = new SignJWT({
        iss: `local-${provider}`,
        aud: AUDIENCE,
        sub: sha256(email),
        exp: clock.now().getTime() / 1000 + LIFETIME_SECONDS,
        nonce: sha256(nonce),
        email,
        email_verified: true,
        ...claims,
      });
      return {
        idToken: await token
          .setProtectedHeader({ alg: 'RS256' })
          .sign(privateKey),
        nonce,
      };
    },
  };
}
