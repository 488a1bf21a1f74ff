import { z } from 'zod';
import { marketSchema } from '../rules/markets.ts';
import { languageSchema, timeSchema } from './wire.ts';

export const MAX_PASSWORD_LENGTH = 200;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const providerSchema = z.enum(['apple', 'google']);
export type Provider = z.infer<typeof providerSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const identityProofSchema = z.object({
  idToken: z.string().min(1).max(8000),
  nonce: z.string().max(200).optional(),
});
export type IdentityProof = z.infer<typeof identityProofSchema>;

/** The phone's zone, which becomes the user's at their first sign-in. */
const phoneZone = { timeZone: z.string().max(100).optional() };
export const passwordSignInSchema = credentialsSchema.extend(phoneZone);
export const providerSignInSchema = identityProofSchema.extend(phoneZone);

export const refreshSchema = z.object({
  refreshToken: z.string().min(1).max(200),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

export const sellerAccountSchema = z.object({
  id: z.string(),
  marketplaces: z.array(marketSchema),
  /** Where the seller sells most. */
  homeMarket: marketSchema,
  connectedAt: timeSchema,
  syncState: z.enum(['ok', 'syncing', 'error']),
  lastSyncedAt: timeSchema.nullable(),
  needsReconnect: z.boolean(),
});
export type SellerAccount = z.infer<typeof sellerAccountSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** How this session was signed in. */
  authProvider: z.enum(['password', ...providerSchema.options]),
  linkedProviders: z.array(providerSchema),
  timeZone: z.string(),
  language: languageSchema,
  sellerAccountId: z.string().nullable(),
  sellerAccount: sellerAccountSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userChangeSchema = z.object({ language: languageSchema });
