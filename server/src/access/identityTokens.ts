import type { IdentityProof, Provider } from '@margenfox/contract';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { Refusal } from '../http/refusal.ts';
import { sha256 } from './secrets.ts';

export type IdentityIssuers = Record<
  Provider,
  { issuer: string[]; audience: string[]; keys: JWTVerifyGetKey }
>;

export function publicIssuers(
  clientIds: Record<Provider, string[]>,
): IdentityIssuers {
  return {
    apple: {
      issuer: ['https://appleid.apple.com'],
      audience: clientIds.apple,
      keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    },
    google: {
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: clientIds.google,
      keys: createRemoteJWKSet(
        new URL('https://www.googleapis.com/oauth2/v3/certs'),
      ),
    },
  };
}

export interface Identity {
  subject: string;
  verifiedEmail: string | null;
}

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: z.string().toLowerCase().nullable().default(null),
  // Apple sends this one as text.
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

/** With these codes the provider's keys could not be fetched. */
const KEYS_UNAVAILABLE = [
  errors.JOSEError.code,
  errors.JWKSInvalid.code,
  errors.JWKSTimeout.code,
];

function isTokensFault(error: unknown): boolean {
  return (
    error instanceof errors.JOSEError && !KEYS_UNAVAILABLE.includes(error.code)
  );
}

async function verifyClaims(
  context: Context,
  provider: Provider,
  idToken: string,
): Promise<z.infer<typeof claimsSchema>> {
  const { keys, issuer, audience } = context.identityIssuers[provider];
  try {
    const { payload } = await jwtVerify(idToken, keys, {
      issuer,
      audience,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      currentDate: context.clock.now(),
    });
    return claimsSchema.parse(payload);
  } catch (error) {
    throw isTokensFault(error) ? new Refusal('identityRefused') : error;
  }
}

export async function verifyIdentity(
  context: Context,
  provider: Provider,
  { idToken, nonce }: IdentityProof,
): Promise<Identity> {
  const claims = await verifyClaims(context, provider, idToken);
  // Apple's token carries the hash of a nonce that only the asking phone knows.
  if (provider === 'apple' && (!nonce || claims.nonce !== sha256(nonce))) {
    throw new Refusal('identityRefused');
  }
  return {
    subject: claims.sub,
    verifiedEmail: claims.email_verified ? claims.email : null,
  };
}
