import { errors, jwtVerify, SignJWT } from 'jose';
import type { DurationLike } from 'luxon';
import type { Context } from './context.ts';
import { later } from './time.ts';

type Purpose = 'access' | 'amazonConsent' | 'caseDesk';

const LIFETIMES: Record<Purpose, DurationLike> = {
  access: { minutes: 15 },
  amazonConsent: { minutes: 30 },
  caseDesk: { days: 120 },
};

export function signToken(
  context: Context,
  purpose: Purpose,
  subject: string,
): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(purpose)
    .setSubject(subject)
    .setExpirationTime(later(context.clock.now(), LIFETIMES[purpose]))
    .sign(context.signingKey);
}

/** The token's subject, or null if it is expired, forged or for another purpose. */
export async function readToken(
  context: Context,
  purpose: Purpose,
  token: string,
): Promise<string | null> {
  try {
    const { payload } = await jwtVerify(token, context.signingKey, {
      algorithms: ['HS256'],
      audience: purpose,
      currentDate: context.clock.now(),
    });
    return payload.sub ?? null;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return null;
    }
    throw error;
  }
}
