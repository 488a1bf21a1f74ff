import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Clock } from '../../server/src/time.ts';
import { AmazonRefusal } from './call.ts';
import type { LocalSeller, World } from './world.ts';

const CODE_LIFETIME_MS = 300_000;
const TOKEN_LIFETIME_MS = 3_600_000;

const CONSENT_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width" />
<title>Local Amazon</title>
<body style="font: 16px sans-serif; margin: 32px">
  <h1>Local Amazon</h1>
  <p>Let Margenfox read a new made-up seller account?</p>
  <form method="post"><button style="font: inherit; padding: 12px">Authorise</button></form>
</body>`;

const consentQuery = z.object({ state: z.string(), redirect_uri: z.url() });
const grantSchema = z.object({
  code: z.string().optional(),
  refresh_token: z.string().optional(),
});

/** Codes and tokens spell out whose they are and when they run out. */
function issue(kind: string, seller: LocalSeller, expiresAt: number): string {
  return `${kind}|${seller.id}|${expiresAt}`;
}

function holderOf(
  world: World,
  kind: string,
  token: string | undefined,
  now: number,
): LocalSeller | undefined {
  const [tokenKind, sellerId, expiresAt] = token?.split('|') ?? [];
  const isValid = tokenKind === kind && now < Number(expiresAt);
  return world.sellers.find(
    seller => isValid && seller.id === sellerId && !seller.consentRevoked,
  );
}

export function consentCode(seller: LocalSeller, now: number): string {
  seller.consentRevoked = false;
  return issue('code', seller, now + CODE_LIFETIME_MS);
}

export function callerOf(
  world: World,
  accessToken: string,
  now: number,
): LocalSeller {
  const seller = holderOf(world, 'Atza', accessToken, now);
  if (!seller) {
    throw new AmazonRefusal(
      403,
      'Unauthorized',
      'The access token you provided has expired.',
    );
  }
  return seller;
}

export function authorizationRoutes(
  app: FastifyInstance,
  world: World,
  clock: Clock,
  newSeller: () => LocalSeller,
): void {
  app.get('/apps/authorize/consent', (_request, reply) =>
    reply.type('text/html').send(CONSENT_PAGE),
  );

  app.post('/apps/authorize/consent', (request, reply) => {
    const { state, redirect_uri } = consentQuery.parse(request.query);
    const seller = newSeller();
    const answer = new URLSearchParams({
      state,
      selling_partner_id: seller.id,
      spapi_oauth_code: consentCode(seller, clock.now().getTime()),
    });
    return reply.redirect(`${redirect_uri}?${answer}`);
  });

  app.post('/auth/o2/token', (request, reply) => {
    const now = clock.now().getTime();
    const grant = grantSchema.parse(request.body);
    const seller =
      holderOf(world, 'code', grant.code, now) ??
      holderOf(world, 'Atzr', grant.refresh_token, now);
    if (!seller) {
      return reply.status(400).send({ error: 'invalid_grant' });
    }
    return {
      access_token: issue('Atza', seller, now + TOKEN_LIFETIME_MS),
      refresh_token: issue('Atzr', seller, Infinity),
      token_type: 'bearer',
      expires_in: TOKEN_LIFETIME_MS / 1000,
    };
  });
}
